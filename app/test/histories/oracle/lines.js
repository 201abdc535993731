// Invariant 13: a change to an item is a line of its History, and lines are only ever added, by users' actions alone.
import assert from 'assert';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { ITEM_KINDS } from '../../../src/rules/items';

const toldOf = (record) => record && [pick(record, 'entity', 'caseId', 'date', 'time', 'state', 'done', 'critical'), Boolean(record.deletedAt)];

const hasHistory = ({ entity }) => entity === 'todo' || (entity in ITEM_KINDS && entity !== 'personalEntry');

const lacking = (lines, among = []) => [...lines].filter((line) => ![...among].includes(line));

export class Lines {
  /** By record id: { written, owed }. */
  records = new Map();

  constructor(fields) {
    this.mortal = fields.mortal;
  }

  acted({ before, after }) {
    for (const [id, is] of after.own) {
      const [was, old = [], lines] = [before.own.get(id), before.lines.get(id), after.lines.get(id)];
      if (was === is) continue;
      assert.deepEqual(lacking(old, lines), [], `Invariant 13: an action took a line out of the History of ${id}`);
      const isTold = lines.length > old.length || !hasHistory(is) || isEqual(toldOf(was), toldOf(is));
      assert(isTold, `Invariant 13: an action changed ${id}, and its History does not say so`);
      if (!this.records.has(id)) this.records.set(id, { written: new Set(), owed: new Set() });
      for (const line of lacking(lines, old)) for (const known of Object.values(this.records.get(id))) known.add(line);
    }
  }

  ninetyDaysPassed() {
    for (const id of this.mortal) this.records.get(id)?.owed.clear();
  }

  keepOnlyWhatIsOn(screens) {
    for (const [id, { owed }] of this.records) {
      const held = screens.flatMap(({ lines }) => lines.get(id) ?? []);
      for (const line of lacking(owed, held)) owed.delete(line);
    }
  }

  check(screen) {
    for (const [id, lines] of screen.lines) {
      const { owed = [], written } = this.records.get(id) ?? {};
      assert.deepEqual(lacking(owed, lines), [], `Invariant 13: the History of ${id} has lost a line`);
      assert.deepEqual(lacking(lines, written), [], `Invariant 13: the History of ${id} has a line that no action wrote`);
    }
  }
}
