import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { describeRange } from '../words/spans';
import { date, flag, optional, text } from './fields';
import { COURT_RULE_FIELDS, COURT_RULE_GROUP, courtRuleWords } from './parts/courtRules';

/** Rules tell these apart: in Germany a holiday gives more time, and a closed office gives none. */
export const closedDayKinds = () => ({ holiday: t`Legal holiday`, closed: t`Office closed`, open: t`Court is open` });

const describeDays = (days, formats) => describeRange(formats.date(days.date), days.lastDate && formats.date(days.lastDate));

export default {
  name: () => t`Closed day`,
  counted: (count) => plural(count, { one: '# closed day', other: '# closed days' }),
  fields: {
    date,
    lastDate: optional(date),
    name: text(),
    kind: z.enum(['holiday', 'closed', 'open'], { error: () => t`Choose what kind of day it is.` }),
    ...COURT_RULE_FIELDS,
    // It holds whatever rules a case has.
    everyCourt: flag,
  },
  groups: { days: ['date', 'lastDate'], ...COURT_RULE_GROUP },
  title: (record) => record.name ?? closedDayKinds()[record.kind],
  status: () => 'added',
  sortKey: (record) => record.date,
  words: () => ({
    days: { write: (days, { formats }) => describeDays(days, formats) },
    kind: { write: ({ kind }) => closedDayKinds()[kind] },
    ...courtRuleWords(),
  }),
};
