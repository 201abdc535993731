// All of a planner's documents and the cloud. None of this takes sync's turn, so no date waits behind a file.
import { MINUTE_MS } from '../../rules/calendar/milliseconds';
import { CloudError } from '../cloud/http';
import { takeTurn, withoutSync } from '../sync/turns';
import { isSound } from './carrying';
import { askWhatCloudHas, fetchFile, uploadFile } from './cloudFiles';
import { dropFiles } from './holdings';
import { daysAhead, FREEABLE, hasAttachments, listLacking, listToFetchAhead } from './lists';
import { transfersOf } from './transfers';

const AFTER_OWN_FAULT_MS = 30 * MINUTE_MS;

const TO_UPLOAD = 'SELECT data FROM attachments WHERE isHere AND NOT isInCloud ORDER BY deletedAt, sortKey DESC';

/** Whether the next file would fail in the same way. */
const endsAll = ({ code, status }) => ['stopped', 'unreachable', 'not_our_server', 'unavailable'].includes(code) || [401, 429].includes(status);

/** A file's own failure is kept with its transfer, and holds up no other. */
const passOver = (error) => {
  if (endsAll(error)) throw error;
};

const isResting = (store, { file }) => {
  const state = transfersOf(store).states.get(file.id);
  return Boolean(state?.failure) && !endsAll(state) && Math.abs(store.now() - state.failedAt) < AFTER_OWN_FAULT_MS;
};

/** For after a sync: uploads what the server lacks, then fetches the documents of the next two weeks for as long as `mayFetchAhead()`. */
export const transferFiles = (store, session, { mayFetchAhead, budgetMs }) =>
  takeTurn(
    transfersOf(store),
    async (signal) => {
      if (!(await hasAttachments(store))) return;
      const move = (transfer, attachment) => isResting(store, attachment) || transfer(store, session, attachment, { signal }).catch(passOver);
      await askWhatCloudHas(store, session, { signal });
      const unsent = await store.records(TO_UPLOAD);
      for (const attachment of unsent) await move(uploadFile, attachment);
      if (unsent.length) await askWhatCloudHas(store, session, { signal });
      for (const attachment of await listToFetchAhead(store)) {
        if (!(await mayFetchAhead())) return;
        await move(fetchFile, attachment);
      }
    },
    { budgetMs }
  );

/** Stops `transferFiles`, and starts it again only once `work` has ended. */
export const withoutTransfers = (store, work) => withoutSync(transfersOf(store), work);

/**
 * Fetches every document that the cloud has and this device lacks, and gives the names of those that it still lacks. With `checking`,
 * those that it holds are read through first, for when the cloud's copies are about to go. `onProgress` hears `{ done, total }`.
 */
export const gatherFiles = async (store, session, { checking, signal, onProgress } = {}) => {
  if (!(await hasAttachments(store))) return [];
  await askWhatCloudHas(store, session, { signal });
  const wanted = await store.records('SELECT data FROM attachments WHERE isInCloud AND (? OR NOT isHere) ORDER BY deletedAt', [checking ? 1 : 0]);
  for (const [done, attachment] of wanted.entries()) {
    onProgress?.({ done, total: wanted.length });
    if (!(await isSound(store, attachment))) await fetchFile(store, session, attachment, { signal }).catch(passOver);
    if (signal?.aborted) throw new CloudError('stopped');
  }
  return listLacking(store);
};

/** Removes from this device the files that the server has at this moment. */
export const freeSpace = (store, session) =>
  withoutTransfers(store, async () => {
    await askWhatCloudHas(store, session);
    await dropFiles(store, FREEABLE, daysAhead(store));
  });
