// What falls in an absence, and who covers it.
import max from 'lodash/max';
import reject from 'lodash/reject';
import uniqBy from 'lodash/uniqBy';
import { LAST_DATE } from '../../../rules/calendar/dates';
import { acceptanceOf } from '../../../rules/entities/parts/acceptable';
import { listOpenBetween } from './agenda';
import { listAbsences } from './personalEntries';

/** The listings still to come in an absence that are neither covered nor accepted, by date, each with its `acceptance`. */
export const listWhileAway = async (db, today) => {
  const found = [];
  for (const absence of await listAbsences(db, { from: today, to: LAST_DATE })) {
    const listings = await listOpenBetween(db, { from: max([today, absence.date]), to: absence.lastDate });
    found.push(...reject(listings, 'cover').map((listing) => ({ ...listing, acceptance: acceptanceOf(listing.item, absence) })));
  }
  const accepted = new Set(found.filter(({ item, acceptance }) => item.acceptedAway === acceptance).map(({ item }) => item.id));
  return uniqBy(found, 'item.id').filter(({ item }) => !accepted.has(item.id));
};

/** Leaves these items where they are. Returns them as they were. */
export const acceptWhileAway = async (draft, { today, ids }) => {
  const chosen = (await listWhileAway(draft, today)).filter(({ item }) => ids.includes(item.id));
  for (const { item, acceptance } of chosen) await draft.update(item, { acceptedAway: acceptance });
  return chosen.map(({ item }) => item);
};

/** The hearings still to come on some days or, with none given, those of `listWhileAway`. */
export const listToHandOver = async (db, { from, to, today }) =>
  (await (to ? listOpenBetween(db, { from: max([today, from]), to }) : listWhileAway(db, today))).filter(({ item }) => item.entity === 'hearing');

export const coverHearings = async (draft, hearings, coveredById) => {
  for (const hearing of hearings) await draft.update(hearing, { coveredById });
};
