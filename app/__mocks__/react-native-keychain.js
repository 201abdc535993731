import fs from 'node:fs';
import path from 'node:path';

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

/** `stumbles` spoils the next read: 'keystore' is Android's Keystore mislaying the key, and 'entry' an entry that seems absent. */
export const keychain = { entries: new Map(), locked: false, stumbles: null, hasPasscode: true };

const CIPHER = '../../node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageKeystoreAesGcm.kt';

// As published, a read makes a new Keystore key in place of one that it cannot find. The installed source tells whether it still does.
const readsReplaceKeys = () => /fun decrypt\([^]*extractGeneratedKey/.test(fs.readFileSync(path.join(__dirname, CIPHER), 'utf8'));

const entries = () => {
  if (keychain.locked) throw Object.assign(new Error('User interaction is not allowed.'), { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' });
  return keychain.entries;
};

export const getGenericPassword = async ({ service }) => {
  const { stumbles } = keychain;
  keychain.stumbles = null;
  const entry = entries().get(service);
  if (!entry || stumbles === 'entry') return false;
  if (stumbles && readsReplaceKeys()) entry.keyReplaced = true;
  if (stumbles || entry.keyReplaced) throw Object.assign(new Error('Decryption failed'), { code: 'E_INTERNAL_ERROR' });
  return entry;
};

export const setGenericPassword = async (username, password, { service }) => {
  entries().set(service, { username, password, service });
  return { service };
};

export const resetGenericPassword = async ({ service }) => entries().delete(service);

/** As on Android 7 to 10, where it is always false. */
// React Native loads only in the phone's tests, and the others use this keychain too.
export const isPasscodeAuthAvailable = async () => require('react-native').Platform.OS === 'ios' && keychain.hasPasscode;
