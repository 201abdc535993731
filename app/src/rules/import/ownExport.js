// The planner's own table of cases, in whichever language it was exported.
import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import some from 'lodash/some';
import union from 'lodash/union';
import { ENTITIES } from '../entities';
import { columnsOf } from '../export/columns';
import { Refusal } from '../refusal';
import { inEveryLanguage } from '../words/languages';
import { CASE_TEXTS } from './columns';
import { ROWS_TO_LOOK_AT } from './table';
import { oneLine } from './values';

const CASE_FIELDS = ['title', 'number', ...CASE_TEXTS, 'status', 'countingMethod', 'countingRegion'];
const ID = /^[\da-f]{8}-[\da-f-]{27}$/;

// The rest is the planner's bookkeeping, which is no use in a note.
const fieldOf = ({ name, isOwnId }) => (isOwnId && 'id') || (CASE_FIELDS.includes(name) ? name : 'nothing');

/** [{ entity, columns }]: what these headings would be in the table of each entity, that of cases first. */
const readingsOf = (headings) =>
  union(['case'], [...ENTITIES.keys()]).map((entity) => {
    const known = new Map(columnsOf(entity).map((column) => [oneLine(column.heading), column]));
    return { entity, columns: headings.map((heading) => known.get(heading)) };
  });

/** The field of each column that an export has, or none if the table is no export. Only a table that holds ids loads the other languages. */
export const exportedFields = async ({ head, rows }) => {
  if (!rows.slice(0, ROWS_TO_LOOK_AT).some(({ cells }) => cells.some((cell) => ID.test(cell)))) return [];
  const headings = head.cells.map(oneLine);
  const readings = (await inEveryLanguage(() => readingsOf(headings))).flat().filter(({ columns }) => some(columns, 'isOwnId'));
  const best = maxBy(readings, ({ columns }) => compact(columns).length);
  if (!best) return [];
  if (best.entity !== 'case')
    throw new Refusal(
      t`This table of an export holds no cases. Import its cases, and then diary.ics as a calendar. A backup file brings everything.`
    );
  return best.columns.map((column) => column && fieldOf(column));
};
