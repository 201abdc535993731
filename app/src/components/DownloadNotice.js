import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import { useAccount } from '../state/cloudAccount';
import { keepWhatIsHere, useIsUpdating } from '../state/download';
import { useAsk } from '../state/ui/feedback';
import Button from './controls/Button';
import Notice from './Notice';

const downloading = () => t`Still downloading your planner. Some of it is not here yet.`;
const updating = () => t`Finishing the update. The coming days are ready. The rest, and anything that you save, will follow shortly.`;
const stopped = () => t`Some of your planner was never downloaded. Sign in to get the rest.`;

const whetherToGiveUp = () => ({
  title: t`Go on without the rest?`,
  message: t`Cases, dates and notes may be missing on this device, and from its papers, backups and exports, until it syncs with its account again.`,
  choices: [{ label: t`Keep what is here`, value: true, kind: 'danger' }],
});

/** Heads every screen while the planner on this device is not whole. */
const DownloadNotice = () => {
  const account = useAccount();
  const ask = useAsk();
  const isUpdating = useIsUpdating();
  const isStopped = !isUpdating && (account === null || Boolean(account?.refused));
  const underWay = isUpdating ? updating() : downloading();
  const giveUp = async () => (await ask(whetherToGiveUp())) && keepWhatIsHere();
  return (
    <Margin>
      <Notice tone="warning" message={isStopped ? stopped() : underWay}>
        {isStopped && <Button compact label={t`Go on without it`} onPress={giveUp} />}
      </Notice>
    </Margin>
  );
};

const Margin = styled.View`
  padding: 12px 16px 0;
`;

export default DownloadNotice;
