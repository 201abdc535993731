// Invariant 12: what was marked private, and which nobody knowingly made public, is on no paper.
import assert from 'assert';
import { printEverything } from '../papers';
import { isQuoting, isText, textsIn, valuesOf } from '../screen';

const MARKS = [
  ['offSheet', true],
  ['shared', false],
];

export class Secrets {
  /** By id, every text that a record has had. */
  texts = new Map();

  constructor(fields) {
    this.isPrivate = (id) => MARKS.some((mark) => fields.isOwed(id, ...mark));
  }

  acted({ before, after }) {
    for (const [id, record] of after.own) {
      if (record === before.own.get(id) || isQuoting(record)) continue;
      this.texts.set(id, new Set([...(this.texts.get(id) ?? []), ...valuesOf(record).filter(isText)]));
    }
  }

  /** Words may also stand in the other dates of a series or of the hearing that an entry once was, or in a note that quotes it. */
  secretsOf(id, { own }) {
    const mayShare = (other) => (other.entity === 'personalEntry' || isQuoting(other) ? !this.isPrivate(other.id) : other.entity !== 'note');
    const shared = [...own.values()].filter(mayShare).flatMap(valuesOf);
    return [...this.texts.get(id)].filter((text) => !shared.includes(text));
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
