import { openPair, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { savePersonalEntry } from '../planner/diary/personalEntries';
import { listSeries, setRepeat } from '../planner/diary/series';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const save = ({ store }, shown, changes) => store.write((draft) => savePersonalEntry(draft, shown, { ...shown, ...changes }));

test('a date that was added while its series was made public stays private, and takes the rest of that change', async () => {
  const { a, b } = await openPair(server.url);
  const { id } = await save(a, null, { title: 'Lecture', date: '2027-03-01', repeat: 'weekly', repeatUntil: '2027-03-08' });
  await syncAll(a, b);
  await save(a, await a.get(id), { place: 'Hall 2', shared: true, following: true });
  const { addedIds } = await b.store.write((draft) => setRepeat(draft, id, { repeat: 'weekly', repeatUntil: '2027-03-15' }));
  await save(b, await b.get(addedIds[0]), { title: 'Lecture, then the clinic' });
  await syncAll(a, b);
  expect(await listSeries(a.store, id)).toMatchObject([true, true, false].map((shared) => ({ place: 'Hall 2', shared })));
});
