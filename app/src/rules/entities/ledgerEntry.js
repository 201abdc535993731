import { z } from 'zod';
import { currency, date, LIMITS, text } from './fields';

export default {
  label: 'ledger entry',
  fields: {
    date,
    type: z.enum(['income', 'expense']),
    amountMinor: z.int().min(1).max(1e11),
    currency,
    category: text(),
    description: text(LIMITS.paragraph),
  },
  groups: { amount: ['amountMinor', 'currency', 'type'] },
  openWhenArchived: true,
  title: (record) => record.description ?? record.category ?? 'Ledger entry',
  sortKey: (record) => record.date,
  // One total for the case, and one, with no scope, for the whole planner.
  tallies: (record) => [record.caseId, ''].map((scope) => [record.type, scope, record.currency, record.amountMinor]),
};
