import { z } from 'zod';
import { advanceDays, currency, optional } from './fields';
import { COURT_RULE_FIELDS, COURT_RULE_GROUP, COURT_RULE_WORDS } from './parts/courtRules';

/** The one record of preferences has the same id on every device. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-0000000000c1';

/** 0 is Sunday. */
export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export default {
  label: 'setting',
  fields: {
    currency: optional(currency),
    advanceDays,
    ...COURT_RULE_FIELDS,
    weekend: optional(z.array(z.int().min(0).max(6)).max(6, 'Choose at least one working day.')),
  },
  groups: COURT_RULE_GROUP,
  title: () => 'Settings',
  words: {
    currency: 'Default currency',
    advanceDays: 'Days in advance',
    ...COURT_RULE_WORDS,
    weekend: { label: 'Working week', write: ({ weekend }) => WEEKDAYS.filter((_, day) => !weekend.includes(day)).join(', ') },
  },
};
