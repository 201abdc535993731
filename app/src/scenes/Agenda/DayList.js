import { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { STEPS_BY_ARROWS } from '../../components/controls/keyboard';
import ItemRow from '../../components/records/ItemRow';
import { useLastingState } from '../../state/ui/useLastingState';
import { CourtHeading, CourtRow } from './CourtRow';
import { SCROLLS_ONLY_DOWN } from './Swipe';

// The least that a row is high, and that the band, the dock and the tabs take of the window.
const ROW_HEIGHTS = { card: 72, line: 48 };
const AROUND = 220;

// A browser would add to the restored offset whatever part of the header is drawn late.
const SCROLLING = { ...SCROLLS_ONLY_DOWN, overflowAnchor: 'none' };

const offsets = new Map();

/**
 * A day's `rows`: cards, which may be `terse`, or `compact` lines under any headings. It draws a screenful, and more as it is scrolled. A list that
 * recycles its rows would only know a place in them roughly, and here each day is found again exactly where it was left.
 */
const DayList = ({ date, rows, compact, terse, byCourt, header, footer, empty }) => {
  const scroll = useRef();
  const { height } = useWindowDimensions();
  const screenful = Math.max(4, Math.ceil((height - AROUND) / ROW_HEIGHTS[compact ? 'line' : 'card']));

  const [counts, setCounts] = useLastingState('rowsDrawnInDays', {});
  const count = Math.max(counts[date] ?? 0, screenful);

  useLayoutEffect(() => {
    scroll.current.scrollTo({ y: offsets.get(date) ?? 0, animated: false });
  }, [date]);

  const follow = ({ nativeEvent: { contentOffset, contentSize } }) => {
    offsets.set(date, contentOffset.y);
    // The last screen of the content is blank while there is more, so that the list can always be scrolled to it.
    if (count < rows.length && contentSize.height - contentOffset.y < 3 * height) setCounts({ ...counts, [date]: count + 2 * screenful });
  };

  const drawCard = (listing) => (
    <View key={listing.item.id} style={styles.card} {...STEPS_BY_ARROWS}>
      <ItemRow {...listing} inDay terse={terse} />
    </View>
  );
  const drawLine = (row) =>
    row.item ? <CourtRow key={row.item.id} {...row} byCourt={byCourt} /> : <CourtHeading key={row.heading ?? row.slot} {...row} />;
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      style={SCROLLING}
      contentContainerStyle={[styles.content, count < rows.length && { paddingBottom: height }]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={follow}>
      <View style={[styles.header, compact && styles.overLines]}>{header}</View>
      {rows.length ? rows.slice(0, count).map(compact ? drawLine : drawCard) : empty}
      {footer && count >= rows.length && <View style={styles.card}>{footer}</View>}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 12 },
  header: { gap: 8 },
  overLines: { paddingBottom: 6 },
  card: { paddingTop: 6 },
});

export default DayList;
