import NotificationsNotice from '../../components/form/NotificationsNotice';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import { ON_PHONE } from '../../state/device';
import EveningSummary from './EveningSummary';
import SyncSwitch from './SyncSwitch';

const MAY_UPLOAD = 'This device’s calendar account, such as iCloud, may upload the events with their case titles.';

const DeviceSettings = () => (
  <Section label="Calendar and contacts">
    <Stack gap={16}>
      {ON_PHONE ? (
        <NotificationsNotice />
      ) : (
        <Notice message="These need the phone app: a browser cannot reach your calendar, reminders or address book." />
      )}
      <EveningSummary />
      <SyncSwitch
        name="calendarSync"
        label="Calendar sync"
        hint="Copies hearings, meetings and personal entries, never notes, to a calendar of their own. Your calendar account may upload them."
        place="calendar"
        warning={MAY_UPLOAD}
      />
      <SyncSwitch
        name="remindersSync"
        label="Reminders sync"
        hint="Copies open deadlines to a list of their own. Your calendar account may upload them."
        place="reminders or calendar"
        warning={MAY_UPLOAD}
      />
      <SyncSwitch
        name="contactsSync"
        label="Contacts sync"
        hint="Keeps linked contacts in step with your address book, both ways."
        place="contacts"
        warning="This device’s contacts account may upload the details of linked contacts."
      />
    </Stack>
  </Section>
);

export default DeviceSettings;
