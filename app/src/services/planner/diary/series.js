// What meetings and personal entries share: they may repeat, and be changed alone or with those that follow.
import sortBy from 'lodash/sortBy';
import { v5 as derivedId } from 'uuid';
import { carryOver, faultOfRepeat, followersOf, hasOtherText, movesIt, planRepeat } from '../../../rules/calendar/repeats';
import { Refusal } from '../../../rules/refusal';
import { getRecord, lookUp } from '../records';

/** The live records of a series, in order. */
export const listSeries = async (db, seriesId) => (seriesId ? sortBy(await lookUp(db, 'series', seriesId), 'seriesWeek') : []);

const listFollowers = async (db, item) => followersOf(item, await listSeries(db, item.seriesId));

/**
 * One that was deleted comes back, with its notes and with what its attendees were told. If that would overwrite a text of its own,
 * it stays in Recently deleted, and another takes its place.
 */
const addMember = async (draft, item, values, id) => {
  const former = await draft.slot(id);
  if (!former) return draft.create(item.entity, values, { id, parentId: item.caseId });
  if (hasOtherText(former.stored, values)) return addMember(draft, item, values, derivedId('again', id));
  await draft.undelete(id);
  return draft.update(await getRecord(draft, id), { ...values, state: 'scheduled', movedAlone: null });
};

/** Makes a record repeat by `rule` ({ repeat, repeatUntil }) from its own date on. Returns what `planRepeat` planned. */
export const setRepeat = async (draft, id, rule) => {
  const item = await getRecord(draft, id);
  if (!item) throw new Refusal('This is no longer in the planner.');
  const fault = faultOfRepeat(item, rule);
  if (fault) throw fault;
  const plan = planRepeat(item, await listSeries(draft, item.seriesId), rule);
  for (const member of plan.remove) await draft.remove(member.id);
  for (const change of plan.change) await draft.update(change.item, change.values);
  for (const values of plan.add) await addMember(draft, item, values, derivedId(String(values.seriesWeek), values.seriesId));
  return plan;
};

/**
 * Saves a form made by `withRepeats`, through `save(values)`, which stores the one record and gives its id.
 * Returns { id, others }, with the ids of the later ones that it changed, or `added`, their number.
 */
export const saveInSeries = async (draft, shown, { repeat, repeatUntil, following, ...values }, save) => {
  if (!shown?.seriesId) {
    const id = await save(values);
    return { id, others: [], added: repeat ? (await setRepeat(draft, id, { repeat, repeatUntil })).add.length : 0 };
  }
  const followers = following ? (await listFollowers(draft, shown)).filter(({ state }) => state === 'scheduled') : [];
  await save(movesIt(shown, values) ? { ...values, movedAlone: !following || (values.date === shown.date && shown.movedAlone) || null } : values);
  for (const member of followers) await draft.update(member, carryOver(shown, values, member));
  return { id: shown.id, others: followers.map(({ id }) => id), added: 0 };
};

/** Writes the dates again, so that a move made on another device meanwhile comes up for review. */
export const setStates = async (draft, shownItems, state) => {
  for (const shown of shownItems) await draft.update(shown, { state }, { rewrite: ['startsAt'] });
};

export const removeAll = async (draft, ids) => {
  for (const id of ids) await draft.remove(id);
};

export const undeleteAll = async (draft, ids) => {
  for (const id of ids) await draft.undelete(id);
};
