// A stamp ({ by, seq, at }) says who made an edit, in which user action, and when. Merging takes the edits of one `by` to follow one
// another. So `by` names one opening of the store, which a copy of its file can never carry on.
import { editorOf } from '../../rules/documents/editors';

// A reply's time on the way is part of the measured offset, so smaller differences mean nothing.
const CLOCK_NOISE_MS = 2000;
const SET_BACK_MS = 60000;

/** The server's time. An offset that leads to before the last sync was measured on a clock that has been set back since. */
const timeOf = (now, { clockOffset, serverTime }) => (now + clockOffset >= serverTime - SET_BACK_MS ? now + clockOffset : Math.max(now, serverTime));

const stampFrom = async (db, sql, now) => {
  const device = await db.get(sql);
  return { by: editorOf(device.id, db.opening), seq: device.seq, at: timeOf(now, device) };
};

export const nextStamp = (tx, now) => stampFrom(tx, 'UPDATE device SET seq = seq + 1 RETURNING *', now);

/** The stamp under which sync queues a record that no user action changed. */
export const lastStamp = (db, now) => stampFrom(db, 'SELECT * FROM device', now);

/** `clockOffset` is the server's clock, which read `now`, less the device's. */
export const noteServerTime = (tx, { now, clockOffset }) =>
  tx.all('UPDATE device SET serverTime = ?, clockOffset = iif(abs(clockOffset - ?) > ?, ?, clockOffset)', [
    now,
    clockOffset,
    CLOCK_NOISE_MS,
    clockOffset,
  ]);

export const readDeviceId = async (db) => (await db.get('SELECT id FROM device')).id;

export const renewDeviceId = (tx) => tx.all('UPDATE device SET id = lower(hex(randomblob(8)))');
