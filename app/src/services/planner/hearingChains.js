// A chain is a hearing and those that it was postponed to, in order.
import { listChildren } from './records';

// The steps are counted, so that even a damaged store that links hearings in a ring gives an answer.
const walk = (db, id, link, steps) =>
  db.records(
    `WITH RECURSIVE chain (step, data) AS (
       SELECT 0, data FROM live WHERE id = ?
       UNION ALL SELECT step + 1, live.data FROM chain JOIN live ON live.id = json_extract(chain.data, ?) WHERE step < ?)
     SELECT data FROM chain ORDER BY step`,
    [id, `$.${link}`, steps]
  );

/** The chain around a hearing, up to `reach` dates each way. */
export const listChain = async (db, id, reach = 25) => {
  const [back, forward] = await Promise.all([walk(db, id, 'previousId', reach), walk(db, id, 'postponedToId', reach)]);
  return [...back.reverse(), ...forward.slice(1)];
};

const CHAIN_ENDS = `FROM live WHERE parentId = ? AND entity = 'hearing' AND status != 'postponed'`;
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

/** { room, time } of the case's last hearing, which a new one starts from. */
export const lastSitting = async (db, caseId) => {
  const recent = await listChildren(db, { parentId: caseId, entity: 'hearing', limit: 10, newestFirst: true });
  return { room: recent.find(({ room }) => room)?.room, time: recent.find(({ time }) => time)?.time };
};
