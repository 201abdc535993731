// Knows nothing of stamps or merging. It notes what each user had on screen when they acted, and from that alone says what must
// hold at the end. An action tells it what it was meant to do:
//   replaces    the texts and dates that the user typed over     confirms  the records whose dates they went by
//   deletes     whether it may take records away                 moves     whether it may change dates
//   removes     the ids that the user chose to delete            revives   whether it may bring those back
//   restores    whether a preview showed them every difference   sets      { shown, changes }, when that is all that it may change
//   goesOnIn    the series whose later dates it changes, those that another device is adding too
//   asOtherKind the id of a record that it edits in the form of a kind that it no longer is
//   pays        [id, amount]: the ledger entry on which it records a payment, or takes one back
import { Chains } from './chains';
import { Deletions } from './deletions';
import { Doubles } from './doubles';
import { Fields } from './fields';
import { Lines } from './lines';
import { Money } from './money';
import { Secrets } from './secrets';
import { Writing } from './writing';

export class Oracle {
  writing = new Writing();
  chains = new Chains();
  fields = new Fields();
  parts = [
    this.writing,
    this.chains,
    this.fields,
    new Deletions(this.fields),
    new Doubles(),
    new Secrets(this.fields),
    new Lines(this.fields),
    new Money(),
  ];

  /** `action` is { device, before, after, typed: { texts, dates } }. */
  acted(action, meaning) {
    for (const part of this.parts) part.acted(action, meaning);
  }

  /** What was deleted may now be purged. */
  ninetyDaysPassed(world) {
    for (const part of this.parts) part.ninetyDaysPassed?.(world);
  }

  /** A user removed their planner from a device. What only the server still holds is as safe as the server. */
  keepOnlyWhatIsOn(screens) {
    for (const part of this.parts) part.keepOnlyWhatIsOn?.(screens);
  }

  /** For a device that is level with all the others. */
  async check(screen, device, world) {
    for (const part of this.parts) await part.check(screen, device, world);
  }
}
