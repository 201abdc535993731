// The hearings and deadlines that may need attention. Whether one does hangs on its case and, for a deadline, on its hearing, so no
// index of a single record could pass over those in archived cases, or the ties that are in step.
import { isLive } from '../../rules/documents/record';
import { requireStillAwaited } from '../../rules/hearings';
import { Refusal } from '../../rules/refusal';
import { IN_LIST } from '../store/sql';

/** All that the lists read of each kind of live record. A change to anything else costs no query. */
const FACTS = {
  case: ({ status }) => (status === 'archived' ? status : undefined),
  hearing: ({ state, postponedToId, date, time, outcome }) => `${state} ${postponedToId} ${date} ${time} ${Boolean(outcome)}`,
  deadline: ({ done, tiedHearingId, tiedDays, date, time, conflicts }) =>
    done || !tiedHearingId ? undefined : JSON.stringify([tiedHearingId, tiedDays, date, time, conflicts?.dueDate]),
};

const factsOf = (record) => (isLive(record) ? FACTS[record.entity]?.(record) : undefined);

const DEPENDING_ON = `
  SELECT key FROM live WHERE parentId ${IN_LIST} AND entity IN ('hearing', 'deadline') AND +status IN ('scheduled', 'undated', 'open')
  UNION ALL SELECT key FROM lookups WHERE kind = 'tiedHearing' AND value ${IN_LIST}`;

const IN_STEP = `EXISTS (
  SELECT 1 FROM live hearing WHERE hearing.id = item.data ->> 'tiedHearingId' AND hearing.status IN ('scheduled', 'held')
    AND date(hearing.data ->> 'date', (item.data ->> 'tiedDays') || ' days') = item.data ->> 'date')`;

const LIST = `CASE
  WHEN item.status = 'undated' THEN 'undated'
  WHEN item.status = 'scheduled' AND item.data ->> 'outcome' IS NULL THEN 'unreported'
  WHEN item.status = 'open' AND item.data ->> 'tiedHearingId' IS NOT NULL AND NOT ${IN_STEP} THEN 'outOfStep' END`;

const ADD = `
  INSERT OR FAIL INTO watchList SELECT item.key, ${LIST} AS list, item.sortKey FROM live item LEFT JOIN live owner ON owner.id = item.parentId
  WHERE item.key ${IN_LIST} AND list IS NOT NULL AND owner.status IS NOT 'archived'`;

const update = async (tx, changes) => {
  const changed = changes.filter(({ before, after }) => factsOf(before) !== factsOf(after));
  if (!changed.length) return;
  const idsOf = (kind) => JSON.stringify(changed.filter(({ entity }) => entity === kind).map(({ id }) => id));
  const depending = await tx.all(DEPENDING_ON, [idsOf('case'), idsOf('hearing')]);
  const keys = JSON.stringify([...changed.filter(({ entity }) => entity !== 'case'), ...depending].map(({ key }) => key));
  await tx.all(`DELETE FROM watchList WHERE key ${IN_LIST}`, [keys]);
  await tx.all(ADD, [keys]);
};

/** A hearing with a live successor is postponed, whatever its own document says. */
const link = async (tx, changes, include) => {
  const isHearing = ({ entity }) => entity === 'hearing';
  if (!changes.some(isHearing)) return;
  await include(changes.filter(isHearing).flatMap(({ before, after }) => (after ?? before).previousId ?? []));

  const changedIds = new Set(changes.map(({ id }) => id));
  const hearings = changes.filter(isHearing).flatMap(({ after }) => after ?? []);
  const stored = await tx.records(`SELECT data FROM lookups JOIN records USING (key) WHERE kind = 'previous' AND value ${IN_LIST}`, [
    JSON.stringify(hearings.map(({ id }) => id)),
  ]);
  const live = [...stored.filter(({ id }) => !changedIds.has(id)), ...hearings.filter(isLive)];
  const successors = new Map(live.map((hearing) => [hearing.previousId, hearing]));

  for (const hearing of hearings) {
    const next = successors.get(hearing.id);
    if (next) Object.assign(hearing, { state: 'postponed', postponedToId: next.id, postponedTo: { date: next.date, time: next.time } });
  }
};

export default {
  schema: [
    // Outside archived cases: hearings that are 'unreported' (on any day) or 'undated', and deadlines that may be 'outOfStep'.
    `CREATE TABLE watchList (key INTEGER PRIMARY KEY, list TEXT NOT NULL, sortKey TEXT NOT NULL)`,
    `CREATE INDEX watchListInOrder ON watchList (list, sortKey)`,
  ],
  link,
  update,
};

export const hearingWriteRules = {
  follows: ({ previousId }) => previousId,
  isPushedLate: ({ state, deletedAt }) => state === 'postponed' || Boolean(deletedAt),
  beforeRemove: (draft, hearing) => {
    if (hearing.postponedToId) throw new Refusal('This hearing was postponed to a later one. Undo the postponement first.');
  },
  beforeUndelete: async (draft, hearing) => {
    const earlier = hearing.deletedAt && hearing.previousId && (await draft.slot(hearing.previousId));
    if (earlier) requireStillAwaited(hearing, earlier.stored);
  },
};
