import max from 'lodash/max';
import { useController, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import MomentField from '../../components/form/MomentField';
import SideBySide from '../../components/form/SideBySide';
import WeeksLater from '../../components/form/WeeksLater';
import Stack from '../../components/layout/Stack';
import DiaryCalendar from '../../components/records/DiaryCalendar';
import Text from '../../components/Text';
import { remarksOf } from '../../rules/calendar/load';
import { time as timeRule } from '../../rules/entities/fields';
import { joinParts, plural } from '../../rules/words/text';
import { isDate, useDayHolds } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { useDayCount, useMovedLastDay } from '../../state/hearings';

/** One line over the calendar, as a phone has no room for the full warnings under it, and the days must not move under the finger. */
const Chosen = ({ label, item }) => {
  const formats = useFormats();
  const holds = useDayHolds(item);
  const remarks = holds ? remarksOf(holds, { withWeekend: true }).map((remark) => remark.label) : [];
  const doubts = joinParts(...remarks, holds?.clashes.length > 0 && plural(holds.clashes.length, 'overlap'));
  return (
    <Text variant="label" tone={doubts ? 'warning' : 'text'} numberOfLines={1}>
      {joinParts(`${label}: ${formats.weekdayAndDate(item.date)}`, doubts)}
    </Text>
  );
};

/**
 * The fields `date` and `time` of what follows `hearing`, with the diary's calendar. With `moves`, all its days go there. An
 * `optional` date is mostly tapped, so its calendar comes first.
 */
const NewDateFields = ({ hearing, label = 'Date', optional, moves, startAt }) => {
  const { field } = useController({ name: 'date' });
  const time = useWatch({ name: 'time' });
  const today = useToday();
  const { id, caseId, room, durationMin } = hearing;
  const dayCount = useDayCount(id);
  const lastDate = useMovedLastDay(moves && dayCount ? id : null, field.value);
  const diary = { caseId, exceptId: id, startAt: startAt ?? max([today, hearing.date]) };
  const sitting = { entity: 'hearing', room, durationMin: moves ? durationMin : undefined };
  const heading = isDate(field.value) ? (
    <Chosen
      label={label}
      item={{ ...sitting, id, caseId, date: field.value, time: timeRule.safeParse(time).data, lastDate: lastDate || undefined }}
    />
  ) : (
    <Text variant="label">{label}, if there is one</Text>
  );
  const fields = (
    <SideBySide>
      <MomentField name="date" label={label} hint={moves && dayCount && `Its ${dayCount} days move together.`} {...diary} />
      <MomentField name="time" label="Time" mode="time" optional />
    </SideBySide>
  );
  return (
    <Stack gap={optional ? 0 : 4}>
      {optional ? heading : fields}
      <Stack>
        <DiaryCalendar value={field.value} onChange={field.onChange} time={time} lastDate={lastDate} {...sitting} {...diary} />
        {!startAt && <WeeksLater name="date" from={hearing.date} />}
        {optional && fields}
        {optional && Boolean(field.value) && <Button compact kind="plain" icon="close" label="No date" onPress={() => field.onChange('')} />}
      </Stack>
    </Stack>
  );
};

export default NewDateFields;
