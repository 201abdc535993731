import { t } from '@lingui/core/macro';
import { describeFailure } from '../rules/words/failures';
import { useSetting } from '../state/core/settings';
import { retryOnDevice } from '../state/device';
import Button from './controls/Button';
import Notice from './Notice';

/** Shown from when the device job `name` fails until it next succeeds. */
const FailureNotice = ({ name, message }) => {
  const [setting] = useSetting(name);
  if (!setting?.failure) return null;
  return (
    <Notice tone="danger" message={`${message} ${describeFailure(setting.failure)}`}>
      <Button compact label={t`Try again`} onPress={() => retryOnDevice(name)} />
    </Notice>
  );
};

export default FailureNotice;
