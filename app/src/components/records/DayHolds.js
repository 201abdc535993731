import { t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import styled from 'styled-components/native';
import { describeOverlaps, nameOf } from '../../rules/calendar/clashes';
import { remarksOf, warningsOf } from '../../rules/calendar/load';
import { duration, time as timeRule } from '../../rules/entities/fields';
import { andMore } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { isDate, useDayHolds, useIsIncomplete } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import Button from '../controls/Button';
import Stack from '../layout/Stack';
import Notice from '../Notice';
import Tag from '../Tag';
import Text from '../Text';

const MOST_LISTED = 4;

const Holdings = ({ item }) => {
  const formats = useFormats();
  const today = useToday();
  const holds = useDayHolds(item);
  const incomplete = useIsIncomplete(item.date);
  const [unfoldedOn, setUnfoldedOn] = useState();
  if (!holds) return null;

  const { from, to, listings, clashes, absences } = holds;
  const isRange = from !== to;
  const overlap = clashes.length > 0 && `${describeOverlaps({ rival: clashes[0], others: clashes.length - 1 })}.`;
  const warnings = [overlap, ...(item.entity ? warningsOf(holds, item) : [])].filter(Boolean);
  const remarks = item.entity ? [] : remarksOf(holds, { withWeekend: true });
  const listed = uniqBy([...clashes, ...listings], 'item.id').filter((listing) => !absences.some(({ id }) => id === listing.item.id));
  const whenOf = ({ date, time, continues }) =>
    joinParts(isRange && formats.weekdayAndDate(date), time ? formats.time(time) : continues && t`From the day before`);
  const shown = listed.length > MOST_LISTED && unfoldedOn !== from ? listed.slice(0, MOST_LISTED - 2) : listed;
  const end =
    (incomplete && t`More may still be downloading`) || (!listed.length && (isRange ? t`Nothing else on these days` : t`Nothing else on this day`));
  return (
    <Stack>
      {warnings.length > 0 && <Notice tone="warning" message={[...warnings, t`You can still save.`].join(' ')} />}
      <Card gap={3}>
        <Stack row gap={6}>
          <Text variant="label">
            {isRange ? `${formats.shortDate(from)} – ${formats.shortDate(to)}` : formats.longDate(from)}
            {to < today && ` ${t`(in the past)`}`}
          </Text>
          {remarks.map((remark, index) => (
            <Tag key={index} {...remark} />
          ))}
        </Stack>
        {shown.map((listing, index) => (
          <Text key={listing.item.id} variant="detail" tone={index < clashes.length ? 'warning' : 'muted'} numberOfLines={1}>
            {joinParts(whenOf(listing), nameOf(listing))}
          </Text>
        ))}
        {listed.length > shown.length && (
          <Unfold compact kind="plain" icon="chevron-down" label={andMore(listed.length - shown.length)} onPress={() => setUnfoldedOn(from)} />
        )}
        {Boolean(end) && (
          <Text variant="detail" tone="muted">
            {end}
          </Text>
        )}
      </Card>
    </Stack>
  );
};

/**
 * For a form: what `date`, up to `lastDate`, already holds. Given the `entity` that is being timed, it warns of a clash, an absence
 * and, with a `caseId`, a closed day. It takes the fields as they are, half typed too.
 */
const DayHolds = ({ entity, caseId, exceptId, date, time, durationMin, lastDate, room, coveredById }) =>
  isDate(date) && (
    <Holdings
      item={{
        entity,
        id: exceptId,
        caseId,
        date,
        time: timeRule.safeParse(time).data,
        durationMin: duration.safeParse(durationMin).data,
        lastDate: isDate(lastDate) ? lastDate : undefined,
        room: room ?? undefined,
        coveredById,
      }}
    />
  );

const Card = styled(Stack)`
  padding: 10px 12px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Unfold = styled(Button)`
  justify-content: flex-start;
  margin: -3px -12px -10px;
`;

export default DayHolds;
