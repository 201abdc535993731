import { z } from 'zod';
import { currency, date, LIMITS, text } from './fields';
import { phrasesOf } from './phrases';

export const MOST_MINOR_UNITS = 1e11;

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
  openWhenArchived: true,
  title: (record) => record.description ?? record.category ?? 'Ledger entry',
  sortKey: (record) => record.date,
  tallies: (record) => [[record.type, record.caseId, record.currency, record.amountMinor], ...phrasesOf(record, 'category')],
};
