// Every change to a hearing. `shown` is the hearing as the user saw it; the rules are checked against the stored one, which a sync
// may have changed meanwhile.
import pick from 'lodash/pick';
import { v5 as uuidFrom } from 'uuid';
import { momentKey } from '../../rules/calendar/dates';
import { checkValues } from '../../rules/entities/checkValues';
import { isLater, isUndated, requireChainOrder, requireLater, requireScheduled, successorIdOf } from '../../rules/hearings';
import { Refusal } from '../../rules/refusal';
import { addNote, saveWithNotes } from './notes';
import { getRecord, listChildren, lookUp } from './records';

const stored = async (draft, id) => {
  const hearing = await getRecord(draft, id);
  if (!hearing) throw new Refusal('This hearing is no longer in the planner.');
  return hearing;
};

const requireUntouched = (later) => {
  if (later.state !== 'scheduled') throw new Refusal(`The later hearing has since been ${later.state}. Undo that first.`);
};

const checkMoment = ({ date, time }) => checkValues('hearing', { date, time }, { partial: true });

// The date is written again, so that a date changed on another device meanwhile shows as a conflict instead of ending unseen.
const conclude = (draft, shown, changes) => draft.update(shown, { ...changes, snoozedUntil: null }, { rewrite: ['startsAt', 'state'] });

const addSuccessor = (draft, hearing, values) => {
  const moment = checkMoment(values);
  requireLater(moment, hearing);
  return draft.create(
    'hearing',
    { ...pick(hearing, 'room', 'purpose', 'durationMin'), ...moment, previousId: hearing.id },
    { id: successorIdOf(hearing.id), parentId: hearing.caseId }
  );
};

/** Returns the new hearing's id. */
export const scheduleHearing = (draft, caseId, values) => saveWithNotes(draft, { entity: 'hearing', caseId }, values);

export const editHearing = async (draft, shown, values) => {
  const moment = checkMoment({ ...shown, ...values });
  const moved = momentKey(moment) !== momentKey(shown);
  if (moved) {
    const hearing = await stored(draft, shown.id);
    if (hearing.state !== shown.state) throw new Refusal(`This hearing became ${hearing.state} while you were editing. Open it again.`, 'date');
    requireChainOrder(moment, { earlier: await getRecord(draft, hearing.previousId), later: hearing.postponedTo });
  }
  await saveWithNotes(draft, { entity: 'hearing', shown }, moved ? { ...values, snoozedUntil: null } : values);
};

/** To `date` and `time`, or with no `date` to a day not yet known. Returns the new hearing's id, if there is one. */
export const postponeHearing = async (draft, shown, { date, time, reason }) => {
  const hearing = await stored(draft, shown.id);
  requireScheduled(hearing, 'postponed');
  await conclude(draft, shown, { state: 'postponed', postponeReason: reason });
  return date ? addSuccessor(draft, hearing, { date, time }) : undefined;
};

/** For a hearing that was postponed with no date. Returns the new hearing's id. */
export const setNewDate = async (draft, shown, { date, time }) => {
  const hearing = await stored(draft, shown.id);
  if (!isUndated(hearing)) throw new Refusal('This hearing is no longer waiting for a date.');
  await conclude(draft, shown, { state: 'postponed' });
  return addSuccessor(draft, hearing, { date, time });
};

/** `next` ({ date, time, purpose }) is the hearing that the court set at this one. Returns its id, if there is one. */
export const markHeld = async (draft, shown, { outcome, next }) => {
  const hearing = await stored(draft, shown.id);
  requireScheduled(hearing, 'marked held');
  if (next && !isLater(checkMoment(next), hearing)) throw new Refusal('The next hearing must be later than this one.', 'date');
  await conclude(draft, shown, { state: 'held', outcome });
  return next && scheduleHearing(draft, hearing.caseId, { room: hearing.room, ...next });
};

/** A hearing that waits for a date can be cancelled too, as when the case settles meanwhile. */
export const cancelHearing = async (draft, shown, { reason } = {}) => {
  const hearing = await stored(draft, shown.id);
  if (!isUndated(hearing)) requireScheduled(hearing, 'cancelled');
  await conclude(draft, shown, { state: 'cancelled', cancelReason: reason, wasUndated: isUndated(hearing) || null });
};

/** Takes back the hearing that a postponement made. Its notes and tied deadlines pass to the earlier one, which waits for a date. */
export const withdrawNewDate = async (draft, id) => {
  const successor = await getRecord(draft, (await stored(draft, id)).postponedToId);
  if (!successor) return;
  requireUntouched(successor);
  for (const note of await listChildren(draft, { parentId: successor.id, entity: 'note' })) {
    await draft.create('note', note, { id: uuidFrom('kept', note.id), parentId: id });
  }
  await addNote(draft, { entity: 'hearing', id }, successor.outcome);
  for (const deadline of await lookUp(draft, 'tiedHearing', successor.id)) await draft.update(deadline, { tiedHearingId: id });
  await draft.update(successor, { undone: true });
  await draft.remove(successor.id);
};

/** Puts a postponed hearing back on its own date. */
export const undoPostponement = async (draft, id) => {
  const hearing = await stored(draft, id);
  if (hearing.state !== 'postponed') throw new Refusal('This hearing is not postponed.');
  await withdrawNewDate(draft, id);
  await draft.update(hearing, { state: 'scheduled', postponeReason: null, snoozedUntil: null }, { rewrite: ['state'] });
};

/** Takes back a mistaken Held or Cancelled. The outcome stays, unless `changes` says otherwise. */
export const reopenHearing = async (draft, id, changes) => {
  const hearing = await stored(draft, id);
  if (!['held', 'cancelled'].includes(hearing.state)) throw new Refusal('Only a held or cancelled hearing can be reopened.');
  await draft.update(hearing, { state: hearing.wasUndated ? 'postponed' : 'scheduled', cancelReason: null, wasUndated: null, ...changes });
};

/** Puts back what `markHeld` or `cancelHearing` changed in `before`, and deletes the next hearing that came with it. */
export const undoConclusion = async (draft, before, nextId) => {
  await reopenHearing(draft, before.id, { outcome: before.outcome });
  const next = await getRecord(draft, nextId);
  if (!next) return;
  requireUntouched(next);
  await draft.remove(next.id);
};
