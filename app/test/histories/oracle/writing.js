// Invariants 1 and 9 for texts and dates, which are unique, and so can be followed from one record to another.
import assert from 'assert';
import { dated, datesOf, isText, valuesIn, valuesOf } from '../screen';

export class Writing {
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
  }

  ninetyDaysPassed() {
    for (const text of this.kept) if (!this.owed.has(text)) this.kept.delete(text);
  }

  keepOnlyWhatIsOn(screens) {
    const [shown, held] = [valuesIn(...screens.map((each) => each.shown)), valuesIn(...screens.flatMap((each) => [each.shown, each.deleted]))];
    // The removed edits may have been all that stood against another user's deletion or edit.
    const deleted = valuesIn(...screens.map((each) => each.deleted));
    for (const value of this.owed)
      if (!shown.has(value) || this.replaced.has(value) || (!isText(value) && deleted.has(value))) this.owed.delete(value);
    for (const text of this.kept) if (!held.has(text)) this.kept.delete(text);
  }

  check({ shown, deleted }) {
    const lacking = (values, found) => [...values].filter((value) => !found.has(value));
    assert.deepEqual(lacking(this.owed, valuesIn(shown)), [], 'Invariant 1: a write that nobody replaced or deleted is not shown');
    assert.deepEqual(lacking(this.kept, valuesIn(shown, deleted)), [], 'Invariant 9: a text that nobody replaced is nowhere');
  }
}
