import { z } from 'zod';
import { optional } from '../fields';

const importFields = {
  // The rows or events that it came from, so that they are known again whatever is edited.
  importedAs: optional(z.array(z.string())),
  // When it was deleted by taking back the step that made it.
  undoneAt: optional(z.number()),
};

export const IMPORT_VALUES = Object.keys(importFields);

/** Whether it went with Undo import, and so counts as never having been there. */
export const isUnimported = ({ deletedAt, undoneAt }) => Boolean(deletedAt) && deletedAt === undoneAt;

/** For a kind of record that an import makes. Items of the agenda can be looked up by their events. */
export const importable = ({ fields, quiet = [], lookups = () => [], ...description }) => ({
  ...description,
  fields: { ...fields, ...importFields },
  quiet: [...quiet, ...IMPORT_VALUES],
  lookups: description.dateField ? (record) => [...lookups(record), ...(record.importedAs ?? []).map((key) => ['importedAs', key])] : lookups,
});
