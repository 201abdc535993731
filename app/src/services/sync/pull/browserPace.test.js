import { addCases, openPair } from '../../../../test/cloud';
import { recordSync } from '../../../../test/network';
import { startTestServer } from '../../../../test/server';
import { countRecords, listPhrases } from '../../planner/records';

jest.mock('../../platform/pace', () => require('../../platform/pace.web'));

test('a record that comes twice in the blocks that a browser applies together is counted once', async () => {
  const server = await startTestServer({ limits: { pullRows: 10 } });
  const { a, b, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { room: 'Annex' });
  await a.sync();
  await addCases(a, 25);
  await a.sync();

  const { error } = await recordSync(b, async (request, send, index) => {
    if (index === 1) await a.edit(hearingId, { room: 'Great hall' }).then(a.sync);
    return send();
  });
  await server.close();
  expect([error, await countRecords(b.store)]).toMatchObject([undefined, { case: 26, hearing: 1 }]);
  expect(await listPhrases(b.store, 'room')).toMatchObject([{ text: 'Great hall' }]);
});
