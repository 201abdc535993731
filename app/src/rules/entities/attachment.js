import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { requiredText } from './fields';
import note from './note';

export default {
  name: () => t`Document`,
  counted: (count) => plural(count, { one: '# document', other: '# documents' }),
  fields: {
    name: requiredText(() => t`Give the document a name.`),
    /** Its bytes, which never change. They are sealed with `key`, and kept and sent apart from the record, under a random id. */
    file: z.object({ id: z.uuid(), key: z.string(), size: z.int().min(1), type: z.string() }),
  },
  parentKey: 'parentId',
  title: (record) => record.name,
  sortKey: note.sortKey,
  searchText: (record) => record.name,
};
