import { z } from 'zod';
import { date, flag, optional, text } from './fields';
import { COURT_RULE_FIELDS, COURT_RULE_GROUP, COURT_RULE_WORDS } from './parts/courtRules';

/** Rules tell these apart: in Germany a holiday gives more time, and a closed office gives none. */
export const CLOSED_DAY_KINDS = { holiday: 'Legal holiday', closed: 'Office closed', open: 'Court is open' };

const describeDays = (days, formats) => [days.date, days.lastDate].filter(Boolean).map(formats.date).join(' to ');

export default {
  label: 'closed day',
  fields: {
    date,
    lastDate: optional(date),
    name: text(),
    kind: z.enum(Object.keys(CLOSED_DAY_KINDS), 'Choose what kind of day it is.'),
    ...COURT_RULE_FIELDS,
    // It holds whatever rules a case has.
    everyCourt: flag,
  },
  groups: { days: ['date', 'lastDate'], ...COURT_RULE_GROUP },
  title: (record) => record.name ?? CLOSED_DAY_KINDS[record.kind],
  status: () => 'added',
  sortKey: (record) => record.date,
  words: {
    days: { write: (days, { formats }) => describeDays(days, formats) },
    kind: { write: ({ kind }) => CLOSED_DAY_KINDS[kind] },
    ...COURT_RULE_WORDS,
  },
};
