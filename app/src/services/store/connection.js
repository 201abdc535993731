import { toHex } from '@exodus/bytes/hex.js';
import { t } from '@lingui/core/macro';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import * as Keychain from 'react-native-keychain';
import { Refusal } from '../../rules/refusal';
import { openVault } from './vault';

// The native projects keep this folder out of the system's backups.
const LOCATION = 'planner';

const exists = (name) => {
  try {
    open({ name, location: LOCATION, failOnCreate: true }).close();
    return true;
  } catch {
    return false;
  }
};

/** A key is made only for a store that does not exist yet, so a read that fails or finds nothing can never cost a store its key. */
const keyOf = async (name) => {
  const service = `store.${name}`;
  const saved = await Keychain.getGenericPassword({ service });
  if (saved) return saved.password;
  if (exists(name)) throw new Refusal(() => t`The keychain did not give the planner’s key. Restart the phone, and try again.`);
  const key = toHex(global.crypto.getRandomValues(new Uint8Array(32)));
  const stored = await Keychain.setGenericPassword(name, key, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!stored) throw new Refusal(() => t`The keychain did not keep the planner’s key.`);
  return key;
};

export const connect = async (name) => {
  if (!isSQLCipher()) throw new Refusal(() => t`This build of the app cannot encrypt the planner.`);
  // In this form SQLCipher takes the key as it is, and skips the slow derivation meant for passwords.
  const db = open({ name, location: LOCATION, encryptionKey: `x'${await keyOf(name)}'` });
  return { all: async (sql, params) => (await db.execute(sql, params)).rows, close: async () => db.close(), vault: openVault(name) };
};
