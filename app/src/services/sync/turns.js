// A store has one sync run at a time, whoever starts it.
import { oneAtATime } from '../oneAtATime';

const lines = new WeakMap();

const lineOf = (store) => {
  if (!lines.has(store)) lines.set(store, { inTurn: oneAtATime(), runs: new Set() });
  return lines.get(store);
};

/** Stops the run that is under way and those that wait. What they had done is kept. */
export const stopSync = (store) => lineOf(store).runs.forEach((run) => run.abort());

/** Calls `work(signal)` once all earlier turns have ended. The signal fires on `stopSync`, or `budgetMs` from now. */
export const takeTurn = (store, work, { budgetMs } = {}) => {
  const { inTurn, runs } = lineOf(store);
  const run = new AbortController();
  const timer = budgetMs && setTimeout(() => run.abort(), budgetMs);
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
