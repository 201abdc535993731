const no = async () => false;

export const ON_PHONE = false;

export const isLinked = no;
export const notificationsAllowed = no;
export const allowNotifications = no;
export const onReminderTap = () => () => {};
export const browseAddressBook = async () => ({ people: [] });

// The controls that call these are disabled or absent in the browser.
export const requestContactsAccess = no;
export const linkCard = no;
export const unlinkContact = no;
export const setSwitch = no;
export const openSystemSettings = no;
