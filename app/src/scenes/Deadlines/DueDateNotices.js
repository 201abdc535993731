import Button from '../../components/controls/Button';
import Notice from '../../components/Notice';
import { useAbsenceOn } from '../../components/records/deadlineTags';
import { closedOn, describeClosed, describeHolidayGap, openDaysAround } from '../../rules/deadlines/courts';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';

/** On a day that the court is closed: which it is, and the open days before and after it. */
export const ClosedDayNotice = ({ date, caseId, onChoose }) => {
  const formats = useFormats();
  const court = useCourt(caseId);
  const closed = court && closedOn(date, court);
  if (!closed) return null;
  return (
    <Notice tone="warning" message={`This date falls on ${describeClosed(date, closed)}. The nearest open days are:`}>
      {openDaysAround(date, court).map((day) => (
        <Button key={day} compact label={formats.weekdayAndDate(day)} onPress={() => onChoose(day)} />
      ))}
    </Notice>
  );
};

/** What to know of a date before making it a due date. */
const DueDateNotices = ({ date, caseId, onChoose }) => {
  const today = useToday();
  const court = useCourt(caseId);
  const absence = useAbsenceOn(date);
  const gap = court && describeHolidayGap([date], court);
  return (
    <>
      {date < today && <Notice tone="warning" message="This date has passed." />}
      <ClosedDayNotice date={date} caseId={caseId} onChoose={onChoose} />
      {absence && <Notice tone="warning" message={`You are away that day: ${absence.title}.`} />}
      {gap && <Notice tone="warning" message={`${gap}, so this may be one.`} />}
    </>
  );
};

export default DueDateNotices;
