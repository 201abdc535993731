/**
 * What a day holds, untimed items first and then by time: [{ item, legalCase, time, continues }]. `time` is the item's time on
 * this day, which differs from `item.time` under a conflict. `continues` marks the end of an item from the evening before.
 * `legalCase` is null when the case is deleted or has not arrived yet.
 */
export const listDay = async (db, day) =>
  (
    await db.all(
      `SELECT agenda.time, agenda.continues, item.data AS item, owner.data AS owner
       FROM agenda JOIN records item USING (key) LEFT JOIN live owner ON owner.id = agenda.caseId
       WHERE day = ? ORDER BY agenda.time, agenda.key`,
      [day]
    )
  ).map((row) => ({ item: JSON.parse(row.item), legalCase: JSON.parse(row.owner), time: row.time || undefined, continues: row.continues === 1 }));

/** [{ day, hearing, meeting, deadline }] for the days that have any. Postponed and cancelled items are not counted. */
export const countDays = (db, from, to) =>
  db.all(
    `SELECT day, sum(entity = 'hearing') AS hearing, sum(entity = 'meeting') AS meeting, sum(entity = 'deadline') AS deadline
     FROM agenda WHERE day BETWEEN ? AND ? AND counted GROUP BY day`,
    [from, to]
  );
