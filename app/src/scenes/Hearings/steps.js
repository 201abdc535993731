// What each answer does to a hearing, as the `{ message, undo, newId }` of the toast that follows.
import { cancelHearing, markHeld, postponeHearing, setNewDate, undoConclusion, undoPostponement, withdrawNewDate } from '../../state/hearings';

export const afterPostponing = ({ id }, to, newId, formats) => ({
  message: newId ? `Postponed to ${formats.moment(to)}` : 'Postponed, and waiting in Needs attention',
  undo: () => undoPostponement(id),
  newId,
});

export const afterNewDate = ({ id }, to, newId, formats) => ({ message: `Set for ${formats.moment(to)}`, undo: () => withdrawNewDate(id), newId });

export const postpone = async (hearing, values, formats) => afterPostponing(hearing, values, await postponeHearing(hearing, values), formats);

export const relist = async (hearing, values, formats) => afterNewDate(hearing, values, await setNewDate(hearing, values), formats);

export const hold = async (hearing, { outcome, ...next }, formats) => {
  const newId = await markHeld(hearing, { outcome, next: next.date ? next : undefined });
  return { message: newId ? `Held, next hearing ${formats.moment(next)}` : 'Held', undo: () => undoConclusion(hearing), newId };
};

export const cancel = async (hearing, { reason }) => {
  await cancelHearing(hearing, { reason });
  return { message: 'Cancelled', undo: () => undoConclusion(hearing) };
};
