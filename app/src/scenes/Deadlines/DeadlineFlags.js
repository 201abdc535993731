import ItemFlags from '../../components/records/ItemFlags';
import Tag from '../../components/Tag';
import { isOverdue, weekendWarning } from '../../rules/deadlines';
import { isTied } from '../../rules/entities/deadline';
import { checkTie } from '../../rules/counting/ties';
import { useTiedHearing } from '../../state/ties';
import { useToday } from '../../state/core/today';

const OutOfStepTag = ({ deadline }) => {
  const hearing = useTiedHearing(deadline.tiedHearingId);
  return hearing !== undefined && checkTie(deadline, hearing) ? <Tag tone="warning" icon="link-variant-off" label="Out of step" /> : null;
};

const DeadlineFlags = ({ deadline, legalCase }) => {
  const overdue = isOverdue(deadline, useToday());
  const weekend = !deadline.done && !overdue && weekendWarning(deadline.date);
  const tags = [
    deadline.done && <Tag key="done" tone="muted" icon="check" label="Done" />,
    overdue && <Tag key="overdue" tone="danger" icon="alert-circle" label="Overdue" />,
    weekend && <Tag key="weekend" tone="warning" label={weekend} />,
    isTied(deadline) && <OutOfStepTag key={deadline.tiedHearingId} deadline={deadline} />,
  ].filter(Boolean);
  return (
    <ItemFlags item={deadline} legalCase={legalCase}>
      {tags.length ? tags : null}
    </ItemFlags>
  );
};

export default DeadlineFlags;
