// Finds the items whose History has a line of some time, or names a case that they have left. Lines only come, so rows go only with their item.
import { MINUTE_MS } from '../../rules/calendar/milliseconds';
import { historyOf } from '../../rules/history/lines';
import { forRows } from '../store/sql';

/** In every zone, a day is a whole number of these. */
export const quarterHourOf = (instant) => Math.floor(instant / (15 * MINUTE_MS));

const rowsOf = ({ key, slot }) => {
  const headings = Object.values(historyOf(slot) ?? {}).flatMap(([at, , , { caseId = [] }]) => [quarterHourOf(at), ...caseId.slice(1)]);
  return [...new Set(headings)].map((heading) => [heading, key]);
};

export default {
  // `heading` is a quarter of an hour or a case's id.
  schema: [`CREATE TABLE historyIndex (heading NOT NULL, key INTEGER NOT NULL, PRIMARY KEY (heading, key)) WITHOUT ROWID`],
  update: async (tx, changes) => {
    const [removed, added] = [changes.filter(({ after }) => !after), changes.filter(({ after }) => after)].map((some) => some.flatMap(rowsOf));
    await forRows(tx, removed, (values) => `DELETE FROM historyIndex WHERE (heading, key) IN (SELECT * FROM (${values}))`);
    await forRows(tx, added, (values) => `INSERT OR IGNORE INTO historyIndex ${values}`);
  },
};
