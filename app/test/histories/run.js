// Plays histories in this process. scripts/sync-histories.js bundles this file.
import fc from 'fast-check';
import { ACTIONS } from './actions';
import { EVENTS } from './events';
import { HISTORIES, playHistory } from './play';

export const PLAYABLE = Object.keys({ ...ACTIONS, ...EVENTS });

/** The story of a failing history, less every step that it fails without. Fast-check would also shrink each number, which takes minutes. */
const shortestStory = async (history, story) => {
  let shortest = { steps: history.steps, story };
  for (const size of [4, 1]) {
    for (let end = shortest.steps.length; end > 0; end -= size) {
      const steps = shortest.steps.filter((_, index) => index < end - size || index >= end);
      await playHistory({ ...history, steps }).catch(({ message }) => (shortest = { steps, story: message }));
    }
  }
  return shortest.story;
};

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
    const options = { numRuns: 1, seed: seed * 100000 + number, endOnFailure: true };
    const { counterexample, errorInstance } = await fc.check(fc.asyncProperty(HISTORIES[theme], play), options);
    if (!counterexample) continue;
    const { message } = errorInstance;
    failures.push({ number, story: shrink ? await shortestStory(...counterexample, message) : message });
    onFailure(failures.at(-1));
  }
  return { played, failures };
};
