import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Notice from '../../components/Notice';
import { useAbsenceOn } from '../../components/records/deadlineTags';
import { closedOn, openDaysAround, unknownYearOf } from '../../rules/deadlines/courts';
import { dateIn, lengthIn } from '../../rules/deadlines/dueInWords';
import { sayDateFallsOn } from '../../rules/deadlines/words/closedDays';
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
  const offer = mayBeLater ? t`The nearest open days are:` : t`The last open day before it is:`;
  return (
    <Notice tone="warning" message={`${sayDateFallsOn(date, closed)} ${offer}`}>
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
    <Notice tone="warning" message={t`The description names an earlier date.`}>
      <Button compact label={t`Use ${{ date: formats.shortDate(said) }}`} onPress={() => onChoose(said)} />
    </Notice>
  );
};

/** What to know of a date before making it a due date. */
const DueDateNotices = ({ date, description, caseId, count, onChoose }) => {
  const today = useToday();
  const court = useCourt(caseId);
  const absence = useAbsenceOn(date);
  const said = court && count && description && lengthIn(description, court.method, count);
  const year = court && unknownYearOf([date], court);
  return (
    <>
      {date < today && <Notice tone="warning" message={t`This date has passed.`} />}
      <EarlierInWords date={date} description={description} onChoose={onChoose} />
      {said && (Number(said.amount) !== count.amount || said.unit !== count.unit) && (
        <Notice tone="warning" message={t`The description names another length than the one counted.`} />
      )}
      <ClosedDayNotice date={date} caseId={caseId} count={count} onChoose={onChoose} />
      {absence && <Notice tone="warning" message={t`You are away that day: ${{ title: absence.title }}.`} />}
      {year && <Notice tone="warning" message={t`Holidays for ${year} are not known, so this may be one.`} />}
    </>
  );
};

export default DueDateNotices;
