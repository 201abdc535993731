import { StyleSheet } from 'react-native';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Stack from '../../components/layout/Stack';
import ItemRow from '../../components/records/ItemRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { isCourtList } from '../../rules/calendar/courtList';
import { remarksOf } from '../../rules/calendar/load';
import { useAgendaMoves, useHoliday, useIsIncomplete } from '../../state/agenda';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import DueSoon from '../Deadlines/DueSoon';
import OverdueDeadlines from '../Deadlines/OverdueDeadlines';
import SampleOffer from '../Sample/SampleOffer';
import { CourtListTools, useCourtList } from './CourtList';
import DayList from './DayList';

const Holiday = ({ date }) => {
  const holiday = useHoliday(date);
  if (holiday?.date !== date) return null;
  const gap = holiday.gap && { tone: 'warning', icon: 'help-circle-outline', label: holiday.gap };
  return [...remarksOf(holiday), gap].filter(Boolean).map((tag) => <Tag key={tag.label} {...tag} />);
};

const Nothing = ({ date, next }) => {
  const go = useGo();
  const { goTo } = useAgendaMoves();
  if (useIsIncomplete(date) !== false) return null;
  return (
    <>
      <Empty icon="calendar-blank-outline" title="Nothing scheduled">
        <Button kind="primary" icon="plus" label="Add item" onPress={() => go.open('AddItem', { date })} />
        {!next && <SampleOffer />}
      </Empty>
      {next && (
        <Stack gap={0}>
          <Stack row style={styles.next}>
            <Text variant="strong">Coming next</Text>
            <Button compact kind="plain" label="Go to that day" onPress={() => goTo(next.date)} />
          </Stack>
          <ItemRow {...next} />
        </Stack>
      )}
    </>
  );
};

const Day = ({ page: { date, listings, next }, top }) => {
  const isToday = useToday() === date;
  const compact = isCourtList(listings);
  const { rows, ...tools } = useCourtList(date, listings, compact);

  const header = (
    <>
      {top}
      <Holiday date={date} />
      <OverdueDeadlines except={listings} />
      {isToday && <DueSoon quiet={compact} />}
      {compact && <CourtListTools listings={listings} {...tools} />}
    </>
  );
  const empty = compact ? (
    <Text tone="muted" centered style={styles.none}>
      {tools.filter ? 'Nothing on this list matches.' : 'All done.'}
    </Text>
  ) : (
    <Nothing date={date} next={next} />
  );
  return <DayList date={date} rows={rows} compact={compact} byCourt={tools.byCourt} header={header} empty={empty} />;
};

const styles = StyleSheet.create({
  next: { justifyContent: 'space-between', marginRight: -12 },
  none: { padding: 32 },
});

export default Day;
