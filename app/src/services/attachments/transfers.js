// A store's transfers that are under way, and why others have failed.
import { percentOf } from '../../rules/attachments/words';
import { failureOf } from '../../rules/words/failures';
import { oneAtATime } from '../oneAtATime';

// A browser opens six connections to a server. That leaves one to the wait for news, and one to sync.
const LANES = 4;

const ofStores = new WeakMap();

/** `states` has `{ doing, percent }` or `{ failure, code, status, failedAt }` by a file's id. */
export const transfersOf = (store) => {
  if (!ofStores.has(store)) {
    ofStores.set(store, { lanes: Array.from({ length: LANES }, oneAtATime), turns: new Map(), states: new Map(), listeners: new Set() });
  }
  return ofStores.get(store);
};

/** Calls `listener(state)` now and at each change, until the function that it returns is called. */
export const watchTransfer = (store, fileId, listener) => {
  const { states, listeners } = transfersOf(store);
  const tell = (changedId) => changedId === fileId && listener(states.get(fileId));
  listeners.add(tell);
  tell(fileId);
  return () => listeners.delete(tell);
};

/** Runs `work(onProgress)` as the file's only transfer. `doing` is 'uploading' or 'fetching'. */
export const asTransfer = (store, { id }, doing, work) => {
  const { turns, states, listeners } = transfersOf(store);
  const note = (state) => {
    states.set(id, state);
    listeners.forEach((listener) => listener(id));
  };
  const onProgress = (share) => {
    const percent = percentOf(share);
    if (percent !== states.get(id)?.percent) note({ doing, percent });
  };
  if (!turns.has(id)) turns.set(id, oneAtATime());
  return turns.get(id)(async () => {
    try {
      await work(onProgress);
      note(undefined);
    } catch (error) {
      note(error.code === 'stopped' ? undefined : { failure: failureOf(error), code: error.code, status: error.status, failedAt: store.now() });
      throw error;
    }
  });
};

/** Calls `move(index)` for each block, a few at once, in lanes that all of the store's transfers share. None outlasts a failure. */
export const moveBlocks = async (store, indexes, move) => {
  const waiting = [...indexes];
  const failures = [];
  const drive = async (inLane) => {
    while (waiting.length && !failures.length) {
      const index = waiting.shift();
      await inLane(() => move(index)).catch((error) => failures.push(error));
    }
  };
  await Promise.all(transfersOf(store).lanes.map(drive));
  if (failures.length) throw failures[0];
};
