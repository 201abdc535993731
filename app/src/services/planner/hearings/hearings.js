// Every change to a hearing. `shown` is the hearing as the user saw it; the rules are checked against the stored one, which a sync
// may have changed meanwhile.
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { checkValues } from '../../../rules/entities/checkValues';
import { FATE_FIELDS, isLater, isUndated, requireChainOrder, requireLater, requireScheduled } from '../../../rules/hearings';
import { Refusal } from '../../../rules/refusal';
import { saveWithNotes } from '../notes';
import { getRecord } from '../records';
import { addFollower, addSuccessor, relinkNext, withdrawSuccessor } from './followers';
import { checkSitting, moveSitting, SITTING } from './sittings';

/** The stored hearing, for a step that decides its fate. Such a step would tangle a dispute further. */
const undisputed = async (draft, id) => {
  const hearing = await getRecord(draft, id);
  if (!hearing) throw new Refusal('This hearing is no longer in the planner.');
  if (hearing.dispute) throw new Refusal('Two devices disagree about this hearing. Say which is right, in Needs review, first.');
  return hearing;
};

const requireUntouched = (later) => {
  if (later.state !== 'scheduled') throw new Refusal(`The later hearing has since been ${later.state}. Undo that first.`);
};

/** Writes the whole fate, so that whatever another device decided meanwhile meets it as a rival story. */
const decide = async (draft, shown, changes) => {
  if (shown.nextHearing) await relinkNext(draft, shown.id, changes.state ?? shown.state);
  await draft.update(shown, { snoozedUntil: null, ...changes }, { rewrite: FATE_FIELDS });
};

/** Returns the new hearing's id. */
export const scheduleHearing = (draft, caseId, values) => saveWithNotes(draft, { entity: 'hearing', caseId }, { ...values, ...checkSitting(values) });

/** To `date` and `time`, or with no `date` to a day not yet known. Returns the new hearing's id, if there is one. */
export const postponeHearing = async (draft, shown, { reason, ...to }) => {
  const hearing = await undisputed(draft, shown.id);
  requireScheduled(hearing, 'postponed');
  const sitting = to.date && (await moveSitting(draft, hearing, to));
  if (sitting) requireLater(sitting, hearing);
  await decide(draft, shown, { state: 'postponed', postponeReason: reason });
  return sitting ? addSuccessor(draft, hearing, sitting) : undefined;
};

/** For a hearing that was postponed with no date. The court may list it again for any day. Returns the new hearing's id. */
export const setNewDate = async (draft, shown, to) => {
  const hearing = await undisputed(draft, shown.id);
  if (!isUndated(hearing)) throw new Refusal('This hearing is no longer waiting for a date.');
  await decide(draft, shown, { state: 'postponed' });
  return addSuccessor(draft, hearing, { ...(await moveSitting(draft, hearing, to)), relisted: true });
};

const correctSitting = async (draft, shown, to) => {
  const hearing = await undisputed(draft, shown.id);
  if (hearing.state !== shown.state) throw new Refusal(`This hearing became ${hearing.state} while you were editing. Open it again.`, 'date');
  const sitting = await moveSitting(draft, shown, to);
  const [earlier, later] = [await getRecord(draft, hearing.previousId), await getRecord(draft, hearing.postponedToId)];
  requireChainOrder({ ...hearing, ...sitting }, { earlier, later });
  await decide(draft, shown, sitting);
};

/**
 * A new date corrects the old one. With `postponing` (and a `reason`), or on a hearing that waits for a date, it becomes that of a
 * successor instead, whose id is returned.
 */
export const editHearing = async (draft, shown, { postponing, reason, ...values }) => {
  await saveWithNotes(draft, { entity: 'hearing', shown }, omit(values, SITTING));
  const to = pick({ ...shown, ...values }, SITTING);
  if (postponing) return postponeHearing(draft, shown, { ...to, reason });
  if (isUndated(shown) && to.date !== shown.date) return setNewDate(draft, shown, to);
  if (SITTING.some((name) => (to[name] || undefined) !== shown[name])) await correctSitting(draft, shown, to);
  return undefined;
};

