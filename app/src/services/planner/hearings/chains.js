// A chain is a hearing and those that it was postponed to, in order. The dates that were withdrawn from it still belong to it.
import groupBy from 'lodash/groupBy';
import reject from 'lodash/reject';
import { isWithdrawn } from '../../../rules/hearings';
import { IN_LIST } from '../../store/sql';
import { listChildren, lookUp } from '../records';

const datesOfChain = (firstId) =>
  `SELECT head.id FROM records head WHERE head.id = ${firstId}
   UNION ALL SELECT member.id FROM lookups CROSS JOIN records member USING (key) WHERE kind = 'chain' AND value = ${firstId}`;

/** Matches the id of every date of a hearing's chain, or any other record's own id: `WHERE parentId ${IN_CHAIN}` binds one id. */
export const IN_CHAIN = `IN (WITH given (id) AS (SELECT ?), first AS (SELECT coalesce(data ->> 'chainId', id) FROM given LEFT JOIN records USING (id))
  ${datesOfChain('(SELECT * FROM first)')})`;

/** Every date of a hearing's chain, withdrawn ones too, earliest first. */
export const listChainDates = (db, id) => db.records(`SELECT data FROM live WHERE id ${IN_CHAIN} ORDER BY sortKey, id`, [id]);

/** The dates that were withdrawn from an item, or from one of those, whatever kind the item has become since. */
export const listWithdrawnFrom = async (db, id) => {
  const found = new Map([[id]]);
  for (const [leaderId] of found) for (const date of (await lookUp(db, 'follows', leaderId)).filter(isWithdrawn)) found.set(date.id, date);
  return [...found.values()].slice(1);
};

// The steps are counted, so that even a damaged store that links hearings in a ring gives an answer.
const walk = (db, id, link, steps) =>
  db.records(
    `WITH RECURSIVE chain (step, data) AS (
       SELECT 0, data FROM live WHERE id = ?
       UNION ALL SELECT step + 1, live.data FROM chain JOIN live ON live.id = json_extract(chain.data, ?) WHERE step < ? AND entity = 'hearing')
     SELECT data FROM chain ORDER BY step`,
    [id, `$.${link}`, steps]
  );

/** The dates that stand in the chain around a hearing, up to `reach` dates each way. */
export const listChain = async (db, id, reach = 25) => {
  const [back, forward] = await Promise.all([walk(db, id, 'previousId', reach), walk(db, id, 'postponedToId', reach)]);
  return [...back.reverse(), ...forward.slice(1)];
};

const CHAIN_ENDS = `FROM live WHERE parentId = ? AND entity = 'hearing' AND +status NOT IN ('postponed', 'withdrawn')`;
const EARLIER_DATES_SHOWN = 5;

/** { chains, count }: a case's chains, the one that ends latest first, each cut to its last few dates. */
export const listCaseChains = async (db, { caseId, limit }) => {
  const [ends, { count }] = await Promise.all([
    db.records(`SELECT data ${CHAIN_ENDS} ORDER BY sortKey DESC, key DESC LIMIT ?`, [caseId, limit]),
    db.get(`SELECT count(*) AS count ${CHAIN_ENDS}`, [caseId]),
  ]);
  const chains = await Promise.all(ends.map((end) => (end.previousId ? listChain(db, end.id, EARLIER_DATES_SHOWN) : [end])));
  return { chains: chains.filter((chain) => chain.length), count };
};

/** By hearing id, what happened last time: the hearing that it follows, or else its case's last before it that was not called off. */
export const findPrevious = async (db, ids) => {
  const rows = await db.all(
    `SELECT hearing.id, earlier.data FROM records hearing JOIN records earlier ON earlier.key = coalesce(
       (SELECT key FROM live WHERE id = coalesce(hearing.data ->> 'previousId', hearing.data ->> 'afterId')
          AND +entity = 'hearing' AND +parentId = hearing.parentId),
       (SELECT key FROM live WHERE parentId = hearing.parentId AND entity = 'hearing' AND sortKey < hearing.data ->> 'date'
          AND +status NOT IN ('cancelled', 'withdrawn') AND data ->> 'previousId' IS NOT hearing.id ORDER BY sortKey DESC LIMIT 1))
     WHERE hearing.id ${IN_LIST}`,
    [JSON.stringify(ids)]
  );
  return Object.fromEntries(rows.map(({ id, data }) => [id, JSON.parse(data)]));
};

/** By hearing id, the notes made for the other dates of its chain, oldest first, each with that date as `forDate`. */
export const listEarlierNotes = async (db, ids) => {
  const rows = await db.all(
    `SELECT shown.id AS forId, hearing.data ->> 'date' AS forDate, note.data
     FROM live shown
     CROSS JOIN live hearing ON hearing.id IN (${datesOfChain(`coalesce(shown.data ->> 'chainId', shown.id)`)}) AND hearing.key != shown.key
     CROSS JOIN live note ON note.parentId = hearing.id AND note.entity = 'note'
     WHERE shown.id ${IN_LIST}
     ORDER BY note.sortKey, note.id`,
    [JSON.stringify(ids)]
  );
  return groupBy(
    rows.map(({ data, ...place }) => ({ ...JSON.parse(data), ...place })),
    'forId'
  );
};

/** The case's hearing that has waited longest for a date, if any. */
export const findWaiting = async (db, caseId) =>
  (await db.records(`SELECT data FROM live WHERE parentId = ? AND entity = 'hearing' AND +status = 'undated' ORDER BY sortKey LIMIT 1`, [caseId]))[0];

/** { room, time } of the case's last hearing, which a new one starts from. */
export const lastSitting = async (db, caseId) => {
  const recent = reject(await listChildren(db, { parentId: caseId, entity: 'hearing', limit: 10, newestFirst: true }), isWithdrawn);
  return { room: recent.find(({ room }) => room)?.room, time: recent.find(({ time }) => time)?.time };
};
