import { atom, useAtom } from 'jotai';
import memoize from 'lodash/memoize';

const atomNamed = memoize((name, initial) => atom(initial));

/** `useState` for a tab's first screen, which is built anew when a turned tablet moves it into or out of the list pane. */
export const useLastingState = (name, initial) => useAtom(atomNamed(name, initial));
