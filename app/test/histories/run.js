// Plays histories in this process. scripts/sync-histories.js bundles this file.
import fc from 'fast-check';
import { ACTIONS } from './actions';
import { EVENTS } from './events';
import { histories, playHistory } from './play';

export const PLAYABLE = Object.keys({ ...ACTIONS, ...EVENTS }).filter((name) => !['openForm', 'backUp'].includes(name));

/** Gives `{ played, failure? }`: how often each action took place, and the story of the history that failed. */
export const playHistories = async ({ count, seed, shrink }) => {
  const played = {};
  const note = (name) => (played[name] = (played[name] ?? 0) + 1);
  const { failed, numRuns, errorInstance } = await fc.check(
    fc.asyncProperty(histories, (history) => playHistory(history, note)),
    { numRuns: count, seed, endOnFailure: !shrink }
  );
  return { played, ...(failed && { failure: `History ${numRuns} of seed ${seed}:\n${errorInstance.message}` }) };
};
