import { unzipSync } from 'fflate';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { openImporter } from '../../../test/importing';
import { edit, fillPlanner } from '../../../test/planner';
import { calendarOf, fileOf } from '../../../test/transfer';
import { markHeld } from '../planner/hearings/hearings';
import { exportEverything } from './exportEverything';

const ENTITIES = ['case', 'hearing', 'meeting', 'deadline', 'personalEntry'];

/** Cases and items, each id as the date or title of its record. */
const contentOf = async ({ all }) => {
  const records = (await Promise.all(ENTITIES.map(all))).flat();
  const names = new Map(records.map(({ id, date, title, judge }) => [id, date ?? `${title} ${judge}`]));
  const plain = sortBy(records, ({ id }) => names.get(id)).map((record) =>
    omit(record, 'seen', 'createdAt', 'updatedAt', 'importedAs', 'attendeeIds', 'archivedAt')
  );
  return JSON.parse(JSON.stringify(plain, (_, value) => names.get(value) ?? value));
};

test.each(['csv/cases.csv', 'planner.xlsx'])(
  '%s and the diary give the same cases, with their rules and all that is done, held or postponed',
  async (list) => {
    const [source, copy] = [await openImporter(), await openImporter()];
    const { store, add, act } = source;
    const ids = await fillPlanner(store);
    await edit(store, ids.caseId, { reference: 'F-1', ourSide: 'Claimant', stage: 'Trial', countingMethod: 'germany', countingRegion: 'BY' });
    await act(markHeld, ids.hearing, { outcome: 'Costs; reserved, “in full” \\ 山田\n⚖️'.repeat(5), next: { date: '2031-06-02', time: '10:00' } });
    await edit(store, ids.meeting, { state: 'cancelled' });
    await edit(store, ids.deadline, {
      done: true,
      critical: true,
      count: { from: 'hearing', fromId: ids.hearing, amount: 9, unit: 'days', direction: 'backward' },
    });
    await add('personalEntry', { title: 'Smith v. Roe party', date: '2031-08-01', shared: true });
    await add('case', { title: 'Divorce', judge: 'A' });
    await add('deadline', { date: '2031-09-01', description: 'Decree' }, await add('case', { title: 'Divorce', judge: 'B' }));

    const pieces = [];
    await exportEverything(store, (piece) => pieces.push(piece));
    const files = unzipSync(Buffer.concat(pieces));
    for (const file of [list, 'diary.ics'].map((name) => fileOf(name, files[name]))) {
      await copy.run(file);
      for (const { plan } of [source, copy]) expect(await plan(file)).toMatchObject({ records: [], changes: [], edits: [], problems: [] });
    }
    expect(await contentOf(copy)).toEqual(await contentOf(source));
  }
);

test.each(['{', '{"entity":"case","title":"A"}', '{"entity":"personalEntry","date":"never"}', '{"entity":"personalEntry","date":"2031-01-01"}'])(
  'an event that carries %s is read like any other',
  async (item) => {
    const { records } = await (await openImporter()).plan(calendarOf(['SUMMARY:Leave', 'DTSTART:20310401', `X-PLANNER-ITEM:${item}`]));
    expect(records).toMatchObject([{ entity: 'personalEntry', values: { title: 'Leave', date: '2031-04-01' } }]);
  }
);

test('no other table of an export is taken for cases', async () => {
  const { store, plan } = await openImporter();
  await fillPlanner(store);
  const pieces = [];
  await exportEverything(store, (piece) => pieces.push(piece));
  const workbook = fileOf('planner.xlsx', unzipSync(Buffer.concat(pieces))['planner.xlsx']);
  for (const sheet of ['Hearings', 'Contacts', 'History']) await expect(plan(workbook, { sheet })).rejects.toThrow('holds no cases');
});
