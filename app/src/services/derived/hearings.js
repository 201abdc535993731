// The hearings and deadlines that may need attention. Whether one does hangs on its case and, for a deadline, on its hearing, so no
// index of a single record could pass over those in archived cases, or the ties that are in step.
import { isLive } from '../../rules/documents/record';
import { isLater, isUndated } from '../../rules/hearings';
import { Refusal } from '../../rules/refusal';
import { IN_LIST } from '../store/sql';
import links from './hearingLinks';

/** All that the lists read of each kind of live record. A change to anything else costs no query. */
const FACTS = {
  case: ({ status }) => (status === 'archived' ? status : undefined),
  hearing: ({ state, postponedToId, date, time }) => `${state} ${postponedToId} ${date} ${time}`,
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
  WHEN item.status = 'scheduled' THEN 'unreported'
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

export default {
  schema: [
    ...links.schema,
    // Outside archived cases: hearings that are 'unreported' (on any day) or 'undated', and deadlines that may be 'outOfStep'.
    `CREATE TABLE watchList (key INTEGER PRIMARY KEY, list TEXT NOT NULL, sortKey TEXT NOT NULL)`,
    `CREATE INDEX watchListInOrder ON watchList (list, sortKey)`,
  ],
  link: links.link,
  update: async (tx, changes) => {
    await links.update(tx, changes);
    await update(tx, changes);
  },
};

/** The link of a deleted hearing once it is back. Where its leader has gone another way since, it is a hearing of its own. */
const linkOnReturn = async (draft, hearing) => {
  const leaderId = hearing.previousId ?? hearing.afterId;
  const leader = leaderId && (await draft.slot(leaderId))?.stored;
  if (!leader) return {};
  if (hearing.afterId) return leader.state === 'held' && !leader.nextHearing ? {} : { afterId: null, undone: null };
  if (!isUndated(leader)) return { previousId: null, undone: null };
  return isLater(hearing, leader) ? {} : { relisted: true };
};

export const hearingWriteRules = {
  follows: ({ previousId }) => previousId,
  isPushedLate: ({ state, deletedAt }) => state === 'postponed' || Boolean(deletedAt),
  beforeRemove: async (draft, hearing) => {
    if (hearing.postponedToId) throw new Refusal('This hearing was postponed to a later one. Undo the postponement first.');
    // It was taken back once, and kept alive by work on another device. That work must show in Recently deleted.
    if (hearing.undone) await draft.annotate(hearing.id, { undone: null });
  },
  beforeUndelete: async (draft, hearing) => {
    if (hearing.deletedAt) await draft.annotate(hearing.id, await linkOnReturn(draft, hearing));
  },
};
