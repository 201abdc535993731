// Knows nothing of stamps, documents or merging. It notes what each user had on screen when they acted, and from that alone says what
// must still be there at the end. An action tells it what it was meant to do:
//   replaces  the values that the user typed over        confirms  the records whose dates they went by
//   deletes   whether it may take records away           moves     whether it may change dates
//   restores  whether a preview showed them every difference
import assert from 'assert';
import { dated, datesOf, isText, valuesIn, valuesOf } from './screen';

const isHearing = ({ entity }) => entity === 'hearing';

export class Oracle {
  /** The values that nobody has knowingly replaced or deleted. */
  owed = new Set();
  /** The texts that nobody has knowingly replaced, and that have not had their 90 days. */
  kept = new Set();
  /** The values that somebody has replaced, though another may have confirmed them since. */
  replaced = new Set();
  /** By hearing id: the hearing that was postponed to it. */
  earlier = new Map();
  endedChains = new Set();

  release(value) {
    this.owed.delete(value);
    this.kept.delete(value);
    this.replaced.add(value);
  }

  /** `typed` is { texts, dates }. */
  acted({ before, after, typed }, { replaces = [], confirms = [], deletes, moves, restores }) {
    for (const value of replaces) if (value) this.release(value);
    for (const record of before.live.values()) {
      const now = after.live.get(record.id);
      if (now === undefined ? deletes || restores : moves || restores) {
        // A restore that takes back a decision also takes back what that said of the date.
        const isUndecided = restores && (now?.state !== record.state || now?.done !== record.done);
        const left = now ? valuesOf(now).filter((value) => isText(value) || !isUndecided) : [];
        for (const value of valuesOf(record)) {
          if (left.includes(value)) continue;
          if (restores && !after.deleted.has(record.id)) this.release(value);
          else if (!now || !isText(value)) this.owed.delete(value);
        }
      }
    }
    if (restores)
      for (const [id, record] of before.deleted) if (!after.deleted.has(id)) for (const value of valuesOf(record)) this.kept.delete(value);

    const [shown, held] = [valuesIn(after.live), valuesIn(after.live, after.deleted)];
    // A record whose parent is still to arrive is on no screen, deleted or not. It is looked for once the devices are level.
    const [wasShown, wasHeld] = [valuesIn(before.live), valuesIn(before.shown, before.deleted)];
    const dropped = (values, was, is) => [...values].filter((value) => was.has(value) && !is.has(value));
    assert.deepEqual(dropped(this.owed, wasShown, shown), [], 'Invariant 1: an action took away a value that its user did not replace');
    assert.deepEqual(dropped(this.kept, wasHeld, held), [], 'Invariant 9: an action erased a text that its user did not replace');

    for (const text of typed.texts) for (const values of [this.owed, this.kept]) values.add(text);
    for (const record of after.live.values()) {
      for (const date of datesOf(record))
        if (typed.dates.includes(date) && !wasShown.has(dated(record.id, date))) this.owed.add(dated(record.id, date));
    }
    for (const { id, date } of confirms) this.owed.add(dated(id, date));
    this.noteEndings(before, after, restores);
  }

  noteEndings(before, after, restores) {
    for (const { id, previousId } of after.live.values()) if (previousId) this.earlier.set(id, previousId);
    for (const hearing of [...before.live.values(), ...(restores ? after.live.values() : [])].filter(isHearing)) {
      const [was, is] = [before.live.get(hearing.id), after.live.get(hearing.id)];
      const hasEnded = !is || (is.state !== 'scheduled' && !is.postponedToId && (was?.state !== is.state || was.postponedToId || was.dispute));
      if (hasEnded || (restores && was?.state !== is.state)) this.endedChains.add(this.firstOf(hearing.id));
    }
  }

  /** What was deleted may now be purged. */
  ninetyDaysPassed() {
    for (const text of this.kept) if (!this.owed.has(text)) this.kept.delete(text);
  }

  /** A user removed their planner from a device. What only the server still holds is as safe as the server. */
  keepOnlyWhatIsOn(screens) {
    const [shown, held] = [valuesIn(...screens.map((each) => each.shown)), valuesIn(...screens.flatMap((each) => [each.shown, each.deleted]))];
    // The removed edits may have been all that stood against another user's deletion or edit.
    const deleted = valuesIn(...screens.map((each) => each.deleted));
    for (const value of this.owed)
      if (!shown.has(value) || this.replaced.has(value) || (!isText(value) && deleted.has(value))) this.owed.delete(value);
    for (const text of this.kept) if (!held.has(text)) this.kept.delete(text);
  }

  firstOf(id) {
    return this.earlier.has(id) ? this.firstOf(this.earlier.get(id)) : id;
  }

  /** `{ hearings, ended }` for each chain on a screen. */
  chainsOn({ live }) {
    const chains = new Map();
    for (const hearing of [...live.values()].filter(isHearing)) {
      const first = this.firstOf(hearing.id);
      if (!chains.has(first)) chains.set(first, { hearings: [], ended: this.endedChains.has(first) });
      chains.get(first).hearings.push(hearing);
    }
    return [...chains.values()];
  }
}
