import { getRecords } from './records';

/**
 * Gives the values in `names` back to the records as they were `before` an action. `after` holds them by id as that action left
 * them, so a value that another device has given one since is not replaced unseen, but comes up for review.
 */
export const putBack = async (draft, { before, after }, names) => {
  const live = await getRecords(
    draft,
    before.map(({ id }) => id)
  );
  for (const record of before) {
    if (live[record.id]) await draft.update(after[record.id], Object.fromEntries(names.map((name) => [name, record[name]])));
  }
};
