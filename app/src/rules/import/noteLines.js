// The lines of an imported note. Each is { text, key }, and its key holds none of the planner's words, so that a device in another
// language knows the note again.
import { t } from '@lingui/core/macro';
import { withLabel } from '../words/phrases';
import { sumOf } from './values';

export const writtenLine = (text) => ({ text, key: text });

/** A value under a label of the planner's, for which `code` stands. */
export const labelledLine = (code, label, value) => ({ text: withLabel(label, value), key: `${code}: ${value}`, ending: `: ${value}\n` });

export const nameColumn = (heading, column) => heading || t`Column ${{ number: column + 1 }}`;

/** A cell under its column's heading. */
export const cellLine = ({ heading, isUnnamed, column, text }) =>
  isUnnamed ? labelledLine(column, heading, text) : writtenLine(`${heading}: ${text}`);

export const textOf = (lines) => lines.map(({ text }) => text).join('\n');

/** { text, importedAs }: what none of `notes` has of the lines, unless one of them came from these and has been edited. */
export const newNote = (lines, notes = []) => {
  const key = sumOf(lines.map((line) => line.key));
  if (!key || notes.some(({ importedAs }) => importedAs?.includes(key))) return undefined;
  const had = `${textOf(notes)}\n`;
  const known = new Set(had.split('\n').map((line) => line.trim()));
  const text = textOf(lines.filter(({ ending }) => !ending || !had.includes(ending)))
    .split('\n')
    .filter((line) => !line.trim() || !known.has(line.trim()))
    .join('\n')
    .trim();
  return text ? { text, importedAs: [key] } : undefined;
};
