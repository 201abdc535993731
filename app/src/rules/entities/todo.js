import { plural, t } from '@lingui/core/macro';
import { date, flag, LIMITS, optional, requiredText } from './fields';
import { reviewLookups } from './parts/reviewOn';

export default {
  name: () => t`To-do`,
  counted: (count) => plural(count, { one: '# to-do', other: '# to-dos' }),
  fields: { description: requiredText(() => t`Say what is to be done.`, LIMITS.paragraph), done: flag, reviewOn: optional(date) },
  title: (record) => record.description,
  status: (record) => (record.done ? 'done' : 'open'),
  sortKey: (record) => new Date(record.createdAt).toISOString().replace('T', ' '),
  searchText: (record) => record.description,
  lookups: reviewLookups,
};
