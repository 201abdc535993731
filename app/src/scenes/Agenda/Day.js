import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Stack from '../../components/layout/Stack';
import ItemRow from '../../components/records/ItemRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { daysBetween } from '../../rules/calendar/dates';
import { useDay } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import AttentionLink from '../Attention/AttentionLink';
import SheetActions from '../DailySheet/SheetActions';
import OverdueDeadlines from '../Deadlines/OverdueDeadlines';
import DayHeader from '../Header/DayHeader';
import ReviewNotice from '../Review/ReviewNotice';
import SampleNotice from '../Sample/SampleNotice';
import SampleOffer from '../Sample/SampleOffer';
import { SCROLLS_ONLY_DOWN } from './Swipe';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const renderRow = (listing) => <ItemRow {...listing} inDay />;

const Day = ({ date: wanted, top, onAdd }) => {
  const formats = useFormats();
  const today = useToday();
  // The heading changes with the items, so that one day's items are never under another day's date.
  const { date = wanted, entries } = useDay(wanted) ?? {};
  const near = NEAR_DAYS[daysBetween(today, date)];

  const header = (
    <>
      <SampleNotice />
      {top}
      <DayHeader />
      <Stack row>
        <Text role="heading" variant="heading">
          {formats.longDate(date)}
        </Text>
        {near && <Tag label={near} tone={date === today ? 'accent' : 'muted'} />}
      </Stack>
      <SheetActions date={date}>
        <AttentionLink />
      </SheetActions>
      <ReviewNotice />
      <OverdueDeadlines except={entries} />
    </>
  );
  const empty = (
    <Empty icon="calendar-blank-outline" title="Nothing scheduled">
      <Button kind="primary" icon="plus" label="Add item" onPress={onAdd} />
      <SampleOffer />
    </Empty>
  );
  return (
    <List
      data={entries}
      startOver={date}
      keyOf={({ item }) => item.id}
      getItemType={({ item }) => item.entity}
      renderRow={renderRow}
      header={header}
      empty={empty}
      overrideProps={{ style: SCROLLS_ONLY_DOWN }}
    />
  );
};

export default Day;
