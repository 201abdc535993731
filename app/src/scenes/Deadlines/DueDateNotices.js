import Button from '../../components/controls/Button';
import Notice from '../../components/Notice';
import { useAbsenceOn } from '../../components/records/deadlineTags';
import { closedOn, describeClosed, describeHolidayGap, openDaysAround } from '../../rules/deadlines/courts';
import { dateIn } from '../../rules/deadlines/dueInWords';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';

/** On a day that the court is closed: which it is, and the open days around it. After a date that has a `count`, it would be late. */
export const ClosedDayNotice = ({ date, caseId, count, onChoose }) => {
  const formats = useFormats();
  const court = useCourt(caseId);
  const closed = court && closedOn(date, court);
  if (!closed) return null;
  const mayBeLater = !closed.perhaps && !closed.recess && (!count || (count.direction === 'forward' && court.method.id === 'plain'));
  const days = openDaysAround(date, court).slice(0, mayBeLater ? 2 : 1);
  const offer = mayBeLater ? 'The nearest open days are:' : 'The last open day before it is:';
  return (
    <Notice tone="warning" message={`This date falls on ${describeClosed(date, closed)}. ${offer}`}>
      {days.map((day) => (
        <Button key={day} compact label={formats.weekdayAndDate(day)} onPress={() => onChoose(day)} />
      ))}
    </Notice>
  );
};

const EarlierInWords = ({ date, description = '', onChoose }) => {
  const formats = useFormats();
  const said = dateIn(description, useToday());
  if (!said || said >= date) return null;
  return (
    <Notice tone="warning" message="The description names an earlier date.">
      <Button compact label={`Use ${formats.shortDate(said)}`} onPress={() => onChoose(said)} />
    </Notice>
  );
};

/** What to know of a date before making it a due date. */
const DueDateNotices = ({ date, description, caseId, count, onChoose }) => {
  const today = useToday();
  const court = useCourt(caseId);
  const absence = useAbsenceOn(date);
  const gap = court && describeHolidayGap([date], court);
  return (
    <>
      {date < today && <Notice tone="warning" message="This date has passed." />}
      <EarlierInWords date={date} description={description} onChoose={onChoose} />
      <ClosedDayNotice date={date} caseId={caseId} count={count} onChoose={onChoose} />
      {absence && <Notice tone="warning" message={`You are away that day: ${absence.title}.`} />}
      {gap && <Notice tone="warning" message={`${gap}, so this may be one.`} />}
    </>
  );
};

export default DueDateNotices;
