import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import { checkTie, isPutOff, nextInChain } from '../../rules/counting/ties';
import { isTied } from '../../rules/entities/deadline';
import { IN_LIST } from '../store/sql';
import { getRecord } from './records';

const MOST_OFFERED = 12;

/** For each id, the hearing that stands for its chain now. A deleted one is given too; one that is not here is null. */
const followChains = async (db, ids) => {
  const known = {};
  for (let wanted = ids; wanted.length;) {
    const found = await db.records(`SELECT data FROM records WHERE id ${IN_LIST}`, [JSON.stringify(wanted)]);
    Object.assign(known, keyBy(found, 'id'));
    wanted = found.map(nextInChain).filter((id) => id && !known[id]);
  }
  return mapValues(keyBy(ids), (id) => {
    const chain = new Set([known[id]]);
    for (const hearing of chain) if (hearing && nextInChain(hearing)) chain.add(known[nextInChain(hearing)]);
    return [...chain].pop() ?? null;
  });
};

export const getTiedHearing = async (db, id) => (id ? (await followChains(db, [id]))[id] : null);

/** Each deadline with the hearing that it follows now. */
const withHearings = async (db, entries) => {
  const ids = entries.map(({ deadline }) => deadline.tiedHearingId);
  const hearings = await followChains(db, ids);
  return entries.map((entry) => ({ ...entry, hearing: hearings[entry.deadline.tiedHearingId] }));
};

/** [{ deadline, hearing }] for the deadlines, done ones too, that are tied to any hearing of this one's chain. */
export const listTiedTo = async (db, hearingId) => {
  const last = await getTiedHearing(db, hearingId);
  if (!last) return [];
  const tied = await db.records(
    `SELECT data FROM live WHERE parentId = ? AND entity = 'deadline' AND data ->> 'tiedHearingId' IS NOT NULL ORDER BY sortKey`,
    [last.caseId]
  );
  const entries = tied.map((deadline) => ({ deadline }));
  return (await withHearings(db, entries)).filter(({ hearing }) => hearing?.id === last.id);
};

// Those not in step with the very hearing that they name. Its chain may yet end on the right date.
const SUSPECTS = `
  SELECT deadline.data AS deadline, owner.data AS owner
  FROM watchList CROSS JOIN records deadline USING (key) LEFT JOIN live owner ON owner.id = deadline.parentId
  WHERE list = 'outOfStep' ORDER BY watchList.sortKey, watchList.key LIMIT ? OFFSET ?`;

const withFaults = (entries) => entries.map((entry) => ({ ...entry, ...checkTie(entry.deadline, entry.hearing) })).filter(({ reason }) => reason);

const outOfStepInChain = async (db, hearingId) => {
  const faulty = withFaults((await listTiedTo(db, hearingId)).filter(({ deadline }) => isTied(deadline)));
  const legalCase = await getRecord(db, faulty[0]?.deadline.caseId);
  return legalCase?.status === 'archived' ? [] : faulty.map((entry) => ({ ...entry, legalCase }));
};

const outOfStepInPlanner = async (db, { today, putOff = false, limit }) => {
  const found = [];
  for (let offset = 0; found.length < limit; offset += limit) {
    const rows = await db.all(SUSPECTS, [limit, offset]);
    const suspects = rows.map((row) => ({ deadline: JSON.parse(row.deadline), legalCase: JSON.parse(row.owner) }));
    found.push(...withFaults(await withHearings(db, suspects)).filter((entry) => isPutOff(entry, today) === putOff));
    if (rows.length < limit) break;
  }
  return found;
};

/**
 * [{ deadline, legalCase, hearing, reason, proposedDate? }], soonest first: the open deadlines that are out of step with their
 * hearing, in the whole planner or in the chain of `hearingId`. Those of archived cases cannot change, and are left out.
 * Given `today`, the whole planner's list leaves out those that are put off, or with `putOff` holds only those.
 */
export const listOutOfStep = async (db, { hearingId, limit = 100, ...options } = {}) =>
  (await (hearingId ? outOfStepInChain(db, hearingId) : outOfStepInPlanner(db, { ...options, limit }))).slice(0, limit);

/** The hearings that a deadline's form offers, nearest to today first, and `current`: the one that `hearingId` leads to. */
export const listTieChoices = async (db, { caseId, hearingId, today }) => {
  const current = await getTiedHearing(db, hearingId);
  const others = await db.records(
    `SELECT data FROM live WHERE parentId = ? AND entity = 'hearing' AND status IN ('scheduled', 'held') AND id IS NOT ?
     ORDER BY abs(julianday(sortKey) - julianday(?)) LIMIT ${MOST_OFFERED}`,
    [caseId, current?.id ?? null, today]
  );
  return { current, hearings: current ? [current, ...others] : others };
};

/** Takes the proposed date. The tie moves on to the hearing that gave it, which keeps the deadline out of `SUSPECTS`. */
export const moveInStep = (draft, { deadline, hearing, proposedDate }) => draft.update(deadline, { date: proposedDate, tiedHearingId: hearing.id });

export const untie = (draft, deadline) => draft.update(deadline, { tiedHearingId: null, tiedDays: null });
