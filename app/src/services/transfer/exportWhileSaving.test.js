import { strFromU8, unzipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { fillPlanner } from '../../../test/planner';
import { connectSqlite } from '../../../test/sqlite';
import { getRecord } from '../planner/records';
import { openStore } from '../store/openStore';
import { forgetSlots, loadSlots } from '../store/slots';
import { exportEverything } from './exportEverything';

const exportTables = async (store) => {
  const pieces = [];
  await exportEverything(store, (piece) => pieces.push(piece));
  const tables = pickBy(unzipSync(Buffer.concat(pieces)), (_, name) => name.endsWith('.csv'));
  return mapValues(tables, (bytes) => strFromU8(bytes));
};

test('a save does not wait for an export, which has the planner as it was at its start', async () => {
  const connection = connectSqlite();
  const meanwhile = [];
  const all = async (sql, params) => {
    if (sql.startsWith('SELECT data, sortKey')) await meanwhile.pop()?.();
    return connection.all(sql, params);
  };
  const store = await openStore({ ...connection, all });
  const { hearing, deadline } = await fillPlanner(store);
  const before = await exportTables(store);

  meanwhile.push(() =>
    store.write(async (draft) => {
      await draft.update(await getRecord(draft, hearing), { room: 'Annex' });
      await forgetSlots(draft, await loadSlots(draft, [deadline]));
      await draft.create('case', { title: 'Added meanwhile' });
    })
  );
  expect(await exportTables(store)).toEqual(before);
  expect(Object.values(await exportTables(store)).join()).toContain('Added meanwhile');
});
