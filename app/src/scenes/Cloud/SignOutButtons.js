import Button from '../../components/controls/Button';
import { warnOfOnlyCopies } from '../../rules/attachments/words';
import { plural } from '../../rules/words/text';
import { countUnsent, listOnlyHere, signOut } from '../../state/cloudAccount';
import { useAsk, useToast } from '../../state/ui/feedback';

const riskOf = (account, unsent, onlyHere) => {
  if (account.refused === 'account_deleted')
    return 'The account was deleted, so this may be the only copy of your planner. It will be lost for good.';
  if (unsent) return `${plural(unsent, 'change')} on this device ${unsent === 1 ? 'has' : 'have'} not been synced, and will be lost for good.`;
  if (account.refused) return 'This device cannot check that the account still holds your planner. If it does not, the planner is lost for good.';
  if (onlyHere.length) return 'The planner is emptied on this device.';
  return 'The planner is emptied on this device. Your account keeps everything, and signing in brings it back.';
};

const SignOutButtons = ({ account }) => {
  const ask = useAsk();
  const toast = useToast();

  const keepData = async () => {
    await signOut();
    toast('Signed out. Your planner stays on this device.');
  };

  const removeData = async () => {
    const choices = [{ label: 'Remove data', value: true, kind: 'danger' }];
    const onlyHere = await listOnlyHere();
    const message = riskOf(account, await countUnsent(), onlyHere) + warnOfOnlyCopies(onlyHere);
    if (!(await ask({ title: 'Sign out and remove data?', message, choices }))) return;
    await signOut({ removing: true });
    toast('Signed out, and the planner was removed from this device.');
  };

  return (
    <>
      <Button label="Sign out" onPress={keepData} />
      <Button kind="danger" label="Sign out and remove data" onPress={removeData} />
    </>
  );
};

export default SignOutButtons;
