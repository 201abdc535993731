import { useStore } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

/** An atom's value. Jotai's own hook renders twice on mounting, which is too dear for atoms that every row reads. */
export const useAtomNow = (atom) => {
  const store = useStore();
  const subscribe = useCallback((listener) => store.sub(atom, listener), [store, atom]);
  return useSyncExternalStore(subscribe, () => store.get(atom));
};
