import { StyleSheet } from 'react-native';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Stack from '../../components/layout/Stack';
import ItemRow from '../../components/records/ItemRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { isCourtList } from '../../rules/calendar/courtList';
import { remarksOf } from '../../rules/calendar/load';
import { useIsIncomplete } from '../../state/agenda';
import { useClosedDays } from '../../state/closedDays';
import { useToday } from '../../state/core/today';
import DueSoon from '../Deadlines/DueSoon';
import OverdueDeadlines from '../Deadlines/OverdueDeadlines';
import SampleOffer from '../Sample/SampleOffer';
import { CourtListTools, useCourtList } from './CourtList';
import DayList from './DayList';

/** Apart from the day's own query, so that launch does not wait for the holidays' data. */
const Holiday = ({ date }) => {
  const [remark] = remarksOf({ closed: useClosedDays({ from: date, to: date })?.[date] });
  return remark ? <Tag {...remark} /> : null;
};

const Nothing = ({ next, onAdd, onOpenDay }) => {
  if (useIsIncomplete() !== false) return null;
  return (
    <>
      <Empty icon="calendar-blank-outline" title="Nothing scheduled">
        <Button kind="primary" icon="plus" label="Add item" onPress={onAdd} />
        {!next && <SampleOffer />}
      </Empty>
      {next && (
        <Stack gap={0}>
          <Stack row style={styles.next}>
            <Text variant="strong">Coming next</Text>
            <Button compact kind="plain" label="Go to that day" onPress={() => onOpenDay(next.date)} />
          </Stack>
          <ItemRow {...next} />
        </Stack>
      )}
    </>
  );
};

const Day = ({ page: { date, listings, next }, top, onAdd, onOpenDay }) => {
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
    <Nothing next={next} onAdd={onAdd} onOpenDay={onOpenDay} />
  );
  return <DayList date={date} rows={rows} compact={compact} byCourt={tools.byCourt} header={header} empty={empty} />;
};

const styles = StyleSheet.create({
  next: { justifyContent: 'space-between', marginRight: -12 },
  none: { padding: 32 },
});

export default Day;
