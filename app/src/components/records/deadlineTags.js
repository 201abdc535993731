import { checkTie } from '../../rules/counting/ties';
import { isTied } from '../../rules/entities/deadline';
import { useTiedHearing } from '../../state/ties';
import Tag from '../Tag';

const OutOfStepTag = ({ deadline }) => {
  const hearing = useTiedHearing(deadline.tiedHearingId);
  return hearing !== undefined && checkTie(deadline, hearing) ? <Tag tone="warning" icon="link-variant-off" label="Out of step" /> : null;
};

export const deadlineTags = (deadline) => isTied(deadline) && <OutOfStepTag key={deadline.tiedHearingId} deadline={deadline} />;
