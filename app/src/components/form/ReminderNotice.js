import { isTooLateToRemind } from '../../rules/calendar/reminders';
import { ON_PHONE } from '../../state/device';
import Notice from '../Notice';
import NotificationsNotice from './NotificationsNotice';

/** Under a form's reminder field, while a reminder is chosen: says when none will come, and why. */
const ReminderNotice = ({ date, time, offsetMin }) => {
  if (!ON_PHONE) return <Notice message="No reminder will come in the browser. It comes in the phone app, once that has synced." />;
  if (isTooLateToRemind({ date, time }, offsetMin)) return <Notice tone="warning" message="That time has passed, so no reminder will come." />;
  return <NotificationsNotice askFirstTime />;
};

export default ReminderNotice;
