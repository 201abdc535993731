import { t } from '@lingui/core/macro';
import { warnOfOnlyCopies } from '../rules/attachments/words';
import { accountForms, newCodeNeeded, passwordInDoubt } from '../rules/credentials';
import { explain, Refusal } from '../rules/refusal';
import * as attachments from '../services/attachments/lists';
import * as cloud from '../services/cloud/cloudAccount';
import { allowsPlainHttp, defaultServer, deviceLabel } from '../services/cloud/deviceName';
import { wentUnanswered } from '../services/cloud/http';
import * as membership from '../services/cloud/membership';
import { ACCOUNT_SETTING, amendSession, markRefused, readSession, refusesSession } from '../services/cloud/session';
import { readSetting, writeSetting } from '../services/platform/settings';
import { countUnsent as count } from '../services/sync/position';
import { withStore } from './core/queries';
import { useSetting } from './core/settings';
import { useRemoveSampleFirst } from './sample';
import { useAsk, useToast } from './ui/feedback';

const LAST_SERVER = 'lastServer';
const DEVICE_NAME = 'deviceName';

export const FORMS = accountForms({ allowsPlainHttp: allowsPlainHttp() });

/** Undefined while loading, null when signed out, or `{ email, server, userId, deviceLabel, refused, codeUnconfirmed, needsNewCode }`. */
export const useAccount = () => useSetting(ACCOUNT_SETTING)[0];

/** The `{ email, server }` that a form starts with, and whether that server `isBuiltIn`; undefined while loading. */
export const useKnownAddresses = () => {
  const account = useAccount();
  const [lastServer] = useSetting(LAST_SERVER);
  if (account === undefined || lastServer === undefined) return undefined;
  const builtIn = FORMS.signIn.shape.server.safeParse(defaultServer()).data;
  const server = lastServer ?? builtIn ?? defaultServer();
  return { email: account?.email ?? '', server, isBuiltIn: server === builtIn };
};

const givenName = async () => (await readSetting(DEVICE_NAME)) ?? (await readSetting(ACCOUNT_SETTING))?.deviceLabel;

export const readDeviceName = async () => (await givenName()) ?? deviceLabel();

/** `service(session, ...args)` as a function of its other arguments. */
export const withSession =
  (service) =>
  async (...args) => {
    const session = await readSession();
    if (!session?.accountKey) throw new Refusal(t`Sign in first, in Settings.`);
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
  await writeSetting(DEVICE_NAME, session.deviceLabel);
};

/** The three ways in. Each takes its form's values, and gives a recovery code if there is a new one to show. */
export const useWaysIn = () => {
  const ask = useAsk();
  const toast = useToast();
  const removeSampleFirst = useRemoveSampleFirst();

  const askAboutRecords = async (userId, email) => {
    const owner = await withStore(membership.findOtherOwner)(userId);
    if (!owner) return 'none';
    const unsent = await countUnsent();
    const origin =
      owner.email === email
        ? t`The records on this device came from an earlier account with this address.`
        : t`The records on this device came from ${{ email: owner.email }}.`;
    const risk = unsent
      ? t`Removing cannot be undone, and some changes here were never synced.`
      : t`Removing cannot be undone, and if that account was deleted this may be the only copy.`;
    return ask({
      title: t`This planner belongs to another account`,
      message: [origin, t`Nothing goes to ${email} unless you copy it.`, risk].join(' ') + warnOfOnlyCopies(await listOnlyHere()),
      choices: [
        { label: t`Copy into this account`, value: 'copy' },
        { label: t`Remove from this device`, value: 'remove', kind: 'danger' },
      ],
    });
  };

  // The password is at hand only now. If this fails, Settings goes on asking.
  const offerNewCode = async (currentPassword) => {
    const choices = [{ label: t`Make a new code`, value: true, kind: 'primary' }];
    if (!(await ask({ title: t`Make a new recovery code?`, message: newCodeNeeded(), choices }))) return undefined;
    return renewRecoveryCode({ currentPassword }).catch((error) => toast(explain(error)));
  };

  const through = (authenticate) => async (values) => {
    if (!(await removeSampleFirst())) return undefined;
    const session = await authenticate({ ...values, deviceLabel: await readDeviceName() });
    const choice = await askAboutRecords(session.userId, session.email);
    if (!choice) return membership.abandon(session);
    await enter((await givenName()) ? session : await cloud.withDistinctName(session), choice);
    return session.needsNewCode && offerNewCode(values.password);
  };

  return {
    signIn: through(cloud.signIn),
    recover: through(cloud.recoverAccount),
    /** It asks first, so that cancelling leaves no account behind. */
    signUp: async (values) => {
      const choice = (await removeSampleFirst()) && (await askAboutRecords(undefined, values.email));
      if (!choice) return undefined;
      const { session, recoveryCode } = await cloud.signUp({ ...values, deviceLabel: await readDeviceName() });
      await enter({ ...session, codeUnconfirmed: true }, choice);
      return recoveryCode;
    },
  };
};

export const confirmRecoveryCode = withSession((session) => amendSession(session, { codeUnconfirmed: false }));

export const renewRecoveryCode = withSession(async (session, values) => {
  const code = await cloud.renewRecoveryCode(session, values).catch(async (error) => {
    // With no answer, the old code may have been replaced by one that nobody saw.
    if (wentUnanswered(error)) await amendSession(session, { needsNewCode: true });
    throw error;
  });
  await amendSession(session, { codeUnconfirmed: true, needsNewCode: false });
  return code;
});

export const changePassword = withSession(async (session, values) => {
  const changes = await cloud.changePassword(session, values).catch(async (error) => {
    if (!wentUnanswered(error)) throw error;
    await amendSession(session, { passwordInDoubt: true });
    throw new Refusal(passwordInDoubt());
  });
  await amendSession(session, { ...changes, passwordInDoubt: false });
});

export const listDevices = withSession(cloud.listDevices);

export const renameDevice = withSession(async (session, { name }) => {
  await cloud.renameDevice(session, name);
  await writeSetting(DEVICE_NAME, name);
  await amendSession(session, { deviceLabel: name });
});

export const signOutDevice = withSession(cloud.signOutDevice);

export const countUnsent = withStore(count);

export const listOnlyHere = withStore(attachments.listOnlyHere);

export const signOut = withStore(membership.leaveAccount);

export const deleteAccount = withStoreAndSession(membership.deleteAccount);
