// Plays histories in this process. scripts/sync-histories.js bundles this file.
import fc from 'fast-check';
import { ACTIONS } from './actions';
import { EVENTS } from './events';
import { HISTORIES, playHistory } from './play';

export const PLAYABLE = Object.keys({ ...ACTIONS, ...EVENTS });

/**
 * Gives how often each action was `played`, and the stories of the `failures`. It plays `count` histories, or stops at a first
 * failure that `isEnough`, or plays `only` the history of that number.
 */
export const playHistories = async ({ count, seed, theme, only, shrink, isEnough, onFailure }) => {
  if (!HISTORIES[theme]) throw new Error(`Choose a theme from ${Object.keys(HISTORIES).join(', ')}.`);
  const played = {};
  const failures = [];
  const play = (history) => playHistory(history, (name) => (played[name] = (played[name] ?? 0) + 1));
  for (let number = only ?? 1; number <= (only ?? count) && !failures.some(isEnough); number++) {
    const options = { numRuns: 1, seed: seed * 100000 + number, endOnFailure: !shrink };
    const { failed, errorInstance } = await fc.check(fc.asyncProperty(HISTORIES[theme], play), options);
    if (!failed) continue;
    failures.push({ number, story: errorInstance.message });
    onFailure(failures.at(-1));
  }
  return { played, failures };
};
