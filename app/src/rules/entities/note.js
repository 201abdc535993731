import { plural, t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { z } from 'zod';
import { flag, LIMITS, requiredText } from './fields';

/** A personal entry's notes are on no sheet, and must stay off it if another device is making the entry another kind. */
export const blankNote = (parentType) => ({ parentType, text: '', offSheet: parentType === 'personalEntry' });

export default {
  name: () => t`Note`,
  counted: (count) => plural(count, { one: '# note', other: '# notes' }),
  fields: {
    parentType: z.enum(['case', 'hearing', 'meeting', 'deadline', 'personalEntry', 'contact']),
    text: requiredText(() => t`Write the note first.`, LIMITS.note),
    offSheet: flag,
    isMinutes: flag,
  },
  quiet: ['parentType'],
  words: () => ({ offSheet: t`Kept off the daily sheet`, isMinutes: t`Minutes of the meeting` }),
  parentKey: 'parentId',
  openWhenArchived: true,
  title: (record) => truncate(record.text.split('\n', 1)[0], { length: 80, omission: '…' }),
  sortKey: (record) => new Date(record.createdAt).toISOString().replace('T', ' '),
  searchText: (record) => record.text,
};
