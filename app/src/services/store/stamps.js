// A stamp ({ by, seq, at }) says which device made an edit, in which user action, and when.

/**
 * `seq` rises in random steps, and each one issued is kept. A copy of this store therefore issues other numbers, and sync can
 * tell its edits from ours although they carry our device id.
 */
export const nextStamp = async (tx, now) => {
  const { id, seq, clockOffset } = await tx.get('UPDATE device SET seq = seq + 1 + (random() & 0xfffff) RETURNING id, seq, clockOffset');
  await tx.all('INSERT INTO issuedSeqs VALUES (?)', [seq]);
  return { by: id, seq, at: now + clockOffset };
};

/** The stamp under which sync queues a record that no user action changed. */
export const lastStamp = (db, now) => db.get('SELECT id AS by, seq, ? + clockOffset AS at FROM device', [now]);

/** Gives the id under which this store edits from now on. */
export const renewDeviceId = async (tx) => (await tx.get('UPDATE device SET id = lower(hex(randomblob(8))) RETURNING id')).id;
