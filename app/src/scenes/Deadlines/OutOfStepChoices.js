import Button from '../../components/controls/Button';
import Tag from '../../components/Tag';
import { closedOn, describeClosed } from '../../rules/deadlines/courts';
import { hasCautions } from '../../rules/deadlines/working';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { useKeepDate, useMoveInStep } from '../../state/ties';

/** What to know before taking the proposed date. */
export const ProposalTags = ({ outOfStep: { deadline, reason, proposedDate, working } }) => {
  const today = useToday();
  const court = useCourt(deadline.caseId);
  const closed = proposedDate && court && closedOn(proposedDate, court);
  return [
    reason === 'uncountable' && 'It can no longer be counted',
    reason === 'circle' && 'These deadlines count from each other in a circle',
    proposedDate < today && 'Proposed date has passed',
    closed && `Proposed date falls on ${describeClosed(proposedDate, closed)}`,
    working && hasCautions(working) && 'Read the new working',
  ]
    .filter(Boolean)
    .map((label) => <Tag key={label} tone="warning" icon="alert" label={label} />);
};

const OutOfStepChoices = ({ outOfStep }) => {
  const { proposedDate, working } = outOfStep;
  const formats = useFormats();
  const move = useMoveInStep();
  const keep = useKeepDate();
  return (
    <>
      {proposedDate && <Button compact kind="primary" label={`Move to ${formats.date(proposedDate)}`} onPress={() => move([outOfStep])} />}
      <Button compact label={working ? 'Keep date' : 'Keep date and untie'} onPress={() => keep(outOfStep)} />
    </>
  );
};

export default OutOfStepChoices;
