import { useGo } from './core/navigation';

/** Opens the result sheet of a scheduled hearing. One that devices disagree about has to be settled first. */
export const useWhatHappened = () => {
  const go = useGo();
  return ({ id, dispute }) => (dispute ? go.open('NeedsReview') : go.open('HearingResult', { id }));
};
