import { LIMITS, text } from '../fields';

/** Lets a kind of item keep the details that it had as a personal entry. They are on no paper. */
export const detailed = ({ fields, searchText, ...description }) => ({
  ...description,
  fields: { ...fields, details: text(LIMITS.paragraph) },
  searchText: (record) => (record.details ? `${searchText(record)} ${record.details}` : searchText(record)),
});
