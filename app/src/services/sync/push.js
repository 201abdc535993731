import keyBy from 'lodash/keyBy';
import { forRows, IN_LIST } from '../store/sql';
import { REDOABLE } from '../store/steps';
import { parkKeptAside } from './keptAside';
import { countWaiting, movePosition, readPosition, rewindBefore } from './position';
import { sendAhead } from './wire';

const MOST_ROWS = 200;
// Small enough to get through a weak connection before the timeout.
const MOST_CHARACTERS = 500000;

const lastSeqOf = (batch) => Math.max(0, ...batch.map(({ seq }) => seq));

/** The first rows in push order, leaving out those that are on their way unless they were edited since. */
const readBatch = async (tx, limit, onItsWay = []) => {
  const rows = await tx.all(
    `SELECT key, seq, id, entity, deletedAt, version, document,
       iif(entity = 'attachment', (SELECT file FROM attachments WHERE key = records.key), NULL) AS file
     FROM changeLog JOIN records USING (key) WHERE parked IS NULL AND NOT (seq <= ? AND key ${IN_LIST}) ORDER BY rank, key LIMIT +?`,
    [lastSeqOf(onItsWay), JSON.stringify(onItsWay.map(({ key }) => key)), limit]
  );
  let characters = 0;
  return rows.filter(({ document }, index) => (characters += document.length) <= MOST_CHARACTERS || index === 0);
};

const park = (tx, { key, seq }, reason) => tx.all('UPDATE changeLog SET parked = ? WHERE key = ? AND seq = ?', [reason, key, seq]);

const positionAfter = ({ epoch, head, serverTime }) => ({ epoch, known: head, since: serverTime });

/** Clears the accepted rows up to the `seq` that was sent, so that an edit made meanwhile stays queued. */
const acknowledge = async (tx, { batch, reply }) => {
  const sent = keyBy(batch, 'id');
  const accepted = reply.accepted.map(({ recordId, version }) => [sent[recordId].key, recordId, version]);
  await forRows(tx, accepted, (values) => `UPDATE OR FAIL records SET version = column3 FROM (${values}) WHERE key = column1 AND id = column2`);
  await tx.all(`DELETE FROM changeLog WHERE key ${IN_LIST} AND seq <= ?`, [JSON.stringify(accepted.map(([key]) => key)), lastSeqOf(batch)]);
  for (const { index, code } of reply.rejected) await park(tx, batch[index], code);
  await movePosition(tx, positionAfter(reply));
};

/** A row that was edited while it was on its way builds on the version that it has just been given. */
const rebase = (rows, { accepted }) => {
  const versions = new Map(accepted.map(({ recordId, version }) => [recordId, version]));
  for (const { recordId, payload } of rows) payload.baseVersion = versions.get(recordId) ?? payload.baseVersion;
};

/**
 * Sends batches until none is left, and gives the last reply. While one is with the server, the one before it is acknowledged
 * and the one after it is read and sealed. A failure carries the `batch` that it befell.
 */
const sendQueue = async ({ store, wire }, limit, onSent) => {
  let [position, batch] = await store.transaction(async (tx) => {
    await parkKeptAside(tx);
    return [await readPosition(tx), await readBatch(tx, limit)];
  });
  let rows = batch.map(wire.seal);
  let answered;
  while (batch.length) {
    const sent = await sendAhead(wire.push(position, rows));
    const next = await store.transaction(async (tx) => {
      if (answered) await acknowledge(tx, answered);
      return readBatch(tx, limit, batch);
    }, REDOABLE);
    rows = next.map(wire.seal);
    const reply = await sent.reply.catch((error) => Promise.reject(Object.assign(error, { batch })));
    rebase(rows, reply);
    onSent(batch.length);
    [answered, batch, position] = [{ batch, reply }, next, positionAfter(reply)];
  }
  if (answered) await store.transaction((tx) => acknowledge(tx, answered));
  return answered?.reply;
};

/** Sends the ChangeLog. Gives the server's last reply, or nothing when there was nothing to send or a pull has to come first. */
export const pushChanges = async (run) => {
  const { store, onProgress } = run;
  const total = await countWaiting(store);
  let done = 0;
  const onSent = (count) => onProgress({ step: 'sending', done: (done += count), total: Math.max(total, done) });

  for (let limit = MOST_ROWS; ;) {
    try {
      return await sendQueue(run, limit, onSent);
    } catch (error) {
      if (error.code === 'epoch_changed' || error.code === 'purged') return undefined;
      if (error.code === 'stale') {
        // The cursor can be past a stale row: this device may have purged its tombstone, and then used the id again.
        await store.transaction((tx) => rewindBefore(tx, Math.min(...error.data.stale.map(({ version }) => version))));
        return undefined;
      }
      // By its status, since a proxy with a lower limit refuses in its own words.
      if (error.status !== 413) throw error;
      if (error.batch.length > 1) limit = Math.ceil(error.batch.length / 2);
      else await store.transaction((tx) => park(tx, error.batch[0], 'row_too_large'));
    }
  }
};
