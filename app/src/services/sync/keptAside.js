// A server row that this device cannot read is neither applied nor overwritten: it is listed, and local edits to it are parked.
import { DOCUMENT_FORMAT } from '../../rules/documents/document';
import { formatOfText, isWellFormed } from '../../rules/documents/documentText';
import { OLD_FORMAT, readDocument } from '../../rules/upgrade';
import { readMeta, writeMeta } from '../store/meta';
import { loadSlots, queueSlots } from '../store/slots';
import { forRows } from '../store/sql';
import { lastStamp } from '../store/stamps';
import { rewindBefore, SYNC_TOPIC } from './position';

/** What `changeLog.parked` holds for such an edit. */
export const KEPT_ASIDE = 'keptAside';

const FORMAT_READ = 'syncFormat';

const parse = (row) => {
  try {
    const read = readDocument(row);
    return isWellFormed(read.document) ? read : undefined;
  } catch {
    return undefined;
  }
};

/** Gives the row its `document`, with its `text` in today's format, or the `reason` why it has none. */
export const readRow = (row) => {
  const format = formatOfText(row.text);
  if (format === DOCUMENT_FORMAT || format === OLD_FORMAT) Object.assign(row, parse(row));
  if (!row.document) row.reason = format > DOCUMENT_FORMAT ? 'newer' : 'damaged';
  return row;
};

export const keepAside = (tx, rows) =>
  forRows(
    tx,
    rows.map(({ id, entity, version, reason }) => [id, entity, version, reason]),
    (values) => `REPLACE INTO keptAside ${values}`
  );

/** Parks the edits to rows that are kept aside, and frees those whose row no longer is. */
export const parkKeptAside = async (tx) => {
  const keys = '(SELECT key FROM keptAside CROSS JOIN records USING (id))';
  await tx.all(`UPDATE changeLog SET parked = NULL WHERE parked = ? AND key NOT IN ${keys}`, [KEPT_ASIDE]);
  await tx.all(`UPDATE changeLog SET parked = ? WHERE key IN ${keys} AND parked IS NOT ?`, [KEPT_ASIDE, KEPT_ASIDE]);
};

/** After an update that reads a later format, the rows that were too new are fetched again. */
export const retryNewerRows = async (tx) => {
  if ((await readMeta(tx, FORMAT_READ)) === DOCUMENT_FORMAT) return;
  await writeMeta(tx, FORMAT_READ, DOCUMENT_FORMAT);
  const { earliest } = await tx.get(`SELECT min(version) AS earliest FROM keptAside WHERE reason = 'newer'`);
  if (earliest) await rewindBefore(tx, earliest);
};

/** Gives up on a damaged row. This device's copy, if it has one, is sent in its place. */
export const replaceDamaged = (store, id) =>
  store.transaction(async (tx) => {
    const damaged = await tx.get(`DELETE FROM keptAside WHERE id = ? AND reason = 'damaged' RETURNING version`, [id]);
    if (!damaged) return;
    await tx.all('UPDATE records SET version = ? WHERE id = ?', [damaged.version, id]);
    await queueSlots(tx, await loadSlots(tx, [id]), await lastStamp(tx, store.now()));
    tx.announce(SYNC_TOPIC);
  });
