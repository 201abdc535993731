// A browser has no calendar, address book or alarm clock to keep right.
const nothing = async () => {};

export const refreshDevice = nothing;
export const followChange = nothing;
export const followSetting = nothing;
export const registerNotificationEvents = nothing;
