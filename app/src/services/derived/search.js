import { ENTITIES } from '../../rules/entities';
import { wordsOf } from '../../rules/words/text';
import { rowsOfEach } from './rowsOfEach';

const PREFIXES = { case: ", prefix='1 2'", contact: ", prefix='1'" };

const searchTable = (entity, searchText) => {
  const name = `${entity}Search`;
  const rowsOf = (record, key) => (record.entity === entity ? [[key, wordsOf(searchText(record)).join(' ')]] : []);
  return {
    name,
    create: `CREATE VIRTUAL TABLE ${name} USING fts5(words, content='', contentless_delete=1, detail=none, tokenize=ascii${PREFIXES[entity] ?? ''})`,
    update: rowsOfEach({ table: name, columns: '(rowid, words)', primaryKey: ['rowid'], rowsOf }),
  };
};

export const SEARCH_TABLES = [...ENTITIES]
  .filter(([, { searchText }]) => searchText)
  .map(([entity, { searchText }]) => searchTable(entity, searchText));

export default {
  schema: SEARCH_TABLES.map(({ create }) => create),
  update: async (tx, changes) => {
    for (const { update } of SEARCH_TABLES) await update(tx, changes);
  },
};
