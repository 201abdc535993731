import { atomWithLazy } from 'jotai/utils';
import { wallClockAt } from '../../rules/calendar/dates';
import { MINUTE_MS } from '../../rules/calendar/milliseconds';
import { onForeground } from '../../services/platform/foreground';
import { useAtomNow } from './useAtomNow';

const todayAtom = atomWithLazy(() => wallClockAt().date);

// Looks at each full minute rather than sleeping until midnight, because the device may sleep or change zone meanwhile.
todayAtom.onMount = (set) => {
  let timer;
  const look = () => {
    set(wallClockAt().date);
    clearTimeout(timer);
    timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  look();
  const stop = onForeground(look);
  return () => {
    clearTimeout(timer);
    stop();
  };
};

export const useToday = () => useAtomNow(todayAtom);
