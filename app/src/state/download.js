import { createContext, useContext } from 'react';
import { stopAwaitingDownload } from '../services/cloud/membership';
import { isPartial, SYNC_TOPIC } from '../services/sync/position';
import { queryHook, withStore } from './core/queries';

const useAnswer = queryHook(isPartial, { reads: [SYNC_TOPIC] });

// A context, as the screens of the launch are drawn before there is a store to ask.
const IsPartial = createContext(false);

/** Nothing is drawn before the answer is in, so that no list is called empty even for a moment. */
export const DownloadProvider = ({ children }) => {
  const answer = useAnswer();
  return answer === undefined ? null : <IsPartial value={answer}>{children}</IsPartial>;
};

/** Whether this device has yet to download part of the planner. */
export const useIsPartial = () => useContext(IsPartial);

export const keepWhatIsHere = withStore(stopAwaitingDownload);
