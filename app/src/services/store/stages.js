// A whole planner is stored in three stages, by a first download and by a rebuild: the current cases, which hold all the days from
// some weeks ago on; the past; and the rest.
import { DAY_MS } from '../../rules/calendar/milliseconds';

const DAYS_BACK = 45;

export const STAGES = { current: 0, past: 1, rest: 2 };

export const firstCurrentDay = (now) => new Date(now - DAYS_BACK * DAY_MS).toISOString().slice(0, 10);

/** Opens a statement that uses STAGE. Bind the first current day to it. */
export const WITH_PAST = `WITH past AS MATERIALIZED (
  SELECT id FROM live WHERE entity = 'case' AND status = 'archived' EXCEPT SELECT caseId FROM agenda WHERE day >= ?)`;

/** The stage of a row of `records`. */
export const STAGE = `iif(entity IN ('note', 'ledgerEntry', 'contact'), ${STAGES.rest}, coalesce(parentId, id) IN past)`;

/** What a store lacks while this stage is being stored: see sync/position.js. */
export const lackingAt = (stage, firstCurrent) => ({
  lacking: stage === STAGES.rest ? 'rest' : 'items',
  wholeFrom: stage === STAGES.past ? firstCurrent : undefined,
});
