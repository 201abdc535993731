import { z } from 'zod';
import { optional } from '../fields';

/** Lets a kind of record remember the rows or events that it was imported from, so that they are known again whatever is edited. */
export const importable = ({ fields, quiet = [], lookups = () => [], ...description }) => ({
  ...description,
  fields: { ...fields, importedAs: optional(z.array(z.string())) },
  quiet: [...quiet, 'importedAs'],
  lookups: (record) => [...lookups(record), ...(record.importedAs ?? []).map((key) => ['importedAs', key])],
});
