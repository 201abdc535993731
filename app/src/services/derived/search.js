// Cases and contacts are found from their first letter, so each has an index of its own. All other text shares one.
// Indexing costs as much as all the rest of a save, so a save only leaves its text in `unsearched`. A search catches up first.
import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import { isLive } from '../../rules/documents/record';
import { describeEntity } from '../../rules/entities';
import { formerWordsOf } from '../../rules/history/lines';
import { indexedWords } from '../../rules/words/searchTerms';
import { letOthersRun } from '../platform/letOthersRun';
import { PACE } from '../platform/pace';
import { forRows, IN_LIST } from '../store/sql';
import { inBlocks, REDOABLE, ROWS_A_BLOCK, startStep } from '../store/steps';

const ROWS_A_READ = ROWS_A_BLOCK * PACE;

const OPTIONS = { caseSearch: ", prefix='1 2'", contactSearch: ", prefix='1'", textSearch: '' };

const tableOf = (entity) => ({ case: 'caseSearch', contact: 'contactSearch' })[entity] ?? 'textSearch';

const textOf = (record) => String((isLive(record) && describeEntity(record.entity).searchText?.(record)) || '');

/** An item is also found by the words that are left only in its History. */
const unsearchedOf = ({ key, entity, before, after, slot }) => {
  const text = isLive(after) ? [textOf(after), ...formerWordsOf(slot.document, after)].join(' ') : '';
  // SQLite's drivers end a text at a NUL.
  return text === textOf(before) ? [] : [[key, before ? tableOf(entity) : null, tableOf(entity), text.replaceAll('\0', ' ')]];
};

export default {
  schema: [
    ...Object.entries(OPTIONS).map(
      ([name, options]) => `CREATE VIRTUAL TABLE ${name} USING fts5(words, content='', contentless_delete=1, detail=none, tokenize=ascii${options})`
    ),
    // `staleIn` is the index that may hold earlier words under this key, and `dueIn` the one that `text` goes to.
    `CREATE TABLE unsearched (key INTEGER PRIMARY KEY, staleIn TEXT, dueIn TEXT NOT NULL, text TEXT NOT NULL)`,
  ],
  update: (tx, changes) =>
    forRows(
      tx,
      changes.flatMap(unsearchedOf),
      (values) => `INSERT OR FAIL INTO unsearched ${values} ON CONFLICT DO UPDATE SET dueIn = excluded.dueIn, text = excluded.text`
    ),
};

const indexBlock = async (tx, rows) => {
  for (const [table, stale] of Object.entries(groupBy(filter(rows, 'staleIn'), 'staleIn')))
    await tx.all(`DELETE FROM ${table} WHERE rowid ${IN_LIST}`, [JSON.stringify(stale.map(({ key }) => key))]);
  for (const [table, fresh] of Object.entries(groupBy(rows, 'dueIn'))) {
    await forRows(
      tx,
      fresh.map(({ key, text }) => [key, indexedWords(text)]).filter(([, words]) => words),
      (values) => `INSERT OR FAIL INTO ${table} (rowid, words) ${values}`
    );
  }
  await tx.all('DELETE FROM unsearched WHERE key <= ?', [rows[rows.length - 1].key]);
};

const indexSome = async (tx) => {
  const isOver = startStep(tx);
  do {
    const rows = await tx.all(`SELECT * FROM unsearched ORDER BY key LIMIT ${ROWS_A_READ}`);
    for (const block of inBlocks(rows, ({ text }) => text.length, PACE)) {
      await indexBlock(tx, block);
      if (block.length < rows.length || rows.length === ROWS_A_READ) await letOthersRun();
    }
    if (rows.length < ROWS_A_READ) return;
  } while (!isOver());
};

/** Brings the indexes up to date. If they cannot be written, as on a full disk, what they hold can still be found. */
export const catchUpSearch = async (store) => {
  try {
    while (await store.get('SELECT 1 FROM unsearched LIMIT 1')) await store.transaction(indexSome, REDOABLE);
  } catch {}
};
