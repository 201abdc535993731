import { StyleSheet, View } from 'react-native';
import { useLooks } from '../../components/calendar/looks';
import Chip from '../../components/controls/Chip';
import SearchBox from '../../components/controls/SearchBox';
import Toggle from '../../components/controls/Toggle';
import Text from '../../components/Text';
import { filterListings, groupByCourt, isDone, progressOf } from '../../rules/calendar/courtList';
import { useLastingState } from '../../state/ui/useLastingState';

const underHeadings = (listings) =>
  groupByCourt(listings).flatMap((group) => [{ heading: group.title, count: group.listings.length }, ...group.listings]);

/** A day's `rows`, and the choices that narrow and order them when it `isList`. A filter belongs to its own day. */
export const useCourtList = (date, listings, isList) => {
  const [choices, setChoices] = useLastingState('courtList', { byCourt: false, hideDone: false, filters: {} });
  const { byCourt, hideDone, filters } = choices;
  const filter = filters[date] ?? '';
  const choose = (some) => setChoices({ ...choices, ...some });
  const narrowed = () => filterListings(hideDone ? listings.filter((listing) => !isDone(listing)) : listings, filter);
  const rows = isList ? (byCourt ? underHeadings(narrowed()) : narrowed()) : listings;
  return { rows, byCourt, hideDone, filter, choose, onFilter: (typed) => choose({ filters: { ...filters, [date]: typed } }) };
};

export const CourtListTools = ({ listings, byCourt, hideDone, filter, choose, onFilter }) => {
  const { fill } = useLooks();
  const { recorded, total } = progressOf(listings);
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.filter}>
          <SearchBox name="Filter" value={filter} onChange={onFilter} />
        </View>
        <View role="radiogroup" aria-label="Order" style={[styles.order, fill.card]}>
          <Chip role="radio" label="By time" checked={!byCourt} onPress={() => choose({ byCourt: false })} />
          <Chip role="radio" label="By court" checked={byCourt} onPress={() => choose({ byCourt: true })} />
        </View>
      </View>
      <View style={styles.line}>
        <Text role="status" variant="label">
          {recorded} of {total} recorded
        </Text>
        <View style={[styles.track, fill.line]}>
          <View style={[styles.done, fill.accent, { width: `${(100 * recorded) / total}%` }]} />
        </View>
        <Toggle role="checkbox" name="Hide done" value={hideDone} onChange={(value) => choose({ hideDone: value })} label="Hide done" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  filter: { flexGrow: 1, flexBasis: 100 },
  order: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: 22 },
  track: { flexGrow: 1, height: 4, borderRadius: 2 },
  done: { height: 4, borderRadius: 2 },
});
