import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import GridText from '../../components/calendar/GridText';
import { useLooks } from '../../components/calendar/looks';
import AddButton from '../../components/controls/AddButton';
import IconButton from '../../components/controls/IconButton';
import Shortcut from '../../components/controls/Shortcut';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { weekBounds } from '../../rules/calendar/dates';
import { numeral } from '../../rules/words/phrases';
import { useAttentionCounts } from '../../state/attention';
import { useLocale } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { usePaperOutputs } from '../../state/papers';
import { useLargeText } from '../../state/ui/useLargeText';
import OverdueLeftOut from '../DailySheet/OverdueLeftOut';

/** It holds its place whatever the count, which arrives after the day and must not shift the bar under a finger. */
const Attention = memo(({ withLabel }) => {
  const go = useGo();
  const { fill } = useLooks();
  const total = useAttentionCounts(useToday())?.total;
  const count = total === undefined ? undefined : numeral(total);
  const tone = total ? 'warning' : 'muted';
  return (
    <Touchable
      aria-label={count ? t`Needs attention (${count})` : t`Needs attention`}
      style={[styles.attention, total > 0 && fill.warningTint]}
      {...go.to('NeedsAttention')}>
      {withLabel && <Text variant="caption" tone={tone}>{t`Needs attention`}</Text>}
      <View style={styles.count}>
        <Icon name={total === 0 ? 'check-circle-outline' : 'alert-circle-outline'} tone={tone} />
        {total > 0 && (
          <GridText size={15} tone={tone}>
            {count}
          </GridText>
        )}
      </View>
    </Touchable>
  );
});

/** The bar at the foot of a page, within a thumb's reach. The add button lies in the `whole` bar, and so covers nothing. */
const Dock = ({ view, date, whole }) => {
  const go = useGo();
  const { border } = useLooks();
  const largeText = useLargeText();
  const { print, email } = usePaperOutputs({ kind: 'day', date });
  const [from, to] = weekBounds(date, useLocale().firstWeekday);
  const sheet = (label, route) => ({ icon: 'file-document-outline', label, onPress: () => go.open(route, { date }) });
  const actions = {
    day: [
      { icon: 'printer-outline', label: t`Print`, onPress: print },
      { icon: 'email-outline', label: t`E-mail`, onPress: email },
      sheet(t`Daily sheet`, 'DailySheet'),
    ],
    week: [sheet(t`Week sheet`, 'WeekSheet'), { icon: 'account-switch-outline', label: t`Hand over`, ...go.to('HandOver', { from, to }) }],
    month: [],
  }[view];
  return (
    <View style={[styles.dock, border.line]}>
      {view === 'day' && <OverdueLeftOut date={date} />}
      <View style={styles.bar}>
        {whole && <Attention withLabel={!largeText} />}
        <View style={styles.actions}>
          {actions.map(({ label, ...action }) =>
            largeText ? <IconButton key={label} name={label} {...action} /> : <Shortcut key={label} label={label} {...action} />
          )}
        </View>
        {whole && <AddButton docked name={t`Add to this day`} onPress={() => go.open('AddItem', { date })} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingLeft: 6, paddingRight: 8 },
  attention: {
    flexShrink: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 5,
    borderRadius: 12,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-evenly', maxWidth: 260, marginRight: 'auto' },
});

export default memo(Dock);
