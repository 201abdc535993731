// What deadlines count from, and whether they are still in step with it.
import findLast from 'lodash/findLast';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import { namedIn } from '../../rules/deadlines/period';
import { checkTie, deadlineAbove, nextInChain } from '../../rules/deadlines/ties';
import { isTied } from '../../rules/entities/deadline';
import { IN_LIST } from '../store/sql';
import { readCourts } from './courts';

/** `pathOf(id)` for these ids: its record, and each that `nextOf` leads on to, once. A record may be deleted; a missing one is undefined. */
const followLinks = async (db, ids, nextOf) => {
  const known = {};
  for (let wanted = uniq(ids.filter(Boolean)); wanted.length;) {
    const found = await db.records(`SELECT data FROM records WHERE id ${IN_LIST}`, [JSON.stringify(wanted)]);
    Object.assign(known, keyBy(found, 'id'));
    wanted = found.map(nextOf).filter((id) => id && !known[id]);
  }
  return (id) => {
    const path = new Set([known[id]]);
    for (const record of path) if (record && nextOf(record)) path.add(known[nextOf(record)]);
    return [...path];
  };
};

/** `anchorOf(id)` for these ids: the record that stands for each now, at the end of its chain. It may be deleted, or null. */
const followChains = async (db, ids) => {
  const pathOf = await followLinks(db, ids, nextInChain);
  return (id) => pathOf(id).pop() ?? null;
};

/** `isInCircle(deadline)` for these deadlines. Saving refuses a circle, but two devices can each add a part of one. */
const findCircles = async (db, deadlines) => {
  const pathOf = await followLinks(db, deadlines.map(deadlineAbove), (record) => !record.deletedAt && deadlineAbove(record));
  return (deadline) => pathOf(deadlineAbove(deadline)).some((above) => above?.id === deadline.id);
};

export const getAnchor = async (db, id) => (await followChains(db, [id]))(id);

const HEARING_ON = `SELECT id FROM live WHERE parentId = ? AND entity = 'hearing' AND data ->> 'date' = ?
  ORDER BY status IS NOT 'scheduled', data ->> 'lastDate' IS NULL, sortKey, id`;

/** A period that no postponement lengthens counts from a date, but must hear of it if the hearing of that day is brought forward. */
const hearingIdOf = async (db, count, caseId) => {
  if (count.from === 'deadline') return undefined;
  return count.fromId ?? (namedIn(count)?.staysWithFirstDate && (await db.get(HEARING_ON, [caseId, count.start]))?.id);
};

/** A count as it is stored: with the first hearing of a chain, which leads to whichever is the last, even once others are purged. */
export const fromFirstOfChain = async (db, count, caseId) => {
  const id = await hearingIdOf(db, count, caseId);
  if (!id) return count;
  const pathOf = await followLinks(db, [id], ({ previousId }) => previousId);
  return { ...count, fromId: findLast(pathOf(id)).id };
};

export const anchorIdOf = (deadline) => deadline.count?.fromId;

/** [{ deadline, anchor }] */
export const withAnchors = async (db, deadlines) => {
  const anchorOf = await followChains(db, deadlines.map(anchorIdOf));
  return deadlines.map((deadline) => ({ deadline, anchor: anchorOf(anchorIdOf(deadline)) }));
};

/**
 * Of these listings, those that are out of step: [{ deadline, legalCase, anchor, reason, proposedDate?, working? }]. Deadlines of
 * archived cases cannot change, and never are. `courtOf` is that of `readCourts`.
 */
export const findOutOfStep = async (db, listings, courtOf) => {
  const watched = listings.filter(({ item, legalCase }) => isTied(item) && legalCase?.status !== 'archived');
  if (!watched.length) return [];
  const deadlines = watched.map(({ item }) => item);
  const [anchorOf, isInCircle] = [await followChains(db, deadlines.map(anchorIdOf)), await findCircles(db, deadlines)];
  const courts = courtOf ?? (await readCourts(db));
  const found = [];
  for (const { item: deadline, legalCase } of watched) {
    const anchor = anchorOf(anchorIdOf(deadline));
    const fault = isInCircle(deadline) ? { reason: 'circle' } : checkTie(deadline, anchor, await courts(legalCase));
    if (fault) found.push({ deadline, legalCase, anchor, ...fault });
  }
  return found;
};
