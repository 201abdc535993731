import { t } from '@lingui/core/macro';
import { monthBounds } from '../../rules/calendar/dates';
import { closedOn } from '../../rules/deadlines/courts';
import { sayFallsOn } from '../../rules/deadlines/words/closedDays';
import { isTied } from '../../rules/entities/deadline';
import { outOfStepFlag } from '../../rules/items/flags';
import { useCourt } from '../../state/closedDays';
import { useToday } from '../../state/core/today';
import { useAbsences } from '../../state/personalEntries';
import { useIsOutOfStep } from '../../state/ties';
import Tag from '../Tag';

/** The user's absence on a date, if any. It asks for the whole month, so that the rows of a list share the answer. */
export const useAbsenceOn = (date) => {
  const [from, to] = monthBounds(date);
  return useAbsences({ from, to })?.find((absence) => absence.date <= date && date <= absence.lastDate);
};

/** What speaks against a date as a due date. */
export const DayTags = ({ date, caseId }) => {
  const court = useCourt(caseId);
  const closed = court && closedOn(date, court);
  const absence = useAbsenceOn(date);
  return (
    <>
      {closed && <Tag tone="warning" label={sayFallsOn(date, closed)} />}
      {absence && <Tag tone="warning" icon="bag-suitcase-outline" label={t`You are away that day`} />}
    </>
  );
};

const OutOfStepTag = ({ id }) => (useIsOutOfStep(id) ? <Tag {...outOfStepFlag()} /> : null);

const OpenDeadlineTags = ({ deadline }) => (
  <>
    {deadline.date >= useToday() && <DayTags date={deadline.date} caseId={deadline.caseId} />}
    {isTied(deadline) && <OutOfStepTag id={deadline.id} />}
  </>
);

export const deadlineTags = (deadline) => !deadline.done && <OpenDeadlineTags key={deadline.id} deadline={deadline} />;
