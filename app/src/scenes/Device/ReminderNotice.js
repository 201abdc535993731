// PLACEHOLDER
const ReminderNotice = () => null;

export default ReminderNotice;
