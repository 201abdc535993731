import { plural, t } from '@lingui/core/macro';
import max from 'lodash/max';
import { useController, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import MomentField from '../../components/form/MomentField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import WeeksLater from '../../components/form/WeeksLater';
import Stack from '../../components/layout/Stack';
import DiaryCalendar, { readCalendarAhead } from '../../components/records/DiaryCalendar';
import Text from '../../components/Text';
import { remarksOf } from '../../rules/calendar/load';
import { time as timeRule } from '../../rules/entities/fields';
import { withLabel } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { isDate, useDayHolds } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { useMovedLastDay, useStepStart } from '../../state/hearings';

/** The hearing that the form's values would make. */
const useNewHearing = ({ id, caseId, room, durationMin, lastDate }, moves) => {
  const [date, time, satUntil] = useWatch({ name: ['date', 'time', 'satUntil'] });
  const movedLastDate = useMovedLastDay(moves && lastDate ? id : null, date, satUntil);
  return { entity: 'hearing', caseId, room, date, time, lastDate: movedLastDate || undefined, durationMin: moves ? durationMin : undefined };
};

const DateWithDoubts = ({ hearing, label = t`New date`, moves = true }) => {
  const formats = useFormats();
  const item = useNewHearing(hearing, moves);
  const holds = useDayHolds({ ...item, id: hearing.id, time: timeRule.safeParse(item.time).data });
  const remarks = holds ? remarksOf(holds, { withWeekend: true }).map((remark) => remark.label) : [];
  const count = holds?.clashes.length;
  const doubts = joinParts(...remarks, count > 0 && plural(count, { one: '# overlap', other: '# overlaps' }));
  return (
    <Text variant="label" tone={doubts ? 'warning' : 'text'} numberOfLines={3}>
      {joinParts(
        withLabel(label, formats.weekdayAndDate(item.date)),
        item.lastDate && t`to ${{ lastDay: formats.dayAndMonth(item.lastDate) }}`,
        doubts
      )}
    </Text>
  );
};

/** The new date with all that speaks against it, in short. It belongs over Save, where it is in view however the date was chosen. */
export const ChosenDate = (props) => isDate(useWatch({ name: 'date' })) && <DateWithDoubts {...props} />;

export const NextPurposeField = ({ inherited }) => <TextField name="purpose" label={t`Next date is for`} placeholder={inherited} suggest />;

/**
 * The fields `date` and `time` of what follows `hearing`, with the diary's calendar. If it `moves`, the days that it has left go
 * there. An `optional` date is mostly tapped, so its calendar comes first.
 */
const NewDateFields = ({ hearing, label = t`Date`, optional, moves = true, startAt }) => {
  const { field } = useController({ name: 'date' });
  const { date, ...item } = useNewHearing(hearing, moves);
  const from = max([useToday(), hearing.date]);
  const diary = { caseId: hearing.caseId, exceptId: hearing.id, startAt: startAt ?? from };
  const fields = (
    <SideBySide>
      <MomentField name="date" label={label} {...diary} />
      <MomentField name="time" label={t`Time`} mode="time" optional />
    </SideBySide>
  );
  return (
    <Stack>
      {!optional && fields}
      <DiaryCalendar value={date} onChange={field.onChange} {...item} {...diary} />
      {!startAt && <WeeksLater name="date" from={from} />}
      {optional && fields}
      {optional && Boolean(date) && <Button compact kind="plain" icon="close" label={t`No date`} onPress={() => field.onChange('')} />}
    </Stack>
  );
};

/** For a StepForm that has these fields. */
export const readNewDateAhead = async ({ id }, today) => {
  const { hearing } = (await useStepStart.readAhead(id)) ?? {};
  if (hearing) await readCalendarAhead({ caseId: hearing.caseId, exceptId: id, startAt: max([today, hearing.date]) });
};

export default NewDateFields;
