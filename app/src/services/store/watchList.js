// The hearings and deadlines that may need attention. Whether one does hangs on its case and, for a deadline, on its hearing, so no
// index of a single record could pass over those in archived cases, or the ties that are in step.
import { isLive } from '../../rules/documents/record';
import { IN_LIST } from './sql';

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

/** Call it once the records and their lookups are written. */
export const updateWatchList = async (tx, changes) => {
  const changed = changes.filter(({ entry, record }) => factsOf(entry.stored) !== factsOf(record)).map(({ entry }) => entry);
  if (!changed.length) return;
  const idsOf = (kind) => JSON.stringify(changed.filter(({ entity }) => entity === kind).map(({ id }) => id));
  const depending = await tx.all(DEPENDING_ON, [idsOf('case'), idsOf('hearing')]);
  const keys = JSON.stringify([...changed.filter(({ entity }) => entity !== 'case'), ...depending].map(({ key }) => key));
  await tx.all(`DELETE FROM watchList WHERE key ${IN_LIST}`, [keys]);
  await tx.all(ADD, [keys]);
};
