import { letOthersRun } from '../platform/letOthersRun';

const TURN_MS = 12;

let turnStart = 0;

const isTurnOver = () => Math.abs(Date.now() - turnStart) >= TURN_MS;

/** Lets touches and timers in, once the work in hand has had its turn. */
export const pause = async () => {
  if (!isTurnOver()) return;
  await letOthersRun();
  turnStart = Date.now();
};

/** Runs a generator to its end, pausing where it yields, and gives what it returns. */
export const inTurns = async (steps) => {
  for (;;) {
    const { done, value } = steps.next();
    if (isTurnOver()) await pause();
    if (done) return value;
  }
};
