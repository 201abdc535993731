import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import { formerWordsOf, KINDS_WITH_HISTORY, linesOf } from '../../rules/history/lines';
import { idsNamedIn } from '../../rules/history/words';
import { joinParts } from '../../rules/words/text';
import { loadSlots } from '../store/slots';
import { IN_LIST } from '../store/sql';
import { listChainDates } from './hearings/chains';

/** The lines of these slots, oldest first, each with its `item`. */
export const linesOfAll = (slots) =>
  sortBy(
    slots.flatMap((slot) => linesOf(slot).map((line) => ({ ...line, item: slot.stored }))),
    'at'
  );

/** By id, the cases of these lines' items and the records that the lines name, deleted ones too. */
export const readNamedIn = async (db, lines) => {
  const ids = new Set(lines.flatMap((line) => [line.item.caseId, ...idsNamedIn(line)]));
  return keyBy(await db.records(`SELECT data FROM records WHERE id ${IN_LIST}`, [JSON.stringify([...ids])]), 'id');
};

/** { lines, related } of an item. A hearing has those of every date in its chain. */
export const readHistory = async (db, id) => {
  const dates = await listChainDates(db, id);
  const slots = keyBy(await loadSlots(db, map(dates, 'id')), 'id');
  const lines = linesOfAll(dates.flatMap((date) => slots[date.id] ?? []));
  return { lines, related: await readNamedIn(db, lines) };
};

/** Gives each record that has any its `formerWords`, so that a search can say why it was found. */
export const addFormerWords = async (db, records) => {
  const items = records.filter(({ entity }) => KINDS_WITH_HISTORY.includes(entity));
  const slots = keyBy(await loadSlots(db, map(items, 'id')), 'id');
  for (const item of items) {
    const words = formerWordsOf(slots[item.id]?.document ?? {}, item);
    if (words.length) item.formerWords = joinParts(...words);
  }
};
