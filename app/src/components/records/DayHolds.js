import uniqBy from 'lodash/uniqBy';
import styled from 'styled-components/native';
import { describeEntity } from '../../rules/entities';
import { duration, time as timeRule } from '../../rules/entities/fields';
import { joinParts, plural } from '../../rules/words/text';
import { isDate, useDayHolds } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import Stack from '../layout/Stack';
import Notice from '../Notice';
import Text from '../Text';

const MOST_LISTED = 4;

const nameOf = ({ item, legalCase }) => joinParts(describeEntity(item.entity).title(item), legalCase?.title);

const Holdings = (candidate) => {
  const formats = useFormats();
  const today = useToday();
  const holds = useDayHolds(candidate);
  if (!holds) return null;

  const { date, entries, clashes } = holds;
  const timeOf = (entry) => (entry.time ? formats.time(entry.time) : entry.continues ? 'From the day before' : 'No time');
  const listed = uniqBy([...clashes, ...entries], 'item.id');
  const others = clashes.length > 1 ? ` and ${plural(clashes.length - 1, 'other')}` : '';
  return (
    <Stack>
      {clashes.length > 0 && <Notice tone="warning" message={`Overlaps ${nameOf(clashes[0])}${others}. You can still save.`} />}
      <Card gap={4}>
        <Text variant="label">
          {formats.longDate(date)}
          {date < today && ' (in the past)'}
        </Text>
        {listed.slice(0, MOST_LISTED).map((entry) => (
          <Text key={entry.item.id} variant="detail" tone={clashes.includes(entry) ? 'warning' : 'muted'} numberOfLines={2}>
            {joinParts(timeOf(entry), nameOf(entry))}
          </Text>
        ))}
        {(!listed.length || listed.length > MOST_LISTED) && (
          <Text variant="detail" tone="muted">
            {listed.length ? `and ${listed.length - MOST_LISTED} more` : 'Nothing else on this day'}
          </Text>
        )}
      </Card>
    </Stack>
  );
};

/** For a form: what `date` already holds, and any overlap with the item being timed. It takes the fields as they are, half typed too. */
const DayHolds = ({ date, time, durationMin, exceptId }) =>
  isDate(date) && (
    <Holdings date={date} time={timeRule.safeParse(time).data} durationMin={duration.safeParse(durationMin).data} exceptId={exceptId} />
  );

const Card = styled(Stack)`
  padding: 12px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export default DayHolds;
