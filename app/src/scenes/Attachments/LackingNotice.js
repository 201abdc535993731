import { t } from '@lingui/core/macro';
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
  const fetch = async () => (await gather()).length && toast(t`The documents that are still listed could not be had from the cloud.`);
  return (
    <Notice tone="warning" message={t`The file will lack these documents, which are not on this device:` + listNames(names)}>
      {account && <Button compact name={t`Fetch them first`} label={doing ?? t`Fetch them first`} onPress={fetch} />}
    </Notice>
  );
};

export default LackingNotice;
