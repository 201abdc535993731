import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';
import { explain } from '../../rules/refusal';
import { startWithStore, touches } from '../core/queries';

const TOAST_MS = 10000;
const SLOW_MS = 400;

const toastAtom = atom(null);
export const questionAtom = atom(null);

/**
 * `toast(message, { label, onPress, about, also }?)`. It goes once one of the records whose ids are in `about` changes, so that its offer
 * never acts on a record that has moved on. `also` ({ label, route, params }) is a second offer, which opens a screen.
 * `toast()` takes away the one on show.
 */
export const useToast = () => {
  const setToast = useSetAtom(toastAtom);
  return useCallback((message, offer) => setToast(message ? { message, ...offer } : null), [setToast]);
};

/** [toast, dismiss] */
export const useShownToast = () => {
  const toast = useAtomValue(toastAtom);
  const setToast = useSetAtom(toastAtom);
  const dismiss = useCallback(() => setToast((shown) => (shown === toast ? null : shown)), [setToast, toast]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, TOAST_MS);
    const stop = toast.about && startWithStore((store) => store.subscribe((change) => touches(change, toast.about) && dismiss()));
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [toast, dismiss]);

  return [toast, dismiss];
};

/** `await ask({ title, message?, choices: [{ label, value, kind? }], closeLabel? })` gives the chosen value, or undefined if it is closed. */
export const useAsk = () => {
  const setQuestion = useSetAtom(questionAtom);
  return useCallback((question) => new Promise((answer) => setQuestion({ ...question, answer })), [setQuestion]);
};

/**
 * [run, busy] for a control's handler: a second call is ignored while the first is under way, and a failure is shown. `busy` is
 * false, 'brief', or 'slow' once the wait is worth a spinner, whose every frame takes time from the work.
 */
export const useHandler = (handler) => {
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...args) => {
    if (running.current) return;
    running.current = true;
    let timer;
    try {
      const result = handler(...args);
      if (result?.then) {
        setBusy('brief');
        timer = setTimeout(() => setBusy('slow'), SLOW_MS);
        await result;
      }
    } catch (error) {
      toast(explain(error));
    } finally {
      clearTimeout(timer);
      running.current = false;
      setBusy(false);
    }
  };
  return [run, busy];
};
