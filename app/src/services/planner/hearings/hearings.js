// Every change to a hearing. `shown` is the hearing as the user saw it; the rules are checked against the stored one, which a sync
// may have changed meanwhile.
import { select, t } from '@lingui/core/macro';
import max from 'lodash/max';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import { checkValues } from '../../../rules/entities/checkValues';
import { FATE_FIELDS, isLater, isUndated, isWithdrawn, requireChainOrder, requireLater, requireScheduled } from '../../../rules/hearings';
import { SETTING } from '../../../rules/hearings/links';
import { backOnItsDays, cutShort, asPostponed } from '../../../rules/hearings/trials';
import { Refusal } from '../../../rules/refusal';
import { saveWithNotes } from '../notes';
import { getRecord } from '../records';
import { addFollower, releaseNext } from './followers';
import { checkSitting, moveSitting, SITTING } from './sittings';

/** The stored hearing, for a step that decides its fate. Such a step would tangle a dispute further. */
const undisputed = async (draft, id) => {
  const hearing = await getRecord(draft, id);
  if (!hearing) throw new Refusal(t`This hearing is no longer in the planner.`);
  if (hearing.dispute) throw new Refusal(t`Two devices disagree about this hearing. Say which is right, in Needs review, first.`);
  return hearing;
};

const describeLater = (state) =>
  select(state, {
    held: 'The later hearing has since been held. Undo that first.',
    postponed: 'The later hearing has since been postponed. Undo that first.',
    cancelled: 'The later hearing has since been cancelled. Undo that first.',
    other: 'The later hearing has since been withdrawn. Undo that first.',
  });

const describeOvertaken = (state) =>
  select(state, {
    scheduled: 'This hearing became scheduled while you were editing. Open it again.',
    held: 'This hearing became held while you were editing. Open it again.',
    postponed: 'This hearing became postponed while you were editing. Open it again.',
    cancelled: 'This hearing became cancelled while you were editing. Open it again.',
    other: 'This hearing became withdrawn while you were editing. Open it again.',
  });

const requireUntouched = (later) => {
  if (later.state !== 'scheduled') throw new Refusal(describeLater(later.state));
};

/** Writes the whole fate, so that whatever another device decided meanwhile meets it as a rival story. */
const decide = async (draft, shown, changes) => {
  if (shown.nextHearing) await releaseNext(draft, shown.id, changes.state ?? shown.state);
  await draft.update(shown, { snoozedUntil: null, ...changes }, { rewrite: FATE_FIELDS });
};

const withdraw = async (draft, id) => {
  const follower = await undisputed(draft, id);
  requireUntouched(follower);
  await decide(draft, follower, { state: 'withdrawn' });
  return follower;
};

/** Returns the new hearing's id. */
export const scheduleHearing = (draft, caseId, values) => saveWithNotes(draft, { entity: 'hearing', caseId }, { ...values, ...checkSitting(values) });

/**
 * To `date` and `time`, perhaps for another `purpose`, or with no `date` to a day not yet known. A trial that `satUntil` one of its
 * days goes part-heard: only the rest move. A next hearing that is already listed for that date gives way to the new one, whose id
 * is returned.
 */
export const postponeHearing = async (draft, shown, { reason, purpose, satUntil, ...to }) => {
  const hearing = await undisputed(draft, shown.id);
  requireScheduled(hearing, 'postponed');
  const sitting = to.date && (await moveSitting(draft, asPostponed(hearing, satUntil), to));
  if (sitting) requireLater(sitting, satUntil ? { date: satUntil } : hearing);
  const listed = sitting && hearing.nextHearing?.date === sitting.date ? await withdraw(draft, hearing.nextHearing.id) : {};
  await decide(draft, shown, { state: 'postponed', postponeReason: reason, ...cutShort(hearing, satUntil) });
  const own = pickBy({ ...pick(listed, SETTING), ...(purpose && { purpose }) }, (value, name) => value !== hearing[name]);
  if (!sitting) return undefined;
  const ofThatDate = { ...pick(listed, 'listNumber', 'coveredById'), lastDate: max([sitting.lastDate, listed.lastDate]) };
  return addFollower(draft, hearing, 'previousId', { ...sitting, ...own, ...ofThatDate });
};

/** For a hearing that was postponed with no date. The court may list it again for any day. Returns the new hearing's id. */
export const setNewDate = async (draft, shown, to) => {
  const hearing = await undisputed(draft, shown.id);
  if (!isUndated(hearing)) throw new Refusal(t`This hearing is no longer waiting for a date.`);
  await decide(draft, shown, { state: 'postponed' });
  return addFollower(draft, hearing, 'previousId', { ...(await moveSitting(draft, hearing, to)), relisted: true });
};

const correctSitting = async (draft, shown, to) => {
  const hearing = await undisputed(draft, shown.id);
  if (hearing.state !== shown.state) throw new Refusal(describeOvertaken(hearing.state), 'date');
  const sitting = await moveSitting(draft, omit(shown, 'listedUntil'), to);
  const [earlier, later] = [await getRecord(draft, hearing.previousId), await getRecord(draft, hearing.postponedToId)];
  requireChainOrder({ ...hearing, ...sitting }, { earlier, later });
  await decide(draft, shown, sitting);
};

/** Keeps empty what the user has emptied on a successor, which would otherwise be inherited again. */
const keptEmpty = (shown, values) => {
  const emptied = SETTING.filter((name) => shown.previousId && shown[name] && name in values && !values[name]);
  return emptied.length > 0 && { notInherited: union(shown.notInherited, emptied) };
};

/**
 * A new date corrects the old one. With `postponing` (a `reason`, `satUntil`), or on a hearing that waits for a date, it becomes that of a
 * successor instead, whose id is returned.
 */
