// A phone always lets an app store its files, and keeps them until the app is removed.
export const claimStorage = async () => {};

export const mayBeEvicted = async () => false;
