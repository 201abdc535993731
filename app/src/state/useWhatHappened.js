import { useGo } from './core/navigation';

/** Gives the props of a control that opens a scheduled hearing's result sheet. One that devices disagree about has to be settled first. */
export const useWhatHappened = () => {
  const go = useGo();
  return ({ id, dispute }) => (dispute ? go.to('NeedsReview') : go.to('HearingResult', { id }));
};
