import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';

const isTypedIn = (element) => element.matches('input, textarea');
const isInUse = (element) => (isTypedIn(element) || element.closest('[role=dialog]')) && !element.closest('[aria-hidden=true]');

/** Moves the focus to a screen's title (a ref) when it opens, and back to the control that it was left by when it returns. */
export const useScreenFocus = (title, navigation, hasTitle) =>
  useEffect(() => {
    if (!hasTitle || !navigation) return;
    const heading = title.current;
    const screen = heading.closest('[data-screen]');
    let leftBy;
    let frame;

    // Only a button is remembered: returning to a field would raise a touch screen's keyboard.
    const remember = ({ target, key = 'Enter' }) => {
      if (key === 'Enter' || key === ' ') leftBy = target.closest('button');
    };
    const take = () => {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => {
        if (!navigation.isFocused() || screen.contains(document.activeElement) || isInUse(document.activeElement)) return;
        (leftBy?.isConnected ? leftBy : heading).focus({ preventScroll: true });
      });
    };

    heading.tabIndex = -1;
    const listening = new AbortController();
    for (const press of ['click', 'keydown']) screen.addEventListener(press, remember, { capture: true, signal: listening.signal });
    const stopListening = navigation.addListener('focus', take);
    take();
    return () => {
      cancelAnimationFrame(frame);
      listening.abort();
      stopListening();
    };
  }, [title, navigation, hasTitle]);

/** Props for a form, so that Enter in a one-line field presses `button` (a ref). A popup's fields are not the form's. */
export const enterPresses = (button) => ({
  onKeyDownCapture: (event) => {
    const { key, target, currentTarget, nativeEvent } = event;
    if (key !== 'Enter' || nativeEvent.isComposing || !target.matches('input:not([enterkeyhint=next])') || !currentTarget.contains(target)) return;
    event.preventDefault();
    if (!nativeEvent.repeat) button.current.click();
  },
});

const STEPS = { ArrowUp: -1, ArrowDown: 1 };

/** Props for a long list's row. Rows are reused out of order as the list scrolls, so Tab skips about; the arrows go by what is seen. */
export const STEPS_BY_ARROWS = {
  dataSet: { row: true },
  onKeyDown: (event) => {
    const { key, currentTarget: row } = event;
    if (!STEPS[key]) return;
    const rows = sortBy(row.closest('[data-screen]').querySelectorAll('[data-row]'), (each) => each.getBoundingClientRect().top);
    const next = rows[rows.indexOf(row) + STEPS[key]]?.querySelector('button');
    if (!next) return;
    event.preventDefault();
    next.focus();
  },
};
