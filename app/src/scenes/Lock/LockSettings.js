import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import { CAN_LOCK, setAppLock, useAppLockSetting } from '../../state/appLock';

const DELAYS = [
  { value: 0, label: 'At once' },
  { value: 1, label: '1 minute' },
  { value: 5, label: '5 minutes' },
  { value: 15, label: '15 minutes' },
  { value: 60, label: '1 hour' },
];
const AT_FIRST = { afterMin: 1 };
const DELAY = 'Lock after leaving the app';

const HINT = CAN_LOCK
  ? 'Asks for this phone’s biometrics or passcode, and keeps case names out of the app switcher and notifications.'
  : 'This needs the phone app. Here, lock your computer when you leave it.';

const LockSettings = () => {
  const setting = useAppLockSetting();
  return (
    <Section label="Privacy">
      <Stack gap={16}>
        <Toggle label="App lock" hint={HINT} value={setting} disabled={!CAN_LOCK} onChange={(on) => setAppLock(on ? AT_FIRST : null)} />
        {setting && (
          <Field label={DELAY}>
            <Choices name={DELAY} options={DELAYS} value={setting.afterMin} onChange={(afterMin) => setAppLock({ afterMin })} />
          </Field>
        )}
      </Stack>
    </Section>
  );
};

export default LockSettings;
