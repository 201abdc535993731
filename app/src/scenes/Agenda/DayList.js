import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { STEPS_BY_ARROWS } from '../../components/controls/keyboard';
import ItemRow from '../../components/records/ItemRow';
import { useLastingState } from '../../state/ui/useLastingState';
import { CourtHeading, CourtRow } from './CourtRow';
import { SCROLLS_ONLY_DOWN } from './Swipe';

// A row that arrives at the top must be seen, not scrolled past.
const STAY_AT_TOP = { disabled: true };
const SCROLLER = { style: SCROLLS_ONLY_DOWN };

const keyOf = (row) => row.item?.id ?? row.heading ?? row.slot;

const renderCard = ({ item: listing }) => (
  <View style={styles.card} {...STEPS_BY_ARROWS}>
    <ItemRow {...listing} inDay />
  </View>
);

const renderLine = ({ item: row, extraData: byCourt }) => (row.item ? <CourtRow listing={row} byCourt={byCourt} /> : <CourtHeading {...row} />);

const goToPlace = (list, place) =>
  place?.index < list.props.data.length
    ? list.scrollToIndex({ index: place.index, viewOffset: place.within, animated: false })
    : list.scrollToOffset({ offset: 0, animated: false });

/** A day's `rows`: cards, or `compact` lines under any headings. Each day is found again where it was left. */
const DayList = ({ date, rows, compact, byCourt, header, empty }) => {
  const list = useRef();
  const [places] = useLastingState('placesInDays', new Map());
  useEffect(() => {
    goToPlace(list.current, places.get(date));
  }, [date, places]);

  // By row, because the list only knows the heights of the rows that it has drawn.
  const notePlace = ({ nativeEvent: { contentOffset } }) => {
    const index = list.current.getFirstVisibleIndex();
    const top = list.current.getFirstItemOffset() + list.current.getLayout(index)?.y;
    places.set(date, contentOffset.y > 0 && index >= 0 ? { index, within: contentOffset.y - top } : undefined);
  };

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={rows}
      extraData={byCourt}
      keyExtractor={keyOf}
      getItemType={(row) => (compact ? (row.item ? 'line' : 'heading') : 'card')}
      renderItem={compact ? renderLine : renderCard}
      drawDistance={60}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      overrideProps={SCROLLER}
      onLoad={() => places.get(date) && goToPlace(list.current, places.get(date))}
      onScroll={notePlace}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 12 },
  header: { gap: 8 },
  card: { paddingTop: 8 },
});

export default DayList;
