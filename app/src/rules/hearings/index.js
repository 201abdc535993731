import { select, t } from '@lingui/core/macro';
import escapeRegExp from 'lodash/escapeRegExp';
import { Refusal } from '../refusal';
import { nameOfState } from '../words/fieldNames';
import { withLabel } from '../words/phrases';
import { joinParts } from '../words/text';
import { isCutShort, isPartHeard } from './trials';

/** The document fields that say when a hearing sits and what became of it. They are always written, and settled, together. */
export const FATE_FIELDS = ['startsAt', 'lastDate', 'listedUntil', 'state'];

export const isUndated = (hearing) => hearing.state === 'postponed' && !hearing.postponedToId;

export const isWithdrawn = ({ state }) => state === 'withdrawn';

/** On one day, only a later time is later: giving an untimed hearing its time is an edit. */
export const isLater = (one, other) => (one.date === other.date ? Boolean(one.time && other.time) && one.time > other.time : one.date > other.date);

export const requireScheduled = ({ state }, becoming) => {
  if (state === 'scheduled') return;
  const already = select(state, {
    held: 'This hearing is already held.',
    postponed: 'This hearing is already postponed.',
    cancelled: 'This hearing is already cancelled.',
    other: 'This hearing is already withdrawn.',
  });
  const rule = select(becoming, {
    held: 'Only a scheduled hearing can be marked held.',
    postponed: 'Only a scheduled hearing can be postponed.',
    other: 'Only a scheduled hearing can be cancelled.',
  });
  throw new Refusal(`${already} ${rule}`);
};

export const requireLater = (moment, original) => {
  if (isLater(moment, original)) return;
  throw new Refusal(t`The new date must be later than the original. To correct a date or bring it forward, use Edit.`, 'date');
};

/** An edited date must stay between those of the hearings before and after it in its chain. A relisted date may be any. */
export const requireChainOrder = (edited, { earlier, later }) => {
  if (earlier && !edited.relisted && !isLater(edited, earlier)) {
    throw new Refusal(t`This must stay later than the hearing that was postponed to it. To go back further, undo that postponement.`, 'date');
  }
  if (later && !later.relisted && !isLater(later, edited)) {
    throw new Refusal(t`This must stay earlier than the hearing that it was postponed to.`, 'date');
  }
};

/** What became of a hearing, in a few words, or undefined while it is scheduled. */
export const describeState = (hearing, formats) => {
  const { state, postponedTo, nextHearing } = hearing;
  if (isPartHeard(hearing)) return postponedTo ? t`Part-heard, goes on ${{ when: formats.moment(postponedTo) }}` : t`Part-heard, no date yet`;
  if (state === 'postponed') return postponedTo ? t`Postponed to ${{ when: formats.moment(postponedTo) }}` : t`Postponed, no date yet`;
  if (state === 'held') return nextHearing ? t`Held, next hearing ${{ when: formats.moment(nextHearing) }}` : t`Held`;
  return { cancelled: isCutShort(hearing) ? t`Later days cancelled` : t`Cancelled`, withdrawn: t`Withdrawn` }[state];
};

/** The field that holds what is said of a hearing in each state. */
export const SAID_IN = { held: 'outcome', postponed: 'postponeReason', cancelled: 'cancelReason' };

/** The reason that goes with its present state. */
export const reasonOf = (hearing) => ({ postponed: hearing.postponeReason, cancelled: hearing.cancelReason })[hearing.state];

export const nameOfFate = (hearing) => (isPartHeard(hearing) ? t`Part-heard` : nameOfState(hearing.state));

/** "3 Feb 2027, postponed: Judge ill". `quote` is given the user's own words. */
export const describePrevious = (hearing, formats, quote = (words) => words) => {
  const date = formats.date(hearing.date);
  const fate = isPartHeard(hearing) ? 'partHeard' : hearing.state;
  const when = select(fate, {
    held: `${date}, held`,
    partHeard: `${date}, part-heard`,
    postponed: `${date}, postponed`,
    cancelled: `${date}, cancelled`,
    withdrawn: `${date}, withdrawn`,
    other: `${date}`,
  });
  const said = joinParts(reasonOf(hearing), hearing.outcome);
  return said ? withLabel(when, quote(said)) : when;
};

/** A hearing's room, to follow the label "Room". */
export const roomOf = ({ room }) => room?.replace(new RegExp(`^${escapeRegExp(t`Room`)}\\s+`, 'i'), '');
