import Button from '../../components/controls/Button';
import Notice from '../../components/Notice';
import { listNames } from '../../rules/attachments/words';
import { useGathering, useLacking } from '../../state/attachments';
import { useAccount } from '../../state/cloudAccount';
import { useToast } from '../../state/ui/feedback';

/** For a screen that saves the whole planner as a file. */
const LackingNotice = () => {
  const names = useLacking() ?? [];
  const account = useAccount();
  const toast = useToast();
  const { gather, doing } = useGathering();
  if (!names.length) return null;
  const fetch = async () => (await gather()).length && toast('The documents that are still listed could not be had from the cloud.');
  return (
    <Notice tone="warning" message={`The file will lack these documents, which are not on this device:${listNames(names)}`}>
      {account && <Button compact name="Fetch them first" label={doing ?? 'Fetch them first'} onPress={fetch} />}
    </Notice>
  );
};

export default LackingNotice;
