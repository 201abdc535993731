import { v5 as uuidFrom } from 'uuid';
import { Refusal } from './refusal';

/** Derived from the postponed hearing's id, so that two devices that postpone one hearing make one successor. */
export const successorIdOf = (id) => uuidFrom('next', id);

export const isUndated = (hearing) => hearing.state === 'postponed' && !hearing.postponedToId;

/** On one day, only a later time is later: giving an untimed hearing its time is an edit. */
export const isLater = (one, other) => (one.date === other.date ? Boolean(one.time && other.time) && one.time > other.time : one.date > other.date);

export const requireScheduled = (hearing, becoming) => {
  if (hearing.state !== 'scheduled') throw new Refusal(`This hearing is already ${hearing.state}. Only a scheduled hearing can be ${becoming}.`);
};

export const requireLater = (moment, original) => {
  if (isLater(moment, original)) return;
  throw new Refusal('The new date must be later than the original. To correct a date or bring it forward, use Edit.', 'date');
};

/** An edited date must stay between those of the hearings before and after it in its chain. */
export const requireChainOrder = (moment, { earlier, later }) => {
  if (earlier && !isLater(moment, earlier)) {
    throw new Refusal('This must stay later than the hearing that was postponed to it. To go back further, undo that postponement.', 'date');
  }
  if (later && !isLater(later, moment)) throw new Refusal('This must stay earlier than the hearing that it was postponed to.', 'date');
};

/** A hearing that comes back postpones the one before it again, which would hide that one's own date or outcome. */
export const requireStillAwaited = (hearing, earlier) => {
  if (isUndated(earlier) && isLater(hearing, earlier)) return;
  throw new Refusal('The hearing that was postponed to this date has changed since. To use this date, postpone that hearing again.');
};

/** What became of a hearing, in a few words, or undefined while it is scheduled. */
export const describeState = (hearing, formats) => {
  if (hearing.state !== 'postponed') return { held: 'Held', cancelled: 'Cancelled' }[hearing.state];
  return hearing.postponedTo ? `Postponed to ${formats.moment(hearing.postponedTo)}` : 'Postponed, no date yet';
};

/** The reason that goes with its present state. */
export const reasonOf = (hearing) => ({ postponed: hearing.postponeReason, cancelled: hearing.cancelReason })[hearing.state];
