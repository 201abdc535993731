import { plural, t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import { warnOfOnlyCopies } from '../../rules/attachments/words';
import { countUnsent, listOnlyHere, signOut } from '../../state/cloudAccount';
import { useAsk, useToast } from '../../state/ui/feedback';

const riskOf = (account, unsent, onlyHere) => {
  if (account.refused === 'account_deleted')
    return t`The account was deleted, so this may be the only copy of your planner. It will be lost for good.`;
  if (unsent)
    return plural(unsent, {
      one: '# change on this device has not been synced, and will be lost for good.',
      other: '# changes on this device have not been synced, and will be lost for good.',
    });
  if (account.refused) return t`This device cannot check that the account still holds your planner. If it does not, the planner is lost for good.`;
  if (onlyHere.length) return t`The planner is emptied on this device.`;
  return t`The planner is emptied on this device. Your account keeps everything, and signing in brings it back.`;
};

const SignOutButtons = ({ account }) => {
  const ask = useAsk();
  const toast = useToast();

  const keepData = async () => {
    await signOut();
    toast(t`Signed out. Your planner stays on this device.`);
  };

  const removeData = async () => {
    const choices = [{ label: t`Remove data`, value: true, kind: 'danger' }];
    const onlyHere = await listOnlyHere();
    const message = riskOf(account, await countUnsent(), onlyHere) + warnOfOnlyCopies(onlyHere);
    if (!(await ask({ title: t`Sign out and remove data?`, message, choices }))) return;
    await signOut({ removing: true });
    toast(t`Signed out, and the planner was removed from this device.`);
  };

  return (
    <>
      <Button label={t`Sign out`} onPress={keepData} />
      <Button kind="danger" label={t`Sign out and remove data`} onPress={removeData} />
    </>
  );
};

export default SignOutButtons;
