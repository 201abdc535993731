// A stamp ({ by, seq, at }) says which device made an edit, in which user action, and when.
import { readMeta, writeMeta } from './meta';

// A reply's time on the way is part of the measured offset, so smaller differences mean nothing.
const CLOCK_NOISE_MS = 2000;
const SET_BACK_MS = 60000;
const SEQS_KEPT = 'seqsKept';
const LATEST_SEQS = 10000;

/** The server's time. An offset that leads to before the last sync was measured on a clock that has been set back since. */
const timeOf = (now, { clockOffset, serverTime }) => (now + clockOffset >= serverTime - SET_BACK_MS ? now + clockOffset : Math.max(now, serverTime));

/**
 * `seq` rises in random steps, and those issued are kept. A clone of this store therefore issues other numbers, and sync can
 * tell its edits from ours although they carry our device id.
 */
export const nextStamp = async (tx, now) => {
  const device = await tx.get('UPDATE device SET seq = seq + 1 + (random() & 0xfffff) RETURNING *');
  await tx.all('INSERT INTO issuedSeqs VALUES (?)', [device.seq]);
  return { by: device.id, seq: device.seq, at: timeOf(now, device) };
};

/** The stamp under which sync queues a record that no user action changed. */
export const lastStamp = async (db, now) => {
  const device = await db.get('SELECT * FROM device');
  return { by: device.id, seq: device.seq, at: timeOf(now, device) };
};

/** `clockOffset` is the server's clock, which read `now`, less the device's. */
export const noteServerTime = (tx, { now, clockOffset }) =>
  tx.all('UPDATE device SET serverTime = ?, clockOffset = iif(abs(clockOffset - ?) > ?, ?, clockOffset)', [
    now,
    clockOffset,
    CLOCK_NOISE_MS,
    clockOffset,
  ]);

/** Gives the id under which this store edits from now on. */
export const renewDeviceId = async (tx) => (await tx.get('UPDATE device SET id = lower(hex(randomblob(8))) RETURNING id')).id;

/**
 * Forgets the seqs that no document names any more, the latest aside, which a server that is put back may still show. Call it
 * while the server lacks no edit. A forgotten seq that does return is taken for a clone's, which may cost a question but no value.
 */
export const trimIssuedSeqs = async (tx) => {
  const count = async () => (await tx.get('SELECT count(*) AS count FROM issuedSeqs')).count;
  if ((await count()) < ((await readMeta(tx, SEQS_KEPT)) ?? LATEST_SEQS) + LATEST_SEQS) return;
  await tx.all(
    `DELETE FROM issuedSeqs WHERE seq <= (SELECT seq FROM issuedSeqs ORDER BY seq DESC LIMIT 1 OFFSET ?)
       AND seq NOT IN (SELECT seen.value FROM records, json_each(document, '$[3]') seen)`,
    [LATEST_SEQS]
  );
  await writeMeta(tx, SEQS_KEPT, await count());
};
