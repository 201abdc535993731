export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const keychain = { entries: new Map(), locked: false };

const entries = () => {
  if (keychain.locked) throw Object.assign(new Error('User interaction is not allowed.'), { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' });
  return keychain.entries;
};

export const getGenericPassword = async ({ service }) => entries().get(service) ?? false;

export const setGenericPassword = async (username, password, { service }) => {
  entries().set(service, { username, password, service });
  return { service };
};

export const resetGenericPassword = async ({ service }) => entries().delete(service);
