// The account's routes. Whatever takes `email`, `server` or `code` expects it as the rules of rules/credentials.js leave it.
import { t } from '@lingui/core/macro';
import { connectToDelete, formatRecoveryCode, RECOVERY_CODE_BYTES } from '../../rules/credentials';
import { Refusal } from '../../rules/refusal';
import { request, wentUnanswered } from './http';
import { KDF_VERSION, KDF_VERSIONS, passwordKeys, recoveryKeys } from './keys';
import { randomBytes } from './sealing';

const post = (to, path, body) => request(to, 'post', path, { body });

/** Turns the server's refusal with this code into a message beside a field. */
const blame = (code, field, message) => (error) => {
  throw error.code === code ? new Refusal(message(), field) : error;
};

const sessionOf = ({ server, deviceLabel }, { token, userId, email, kdfVersion, needsNewCode }, accountKey) => ({
  server,
  token,
  userId,
  email,
  kdfVersion,
  deviceLabel,
  needsNewCode,
  accountKey,
});

const passwordFields = async (password, email, accountKey) => {
  const { proof, wrap } = await passwordKeys(password, email);
  return { kdfVersion: KDF_VERSION, signInKey: proof, wrappedKey: wrap(accountKey) };
};

const newRecovery = async (email, accountKey) => {
  const recoveryCode = formatRecoveryCode(randomBytes(RECOVERY_CODE_BYTES));
  const { proof, wrap } = await recoveryKeys(recoveryCode, email);
  return { recoveryCode, recoveryKey: proof, recoveryWrappedKey: wrap(accountKey) };
};

const proveCurrent = async (session, password) => (await passwordKeys(password, session.email, session.kdfVersion)).proof;

const wrongCurrent = blame('wrong_credentials', 'currentPassword', () => t`This is not your current password.`);

/** Returns `{ session, recoveryCode }`. */
export const signUp = async ({ server, email, password, deviceLabel }) => {
  const accountKey = randomBytes(32);
  const { recoveryCode, ...recovery } = await newRecovery(email, accountKey);
  const reply = await post({ server }, '/auth/signup', {
    email,
    deviceLabel,
    ...recovery,
    ...(await passwordFields(password, email, accountKey)),
  }).catch(blame('email_taken', 'email', () => t`An account has this address already. Sign in instead.`));
  return { session: sessionOf({ server, deviceLabel }, reply, accountKey), recoveryCode };
};

/** The server does not tell a stranger which derivation an account uses, so each is tried, newest first. */
export const signIn = async ({ server, email, password, deviceLabel }) => {
  for (const kdfVersion of KDF_VERSIONS) {
    const { proof, unwrap } = await passwordKeys(password, email, kdfVersion);
    try {
      const reply = await post({ server }, '/auth/signin', { email, signInKey: proof, deviceLabel });
      return sessionOf({ server, deviceLabel }, reply, unwrap(reply.wrappedKey));
    } catch (error) {
      if (error.code !== 'wrong_credentials') throw error;
    }
  }
  throw new Refusal(t`The e-mail address or the password is wrong.`, 'password');
};

/** Sets a new password, signs every device out and this one in. */
export const recoverAccount = async ({ server, email, code, password, deviceLabel }) => {
  const { proof: recoveryKey, unwrap } = await recoveryKeys(code, email);
  const { recoveryWrappedKey } = await post({ server }, '/auth/recovery/start', { email, recoveryKey }).catch(
    blame('wrong_credentials', 'code', () => t`The e-mail address or the recovery code is wrong.`)
  );
  const accountKey = unwrap(recoveryWrappedKey);
  const fields = await passwordFields(password, email, accountKey);
  return sessionOf(
    { server, deviceLabel },
    await post({ server }, '/auth/recovery/finish', { email, recoveryKey, deviceLabel, ...fields }),
    accountKey
  );
};

/** Signs the other devices out. Returns what changes in the session. The server takes the same change twice, so a lost reply is asked for again. */
export const changePassword = async (session, { currentPassword, password }) => {
  const fields = await passwordFields(password, session.email, session.accountKey);
  const currentSignInKey = await proveCurrent(session, currentPassword);
  const send = () => post(session, '/auth/password', { currentSignInKey, ...fields });
  await send()
    .catch((error) => (wentUnanswered(error) ? send() : Promise.reject(error)))
    .catch(wrongCurrent);
  return { kdfVersion: fields.kdfVersion };
};

/** Returns the new code; the old one stops working. */
export const renewRecoveryCode = async (session, { currentPassword }) => {
  const { recoveryCode, ...recovery } = await newRecovery(session.email, session.accountKey);
  await post(session, '/auth/recovery/renew', { currentSignInKey: await proveCurrent(session, currentPassword), ...recovery }).catch(wrongCurrent);
  return recoveryCode;
};

export const listDevices = (session) => request(session, 'get', '/devices');

export const renameDevice = (session, label) => post(session, '/devices/current', { label });

/** The session under a name that no other device of the account has: a second "iPhone" is "iPhone 2". A failure leaves it as it is. */
export const withDistinctName = async (session) => {
  try {
    const taken = (await listDevices(session)).filter(({ current }) => !current).map(({ label }) => label);
    let deviceLabel = session.deviceLabel;
    for (let number = 2; taken.includes(deviceLabel); number++) deviceLabel = `${session.deviceLabel} ${number}`;
    if (deviceLabel !== session.deviceLabel) await renameDevice(session, deviceLabel);
    return { ...session, deviceLabel };
  } catch {
    return session;
  }
};

export const signOutDevice = (session, id) => request(session, 'delete', `/devices/${id}`);

export const endToken = (session) => post(session, '/auth/signout');

export const eraseAccount = async (session) => {
  try {
    await request(session, 'delete', '/account');
  } catch (error) {
    if (wentUnanswered(error)) throw new Refusal(connectToDelete());
    // Already gone: another device deleted it, or the reply to an earlier try was lost.
    if (error.code !== 'account_deleted') throw error;
  }
};
