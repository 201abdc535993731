// A session is { server, token, userId, email, deviceLabel, needsNewCode, accountKey }. The key is in the vault and the rest is a setting.
import { onSettingChange, readSetting, writeSetting } from '../platform/settings';
import { dropAccountKey, keepAccountKey, readAccountKey } from './keyVault';

export const ACCOUNT_SETTING = 'account';

/** Changes the saved session, unless the device has signed out or in again since `session` was read. */
export const amendSession = async (session, changes) => {
  const saved = await readSetting(ACCOUNT_SETTING);
  if (saved?.token === session.token) await writeSetting(ACCOUNT_SETTING, { ...saved, ...changes });
};

/** The device stays signed in, but needs the password before it calls the server again. `code` is the server's reason. */
export const markRefused = (session, code) => amendSession(session, { refused: code });

/** Whether the planner's own server, and not a proxy or a Wi-Fi's sign-in page, has turned the session's token down. */
export const refusesSession = (error) => error.status === 401 && error.code !== 'not_our_server';

/** Null when signed out. */
export const readSession = async () => {
  const saved = await readSetting(ACCOUNT_SETTING);
  if (!saved) return null;
  const accountKey = await readAccountKey(saved.userId);
  if (accountKey || saved.refused) return { ...saved, accountKey };
  await markRefused(saved, 'key_missing');
  return { ...saved, refused: 'key_missing' };
};

export const saveSession = async ({ accountKey, ...saved }) => {
  await keepAccountKey(saved.userId, accountKey);
  await writeSetting(ACCOUNT_SETTING, saved);
};

export const dropSession = async () => {
  await writeSetting(ACCOUNT_SETTING, null);
  await dropAccountKey();
};

export const onSessionChange = (listener) => onSettingChange((name) => name === ACCOUNT_SETTING && listener());
