import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import FailureNotice from '../../components/FailureNotice';
import NotificationsNotice from '../../components/form/NotificationsNotice';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import { useFormats } from '../../state/core/locale';
import { useSetting } from '../../state/core/settings';
import { allowNotifications, ON_PHONE, openSystemSettings, setSwitch } from '../../state/device';
import { useHandler, useToast } from '../../state/ui/feedback';

const TIMES = ['17:00', '18:00', '19:00', '20:00', '21:00'];
const USUAL_TIME = '18:00';

const EveningSummary = () => {
  const formats = useFormats();
  const [setting, save] = useSetting('eveningSummary');
  const change = async (on) => {
    await save(on ? { time: USUAL_TIME } : null);
    if (on) await allowNotifications();
  };
  return (
    <Stack>
      <Toggle
        label={t`Evening summary`}
        hint={t`A notification that sums up tomorrow, and opens its sheet.`}
        value={Boolean(setting)}
        disabled={!ON_PHONE}
        onChange={change}
      />
      {setting && (
        <Choices
          name={t`Time of the summary`}
          options={TIMES.map((value) => ({ value, label: formats.time(value) }))}
          value={setting.time}
          onChange={(time) => save({ time })}
        />
      )}
    </Stack>
  );
};

/** `denied` says that it lacks access, and `warning` what the user is told on switching it on. */
const SyncSwitch = ({ name, label, hint, denied, warning }) => {
  const [setting] = useSetting(name);
  const toast = useToast();
  const [change] = useHandler(async (on) => {
    if (await setSwitch(name, on)) toast(warning);
  });

  return (
    <Stack>
      <Toggle label={label} hint={hint} value={setting?.on} disabled={!ON_PHONE} onChange={change} />
      {setting?.reason === 'denied' && (
        <Notice tone="warning" message={denied}>
          <Button compact label={t`Open system settings`} onPress={openSystemSettings} />
        </Notice>
      )}
      {setting?.reason === 'deleted' && (
        <Notice tone="warning" message={t`${{ setting: label }} is off, because what it writes to was deleted twice. Turn it on to start again.`} />
      )}
      <FailureNotice name={name} message={t`${{ setting: label }} is not up to date.`} />
    </Stack>
  );
};

const mayUpload = () => t`This device’s calendar account, such as iCloud, may upload the events with their case titles.`;

const DeviceSettings = () => (
  <Section label={t`Calendar and contacts`}>
    <Stack gap={16}>
      {ON_PHONE ? (
        <NotificationsNotice />
      ) : (
        <Notice message={t`These need the phone app: a browser cannot reach your calendar, reminders or address book.`} />
      )}
      <EveningSummary />
      <SyncSwitch
        name="calendarSync"
        label={t`Calendar sync`}
        hint={t`Copies hearings, meetings and personal entries, never notes, to a calendar of their own. Your calendar account may upload them.`}
        denied={t`Calendar sync is off, because the planner has no access to your calendar. Allow it, then turn this on again.`}
        warning={mayUpload()}
      />
      <SyncSwitch
        name="remindersSync"
        label={t`Reminders sync`}
        hint={t`Copies open deadlines to a list of their own. Your calendar account may upload them.`}
        denied={t`Reminders sync is off, because the planner has no access to your reminders or calendar. Allow it, then turn this on again.`}
        warning={mayUpload()}
      />
      <SyncSwitch
        name="contactsSync"
        label={t`Contacts sync`}
        hint={t`Keeps linked contacts in step with your address book, both ways.`}
        denied={t`Contacts sync is off, because the planner has no access to your contacts. Allow it, then turn this on again.`}
        warning={t`This device’s contacts account may upload the details of linked contacts.`}
      />
    </Stack>
  </Section>
);

export default DeviceSettings;
