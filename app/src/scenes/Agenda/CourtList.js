import identity from 'lodash/identity';
import { StyleSheet, View } from 'react-native';
import { useLooks } from '../../components/calendar/looks';
import SearchBox from '../../components/controls/SearchBox';
import Toggle from '../../components/controls/Toggle';
import Touchable from '../../components/controls/Touchable';
import Text from '../../components/Text';
import { filterListings, groupByCourt, isDone, markSlots, progressOf } from '../../rules/calendar/courtList';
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
  // A filter may hide the rest of a slot, so each row then says its own clash.
  const arrange = byCourt ? underHeadings : filter ? identity : markSlots;
  const rows = isList ? arrange(narrowed()) : listings;
  return { rows, byCourt, hideDone, filter, choose, onFilter: (typed) => choose({ filters: { ...filters, [date]: typed } }) };
};

export const CourtListTools = ({ listings, byCourt, hideDone, filter, choose, onFilter }) => {
  const { fill } = useLooks();
  const { recorded, total } = progressOf(listings);
  const order = (label, value) => (
    <Touchable
      repeats
      role="radio"
      aria-label={label}
      aria-checked={value === byCourt}
      style={[styles.choice, value === byCourt && fill.accent]}
      onPress={() => choose({ byCourt: value })}>
      <Text variant="label" tone={value === byCourt ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.filter}>
          <SearchBox name="Filter" value={filter} onChange={onFilter} />
        </View>
        <View role="radiogroup" aria-label="Order" style={[styles.order, fill.card]}>
          {order('By time', false)}
          {order('By court', true)}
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
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  filter: { flexGrow: 1, flexBasis: 130 },
  order: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: 22 },
  choice: { justifyContent: 'center', paddingHorizontal: 11, borderRadius: 22 },
  track: { flexGrow: 1, height: 4, borderRadius: 2 },
  done: { height: 4, borderRadius: 2 },
});
