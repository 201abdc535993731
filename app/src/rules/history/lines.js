// An item's History is the `history` of its document: { [id]: [at, device, event, changes, cause] }. A line is never changed or removed.
//   id       how many lines its writer had, and that writer's stint
//   event    entered, changed, deleted, deletedWithCase, back, settled, withSeries, or known for an edit from before lines were kept;
//            of a case, merged or unmerged
//   changes  { [aspect]: [its value from then on, ...those that it replaced] }, where null is no value: see aspects.js
//   cause    import, restore or undoRestore; none if the user did it by hand
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { valuesOfField } from '../documents/record';
import { isRestore } from '../documents/restore';
import { aspectsOf, SAID } from './aspects';

export const KINDS_WITH_HISTORY = ['hearing', 'meeting', 'deadline', 'todo'];

/** A personal entry has lines only if it was once of another kind, and a case only if it was once merged. */
export const KINDS_WITH_LINES = [...KINDS_WITH_HISTORY, 'personalEntry', 'case'];

export const hasHistory = ({ entity, document }) => KINDS_WITH_HISTORY.includes(entity) || Boolean(document.history);

export const lineId = (number, editor) => `${number}.${editor.slice(-6)}`;

const changesIn = (entity, { values }) => {
  const written = Object.entries(values).map(([field, value]) => valuesOfField(entity, field, value));
  return mapValues(aspectsOf(Object.assign({}, ...written)), (value) => [value]);
};

/** What the edits of an item that has no lines tell. Every device gives them the same ids. */
const knownLines = ({ entity, document: { createdAt, edits } }) => {
  const lines = { 0: [createdAt, null, 'entered', {}] };
  for (const edit of edits.filter(({ by }) => !isRestore(by))) {
    const changes = changesIn(entity, edit);
    if (edit.at === createdAt) lines[0] = [createdAt, null, 'entered', changes];
    else if (!isEmpty(changes)) lines[`${lineId(1, edit.by)}.${edit.seq}`] = [edit.at, null, 'known', changes];
  }
  return lines;
};

/** What a date took from its series in a pull, which writes no line: see calendar/seriesChanges.js. */
const seriesLines = ({ document: { edits } }) =>
  Object.fromEntries(
    edits
      .flatMap(({ values }) => values.added?.took ?? [])
      .map(({ at, device, changes }) => [`1.${at}.${Object.values(changes)}`, [at, device, 'withSeries', changes]])
  );

/** A slot's lines as they are stored, or undefined for a record of a kind that has none. */
export const historyOf = (slot) => (hasHistory(slot) ? { ...seriesLines(slot), ...(slot.document.history ?? knownLines(slot)) } : undefined);

/** The same, as text that is equal on every device. */
export const historyInOrder = (slot) => (hasHistory(slot) ? Object.fromEntries(sortBy(Object.entries(historyOf(slot)), 0)) : undefined);

/** Whether `history` has a line that the slot lacks. */
export const addsLines = (history, slot) => {
  const held = history && (historyOf(slot) ?? {});
  return Object.keys(history ?? {}).some((id) => !held[id]);
};

const numberOf = ({ id }) => parseInt(id, 10);

/** A pull, which writes no line, sets two steps aside: the deletion of a case that an item had left, and one of two opposite merges. */
const wasSetAside = (line, lines, { deletedAt, contested, mergedInto }) => {
  const wasAnswered = (...events) => lines.some((later) => events.includes(later.event) && numberOf(later) > numberOf(line));
  if (line.event === 'merged') return !mergedInto && !wasAnswered('unmerged', 'merged');
  return line.event === 'deletedWithCase' && !deletedAt && !contested && !wasAnswered('back', 'settled');
};

/** [{ id, at, device, event, changes, cause, isSetAside }], oldest first. */
export const linesOf = (slot) => {
  const lines = Object.entries(historyOf(slot) ?? {}).map(([id, [at, device, event, changes, cause]]) => ({ id, at, device, event, changes, cause }));
  for (const line of lines) if (wasSetAside(line, lines, slot.stored)) line.isSetAside = true;
  return sortBy(lines, ['at', numberOf, 'id']);
};

/** The reasons and outcomes that only its History still holds. */
export const formerWordsOf = ({ history = {} }, record) =>
  uniq(
    Object.values(history).flatMap(([, , , changes]) =>
      SAID.flatMap((name) => changes[name]?.filter((words) => words && words !== record[name]) ?? [])
    )
  );

/** Of an item's lines, the one in which the user last ticked it. */
export const lastTickIn = (lines) =>
  lines.filter(({ event, cause, changes }) => !cause && event !== 'settled' && changes.state?.[0] === 'done').pop();
