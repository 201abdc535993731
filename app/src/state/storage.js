import { DAY_MS } from '../rules/calendar/milliseconds';
import { BACKUP_TOPIC } from '../services/backup/copies';
import { readFileSavedAt } from '../services/backup/status';
import { mayBeEvicted } from '../services/platform/storage';
import { useAccount } from './cloudAccount';
import { queryHook } from './core/queries';
import { useSetting } from './core/settings';
import { useDeviceAnswer } from './core/useFetched';

const QUIET_MS = 7 * DAY_MS;

const useFileSavedAt = queryHook(readFileSavedAt, { reads: [BACKUP_TOPIC] });

const isLongAgo = (at) => at === null || Math.abs(Date.now() - at) > QUIET_MS;

/** `{ isDue, putOff }` of the warning that the browser may erase the only copy. A backup file quiets it for a week, as `putOff` does. */
export const useEvictionWarning = () => {
  const [isAtRisk] = useDeviceAnswer(mayBeEvicted);
  const account = useAccount();
  const fileSavedAt = useFileSavedAt();
  const [putOffAt, savePutOffAt] = useSetting('evictionWarningPutOffAt');
  const isOnlyCopy = account === null || account?.refused === 'account_deleted';
  return { isDue: isAtRisk && isOnlyCopy && [fileSavedAt, putOffAt].every(isLongAgo), putOff: () => savePutOffAt(Date.now()) };
};
