// What each answer does to a hearing, as the `{ message, undo, newId }` of the toast that follows.
import { t } from '@lingui/core/macro';
import { readRecord } from '../../state/core/records';
import {
  cancelHearing,
  editHearing,
  markHeld,
  postponeHearing,
  restoreOutcome,
  setNewDate,
  undoConclusion,
  undoPostponing,
  withdrawNewDate,
} from '../../state/hearings';

const describePostponing = (isPartHeard, when) => {
  if (isPartHeard) return when ? t`Part-heard, goes on ${when}` : t`Part-heard, and waiting in Needs attention`;
  return when ? t`Postponed to ${when}` : t`Postponed, and waiting in Needs attention`;
};

export const afterPostponing = (hearing, to, newId, formats) => ({
  message: describePostponing(to.satUntil, newId && formats.moment(to)),
  undo: () => undoPostponing(hearing),
  newId,
});

export const afterNewDate = ({ id }, to, newId, formats) => ({
  message: t`Set for ${{ when: formats.moment(to) }}`,
  undo: () => withdrawNewDate(id),
  newId,
});

export const postpone = async (hearing, values, formats) => afterPostponing(hearing, values, await postponeHearing(hearing, values), formats);

export const relist = async (hearing, values, formats) => afterNewDate(hearing, values, await setNewDate(hearing, values), formats);

export const hold = async (hearing, { outcome, satUntil, ...next }, formats) => {
  const nextHearing = hearing.nextHearing && { purpose: null, ...(await readRecord(hearing.nextHearing.id)) };
  const newId = await markHeld(hearing, { outcome, satUntil, next: next.date ? next : undefined });
  return {
    message: newId ? t`Held, next hearing ${{ when: formats.moment(next) }}` : t`Held`,
    undo: () => undoConclusion({ ...hearing, nextHearing }),
    newId,
  };
};

/** A day of a trial is over, and the trial is not. */
export const goOn = async (hearing, { outcome }) => {
  await editHearing(hearing, { outcome });
  return { message: t`The trial goes on`, undo: () => restoreOutcome(hearing) };
};

export const cancel = async (hearing, { reason, satUntil }) => {
  await cancelHearing(hearing, { reason, satUntil });
  return { message: t`Cancelled`, undo: () => undoConclusion(hearing) };
};
