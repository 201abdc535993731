// A stamp ({ by, seq, at, deviceName }) says who made an edit, in which user action, and when. Merging takes an edit to know all earlier ones with
// the same `by`. So `by` names one stint of the store, which lasts from its opening until it is closed or forgets a record.
// A copy of its file can therefore never carry one on.
import { v4 as uuid } from 'uuid';
import { editorOf } from '../../rules/documents/editors';

// A reply's time on the way is part of the measured offset, so smaller differences mean nothing.
const CLOCK_NOISE_MS = 2000;
const SET_BACK_MS = 60000;

/** The server's time. An offset that leads to before the last sync was measured on a clock that has been set back since. */
const timeOf = (now, { clockOffset, serverTime }) => (now + clockOffset >= serverTime - SET_BACK_MS ? now + clockOffset : Math.max(now, serverTime));

/** Gives a store's `stint` a new name. */
export const beginStint = (stint) => Object.assign(stint, { name: uuid().slice(0, 6) });

const stampFrom = async (db, sql, now) => {
  const device = await db.get(sql);
  return { by: editorOf(device.id, db.stint.name), seq: device.seq, at: timeOf(now, device), deviceName: device.name ?? db.deviceLabel };
};

/** The meta value that holds this device's name in its account. */
export const INTRODUCED_AS = 'introducedAs';

export const nextStamp = (tx, now) =>
  stampFrom(tx, `UPDATE device SET seq = seq + 1 RETURNING *, (SELECT value ->> '$' FROM meta WHERE name = '${INTRODUCED_AS}') AS name`, now);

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

/** Nothing then links this device's next edits to its earlier ones. */
export const renewDeviceId = (tx) => tx.all('UPDATE device SET id = ?', [uuid().replaceAll('-', '').slice(-16)]);
