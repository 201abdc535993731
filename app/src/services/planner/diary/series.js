// What meetings and personal entries share: they may repeat, and be changed alone or with those that follow.
import { t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { v5 as derivedId } from 'uuid';
import { faultOfRepeat, followersOf, planRepeat } from '../../../rules/calendar/repeats';
import { carryOver, changesTo, describeChange, describeLengthening, marksFor } from '../../../rules/calendar/seriesChanges';
import { winnerOf } from '../../../rules/documents/document';
import { Refusal } from '../../../rules/refusal';
import { changesIn, readSeries } from '../../store/series';
import { getRecord, getRecords, lookUp } from '../records';
import { putBack } from '../undo';

const idsOf = (records) => records.map(({ id }) => id);

/** The live records of a series, in order. */
export const listSeries = async (db, seriesId) => (seriesId ? sortBy(await lookUp(db, 'series', seriesId), 'seriesWeek') : []);

/** Gives its id. A date that has become another kind of item keeps its place, and none is made. */
const addMember = async (draft, item, values, id = derivedId(String(values.seriesWeek), values.seriesId)) => {
  const former = await draft.slot(id);
  if (former) return former.stored.deletedAt && addMember(draft, item, values, derivedId('again', id));
  const { document } = await draft.existing(item.id);
  await draft.create(item.entity, values, { id, parentId: values.caseId });
  // Another device may make the same date without knowing that the item has another case or kind by now.
  const place = pickBy({ parent: values.caseId, entity: item.entity }, (value, field) => value && winnerOf(document, field));
  if (!isEmpty(place)) draft.put(await draft.existing(id), place, () => true);
  return id;
};

/** A date that is deleted by itself stays out of its series, however that is shortened and lengthened. */
export const removeAll = async (draft, ids) => {
  for (const id of ids) await draft.remove(id);
  const only = ids.length === 1 && (await draft.existing(ids[0]));
  if (only && only.stored.seriesId) draft.put(only, { leftOut: true }, () => true);
};

export const undeleteAll = async (draft, ids) => {
  for (const id of ids) await draft.undelete(id);
};

/**
 * Makes a record repeat by `rule` ({ repeat, repeatUntil }) from its own date on. Returns { addedIds, removedIds, before, after },
 * the last two being the records that it changed.
 */
export const setRepeat = async (draft, id, rule) => {
  const item = await getRecord(draft, id);
  if (!item) throw new Refusal(t`This is no longer in the planner.`);
  const fault = faultOfRepeat(item, rule);
  if (fault) throw fault;
  const series = await readSeries(draft, item.seriesId ?? id);
  const plan = planRepeat(item, series, rule);
  const added = describeLengthening(series, draft.stamp);

  for (const member of plan.remove) await draft.remove(member.id);
  for (const change of plan.change) await draft.update(change.item, change.values);
  const addedIds = [];
  for (const { former, values } of plan.add) {
    if (former) {
      if (former.caseId !== item.caseId) draft.put(await draft.existing(former.id), { parent: item.caseId }, () => true);
      await draft.undelete(former.id);
      await draft.update(await getRecord(draft, former.id), { ...values, added });
    }
    addedIds.push(former?.id ?? (await addMember(draft, item, { ...values, added })));
  }
  const before = plan.change.map((change) => change.item);
  return { addedIds: addedIds.filter(Boolean), removedIds: idsOf(plan.remove), before, after: await getRecords(draft, idsOf(before)) };
};

/** Takes what `setRepeat` returned. */
export const undoRepeat = async (draft, { addedIds, removedIds, ...changed }) => {
  for (const id of Object.keys(await getRecords(draft, addedIds))) await draft.remove(id);
  await putBack(draft, changed, ['date', 'lastDate', 'seriesId', 'seriesWeek', 'repeat', 'movedAlone']);
  await undeleteAll(draft, removedIds);
};

/** Remembers that `values` were given to `shown` and all that follow it, for the dates that another device may be adding. */
export const noteChange = async (draft, shown, values) => {
  const change = describeChange(shown, values, await readSeries(draft, shown.seriesId), draft.stamp);
  await draft.annotate(shown.id, { seriesChanges: [...changesIn([await draft.existing(shown.id)]), change] });
};

/** Held, cancelled and deleted dates take no other change, but they can still be printed or brought back. */
const makeFollowersPrivate = async (draft, shown) => {
  const { members, deleted } = await readSeries(draft, shown.seriesId);
  for (const { id } of followersOf(shown, [...members, ...deleted])) await draft.annotate(id, { shared: false });
};

/**
 * Saves a form made by `withRepeats`, through `save(values)`, which stores the one record and gives its id.
 * Returns { id, others }, with the ids of the later ones that it changed, or `added`, their number.
 */
export const saveInSeries = async (draft, shown, { repeat, repeatUntil, following, ...values }, save) => {
  if (!shown?.seriesId) {
    const id = await save(values);
    return { id, others: [], added: repeat ? (await setRepeat(draft, id, { repeat, repeatUntil })).addedIds.length : 0 };
  }
  const changes = changesTo(shown, values);
  const goesOn = following && !isEmpty(changes);
  const followers = goesOn ? followersOf(shown, await listSeries(draft, shown.seriesId)).filter(({ state }) => state === 'scheduled') : [];
  await save({ ...values, ...marksFor(shown, changes, following) });
  for (const member of followers)
    await draft.update(member, { ...carryOver(shown, changes, member), ...pick(marksFor(member, changes, following), 'ofSeries') });
  if (goesOn && changes.shared === false) await makeFollowersPrivate(draft, shown);
  if (goesOn) await noteChange(draft, { ...shown, state: 'scheduled' }, changes);
  return { id: shown.id, others: idsOf(followers), added: 0 };
};

/**
 * For one item, or one and those that follow it. Writes the dates again, so that a move made on another device meanwhile comes up
 * for review. Returns them as they then are.
 */
export const setStates = async (draft, shownItems, state) => {
  for (const shown of shownItems) await draft.update(shown, { state }, { rewrite: ['startsAt'] });
  if (shownItems.length > 1) await noteChange(draft, shownItems[0], { state });
  const saved = await getRecords(draft, idsOf(shownItems));
  return shownItems.map(({ id }) => saved[id]);
};
