import { toBase64 } from '@exodus/bytes/base64.js';
import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { v4 as uuid } from 'uuid';
import { holdsRecords, NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { Refusal } from '../../rules/refusal';
import { failureOf } from '../../rules/words/failures';
import { request } from '../cloud/http';
import { countRecords } from '../planner/records';
import { requireWhole } from '../sync/position';
import { sendAhead } from '../sync/wire';
import { fetchCopy } from './copies';
import { withFrozenPages } from './pages';
import { partsOf } from './parts';
import { restoreCopy } from './restore';
import { aboutSnapshot, scanSnapshot, writeSnapshot } from './snapshot';
import { NO_FAILURE, noteCloudStatus } from './status';

// Too large, and a full disk: sending the same again cannot succeed.
const NO_ROOM = [413, 507];

const snapshotOf = (session, id) => ({ id, key: toBase64(session.accountKey) });

const describe = async (session, { id, createdAt, summary }) => {
  const { open } = await partsOf(snapshotOf(session, id));
  try {
    return { ...(await open('summary', summary)).summary, id, createdAt };
  } catch (error) {
    return { id, createdAt, error: error.message };
  }
};

/** Newest first: `{ id, createdAt, device, counts, fingerprint }`, or `{ id, createdAt, error }` for one that does not open. */
export const listBackups = async (session, { signal } = {}) =>
  Promise.all((await request(session, 'get', '/backup', { signal })).map((backup) => describe(session, backup)));

const upload = async (store, session, counts, { signal, betweenParts }) => {
  const [newest] = await listBackups(session, { signal });
  return withFrozenPages(store, async (readPage) => {
    if (isEqual(newest?.counts, counts) && (await scanSnapshot(readPage, betweenParts)).fingerprint === newest.fingerprint) {
      return { unchanged: true, ...(await request(session, 'post', `/backup/${newest.id}/checked`, { signal })) };
    }
    const snapshot = snapshotOf(session, uuid());
    const { seal } = await partsOf(snapshot);
    let reply;
    await writeSnapshot(readPage, snapshot, await aboutSnapshot(store, session.deviceLabel), async (part, data, summary, files) => {
      const body = { id: snapshot.id, part, data, files, summary: summary && (await seal('summary', 'summary', JSON.stringify(summary))) };
      reply = await request(session, 'post', '/backup', { body, signal });
      await betweenParts?.();
    });
    return reply;
  });
};

/** Stores a snapshot, unless the newest one says the same already. Returns `{ id, lastBackupAt }` or `{ unchanged, lastBackupAt }`. */
export const backUpNow = async (store, session, options = {}) => {
  await requireWhole(store);
  const counts = omit(await countRecords(store), NOT_BACKED_UP);
  if (!holdsRecords(counts)) throw new Refusal(t`The planner is empty, so there is nothing to back up.`);
  try {
    const result = await upload(store, session, counts, options);
    await noteCloudStatus(store, session, () => ({ lastAt: result.lastBackupAt, ...NO_FAILURE }));
    return result;
  } catch (error) {
    const failure = { error: failureOf(error), failedAt: store.now(), refused: NO_ROOM.includes(error.status) };
    if (error.code !== 'stopped') await noteCloudStatus(store, session, ({ failures }) => ({ failures: failures + 1, ...failure }));
    throw error;
  }
};

/** Downloads a backup as a copy, to preview and restore. `onProgress` hears the share that is done. */
export const fetchBackup = (store, session, id, { onProgress } = {}) =>
  fetchCopy(store, snapshotOf(session, id), async (keep) => {
    const fetch = (part) => sendAhead(request(session, 'get', `/backup/${id}`, { params: { part } }));
    for (let part = 0, coming = await fetch(0); coming; part++) {
      const { parts, data } = await coming.reply;
      coming = part + 1 < parts && (await fetch(part + 1));
      await keep(data);
      onProgress?.((part + 1) / parts);
    }
  });

export const restoreBackup = async (store, session, id) => restoreCopy(store, await fetchBackup(store, session, id));
