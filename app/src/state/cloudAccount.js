import { accountForms } from '../rules/credentials';
import { Refusal } from '../rules/refusal';
import * as cloud from '../services/cloud/cloudAccount';
import { allowsPlainHttp, defaultServer, deviceLabel } from '../services/cloud/deviceName';
import * as membership from '../services/cloud/membership';
import { ACCOUNT_SETTING, amendSession, markRefused, readSession, refusesSession } from '../services/cloud/session';
import { writeSetting } from '../services/platform/settings';
import { countUnsent as count } from '../services/sync/position';
import { withStore } from './core/queries';
import { useSetting } from './core/settings';
import { useRemoveSampleFirst } from './sample';
import { useAsk } from './ui/feedback';

const LAST_SERVER = 'lastServer';

export const FORMS = accountForms({ allowsPlainHttp: allowsPlainHttp() });

/** Undefined while loading, null when signed out, or `{ email, server, userId, refused, codeUnconfirmed }`. */
export const useAccount = () => useSetting(ACCOUNT_SETTING)[0];

/** The `{ email, server }` that a form starts with; undefined while loading. */
export const useKnownAddresses = () => {
  const account = useAccount();
  const [lastServer] = useSetting(LAST_SERVER);
  return account === undefined || lastServer === undefined ? undefined : { email: account?.email ?? '', server: lastServer ?? defaultServer() };
};

/** `service(session, ...args)` as a function of its other arguments. */
export const withSession =
  (service) =>
  async (...args) => {
    const session = await readSession();
    if (!session?.accountKey) throw new Refusal('Sign in first, in Settings.');
    try {
      return await service(session, ...args);
    } catch (error) {
      if (refusesSession(error)) await markRefused(session, error.code);
      throw error;
    }
  };

/** `service(store, session, ...args)` as a function of its other arguments. */
export const withStoreAndSession = (service) => withSession((session, ...args) => withStore(service)(session, ...args));

const enter = async (session, choice) => {
  await withStore(membership.enterAccount)(session, choice);
  await writeSetting(LAST_SERVER, session.server);
};

/** The three ways in. Each takes its form's values, and gives nothing when the user cancels. */
export const useWaysIn = () => {
  const ask = useAsk();
  const removeSampleFirst = useRemoveSampleFirst();

  const askAboutRecords = async (userId, email) => {
    const owner = await withStore(membership.findOtherOwner)(userId);
    if (!owner) return 'none';
    const unsent = await countUnsent();
    return ask({
      title: 'This planner belongs to another account',
      message:
        `The records on this device came from ${owner.email === email ? 'an earlier account with this address' : owner.email}. ` +
        `Nothing goes to ${email} unless you copy it. Removing cannot be undone` +
        (unsent ? ', and some changes here were never synced.' : ', and if that account was deleted this may be the only copy.'),
      choices: [
        { label: 'Copy into this account', value: 'copy' },
        { label: 'Remove from this device', value: 'remove', kind: 'danger' },
      ],
    });
  };

  const through = (authenticate) => async (values) => {
    if (!(await removeSampleFirst())) return false;
    const session = await authenticate({ ...values, deviceLabel: deviceLabel() });
    const choice = await askAboutRecords(session.userId, session.email);
    await (choice ? enter(session, choice) : membership.abandon(session));
    return Boolean(choice);
  };

  return {
    signIn: through(cloud.signIn),
    recover: through(cloud.recoverAccount),
    /** Gives the recovery code. It asks first, so that cancelling leaves no account behind. */
    signUp: async (values) => {
      const choice = (await removeSampleFirst()) && (await askAboutRecords(undefined, values.email));
      if (!choice) return undefined;
      const { session, recoveryCode } = await cloud.signUp({ ...values, deviceLabel: deviceLabel() });
      await enter({ ...session, codeUnconfirmed: true }, choice);
      return recoveryCode;
    },
  };
};

export const confirmRecoveryCode = withSession((session) => amendSession(session, { codeUnconfirmed: false }));

export const renewRecoveryCode = withSession(async (session, values) => {
  const code = await cloud.renewRecoveryCode(session, values);
  await amendSession(session, { codeUnconfirmed: true });
  return code;
});

export const changePassword = withSession(async (session, values) => amendSession(session, await cloud.changePassword(session, values)));

export const listDevices = withSession(cloud.listDevices);

export const signOutDevice = withSession(cloud.signOutDevice);

export const countUnsent = withStore(count);

export const signOut = withStore(membership.leaveAccount);

export const deleteAccount = withStoreAndSession(membership.deleteAccount);
