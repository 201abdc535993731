import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import union from 'lodash/union';
import without from 'lodash/without';
import { checkValues } from '../../rules/entities/checkValues';
import { isInvoice, newPayment, paymentsOf, restOf, unpaidOf } from '../../rules/money/fees';
import { Refusal } from '../../rules/refusal';
import { readSums } from '../derived/ledger';
import { toTotals } from './ledger';
import { getRecord, saveRecord } from './records';

const requireEntry = async (db, id) => {
  const entry = await getRecord(db, id);
  if (!entry) throw new Refusal(t`This entry is no longer in the planner.`);
  return entry;
};

/** Payments are amounts in their entry's currency, and count only while it is unpaid income. */
const requirePaymentsToFit = (before, after) => {
  if (!paymentsOf(before).length) return;
  if (!isInvoice(after) || after.currency !== before.currency)
    throw new Refusal(t`This entry has payments, so it stays income in this currency. Remove its payments first.`);
  if (after.amountMinor < before.amountMinor && restOf(after) < 0) throw new Refusal(t`This is less than has been paid on this entry.`, 'amount');
};

/** Returns the entry's id. */
export const saveEntry = async (draft, { shown, caseId }, values) => {
  if (shown) {
    const before = { ...shown, ...pick(await getRecord(draft, shown.id), 'payments') };
    requirePaymentsToFit(before, { ...before, ...values });
  }
  return saveRecord(draft, { entity: 'ledgerEntry', shown, parentId: caseId }, values);
};

const changePayments = async (draft, id, change) => {
  const entry = await requireEntry(draft, id);
  await draft.update(entry, { payments: change(entry.payments) });
};

export const addPayment = (draft, id, key) => changePayments(draft, id, (keys) => union(keys, [key]));

export const removePayment = (draft, id, key) => changePayments(draft, id, (keys) => without(keys, key));

/** Records a payment of `{ date, amountMinor }`, and returns its key. */
export const markPaid = async (draft, id, payment) => {
  const entry = await requireEntry(draft, id);
  const key = newPayment(entry, checkValues('ledgerEntry', payment, { partial: true }));
  if (!unpaidOf(entry)) throw new Refusal(t`This entry is paid already.`);
  if (payment.amountMinor > unpaidOf(entry)) throw new Refusal(t`This is more than is unpaid. Enter the excess as income of its own.`, 'amount');
  await addPayment(draft, id, key);
  return key;
};

/** [{ legalCase, since, count, totals }] of the cases with unpaid entries, archived ones too. The longest unpaid is first. */
export const listOwed = async (db, { limit }) => {
  const rows = await db.all(
    `SELECT owner.id, owner.data, since, count FROM (
       SELECT parentId, min(sortKey) AS since, count(*) AS count FROM live WHERE entity = 'ledgerEntry' AND status = 'unpaid' GROUP BY +parentId
     ) owed CROSS JOIN live owner ON owner.id = owed.parentId ORDER BY since, owner.sortKey LIMIT ?`,
    [limit]
  );
  const caseIds = rows.map(({ id }) => id);
  const sums = groupBy(await readSums(db, caseIds), 'scope');
  return rows.map(({ id, data, ...owed }) => ({ ...owed, legalCase: JSON.parse(data), totals: toTotals(sums[id]) }));
};
