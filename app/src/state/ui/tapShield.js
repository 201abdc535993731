import { atom, useSetAtom } from 'jotai';
import { useHandler } from './feedback';

/** Where the last tap fell, `{ x, y }`, for as long as another there would be the second of a double tap. */
export const lastTapAtom = atom(null);

const noteTapAtom = atom(null, (get, set, event) => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no place.
  if (x || y) set(lastTapAtom, { x, y });
});

/** Gives the function that a control calls with its press event, to raise the TapShield there. */
export const useShieldTap = () => useSetAtom(noteTapAtom);

/** [tap, busy] for a control's `onPress`, which may be async: see `useHandler`. A double tap counts as one, unless the control `repeats`. */
export const useTap = (onPress, repeats) => {
  const [press, busy] = useHandler(onPress);
  const shieldTap = useShieldTap();
  const tap = (event) => {
    if (!repeats) shieldTap(event);
    press();
  };
  return [tap, busy];
};
