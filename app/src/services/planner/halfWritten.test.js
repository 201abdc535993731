import { connectSqlite } from '../../../test/sqlite';
import { openStore } from '../store/openStore';
import { readerOn } from '../store/sql';
import { listCases } from './cases';
import { listContacts } from './contacts';
import { listDay } from './diary/agenda';
import { listCaseTotals } from './ledger';
import { addSample, removeSample } from './sample';

const today = '2027-03-10';
const limit = 30;

const LISTS = {
  cases: (db) => listCases(db, { status: 'active', today, limit }),
  'cases by title': (db) => listCases(db, { status: 'active', order: 'title', today, limit }),
  'cases by number': (db) => listCases(db, { status: 'active', order: 'number', today, limit }),
  'the day': (db) => listDay(db, today),
  contacts: (db) => listContacts(db, { typed: '', limit }),
  accounts: (db) => listCaseTotals(db, { filter: 'all', limit }),
};

test.each(Object.keys(LISTS))('the list of %s has no half-made row at any step of a write', async (name) => {
  const connection = connectSqlite();
  const answers = new Set();
  let isWatched = false;
  const all = async (...statement) => {
    if (isWatched) answers.add(JSON.stringify(await LISTS[name](readerOn(connection))));
    return connection.all(...statement);
  };
  const store = await openStore({ ...connection, all });
  isWatched = true;
  await store.write((draft) => addSample(draft, today, 'USD'));
  await store.write(removeSample);
  expect(answers.size).toBeGreaterThan(1);
  for (const answer of answers) expect(answer).not.toMatch(/"(legalCase|item)":null|[[,]null/);
});
