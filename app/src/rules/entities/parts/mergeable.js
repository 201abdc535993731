import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { optional } from '../fields';

const unlessMerged = (derive, otherwise) => derive && ((record) => (record.mergedInto ? otherwise : derive(record)));

/**
 * Lets one record be merged into another of its kind. It then stays, in no list, and whatever names it is read as naming the other:
 * see services/derived/merges.js. `mergeSaw` is its version vector at that moment, which tells the edits that were made meanwhile.
 */
export const mergeable = ({ fields, groups, quiet = [], words, status = () => null, searchText, lookups = () => [], ...description }) => ({
  ...description,
  fields: { ...fields, mergedInto: optional(z.uuid()), mergeSaw: optional(z.record(z.string(), z.int())) },
  groups: { ...groups, merge: ['mergedInto', 'mergeSaw'] },
  quiet: [...quiet, 'mergeSaw'],
  words: () => ({
    ...words(),
    merge: {
      label: t`Merged into`,
      write: ({ mergedInto }, { related }) => (related[mergedInto] ? description.title(related[mergedInto]) : t`One that is deleted`),
    },
  }),
  status: unlessMerged(status, null),
  searchText: unlessMerged(searchText, ''),
  lookups: unlessMerged(lookups, []),
});
