// Cases and contacts are found from their first letter, so each has an index of its own. All other text shares one.
// Indexing costs as much as all the rest of a save, so a save only notes its records in `unsearched`. A search catches up first.
import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import { documentFromText } from '../../rules/documents/documentText';
import { isLive } from '../../rules/documents/record';
import { describeEntity } from '../../rules/entities';
import { formerWordsOf, KINDS_WITH_HISTORY } from '../../rules/history/lines';
import { indexedWords } from '../../rules/words/searchTerms';
import { letOthersRun } from '../platform/letOthersRun';
import { forRows, IN_LIST } from '../store/sql';
import { inBlocks, REDOABLE, ROWS_A_BLOCK, startStep } from '../store/steps';

const OPTIONS = { caseSearch: ", prefix='1 2'", contactSearch: ", prefix='1'", textSearch: '' };

const tableOf = ({ entity }) => ({ case: 'caseSearch', contact: 'contactSearch' })[entity] ?? 'textSearch';

const textOf = (record) => String((isLive(record) && describeEntity(record.entity).searchText?.(record)) || '');

const mayHaveOtherWords = ({ before, after, slot }) => textOf(before) !== textOf(after) || (after && formerWordsOf(slot.document, after).length > 0);

/** An item is also found by the words that are left only in its History. */
const wordsOfRow = ({ record, document }) =>
  indexedWords([textOf(record), ...(document ? formerWordsOf(documentFromText(document), record) : [])].join(' '));

const UNSEARCHED = `SELECT unsearched.key, staleIn, data, iif(entity ${IN_LIST}, document, NULL) AS document
  FROM unsearched LEFT JOIN live USING (key) ORDER BY 1 LIMIT ${ROWS_A_BLOCK}`;

export default {
  schema: [
    ...Object.entries(OPTIONS).map(
      ([name, options]) => `CREATE VIRTUAL TABLE ${name} USING fts5(words, content='', contentless_delete=1, detail=none, tokenize=ascii${options})`
    ),
    // `staleIn` is the index that may hold earlier words under this key.
    `CREATE TABLE unsearched (key INTEGER PRIMARY KEY, staleIn TEXT)`,
  ],
  update: (tx, changes) =>
    forRows(
      tx,
      changes.filter(mayHaveOtherWords).map(({ key, before }) => [key, before ? tableOf(before) : null]),
      (values) => `INSERT OR IGNORE INTO unsearched ${values}`
    ),
};

const indexBlock = async (tx, rows) => {
  for (const [table, stale] of Object.entries(groupBy(filter(rows, 'staleIn'), 'staleIn')))
    await tx.all(`DELETE FROM ${table} WHERE rowid ${IN_LIST}`, [JSON.stringify(stale.map(({ key }) => key))]);
  const live = filter(rows, 'data').map(({ key, data, document }) => ({ key, document, record: JSON.parse(data) }));
  for (const [table, fresh] of Object.entries(groupBy(live, ({ record }) => tableOf(record)))) {
    await forRows(
      tx,
      fresh.map((row) => [row.key, wordsOfRow(row)]).filter(([, words]) => words),
      (values) => `INSERT OR FAIL INTO ${table} (rowid, words) ${values}`
    );
  }
  await tx.all('DELETE FROM unsearched WHERE key <= ?', [rows[rows.length - 1].key]);
};

const indexSome = async (tx) => {
  const isOver = startStep(tx);
  do {
    const rows = await tx.all(UNSEARCHED, [JSON.stringify(KINDS_WITH_HISTORY)]);
    for (const block of inBlocks(rows, ({ data }) => data?.length ?? 0)) {
      await indexBlock(tx, block);
      if (block.length < rows.length || rows.length === ROWS_A_BLOCK) await letOthersRun();
    }
    if (rows.length < ROWS_A_BLOCK) return;
  } while (!isOver());
};

/** Brings the indexes up to date. If they cannot be written, as on a full disk, what they hold can still be found. */
export const catchUpSearch = async (store) => {
  try {
    while (await store.get('SELECT 1 FROM unsearched LIMIT 1')) await store.transaction(indexSome, REDOABLE);
  } catch {}
};
