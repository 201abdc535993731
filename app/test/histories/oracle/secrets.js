// Invariant 12: what was marked private, and which nobody knowingly made public, is on no paper.
import assert from 'assert';
import every from 'lodash/every';
import omit from 'lodash/omit';
import remove from 'lodash/remove';
import some from 'lodash/some';
import { isRestore } from '../../../src/rules/documents/restore';
import { printEverything } from '../papers';
import { isQuoting, isText, textsIn, valuesOf } from '../screen';

const MARKS = [
  ['offSheet', true],
  ['shared', false],
];

const isMarked = (record) => MARKS.some(([name, value]) => record[name] === value || some(record.conflicts?.[name], { value }));

// A restore that yields to the account leaves `seen`.
const hasReached = (marked, { seen }) => every(marked.seen, (seq, editor) => isRestore(editor) || seen[editor] >= seq);

export class Secrets {
  /** By id, every text that a record has had. */
  texts = new Map();
  /** The texts that were in sight on an item of a case. */
  inTheOpen = new Set();
  /** Each record as a user marked it. Marks all look alike, so only `seen` tells whether another user took off this one or an older one. */
  marked = [];

  constructor(fields) {
    this.mortal = fields.mortal;
    this.isPrivate = (id) => some(this.marked, { id }) || MARKS.some((mark) => fields.isOwed(id, ...mark));
  }

  acted({ before, after }, { sets }) {
    for (const [id, record] of after.own) {
      const was = before.own.get(id);
      if (record === was) continue;
      if (!isMarked(record)) remove(this.marked, (marked) => marked.id === id && hasReached(marked, record));
      else if (sets?.shown.id === id && !isMarked(was)) this.marked.push(record);
      if (isQuoting(record)) continue;
      if (record.caseId) for (const text of textsIn(omit(record, 'details', 'conflicts'))) this.inTheOpen.add(text);
      this.texts.set(id, new Set([...(this.texts.get(id) ?? []), ...valuesOf(record).filter(isText)]));
    }
  }

  ninetyDaysPassed() {
    remove(this.marked, ({ id }) => this.mortal.has(id));
  }

  keepOnlyWhatIsOn() {
    this.marked = [];
  }

  /** Words may also stand in the other dates of a series or of the hearing that an entry once was, or in a note that quotes it. */
  secretsOf(id, { own }) {
    const mayShare = (other) => (other.entity === 'personalEntry' || isQuoting(other) ? !this.isPrivate(other.id) : other.entity !== 'note');
    const shared = [...own.values()].filter(mayShare).flatMap(valuesOf);
    const isInItsHistory = (text) => own.get(id)?.caseId && this.inTheOpen.has(text);
    return [...this.texts.get(id)].filter((text) => !shared.includes(text) && !isInItsHistory(text));
  }

  async check(screen, { store }) {
    const secrets = [...this.texts.keys()].filter(this.isPrivate).flatMap((id) => this.secretsOf(id, screen));
    if (!secrets.length) return;
    const printed = new Set(textsIn(await printEverything(store, screen)));
    assert.deepEqual(
      secrets.filter((text) => printed.has(text)),
      [],
      'Invariant 12: what was marked private is on a paper'
    );
  }
}
