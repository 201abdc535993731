import { z } from 'zod';
import { formatMoney } from '../money/money';
import { currency, date, LIMITS, text } from './fields';
import { phrasesOf } from './parts/phrases';

export const MOST_MINOR_UNITS = 1e11;

/** Whether devices disagree on what it adds to a total: on its amount, or on whether it is deleted. */
export const isDisputed = ({ conflicts, contested }) => Boolean(conflicts?.amount || contested);

/** Its rows in the running totals of `scope`: those of all time, by currency, and those of its day, by date and currency. */
export const moneyTalliesOf = (entry, scope) => {
  const onDay = (day) => `${day} ${entry.currency}`;
  const daysInDoubt = entry.conflicts?.date?.map(({ value }) => value) ?? (isDisputed(entry) ? [entry.date] : []);
  return [
    [entry.type, scope, entry.currency, entry.amountMinor],
    [`${entry.type}On`, scope, onDay(entry.date), entry.amountMinor],
    ...(isDisputed(entry) ? [['disputed', scope, entry.currency, 1]] : []),
    ...daysInDoubt.map((day) => ['disputedOn', scope, onDay(day), 1]),
  ];
};

export default {
  label: 'ledger entry',
  fields: {
    date,
    type: z.enum(['income', 'expense']),
    amountMinor: z.int('Enter an amount.').min(1, 'Enter an amount above zero.').max(MOST_MINOR_UNITS, 'This amount is too large for one entry.'),
    currency,
    category: text(),
    description: text(LIMITS.paragraph),
  },
  groups: { amount: ['amountMinor', 'currency', 'type'] },
  words: { amount: { write: ({ amountMinor, currency: code, type }, { localeTag }) => `${formatMoney(amountMinor, code, localeTag)} ${type}` } },
  openWhenArchived: true,
  title: (record) => record.description ?? record.category ?? 'Ledger entry',
  sortKey: (record) => record.date,
  tallies: (record) => [...moneyTalliesOf(record, record.caseId), ...phrasesOf(record, 'category')],
};
