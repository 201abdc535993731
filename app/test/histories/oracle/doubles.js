// Invariant 11: a thing is shown once.
import assert from 'assert';
import difference from 'lodash/difference';
import memoize from 'lodash/memoize';
import { isWithdrawn } from '../../../src/rules/hearings';
import { listDay } from '../../../src/services/planner/diary/agenda';
import { datesOf, isQuoting, isText, valuesOf } from '../screen';

export class Doubles {
  /** By id, what a record shares its words with: the series or the hearing that it was made from, or what it was merged into. */
  sources = new Map();

  firstOf(id) {
    return this.sources.has(id) ? this.firstOf(this.sources.get(id)) : id;
  }

  acted({ before, after }) {
    for (const { id, seriesId, previousId, afterId, mergedInto } of after.own.values()) {
      const source = before.own.has(id) ? mergedInto : (seriesId ?? previousId ?? afterId);
      if (source && this.firstOf(source) !== this.firstOf(id)) this.sources.set(this.firstOf(id), source);
    }
  }

  async check({ shown, withdrawnDates }, { store }) {
    const holders = new Map();
    const holds = (holder, what) => {
      assert((holders.get(what) ?? holder) === holder, `Invariant 11: ${what} is shown twice, in ${holders.get(what)} and ${holder}`);
      holders.set(what, holder);
    };
    const listOnce = memoize((date) => listDay(store, date));
    for (const record of shown.values()) {
      const thing = this.firstOf(record.id);
      if (!isQuoting(record)) for (const text of valuesOf(record).filter(isText)) holds(thing, text);
      if (record.seriesId) holds(record.id, `${record.date}, week ${record.seriesWeek} of ${record.seriesId}`);
      for (const date of isWithdrawn(record) ? [] : difference(datesOf(record), withdrawnDates.get(record.id))) {
        const times = (await listOnce(date)).filter(({ item }) => item.id === record.id).map(({ time }) => time);
        assert(times.length, `Invariant 1: ${record.id} is missing from ${date}`);
        assert(new Set(times).size === times.length, `Invariant 11: ${record.id} is shown twice on ${date}`);
      }
    }
  }
}
