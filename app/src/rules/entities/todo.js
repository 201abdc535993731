import { date, flag, LIMITS, optional, requiredText } from './fields';
import { reviewLookups } from './parts/reviewOn';

export default {
  label: 'to-do',
  fields: { description: requiredText('Say what is to be done.', LIMITS.paragraph), done: flag, reviewOn: optional(date) },
  title: (record) => record.description,
  status: (record) => (record.done ? 'done' : 'open'),
  sortKey: (record) => new Date(record.createdAt).toISOString().replace('T', ' '),
  searchText: (record) => record.description,
  lookups: reviewLookups,
};
