import { toHex } from '@exodus/bytes/hex.js';
import { isTombstone } from '../../rules/documents/document';
import { documentFromText } from '../../rules/documents/documentText';
import { toRecord } from '../../rules/documents/record';
import { toSnapshotRecord } from '../../rules/documents/snapshot';
import { historyInOrder } from '../../rules/history/lines';
import { digest } from '../cloud/sealing';
import { letOthersRun } from '../platform/letOthersRun';
import { lastStamp } from '../store/stamps';
import { partsOf } from './parts';

const PART_CHARACTERS = 256000;

/** Its time is on the clock that edits are timed by, so that it can be told which of them came later. */
export const aboutSnapshot = async (store, device) => ({ createdAt: (await lastStamp(store, store.now())).at, device });

/** Hands `visit` the records as JSON lists, each with the ids of its files, and returns `{ counts, fingerprint }`. Equal planners have equal fingerprints. */
export const scanSnapshot = async (readPage, visit) => {
  const counts = {};
  let fingerprint = '';
  let texts = [];
  let length = 0;
  const files = [];

  const endPart = async () => {
    const json = `[${texts.join()}]`;
    fingerprint = toHex(await digest(fingerprint + json));
    [texts, length] = [[], 0];
    await letOthersRun();
    await visit?.(json, files.splice(0));
  };

  for (let rows = await readPage(''); rows.length; rows = await readPage(rows[rows.length - 1].id)) {
    for (const { id, entity, document } of rows) {
      const slot = { id, entity, document: documentFromText(document) };
      const record = { ...toSnapshotRecord(slot), history: historyInOrder(slot) };
      if (isTombstone(slot.document)) record.deletedAt = toRecord(slot).deletedAt;
      else counts[entity] = (counts[entity] ?? 0) + 1;
      if (record.deletedAt && !record.history && entity !== 'case') continue;
      if (record.values.file) files.push(record.values.file.id);
      const text = JSON.stringify(record);
      texts.push(text);
      length += text.length;
      if (length >= PART_CHARACTERS) await endPart();
    }
    await letOthersRun();
  }
  if (texts.length) await endPart();
  return { counts, fingerprint };
};

/**
 * Hands each sealed part to `keep(part, data, summary, files)`. Only the last comes with the summary, which is `about`
 * ({ createdAt, device }) with the counts and the fingerprint. Returns that too.
 */
export const writeSnapshot = async (readPage, snapshot, about, keep) => {
  const { seal } = await partsOf(snapshot);
  let part = 0;
  const keepRecords = async (json, files) => keep(part, await seal(part++, 'records', json), undefined, files);
  const summary = { ...about, ...(await scanSnapshot(readPage, keepRecords)) };
  await keep(part, await seal(part, 'summary', JSON.stringify(summary)), summary);
  return summary;
};
