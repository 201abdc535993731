import clamp from 'lodash/clamp';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import MonthGrid from '../../components/calendar/MonthGrid';
import Remarks from '../../components/calendar/Remarks';
import Icon from '../../components/Icon';
import Stack from '../../components/layout/Stack';
import { KINDS } from '../../components/records/kinds';
import Text from '../../components/Text';
import { weekdayOf } from '../../rules/calendar/dates';
import { nameOfMany } from '../../rules/calendar/load';
import { firstFew, glanceAt } from '../../rules/calendar/spread';
import { ITEM_KINDS } from '../../rules/items';
import { joinParts } from '../../rules/words/text';
import { useFormats, useLocale } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { CountsCell, stripsIn, TitlesCell } from './MonthCell';
import { SCROLLS_ONLY_DOWN } from './Swipe';

// `around` is all of the window's height that is not the weeks: the band, the weekdays, the dock, the tabs and any key.
const WITH_TITLES = { around: 232, least: 88, most: 220 };
const WITH_COUNTS = { around: 350, least: 52, most: 92 };

const withTitles = ({ listings, ...day }, room, view) => {
  const total = day.counts.reduce((sum, { count }) => sum + count, 0);
  const lines = Math.max(1, room - day.remarks.length);
  const strips = firstFew(listings, lines).map((listing) => {
    const { title, tone, warning, covered } = glanceAt(listing, view);
    return { entity: listing.item.entity, title: joinParts(listing.cover?.name, title), tone, warning, covered };
  });
  return { ...day, strips, hidden: total - strips.length };
};

const Month = ({ page: { from, days }, wide, chosen, top, onOpenDay }) => {
  const view = { formats: useFormats(), today: useToday() };
  const { firstWeekday } = useLocale();
  const weeks = Math.ceil((((weekdayOf(from) - firstWeekday + 7) % 7) + days.length) / 7);
  const titled = wide && Boolean(days[0].listings);
  const { around, least, most } = titled ? WITH_TITLES : WITH_COUNTS;
  const height = clamp(Math.floor((useWindowDimensions().height - around) / weeks), least, most);
  const cells = days.map((day) => (titled ? withTitles(day, stripsIn(height), view) : { ...day, listings: undefined }));

  return (
    <ScrollView tabIndex={0} style={SCROLLS_ONLY_DOWN} contentContainerStyle={styles.page}>
      {top}
      <View style={styles.grid}>
        <MonthGrid days={cells} Cell={titled ? TitlesCell : CountsCell} shared={{ height }} chosen={chosen} onChoose={onOpenDay} />
      </View>
      {!titled && <Remarks days={days} />}
      {!titled && (
        <Stack row gap={0} aria-hidden>
          {Object.keys(ITEM_KINDS).map((entity) => (
            <View key={entity} style={styles.key}>
              <Icon name={KINDS[entity].icon} size={14} tone={entity} />
              <Text variant="caption" tone="muted">
                {nameOfMany(entity)}
              </Text>
            </View>
          ))}
        </Stack>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { gap: 10, padding: 16, paddingBottom: 6 },
  // Seven targets of 44 points need nearly all of a 320-point screen.
  grid: { marginHorizontal: -11, marginTop: -4 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3, marginRight: 8, marginBottom: 4 },
});

export default Month;