export const editHearing = async (draft, shown, { postponing, reason, satUntil, ...values }) => {
  await saveWithNotes(draft, { entity: 'hearing', shown }, { ...omit(values, SITTING), ...keptEmpty(shown, values) });
  const to = pick({ ...shown, ...values }, SITTING);
  if (postponing) return postponeHearing(draft, shown, { ...(to.lastDate === shown.lastDate ? omit(to, 'lastDate') : to), reason, satUntil });
  if (isUndated(shown) && to.date !== shown.date) return setNewDate(draft, shown, to);
  if (SITTING.some((name) => (to[name] || undefined) !== shown[name])) await correctSitting(draft, shown, to);
  return undefined;
};

/** A hearing has one next hearing: if it was held before and reopened, the one recorded then takes the new date. */
const setNextHearing = async (draft, hearing, { purpose, ...to }) => {
  const moment = checkValues('hearing', { date: to.date, time: to.time }, { partial: true });
  if (!isLater(moment, hearing) || moment.date < hearing.lastDate) throw new Refusal(t`The next hearing must be later than this one.`, 'date');
  if (!hearing.nextHearing) return addFollower(draft, hearing, 'afterId', { room: hearing.room, purpose, ...moment });
  const next = await undisputed(draft, hearing.nextHearing.id);
  if (isLater(moment, next) || isLater(next, moment)) requireUntouched(next);
  await editHearing(draft, next, { ...moment, purpose: purpose ?? next.purpose });
  return next.id;
};

/**
 * `next` ({ date, time, purpose }) is the hearing that the court set at this one. With none, one that was recorded before is withdrawn.
 * A trial that `satUntil` one of its days ends early. Returns the next hearing's id, if there is one.
 */
export const markHeld = async (draft, shown, { next, satUntil, ...said } = {}) => {
  const hearing = await undisputed(draft, shown.id);
  requireScheduled(hearing, 'held');
  await decide(draft, shown, { state: 'held', ...pick(said, 'outcome'), ...cutShort(hearing, satUntil) });
  if (!next && shown.nextHearing && hearing.nextHearing) await withdraw(draft, hearing.nextHearing.id);
  return next && setNextHearing(draft, { ...hearing, ...cutShort(hearing, satUntil) }, next);
};

/** A hearing that waits for a date can be cancelled too, as when the case settles meanwhile. A trial keeps the days that it `satUntil`. */
export const cancelHearing = async (draft, shown, { reason, satUntil } = {}) => {
  const hearing = await undisputed(draft, shown.id);
  if (!isUndated(hearing)) requireScheduled(hearing, 'cancelled');
  const days = isUndated(hearing) ? { wasUndated: true } : { wasUndated: null, ...cutShort(hearing, satUntil) };
  await decide(draft, shown, { state: 'cancelled', cancelReason: reason, ...days });
};

/** Marks a whole list 'held' or 'cancelled'. They must have been read in this draft, and be scheduled or waiting for a date. */
export const concludeAll = async (draft, hearings, state) => {
  for (const hearing of hearings) await decide(draft, hearing, { state, wasUndated: isUndated(hearing) || null });
};

/** Takes back the date that the hearing `id` was postponed to, so that it waits for one. */
export const withdrawNewDate = async (draft, id) => {
  const hearing = await undisputed(draft, id);
  if (hearing.postponedToId) await withdraw(draft, hearing.postponedToId);
};

/** Puts a postponed hearing back on its own date. */
export const undoPostponement = async (draft, id) => {
  if ((await undisputed(draft, id)).state !== 'postponed') throw new Refusal(t`This hearing is not postponed.`);
  await withdrawNewDate(draft, id);
  const hearing = await getRecord(draft, id);
  await decide(draft, hearing, { ...backOnItsDays(hearing), postponeReason: null });
};

/** Takes back a mistaken Held or Cancelled. The outcome stays, and so does the next hearing unless `withNext`, which withdraws it. */
export const reopenHearing = async (draft, id, { withNext = false, ...changes } = {}) => {
  const hearing = await undisputed(draft, id);
  if (!['held', 'cancelled'].includes(hearing.state)) throw new Refusal(t`Only a held or cancelled hearing can be reopened.`);
  const isCancelled = hearing.state === 'cancelled';
  const fate = isCancelled && hearing.wasUndated ? { state: 'postponed' } : backOnItsDays(hearing);
  await decide(draft, hearing, { ...fate, wasUndated: null, ...(isCancelled && { cancelReason: null }), ...changes });
  if (withNext && hearing.nextHearing) await withdraw(draft, hearing.nextHearing.id);
};

const restoreNextHearing = async (draft, before) => {
  const next = await getRecord(draft, before.nextHearing?.id);
  if (next && isWithdrawn(next)) await decide(draft, next, { state: 'scheduled' });
  else if (next) await editHearing(draft, next, { afterId: before.id, time: null, ...pick(before.nextHearing, 'date', 'time', 'purpose') });
};

/** Puts back what `postponeHearing` changed in `before`, its next hearing included. */
export const undoPostponing = async (draft, before) => {
  await undoPostponement(draft, before.id);
  await restoreNextHearing(draft, before);
};

/** Puts back what `markHeld` or `cancelHearing` changed in `before`, its next hearing included. */
export const undoConclusion = async (draft, before) => {
  await reopenHearing(draft, before.id, { outcome: before.outcome, cancelReason: before.cancelReason, withNext: !before.nextHearing });
  await restoreNextHearing(draft, before);
};

export const restoreOutcome = async (draft, { id, outcome }) => draft.update(await undisputed(draft, id), { outcome });
