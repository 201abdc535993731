import { createContext, useContext } from 'react';
import { stopAwaitingDownload } from '../services/cloud/membership';
import { SYNC_TOPIC, whyPartial } from '../services/sync/position';
import { queryHook, withStore } from './core/queries';

const useAnswer = queryHook(whyPartial, { reads: [SYNC_TOPIC] });

// A context, as the screens of the launch are drawn before there is a store to ask.
const WhyPartial = createContext(null);

/** Nothing is drawn before the answer is in, so that no list is called empty even for a moment. */
export const DownloadProvider = ({ children }) => {
  const answer = useAnswer();
  return answer === undefined ? null : <WhyPartial value={answer}>{children}</WhyPartial>;
};

/** Whether this device has yet to download part of the planner, or to rebuild it. */
export const useIsPartial = () => Boolean(useContext(WhyPartial));

export const useIsUpdating = () => useContext(WhyPartial) === 'update';

export const keepWhatIsHere = withStore(stopAwaitingDownload);
