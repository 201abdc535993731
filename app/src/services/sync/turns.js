// A store has one sync run at a time, whoever starts it.
import { oneAtATime } from '../oneAtATime';

const lines = new WeakMap();

const lineOf = (store) => {
  if (!lines.has(store)) lines.set(store, { inTurn: oneAtATime(), runs: new Set() });
  return lines.get(store);
};

/** Stops the run that is under way and those that wait. What they had done is kept. */
export const stopSync = (store) => lineOf(store).runs.forEach((run) => run.abort());

/** Android holds timers back while the app is out of sight, so the signal also looks at the clock whenever it is asked. */
const abortAfter = (run, ms) => {
  const endsAt = Date.now() + ms;
  const { signal } = run;
  const isAborted = () => Reflect.get(Object.getPrototypeOf(signal), 'aborted', signal);
  const get = () => {
    if (!isAborted() && Date.now() >= endsAt) run.abort();
    return isAborted();
  };
  Object.defineProperty(signal, 'aborted', { get });
  return setTimeout(() => run.abort(), ms);
};

/** Calls `work(signal)` once all earlier turns have ended. The signal fires on `stopSync`, or `budgetMs` from now. */
export const takeTurn = (store, work, { budgetMs } = {}) => {
  const { inTurn, runs } = lineOf(store);
  const run = new AbortController();
  const timer = budgetMs && abortAfter(run, budgetMs);
  runs.add(run);
  return inTurn(() => work(run.signal)).finally(() => {
    clearTimeout(timer);
    runs.delete(run);
  });
};

/** Stops sync, and starts no run until `work` has ended. `work` must not wait for a run. */
export const withoutSync = (store, work) => {
  stopSync(store);
  return lineOf(store).inTurn(work);
};
