import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { advanceDays, currency, optional } from './fields';
import { COURT_RULE_FIELDS, COURT_RULE_GROUP, courtRuleWords } from './parts/courtRules';

/** The one record of preferences has the same id on every device. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-0000000000c1';

/** 0 is Sunday. */
export const weekdayNames = () => [t`Sunday`, t`Monday`, t`Tuesday`, t`Wednesday`, t`Thursday`, t`Friday`, t`Saturday`];

export default {
  name: () => t`Setting`,
  counted: (count) => plural(count, { one: '# setting', other: '# settings' }),
  fields: {
    currency: optional(currency),
    advanceDays,
    ...COURT_RULE_FIELDS,
    weekend: optional(z.array(z.int().min(0).max(6)).max(6, { error: () => t`Choose at least one working day.` })),
    // The user’s own wording of Tell client, by language.
    clientWordings: optional(z.record(z.string(), z.string())),
  },
  groups: COURT_RULE_GROUP,
  title: () => t`Settings`,
  words: () => ({
    currency: t`Default currency`,
    advanceDays: t`Days in advance`,
    ...courtRuleWords(),
    clientWordings: {
      label: t`Wording of Tell client`,
      write: ({ clientWordings }) =>
        Object.entries(clientWordings)
          .map(([language, wording]) => `${language.toUpperCase()}\n${wording}`)
          .join('\n\n'),
    },
    weekend: {
      label: t`Working week`,
      write: ({ weekend }) =>
        weekdayNames()
          .filter((_, day) => !weekend.includes(day))
          .join(', '),
    },
  }),
};
