import truncate from 'lodash/truncate';
import { z } from 'zod';
import { flag, LIMITS, requiredText } from './fields';

export default {
  label: 'note',
  fields: {
    parentType: z.enum(['case', 'hearing', 'meeting', 'deadline', 'personalEntry', 'contact']),
    text: requiredText('Write the note first.', LIMITS.note),
    offSheet: flag,
    isMinutes: flag,
  },
  quiet: ['parentType'],
  words: { offSheet: 'Kept off the daily sheet', isMinutes: 'Minutes of the meeting' },
  parentKey: 'parentId',
  openWhenArchived: true,
  title: (record) => truncate(record.text.split('\n', 1)[0], { length: 80, omission: '…' }),
  sortKey: (record) => new Date(record.createdAt).toISOString().replace('T', ' '),
  searchText: (record) => record.text,
};
