import { t } from '@lingui/core/macro';
import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import { describeSpan } from '../../rules/words/spans';
import { CAN_LOCK, setAppLock, useAppLockSetting } from '../../state/appLock';

const listDelays = () => [0, 1, 5, 15, 60].map((value) => ({ value, label: value ? describeSpan(value) : t`At once` }));
const AT_FIRST = { afterMin: 1 };
const delayLabel = () => t`Lock after leaving the app`;

const hint = () =>
  CAN_LOCK
    ? t`Asks for this phone’s biometrics or passcode, and keeps case names out of the app switcher and notifications.`
    : t`This needs the phone app. Here, lock your computer when you leave it.`;

const LockSettings = () => {
  const setting = useAppLockSetting();
  return (
    <Section label={t`Privacy`}>
      <Stack gap={16}>
        <Toggle label={t`App lock`} hint={hint()} value={setting} disabled={!CAN_LOCK} onChange={(on) => setAppLock(on ? AT_FIRST : null)} />
        {setting && (
          <Field label={delayLabel()}>
            <Choices name={delayLabel()} options={listDelays()} value={setting.afterMin} onChange={(afterMin) => setAppLock({ afterMin })} />
          </Field>
        )}
      </Stack>
    </Section>
  );
};

export default LockSettings;
