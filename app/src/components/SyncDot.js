import { t } from '@lingui/core/macro';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { withLabel } from '../rules/words/phrases';
import { signOut } from '../state/cloudAccount';
import { useFormats } from '../state/core/locale';
import { useGo } from '../state/core/navigation';
import { useSyncNow, useSyncStatus } from '../state/sync';
import { useAsk } from '../state/ui/feedback';
import { useLargeText } from '../state/ui/useLargeText';
import Touchable from './controls/Touchable';
import Icon from './Icon';
import Text from './Text';

const LOOKS = {
  upToDate: { icon: 'cloud-check' },
  syncing: { icon: 'cloud-sync' },
  waiting: { icon: 'cloud-upload' },
  offline: { icon: 'cloud-off-outline' },
  failed: { icon: 'cloud-alert', alarming: true },
  held: { icon: 'cloud-alert', alarming: true, way: { label: () => t`Needs review`, value: 'NeedsReview' } },
  refused: { icon: 'cloud-lock', alarming: true, way: { label: () => t`Enter password`, value: 'SignIn' } },
  deleted: { icon: 'cloud-off-outline', alarming: true, way: { label: () => t`Sign out`, value: 'signOut' } },
};

// In a narrower band, or with larger text, the dot's words would break the title.
const ROOM_FOR_WORDS = 375;

const SYNC_NOW = { label: () => t`Sync now`, value: 'sync' };

const SyncDot = () => {
  const { kind, text, brief, lastSyncedAt } = useSyncStatus();
  const syncNow = useSyncNow();
  const formats = useFormats();
  const ask = useAsk();
  const go = useGo();
  const { width } = useWindowDimensions();
  const hasRoom = !useLargeText() && width >= ROOM_FOR_WORDS;
  if (kind === 'none') return null;

  const { icon, alarming, way = SYNC_NOW } = LOOKS[kind];
  const tone = alarming ? 'warning' : 'onBand';
  const explain = async () => {
    const last = lastSyncedAt ? t`Last synced ${{ when: formats.instant(lastSyncedAt) }}.` : t`This device has not finished a sync yet.`;
    const words = alarming ? { title: t`Not synced`, message: `${text}\n\n${last}` } : { title: text, message: last };
    const answer = await ask({ ...words, choices: [{ label: way.label(), value: way.value, kind: 'primary' }] });
    if (answer === SYNC_NOW.value) syncNow();
    else if (answer === LOOKS.deleted.way.value) await signOut();
    else if (answer) go.open(answer);
  };

  return (
    <Target testID="sync-dot" aria-label={withLabel(brief && !text.includes(brief) ? brief : t`Sync`, text)} onPress={explain}>
      <Dot $alarming={alarming}>
        <Icon name={icon} size={18} tone={tone} />
        {Boolean(brief) && hasRoom && (
          <Text variant="caption" tone={tone}>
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
`;

const Dot = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 5px;
  padding: 7px 8px;
  border-radius: 24px;
  background-color: ${({ theme, $alarming }) => theme.colors[$alarming ? 'warningTint' : 'pill']};
`;

export default SyncDot;
