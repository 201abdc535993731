// A store has one sync run at a time, whoever starts it.
const lines = new WeakMap();

const lineOf = (store) => {
  if (!lines.has(store)) lines.set(store, { last: Promise.resolve(), runs: new Set() });
  return lines.get(store);
};

const joinLine = (store, work) => {
  const line = lineOf(store);
  const result = line.last.then(work);
  line.last = result.catch(() => {});
  return result;
};

/** Stops the run that is under way and those that wait. What they had done is kept. */
export const stopSync = (store) => lineOf(store).runs.forEach((run) => run.abort());

/** Calls `work(signal)` once all earlier turns have ended. The signal fires on `stopSync`, or `budgetMs` from now. */
export const takeTurn = (store, work, { budgetMs } = {}) => {
  const { runs } = lineOf(store);
  const run = new AbortController();
  const timer = budgetMs && setTimeout(() => run.abort(), budgetMs);
  runs.add(run);
  return joinLine(store, () => work(run.signal)).finally(() => {
    clearTimeout(timer);
    runs.delete(run);
  });
};

/** Stops sync, and starts no run until `work` has ended. `work` must not wait for a run. */
export const withoutSync = (store, work) => {
  stopSync(store);
  return joinLine(store, work);
};
