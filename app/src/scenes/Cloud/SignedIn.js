import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import { newCodeNeeded, passwordInDoubt } from '../../rules/credentials';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useSyncNow, useSyncStatus } from '../../state/sync';
import DeleteAccount from './DeleteAccount';
import SignOutButtons from './SignOutButtons';

const REFUSALS = {
  signed_out: () => t`This device was signed out from another one.`,
  password_changed: () => t`Your password was changed on another device.`,
  account_deleted: () => t`This account was deleted. Sign out, and create another to sync again.`,
  key_missing: () => t`This device no longer holds the account’s key.`,
};

const listPages = () => [
  { screen: 'Devices', icon: 'cellphone-link', title: t`Devices` },
  { screen: 'ChangePassword', icon: 'form-textbox-password', title: t`Change password` },
  { screen: 'NewRecoveryCode', icon: 'key-outline', title: t`New recovery code` },
];

const SignedIn = ({ account }) => {
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const formats = useFormats();
  const go = useGo();
  const { refused } = account;

  return (
    <>
      <Row icon="account-circle-outline" title={account.email} detail={account.server} />
      {refused && (
        <Notice
          tone="danger"
          message={[REFUSALS[refused]?.() ?? t`The server no longer knows this device.`, t`Your planner is still here, and keeps working.`].join(
            ' '
          )}>
          {refused !== 'account_deleted' && <Button compact kind="primary" label={t`Enter password`} onPress={() => go.open('SignIn')} />}
        </Notice>
      )}
      <Row
        icon="sync"
        title={status.text}
        tone={status.kind === 'failed' ? 'danger' : undefined}
        detail={status.lastSyncedAt ? t`Last synced ${{ when: formats.instant(status.lastSyncedAt) }}` : t`Not synced yet`}
        footer={!refused && <Button compact label={t`Sync now`} onPress={syncNow} />}
      />
      {!refused && account.passwordInDoubt && (
        <Notice tone="warning" message={passwordInDoubt()}>
          <Button compact kind="primary" label={t`Finish the change`} onPress={() => go.open('ChangePassword')} />
        </Notice>
      )}
      {!refused && account.needsNewCode && (
        <Notice tone="warning" message={newCodeNeeded()}>
          <Button compact kind="primary" label={t`Make a new code`} onPress={() => go.open('NewRecoveryCode')} />
        </Notice>
      )}
      {!refused && !account.needsNewCode && account.codeUnconfirmed && (
        <Notice tone="warning" message={t`You have not confirmed keeping your recovery code. If you lack it, make a new one.`} />
      )}
      {!refused && listPages().map(({ screen, ...page }) => <Row key={screen} {...page} opens={screen} onPress={() => go.open(screen)} />)}
      <SignOutButtons account={account} />
      {!refused && <DeleteAccount account={account} offline={status.kind === 'offline'} />}
    </>
  );
};

export default SignedIn;
