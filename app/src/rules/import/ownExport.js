// The planner's own table of cases, in whichever language it was exported.
import maxBy from 'lodash/maxBy';
import { columnsOf } from '../export/columns';
import { inEveryLanguage } from '../words/languages';
import { CASE_TEXTS } from './columns';
import { ROWS_TO_LOOK_AT } from './table';
import { oneLine } from './values';

const CASE_FIELDS = ['title', 'number', ...CASE_TEXTS, 'status', 'countingMethod', 'countingRegion'];
const ID = /^[\da-f]{8}-[\da-f-]{27}$/;

// The rest is the planner's bookkeeping, which is no use in a note.
const fieldOf = ({ name, isOwnId }) => (isOwnId && 'id') || (CASE_FIELDS.includes(name) ? name : 'nothing');

const fieldsByHeading = () => new Map(columnsOf('case').map((column) => [oneLine(column.heading), fieldOf(column)]));

/** The field of each column that an export has, or none if the table is no export. Only a table that holds ids loads the other languages. */
export const exportedFields = async ({ head, rows }) => {
  if (!rows.slice(0, ROWS_TO_LOOK_AT).some(({ cells }) => cells.some((cell) => ID.test(cell)))) return [];
  const readings = (await inEveryLanguage(fieldsByHeading)).map((known) => head.cells.map((cell) => known.get(oneLine(cell))));
  return (
    maxBy(
      readings.filter((fields) => fields.includes('id')),
      (fields) => fields.filter(Boolean).length
    ) ?? []
  );
};
