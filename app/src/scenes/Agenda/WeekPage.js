import { t } from '@lingui/core/macro';
import difference from 'lodash/difference';
import { ScrollView, StyleSheet, View } from 'react-native';
import LoadBar from '../../components/calendar/LoadBar';
import { groundOf, useLooks } from '../../components/calendar/looks';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { countKinds, describeCounts } from '../../rules/calendar/load';
import { firstFew, glanceAt, withCover } from '../../rules/calendar/spread';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';
import { Mark } from './Glance';
import { SCROLLS_ONLY_DOWN } from './Swipe';

const MOST_LINES = 6;

const Line = ({ listing, view }) => {
  const { title, subtitle, part, time, ...mark } = glanceAt(listing, view);
  return (
    <View style={[styles.line, view.largeText && styles.wraps]}>
      <Mark entity={listing.item.entity} size={15} {...mark} />
      {Boolean(time) && (
        <Text variant="label" tone={mark.tone} style={styles.whole}>
          {time}
        </Text>
      )}
      <Text variant="detail" tone="muted" numberOfLines={view.largeText ? 3 : 1}>
        <Text variant="label" tone={['danger', 'muted'].includes(mark.tone) ? mark.tone : 'text'}>
          {title}
        </Text>
        {subtitle && ` · ${subtitle}`}
      </Text>
      {Boolean(part) && (
        <Text variant="caption" tone={mark.tone} style={styles.whole}>
          {part}
        </Text>
      )}
    </View>
  );
};

const DayCard = ({ day, view, onOpen }) => {
  const { fill, border } = useLooks();
  const { date, listings, remarks, counts } = withCover(day);
  const isToday = date === view.today;
  const ground = groundOf(day);
  const shown = firstFew(listings, listings.length > MOST_LINES ? MOST_LINES - 1 : MOST_LINES);
  return (
    <Touchable
      aria-current={isToday ? 'date' : undefined}
      style={[styles.card, fill[ground], border[ground === 'sheet' ? 'line' : ground], ground === 'sheet' && !listings.length && styles.still]}
      onPress={() => onOpen(date)}>
      <View style={[styles.date, isToday && fill.accent]}>
        <Text variant="caption" tone={isToday ? 'onAccent' : 'muted'} centered>
          {view.formats.weekday(date).toUpperCase()}
        </Text>
        <Text variant="heading" tone={isToday ? 'onAccent' : day.isWeekend ? 'muted' : 'text'} centered>
          {Number(date.slice(8))}
        </Text>
        <LoadBar counts={counts} fullness={day.fullness} inked={isToday} style={styles.load} />
      </View>
      <View style={styles.lines}>
        {remarks.map(({ label, icon, tone }, index) => (
          <View key={index} style={styles.line}>
            <Icon name={icon} size={15} tone={tone} />
            <Text variant="label" tone={tone}>
              {label}
            </Text>
          </View>
        ))}
        {shown.map((listing) => (
          <Line key={listing.item.id} listing={listing} view={view} />
        ))}
        {listings.length > shown.length && (
          <Text variant="detail" tone="accent">
            {t`More: ${{ counts: describeCounts(countKinds(difference(listings, shown))) }}`}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

/** The week on a phone: seven days down the page, each of which opens its own. */
const WeekPage = ({ page, top, onOpenDay }) => {
  const view = { formats: useFormats(), today: useToday(), largeText: useLargeText() };
  return (
    <ScrollView tabIndex={0} style={SCROLLS_ONLY_DOWN} contentContainerStyle={styles.page}>
      {top}
      {page.days.map((day, index) => (
        <DayCard key={index} day={day} view={view} onOpen={onOpenDay} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 6, padding: 16, paddingBottom: 12 },
  card: { flexGrow: 1, flexDirection: 'row', gap: 8, padding: 3, paddingRight: 10, borderRadius: 16, borderWidth: 1 },
  still: { flexGrow: 0 },
  date: { minWidth: 52, alignSelf: 'center', paddingVertical: 3, borderRadius: 12 },
  load: { marginHorizontal: 10, marginBottom: 3 },
  lines: { flex: 1, justifyContent: 'center', gap: 3, paddingVertical: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wraps: { flexWrap: 'wrap', rowGap: 0, paddingBottom: 6 },
  whole: { flexShrink: 0 },
});

export default WeekPage;
