import { flag, LIMITS, requiredText } from './fields';

export default {
  label: 'to-do',
  fields: { description: requiredText('Say what is to be done.', LIMITS.paragraph), done: flag },
  title: (record) => record.description,
  status: (record) => (record.done ? 'done' : 'open'),
  sortKey: (record) => new Date(record.createdAt).toISOString().replace('T', ' '),
  searchText: (record) => record.description,
};
