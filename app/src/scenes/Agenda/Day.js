import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Stack from '../../components/layout/Stack';
import ItemRow from '../../components/records/ItemRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { isCourtList } from '../../rules/calendar/courtList';
import { remarksOf } from '../../rules/calendar/load';
import { useAgendaMoves, useHoliday, useIsIncomplete } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';
import CriticalDeadlines from '../Deadlines/CriticalDeadlines';
import DueSoon from '../Deadlines/DueSoon';
import OverdueDeadlines, { useHasOverdue } from '../Deadlines/OverdueDeadlines';
import SampleOffer from '../Sample/SampleOffer';
import Ticklers from '../Ticklers/Ticklers';
import { CourtListTools, useCourtList } from './CourtList';
import DayList from './DayList';
import DuePage from './DuePage';

// A day with no more items than this leaves a phone room for so many lines of what is due soon.
const LIGHT_DAY = { items: 2, room: 3 };
// Under overdue lines, more cards than this keep their titles to one line.
const MOST_IN_FULL = 3;

const Holiday = ({ date }) => {
  const holiday = useHoliday(date);
  if (holiday?.date !== date) return null;
  const gap = holiday.gap && { tone: 'warning', icon: 'help-circle-outline', label: holiday.gap };
  return [...remarksOf(holiday), gap].filter(Boolean).map((tag) => <Tag key={tag.label} {...tag} />);
};

const Nothing = ({ date, next }) => {
  const go = useGo();
  const { goTo } = useAgendaMoves();
  const formats = useFormats();
  if (useIsIncomplete(date) !== false) return null;
  return (
    <>
      <Empty icon="calendar-blank-outline" title={t`Nothing scheduled`}>
        <Button kind="primary" icon="plus" label={t`Add item`} onPress={() => go.open('AddItem', { date })} />
        {!next && <SampleOffer />}
      </Empty>
      {next && (
        <Stack gap={0}>
          <Stack row style={styles.next}>
            <Text variant="strong">{t`Coming next: ${{ date: formats.shortDate(next.date) }}`}</Text>
            <Button compact kind="plain" label={t`Go to that day`} onPress={() => goTo(next.date)} />
          </Stack>
          <ItemRow {...next} inDay />
        </Stack>
      )}
    </>
  );
};

/** One page or, where it is `wide`, a diary's two: the day, and what is due. */
const Day = ({ page: { date, listings, next }, top, wide }) => {
  const hasOverdue = useHasOverdue();
  const largeText = useLargeText();
  const isToday = useToday() === date;
  const compact = isCourtList(listings);
  const [critical, others] = partition(listings, 'item.critical');
  const { rows, ...tools } = useCourtList(date, others, compact);
  const isLight = listings.length <= LIGHT_DAY.items;
  const terse = hasOverdue && listings.length > MOST_IN_FULL && !wide && !largeText;

  const ticklers = <Ticklers date={date} />;
  const header = (
    <>
      {top}
      <Holiday date={date} />
      <CriticalDeadlines listings={critical} />
      {!wide && <OverdueDeadlines except={listings} />}
      {!wide && isLight && ticklers}
      {!wide && isToday && <DueSoon room={isLight ? LIGHT_DAY.room : 0} />}
    </>
  );
  const empty = compact ? (
    <Text tone="muted" centered style={styles.none}>
      {tools.filter ? t`Nothing on this list matches.` : t`All done.`}
    </Text>
  ) : (
    !critical.length && <Nothing date={date} next={next} />
  );
  return (
    <View style={styles.pages}>
      <Stack fill gap={0}>
        <DayList
          date={date}
          rows={rows}
          compact={compact}
          terse={terse}
          byCourt={tools.byCourt}
          header={header}
          footer={!wide && !isLight && ticklers}
          empty={empty}
        />
        {compact && <CourtListTools date={date} listings={listings} {...tools} />}
      </Stack>
      {wide && <DuePage except={listings}>{ticklers}</DuePage>}
    </View>
  );
};

const styles = StyleSheet.create({
  pages: { flex: 1, flexDirection: 'row' },
  next: { justifyContent: 'space-between', marginRight: -12 },
  none: { padding: 32 },
});

export default Day;
