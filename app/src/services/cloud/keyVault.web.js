// A browser has no keychain. The account key is sealed by a second key that scripts can use but not export.
import { del, get, set } from 'idb-keyval';

const NAME = 'accountKey';
const CIPHER = 'AES-GCM';

export const keepAccountKey = async (userId, accountKey) => {
  const guard = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, ['encrypt', 'decrypt']);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  await set(NAME, { userId, guard, iv, sealed: await crypto.subtle.encrypt({ name: CIPHER, iv }, guard, accountKey) });
};

export const readAccountKey = async (userId) => {
  const saved = await get(NAME);
  if (saved?.userId !== userId) return null;
  return new Uint8Array(await crypto.subtle.decrypt({ name: CIPHER, iv: saved.iv }, saved.guard, saved.sealed));
};

export const dropAccountKey = () => del(NAME);
