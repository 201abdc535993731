// What is billed, paid and still owed. Income that is not marked `unpaid` was paid on its own date.
import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

/**
 * A payment is the text "<date> <amount in minor units> <number>" in its entry's set of `payments`. Two devices that record the same
 * one therefore record it once, and the number tells equal payments of one day apart.
 */
export const PAYMENT = /^\d{4}-\d\d-\d\d \d+ \d+$/;

export const readPayment = (key) => {
  const [date, amount] = key.split(' ');
  return { key, date, amountMinor: Number(amount) };
};

export const newPayment = ({ payments }, { date, amountMinor }) =>
  range(1, payments.length + 2)
    .map((number) => `${date} ${amountMinor} ${number}`)
    .find((key) => !payments.includes(key));

/** Whether it is income that was entered before it was paid. */
export const isInvoice = ({ type, unpaid }) => type === 'income' && Boolean(unpaid);

/** [{ key, date, amountMinor }], the earliest first. */
export const paymentsOf = (entry) => (isInvoice(entry) ? entry.payments.map(readPayment) : []);

/** Below zero when two devices have between them recorded more than was billed. */
export const restOf = (entry) => (isInvoice(entry) ? entry.amountMinor - sumBy(paymentsOf(entry), 'amountMinor') : 0);

export const unpaidOf = (entry) => Math.max(0, restOf(entry));

/** `{ dueBefore, billed, paid, due, dueNow }` of one currency's entries. `due` is at the period's end, and `dueNow` is the part of it that is owed today. */
export const reckonFees = (entries, { from, to }, today) => {
  const bills = entries.filter(({ type }) => type === 'income');
  const receipts = bills.flatMap((entry) => (isInvoice(entry) ? paymentsOf(entry) : entry));
  const sumsOf = (isOn) => [bills, receipts].map((list) => sumBy(list, ({ date, amountMinor }) => (isOn(date) ? amountMinor : 0)));
  const [billedBefore, paidBefore] = sumsOf((date) => date < from);
  const [billed, paid] = sumsOf((date) => date >= from && date <= to);
  const dueBefore = billedBefore - paidBefore;
  const dueNow = sumBy(bills, (bill) => (bill.date <= to && bill.date <= today ? restOf(bill) : 0));
  return { dueBefore, billed, paid, due: dueBefore + billed - paid, dueNow };
};

/** "Unpaid", "Part paid: £400.00 unpaid", "Paid" or "Overpaid by £50.00", for an invoice. */
export const describeStanding = (entry, money) => {
  const rest = restOf(entry);
  if (rest === entry.amountMinor) return t`Unpaid`;
  if (rest < 0) return t`Overpaid by ${{ amount: money(-rest, entry.currency) }}`;
  return rest ? t`Part paid: ${{ amount: money(rest, entry.currency) }} unpaid` : t`Paid`;
};

export const describePayment = ({ date, amountMinor }, { currency }, { money, formats }) =>
  t`${{ amount: money(amountMinor, currency) }} paid on ${{ date: formats.date(date) }}`;
