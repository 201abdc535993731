// A row with a single filled cell may be a case of which little is known, or the heading of the rows under it.
import { t } from '@lingui/core/macro';
import { labelledLine } from './noteLines';
import { namesBothSides } from './sameCase';
import { brief, quoted } from './values';

const A_CASE = /^(in )?re\b|^(in the matter|estate) of\b/i;
const A_GROUP = /:$|\b(matters|cases|files|claims|appeals|suits|petitions|affaires|dossiers|\w*sachen|asuntos|pratiche)\b/i;

const isInCapitals = (text) => text === text.toUpperCase() && text !== text.toLowerCase();

/**
 * { cases, lone, remarks }. `lone` is [{ row, text, isHeading }], the rows to ask about, and `answers[row]` overrules `isHeading`.
 * A heading goes into the note of each case under it.
 */
export function* findSections(rows, answers = {}) {
  const full = rows.filter(({ onlyCell }) => !onlyCell);
  const capitalsTell = !full.every(({ values }) => isInCapitals(values.title));
  const [cases, lone, remarks] = [[], [], []];
  let section;
  for (const [at, line] of rows.entries()) {
    const { row, onlyCell } = line;
    const text = onlyCell && brief(onlyCell);
    const mayBeHeading =
      text && full.length > 0 && at + 1 < rows.length && !namesBothSides(onlyCell) && !A_CASE.test(text) && (line.values.title || !/\d/.test(text));
    const isHeading = mayBeHeading && (answers[row] ?? (!line.values.title || A_GROUP.test(text) || (capitalsTell && isInCapitals(text))));
    if (mayBeHeading) lone.push({ row, text, isHeading });
    if (isHeading) {
      section = text;
      remarks.push({ row, message: t`${{ text: quoted(text) }} is read as a heading, not a case. It goes into the note of each case under it.` });
    } else {
      if (section) line.noteLines.push(labelledLine('section', t({ message: 'Section', context: 'of a list' }), section));
      cases.push(line);
    }
    yield;
  }
  return { cases, lone, remarks };
}
