import styled from 'styled-components/native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useAsk } from '../../state/feedback';
import { useFormats } from '../../state/locale';
import { useGo } from '../../state/navigation';
import { useSyncNow, useSyncStatus } from '../../state/sync';

const LOOKS = {
  upToDate: { icon: 'cloud-check' },
  syncing: { icon: 'cloud-sync' },
  waiting: { icon: 'cloud-upload' },
  offline: { icon: 'cloud-off-outline' },
  failed: { icon: 'cloud-alert', alarming: true },
  held: { icon: 'cloud-alert', alarming: true, way: { label: 'Needs review', value: 'NeedsReview' } },
  refused: { icon: 'cloud-lock', alarming: true, way: { label: 'Enter password', value: 'SignIn' } },
};

const SYNC_NOW = { label: 'Sync now', value: 'sync' };

const SyncDot = () => {
  const { kind, text, brief, lastSyncedAt } = useSyncStatus();
  const syncNow = useSyncNow();
  const formats = useFormats();
  const ask = useAsk();
  const go = useGo();
  if (kind === 'none') return null;

  const { icon, alarming, way = SYNC_NOW } = LOOKS[kind];
  const tone = alarming ? 'warning' : 'onBand';
  const explain = async () => {
    const message = lastSyncedAt ? `Last synced ${formats.instant(lastSyncedAt)}.` : 'This device has not finished a sync yet.';
    const answer = await ask({ title: text, message, choices: [{ ...way, kind: 'primary' }] });
    if (answer === SYNC_NOW.value) syncNow();
    else if (answer) go.open(answer);
  };

  return (
    <Target aria-label={`Sync: ${text}`} onPress={explain}>
      <Dot $alarming={alarming}>
        <Icon name={icon} size={18} tone={tone} />
        {Boolean(brief) && (
          <Text variant="caption" tone={tone} numberOfLines={1}>
            {brief}
          </Text>
        )}
      </Dot>
    </Target>
  );
};

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
  max-width: 40%;
`;

const Dot = styled.View`
  flex-direction: row;
  align-items: center;
  max-width: 100%;
  gap: 5px;
  padding: 7px 8px;
  border-radius: 24px;
  background-color: ${({ theme, $alarming }) => theme.colors[$alarming ? 'warningTint' : 'pill']};
`;

export default SyncDot;
