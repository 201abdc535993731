import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { describePayment, PAYMENT, readPayment, unpaidOf } from '../money/fees';
import { formatMoney } from '../money/money';
import { currency, date, flag, LIMITS, text } from './fields';
import { phrasesOf } from './parts/phrases';

export const MOST_MINOR_UNITS = 1e11;

/** Whether devices disagree on what it adds to a total: on its amount, or on whether it is deleted. */
export const isDisputed = ({ conflicts, contested }) => Boolean(conflicts?.amount || contested);

/** While devices disagree, it stays off. */
export const isOnStatement = ({ offStatement, conflicts }) => !offStatement && !conflicts?.offStatement;

/** Its rows in the running totals of `scope`: those of all time, by currency, and those of its day, by date, currency and category. */
export const moneyTalliesOf = (entry, scope) => {
  const onDay = (day) => `${day} ${entry.currency} ${entry.category ?? ''}`;
  const daysInDoubt = entry.conflicts?.date?.map(({ value }) => value) ?? (isDisputed(entry) ? [entry.date] : []);
  const rowsOf = (kind, amountMinor) => [
    [kind, scope, entry.currency, amountMinor],
    [`${kind}On`, scope, onDay(entry.date), amountMinor],
  ];
  return [
    ...rowsOf(entry.type, entry.amountMinor),
    ...(unpaidOf(entry) ? rowsOf('unpaid', unpaidOf(entry)) : []),
    ...(isDisputed(entry) ? [['disputed', scope, entry.currency, 1]] : []),
    ...daysInDoubt.map((day) => ['disputedOn', scope, onDay(day), 1]),
  ];
};

const writeAmount = (entry, { localeTag }) => {
  const amount = formatMoney(entry.amountMinor, entry.currency, localeTag);
  return entry.type === 'income' ? t`${amount} income` : t`${amount} expense`;
};

export default {
  name: () => t`Ledger entry`,
  counted: (count) => plural(count, { one: '# ledger entry', other: '# ledger entries' }),
  fields: {
    date,
    type: z.enum(['income', 'expense']),
    amountMinor: z
      .int({ error: () => t`Enter an amount.` })
      .min(1, { error: () => t`Enter an amount above zero.` })
      .max(MOST_MINOR_UNITS, { error: () => t`This amount is too large for one entry.` }),
    currency,
    category: text(),
    description: text(LIMITS.paragraph),
    // It stays true once the `payments` cover the amount.
    unpaid: flag,
    payments: z.array(z.string().regex(PAYMENT)).default([]),
    offStatement: flag,
  },
  sets: ['payments'],
  groups: { amount: ['amountMinor', 'currency', 'type'] },
  words: () => ({
    amount: { write: writeAmount },
    payments: {
      writeMember: (key, { record, formats, localeTag }) =>
        describePayment(readPayment(key), record, { formats, money: (...amount) => formatMoney(...amount, localeTag) }),
    },
    offStatement: t`Kept off the statement`,
  }),
  openWhenArchived: true,
  title: (record) => record.description ?? record.category ?? t`Ledger entry`,
  status: (record) => (unpaidOf(record) ? 'unpaid' : null),
  sortKey: (record) => record.date,
  tallies: (record) => [...moneyTalliesOf(record, record.caseId), ...phrasesOf(record, 'category')],
};
