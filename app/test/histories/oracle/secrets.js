// Invariant 12: what was marked private, and which nobody knowingly made public, is on no paper.
import assert from 'assert';
import { printEverything } from '../papers';
import { isText, textsIn, valuesOf } from '../screen';

const MARKS = [
  ['offSheet', true],
  ['shared', false],
];

export class Secrets {
  /** By the id of a note or a personal entry, every text that it has had. */
  texts = new Map();

  constructor(fields) {
    this.isPrivate = (id) => MARKS.some((mark) => fields.isOwed(id, ...mark));
  }

  acted({ before, after }) {
    for (const [id, record] of after.own) {
      if (record === before.own.get(id) || !['note', 'personalEntry'].includes(record.entity)) continue;
      this.texts.set(id, new Set([...(this.texts.get(id) ?? []), ...valuesOf(record).filter(isText)]));
    }
  }

  /** Words may also stand in the other dates of a series, in an item that was made of an entry, or in what a note quotes. */
  secretsOf(id, { own }) {
    const mayShare = (other) => other.entity !== 'note' && !(other.entity === 'personalEntry' && this.isPrivate(other.id));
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
