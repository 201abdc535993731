import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import { NEW_CODE_NEEDED, PASSWORD_IN_DOUBT } from '../../rules/credentials';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useSyncNow, useSyncStatus } from '../../state/sync';
import DeleteAccount from './DeleteAccount';
import SignOutButtons from './SignOutButtons';

const REFUSALS = {
  signed_out: 'This device was signed out from another one.',
  password_changed: 'Your password was changed on another device.',
  account_deleted: 'This account was deleted. Sign out, and create another to sync again.',
  key_missing: 'This device no longer holds the account’s key.',
};

const PAGES = [
  { screen: 'Devices', icon: 'cellphone-link', title: 'Devices' },
  { screen: 'ChangePassword', icon: 'form-textbox-password', title: 'Change password' },
  { screen: 'NewRecoveryCode', icon: 'key-outline', title: 'New recovery code' },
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
          message={`${REFUSALS[refused] ?? 'The server no longer knows this device.'} Your planner is still here, and keeps working.`}>
          {refused !== 'account_deleted' && <Button compact kind="primary" label="Enter password" onPress={() => go.open('SignIn')} />}
        </Notice>
      )}
      <Row
        icon="sync"
        title={status.text}
        tone={status.kind === 'failed' ? 'danger' : undefined}
        detail={status.lastSyncedAt ? `Last synced ${formats.instant(status.lastSyncedAt)}` : 'Not synced yet'}
        footer={!refused && <Button compact label="Sync now" onPress={syncNow} />}
      />
      {!refused && account.passwordInDoubt && (
        <Notice tone="warning" message={PASSWORD_IN_DOUBT}>
          <Button compact kind="primary" label="Finish the change" onPress={() => go.open('ChangePassword')} />
        </Notice>
      )}
      {!refused && account.needsNewCode && (
        <Notice tone="warning" message={NEW_CODE_NEEDED}>
          <Button compact kind="primary" label="Make a new code" onPress={() => go.open('NewRecoveryCode')} />
        </Notice>
      )}
      {!refused && !account.needsNewCode && account.codeUnconfirmed && (
        <Notice tone="warning" message="You have not confirmed keeping your recovery code. If you lack it, make a new one." />
      )}
      {!refused && PAGES.map(({ screen, ...page }) => <Row key={screen} {...page} opens={screen} onPress={() => go.open(screen)} />)}
      <SignOutButtons account={account} />
      {!refused && <DeleteAccount account={account} offline={status.kind === 'offline'} />}
    </>
  );
};

export default SignedIn;
