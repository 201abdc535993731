import { t } from '@lingui/core/macro';
import identity from 'lodash/identity';
import { StyleSheet, View } from 'react-native';
import { useLooks } from '../../components/calendar/looks';
import IconButton from '../../components/controls/IconButton';
import SearchBox from '../../components/controls/SearchBox';
import Toggle from '../../components/controls/Toggle';
import Touchable from '../../components/controls/Touchable';
import Text from '../../components/Text';
import { filterListings, groupByCourt, isDone, markSlots, progressOf } from '../../rules/calendar/courtList';
import { useGo } from '../../state/core/navigation';
import { useLargeText } from '../../state/ui/useLargeText';
import { useLastingState } from '../../state/ui/useLastingState';

const underHeadings = (listings) =>
  groupByCourt(listings).flatMap((group) => [{ heading: group.title, count: group.listings.length }, ...group.listings]);

/** A day's `rows`, and the choices that narrow and order them when it `isList`. A filter belongs to its own day. */
export const useCourtList = (date, listings, isList) => {
  const [choices, setChoices] = useLastingState('courtList', { byCourt: false, hideDone: false, filters: {} });
  const { byCourt, hideDone, showsFilter, filters } = choices;
  const filter = filters[date] ?? '';
  const choose = (some) => setChoices({ ...choices, ...some });
  const narrowed = () => filterListings(hideDone ? listings.filter((listing) => !isDone(listing)) : listings, filter);
  // A filter may hide the rest of a slot, so each row then says its own clash.
  const arrange = byCourt ? underHeadings : filter ? identity : markSlots;
  const rows = isList ? arrange(narrowed()) : listings;
  const onFilter = (typed) => choose({ showsFilter: true, filters: { ...filters, [date]: typed } });
  const showFilter = (shows) => choose({ showsFilter: shows, filters: { ...filters, [date]: '' } });
  return { rows, byCourt, hideDone, filter, showsFilter, choose, onFilter, showFilter };
};

/** The bar at the foot of a court list, where it is in reach however far the list is scrolled. */
export const CourtListTools = ({ date, listings, byCourt, hideDone, filter, showsFilter, choose, onFilter, showFilter }) => {
  const go = useGo();
  const largeText = useLargeText();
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
  const hiding = (
    <Toggle role="checkbox" name={t`Hide done`} value={hideDone} onChange={(value) => choose({ hideDone: value })} label={t`Hide done`} />
  );
  const isOpen = showsFilter || Boolean(filter);
  return (
    <View>
      <View style={fill.line}>
        <View style={[styles.done, fill.accent, { width: `${(100 * recorded) / total}%` }]} />
      </View>
      {isOpen && (
        <View style={[styles.line, styles.opened]}>
          <View style={styles.filter}>
            <SearchBox name={t`Filter`} value={filter} onChange={onFilter} />
          </View>
          <View role="radiogroup" aria-label={t({ message: 'Order', context: 'sorting' })} style={[styles.order, fill.card]}>
            {order(t`By time`, false)}
            {order(t`By court`, true)}
          </View>
          {largeText && hiding}
        </View>
      )}
      <View style={styles.line}>
        <Text role="status" variant={largeText ? 'caption' : 'label'} style={styles.progress}>
          {t({ message: `${recorded} of ${total} recorded`, comment: 'Hearings whose result has been entered' })}
        </Text>
        {!largeText && <View style={styles.hiding}>{hiding}</View>}
        <IconButton icon="format-list-numbered" name={t`List numbers`} style={styles.apart} {...go.to('ListNumbers', { date })} />
        <IconButton
          repeats
          icon={isOpen ? 'close' : 'tune-variant'}
          name={isOpen ? t`Close the filter` : t`Filter and order`}
          onPress={() => showFilter(!isOpen)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: 16, paddingRight: 6 },
  opened: { gap: 8, paddingTop: 8, paddingRight: 16 },
  apart: { marginLeft: 8 },
  progress: { flex: 1 },
  hiding: { maxWidth: '42%' },
  filter: { flexGrow: 1, flexBasis: 130 },
  order: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: 22 },
  choice: { justifyContent: 'center', paddingHorizontal: 11, borderRadius: 22 },
  done: { height: 3 },
});
