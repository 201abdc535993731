import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { t } from '@lingui/core/macro';
import * as Keychain from 'react-native-keychain';
import { Refusal } from '../../rules/refusal';

const service = 'account';

export const keepAccountKey = async (userId, accountKey) => {
  const kept = await Keychain.setGenericPassword(userId, toBase64(accountKey), {
    service,
    // Background sync needs the key while the screen is locked.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!kept) throw new Refusal(t`The keychain did not keep the account’s key.`);
};

/** Null when this device has no key for the user. A locked keychain rejects. */
export const readAccountKey = async (userId) => {
  const saved = await Keychain.getGenericPassword({ service });
  return saved?.username === userId ? fromBase64(saved.password) : null;
};

export const dropAccountKey = () => Keychain.resetGenericPassword({ service });
