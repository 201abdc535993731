// Invariant 16: what is paid on an entry changes only by a payment, and the totals are the sums of the entries that are shown.
import assert from 'assert';
import sumBy from 'lodash/sumBy';
import update from 'lodash/update';

const isEntry = ({ entity }) => entity === 'ledgerEntry';

const sumOf = (payments) => sumBy(payments, (payment) => Number(payment.split(' ')[1]));

/** Those that devices disagree on are left out. */
const paidOn = ({ payments }, disputed) => sumOf(payments.filter((payment) => !disputed[`payments.${payment}`]));

const TOTALS = `SELECT kind || ' ' || scope || ' ' || name AS name, total FROM tallies WHERE kind IN ('income', 'expense', 'unpaid') AND total`;

export class Money {
  acted({ before, after }, { pays: [paidId, amount] = [], restores }) {
    for (const was of restores ? [] : [...before.own.values()].filter(isEntry)) {
      const is = after.own.get(was.id);
      const disputed = was.id === paidId ? {} : { ...was.conflicts, ...is.conflicts };
      const more = paidOn(is, disputed) - paidOn(was, disputed);
      assert.equal(more, was.id === paidId ? amount : 0, `Invariant 16: what is paid on ${was.id} did not change by what its user entered`);
    }
  }

  async check({ shown }, { store }) {
    const sums = {};
    for (const { type, caseId, currency, amountMinor, unpaid, payments } of [...shown.values()].filter(isEntry)) {
      const add = (kind, amount) => {
        for (const scope of [caseId, shown.get(caseId).status]) update(sums, [`${kind} ${scope} ${currency}`], (sum = 0) => sum + amount);
      };
      add(type, amountMinor);
      if (type === 'income' && unpaid && amountMinor > sumOf(payments)) add('unpaid', amountMinor - sumOf(payments));
    }
    const totals = Object.fromEntries((await store.all(TOTALS)).map(({ name, total }) => [name, total]));
    assert.deepEqual(totals, sums, 'Invariant 16: a total is not the sum of its entries');
  }
}