/** A hearing has one next hearing: if it was held before and reopened, the one recorded then takes the new date. */
const setNextHearing = async (draft, hearing, { purpose, ...to }) => {
  const moment = checkValues('hearing', { date: to.date, time: to.time }, { partial: true });
  if (!isLater(moment, hearing)) throw new Refusal('The next hearing must be later than this one.', 'date');
  if (!hearing.nextHearing) return addFollower(draft, hearing, 'afterId', { room: hearing.room, purpose, ...moment });
  const next = await undisputed(draft, hearing.nextHearing.id);
  if (isLater(moment, next) || isLater(next, moment)) requireUntouched(next);
  await editHearing(draft, next, { ...moment, purpose: purpose ?? next.purpose });
  return next.id;
};

/** `next` ({ date, time, purpose }) is the hearing that the court set at this one. Returns its id, if there is one. */
export const markHeld = async (draft, shown, { outcome = shown.outcome, next } = {}) => {
  const hearing = await undisputed(draft, shown.id);
  requireScheduled(hearing, 'marked held');
  await decide(draft, shown, { state: 'held', outcome });
  return next && setNextHearing(draft, hearing, next);
};

/** A hearing that waits for a date can be cancelled too, as when the case settles meanwhile. */
export const cancelHearing = async (draft, shown, { reason } = {}) => {
  const hearing = await undisputed(draft, shown.id);
  if (!isUndated(hearing)) requireScheduled(hearing, 'cancelled');
  await decide(draft, shown, { state: 'cancelled', cancelReason: reason, wasUndated: isUndated(hearing) || null });
};

/** Marks a whole list 'held' or 'cancelled'. They must have been read in this draft, and be scheduled or waiting for a date. */
export const concludeAll = async (draft, hearings, state) => {
  for (const hearing of hearings) await decide(draft, hearing, { state, wasUndated: isUndated(hearing) || null });
};

/** Takes back the date that the hearing `id` was postponed to, so that it waits for one. What was written on that date passes to it. */
export const withdrawNewDate = async (draft, id) => {
  const hearing = await undisputed(draft, id);
  if (!hearing.postponedToId) return;
  const successor = await undisputed(draft, hearing.postponedToId);
  requireUntouched(successor);
  await withdrawSuccessor(draft, successor, hearing);
};

/** Puts a postponed hearing back on its own date. */
export const undoPostponement = async (draft, id) => {
  if ((await undisputed(draft, id)).state !== 'postponed') throw new Refusal('This hearing is not postponed.');
  await withdrawNewDate(draft, id);
  await decide(draft, await getRecord(draft, id), { state: 'scheduled', postponeReason: null });
};

/** Takes back a mistaken Held or Cancelled. The outcome stays, and so does the next hearing unless `withNext`, which deletes it. */
export const reopenHearing = async (draft, id, { withNext = false, ...changes } = {}) => {
  const hearing = await undisputed(draft, id);
  if (!['held', 'cancelled'].includes(hearing.state)) throw new Refusal('Only a held or cancelled hearing can be reopened.');
  const uncancelled = hearing.state === 'cancelled' && { state: hearing.wasUndated ? 'postponed' : 'scheduled', cancelReason: null };
  await decide(draft, hearing, { state: 'scheduled', wasUndated: null, ...uncancelled, ...changes });
  if (!withNext || !hearing.nextHearing) return;
  requireUntouched(await getRecord(draft, hearing.nextHearing.id));
  await draft.remove(hearing.nextHearing.id);
};

/** Puts back what `markHeld` or `cancelHearing` changed in `before`, its next hearing included. */
export const undoConclusion = async (draft, before) => {
  await reopenHearing(draft, before.id, { outcome: before.outcome, cancelReason: before.cancelReason, withNext: !before.nextHearing });
  const next = await getRecord(draft, before.nextHearing?.id);
  if (next) await editHearing(draft, next, { date: before.nextHearing.date, time: before.nextHearing.time });
};
