import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import FailureNotice from '../../components/FailureNotice';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import { useSetting } from '../../state/core/settings';
import { ON_PHONE, openSystemSettings, setSwitch } from '../../state/device';
import { useHandler, useToast } from '../../state/ui/feedback';

/** `place` is what it needs access to, and `warning` what the user is told on switching it on. */
const SyncSwitch = ({ name, label, hint, place, warning }) => {
  const [setting] = useSetting(name);
  const toast = useToast();
  const [change] = useHandler(async (on) => {
    if (await setSwitch(name, on)) toast(warning);
  });

  return (
    <Stack>
      <Toggle label={label} hint={hint} value={setting?.on} disabled={!ON_PHONE} onChange={change} />
      {setting?.reason === 'denied' && (
        <Notice tone="warning" message={`${label} is off, because the planner has no access to your ${place}. Allow it, then turn this on again.`}>
          <Button compact label="Open system settings" onPress={openSystemSettings} />
        </Notice>
      )}
      {setting?.reason === 'deleted' && (
        <Notice tone="warning" message={`${label} is off, because what it writes to was deleted twice. Turn it on to start again.`} />
      )}
      <FailureNotice name={name} message={`${label} is not up to date.`} />
    </Stack>
  );
};

export default SyncSwitch;
