import { atom, useSetAtom } from 'jotai';
import { useCallback, useRef, useState } from 'react';
import { explain } from '../../rules/refusal';

export const toastAtom = atom(null);
export const questionAtom = atom(null);

/** `toast(message, { label, onPress }?)` */
export const useToast = () => {
  const setToast = useSetAtom(toastAtom);
  return useCallback((message, offer) => setToast({ message, offer }), [setToast]);
};

/** `await ask({ title, message?, choices: [{ label, value, kind? }] })` gives the chosen value, or undefined for Cancel. */
export const useAsk = () => {
  const setQuestion = useSetAtom(questionAtom);
  return useCallback((question) => new Promise((answer) => setQuestion({ ...question, answer })), [setQuestion]);
};

/** [run, busy] for a control's handler: a second call is ignored while the first is under way, and a failure is shown. */
export const useHandler = (handler) => {
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...args) => {
    if (running.current) return;
    running.current = true;
    try {
      const result = handler(...args);
      if (result?.then) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      toast(explain(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [run, busy];
};
