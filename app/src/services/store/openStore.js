import { oneAtATime } from '../oneAtATime';
import { Draft } from './draft';
import { migrate } from './migrations';
import { rebuildIfOutdated } from './rebuild';
import { EVERY_ID, readerOn } from './sql';
import { beginStint } from './stamps';

// Past this, a change is announced without its ids, so that a first sync or a restore does not hold them all in memory.
const MOST_IDS = 1000;

const PRAGMAS = [
  // The lock mode comes first: the browser's file system has no shared memory, and allows WAL only under it.
  'locking_mode = EXCLUSIVE',
  'journal_mode = WAL',
  // What a large transaction made the log grow to is given back.
  'journal_size_limit = 4200000',
  'synchronous = FULL',
  // On Apple's systems a plain fsync stops at the drive's cache. Elsewhere this has no effect.
  'fullfsync = ON',
  // Room for the indexes of 100,000 records. With less, storing that many writes the same pages again and again.
  'cache_size = -48000',
  // Nothing of the planner reaches a temporary file, which would not be encrypted.
  'temp_store = MEMORY',
];

/**
 * The planner's store on one SQLite connection ({ all, close, vault }). `onProgress` hears `{ done, total }` if it has to be rebuilt first.
 * Once a rebuild has made the coming days, `onReadable` gets a store that can be read at once, and whose transactions wait for the rest.
 * History calls this device by its `deviceLabel` until it has a name in an account.
 *
 * Reads on the store itself never wait, so they can see a transaction that is still open; listeners hear of its end, even a
 * rollback, and read again. Whatever must not act on uncommitted rows reads inside `transaction`.
 */
export const openStore = async (connection, { now = Date.now, onProgress = () => {}, onReadable, deviceLabel } = {}) => {
  const reader = { ...readerOn(connection), stint: beginStint({}), deviceLabel };
  const listeners = new Set();
  const inTurn = oneAtATime();
  let inLine = 0;
  const enqueue = (work) => {
    inLine++;
    return inTurn(work).finally(() => inLine--);
  };
  /** Whether another transaction waits for this one, which long work takes as its cue to commit and queue again. */
  const isAwaited = () => inLine > 1;

  let waitsForDisk = true;

  /** One that `canBeRedone` does not wait for the disk. A power cut may take it back whole, unless a later one has waited. */
  const transaction = (work, { canBeRedone = false } = {}) =>
    enqueue(async () => {
      if (waitsForDisk === canBeRedone) {
        await connection.all(`PRAGMA synchronous = ${canBeRedone ? 'NORMAL' : 'FULL'}`);
        waitsForDisk = !canBeRedone;
      }
      const change = { topics: new Set(), ids: new Set() };
      /** Tells listeners, once the transaction ends, that a record (by entity and id) or any other topic has changed. */
      const announce = (topic, id) => {
        change.topics.add(topic);
        if (id === EVERY_ID || (id && change.ids?.add(id).size > MOST_IDS)) change.ids = null;
      };
      await connection.all('BEGIN IMMEDIATE');
      try {
        const result = await work({ ...reader, announce, isAwaited });
        await connection.all('COMMIT');
        return result;
      } catch (error) {
        // After some errors, a full disk for one, SQLite has rolled back already and refuses to do it again.
        await connection.all('ROLLBACK').catch(() => {});
        throw error;
      } finally {
        if (change.topics.size) listeners.forEach((listener) => listener(change));
      }
    });

  const store = {
    ...reader,
    now,
    vault: connection.vault,
    transaction,
    /** One user action: all that `work` does with its draft is stored together or not at all. */
    write: (work, options) =>
      transaction(async (tx) => {
        const draft = await Draft.open(tx, now(), options);
        const result = await work(draft);
        await draft.flush();
        return result;
      }),
    /** `listener({ topics, ids })`; `ids` is null when there are too many to list. */
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Rewrites the file, so that nothing of removed records is left in it. */
    compact: () =>
      enqueue(async () => {
        await connection.all('VACUUM');
        await connection.all('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
    close: () => enqueue(connection.close),
  };

  const readable = { ...reader, now, subscribe: store.subscribe, transaction: (...args) => opening.then(() => transaction(...args)) };
  const open = async () => {
    for (const pragma of PRAGMAS) await connection.all(`PRAGMA ${pragma}`);
    await migrate(store);
    await rebuildIfOutdated(store, { onProgress, onCurrent: () => onReadable?.(readable) });
  };
  const opening = open();
  try {
    await opening;
  } catch (error) {
    await connection.close();
    throw error;
  }
  return store;
};
