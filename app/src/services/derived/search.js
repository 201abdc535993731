// Cases and contacts are found from their first letter, so each has an index of its own. All other text shares one.
import { describeEntity } from '../../rules/entities';
import { indexedWords } from '../../rules/words/searchTerms';
import { rowsOfEach } from './rowsOfEach';

const OPTIONS = { caseSearch: ", prefix='1 2'", contactSearch: ", prefix='1'", textSearch: '' };

const tableOf = (entity) => ({ case: 'caseSearch', contact: 'contactSearch' })[entity] ?? 'textSearch';

const searchTable = (name) => {
  const rowsOf = (record, key) => {
    const text = tableOf(record.entity) === name && describeEntity(record.entity).searchText?.(record);
    return text ? [[key, indexedWords(text)]] : [];
  };
  return {
    name,
    create: `CREATE VIRTUAL TABLE ${name} USING fts5(words, content='', contentless_delete=1, detail=none, tokenize=ascii${OPTIONS[name]})`,
    update: rowsOfEach({ table: name, columns: '(rowid, words)', primaryKey: ['rowid'], rowsOf }),
  };
};

export const SEARCH_TABLES = Object.keys(OPTIONS).map(searchTable);

export default {
  schema: SEARCH_TABLES.map(({ create }) => create),
  update: async (tx, changes) => {
    for (const { update } of SEARCH_TABLES) await update(tx, changes);
  },
};
