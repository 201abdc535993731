import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { formerWordsOf, KINDS_WITH_HISTORY, linesOf } from '../../rules/history/lines';
import { keepOwnMerges } from '../../rules/history/merges';
import { idsNamedIn } from '../../rules/history/words';
import { joinParts } from '../../rules/words/text';
import { loadSlots } from '../store/slots';
import { IN_LIST } from '../store/sql';
import { listChainDates, listWithdrawnFrom } from './hearings/chains';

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

/** Every case that these items have been in, and those that any of them was ever merged into. */
const loadCasesOf = async (db, items) => {
  const namedBy = (slot) => [slot.document.parent, ...linesOf(slot).flatMap(({ changes }) => changes.caseId)].filter(Boolean);
  const [ids, cases] = [new Set(items.flatMap(namedBy)), []];
  for (const id of ids) {
    const slots = await loadSlots(db, [id]);
    for (const named of slots.flatMap(namedBy)) ids.add(named);
    cases.push(...slots);
  }
  return cases;
};

/** { lines, related } of an item. A hearing has those of every date in its chain, and keeps the withdrawn ones' as another kind. */
export const readHistory = async (db, id) => {
  const ids = union(map(await listChainDates(db, id), 'id'), map(await listWithdrawnFrom(db, id), 'id'));
  const slots = keyBy(await loadSlots(db, ids), 'id');
  const dates = ids.flatMap((each) => slots[each] ?? []);
  const first = minBy(dates, 'document.createdAt');
  const lines = keepOwnMerges(linesOfAll([...dates, ...(await loadCasesOf(db, dates))]), first?.document);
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
