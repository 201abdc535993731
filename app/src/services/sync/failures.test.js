import { spawn } from 'child_process';
import { once } from 'events';
import { readdirSync, readFileSync } from 'fs';
import { createServer } from 'http';
import { join } from 'path';
import { addCases, createTestAccount, openDevice, openPair, syncAll } from '../../../test/cloud';
import { bundleForNode } from '../../../test/forNode';
import { recordSync } from '../../../test/network';
import { startTestServer } from '../../../test/server';
import { explain } from '../../rules/refusal';
import { backUpNow } from '../backup/cloudBackups';
import { countRecords } from '../planner/records';
import { runSync } from './engine';
import { countUnsent, readPosition } from './position';
import { withoutSync } from './turns';

const log = [];
let server;
beforeAll(async () => {
  server = await startTestServer({ log: (line) => log.push(line), limits: { pullRows: 200 } });
});
afterAll(() => server.close());

const countCases = async ({ store }) => (await countRecords(store)).case ?? 0;

describe('a client killed with SIGKILL', () => {
  let program;
  beforeAll(() => {
    program = bundleForNode(require.resolve('../../../test/dyingDevice'));
  });

  const killAt = async (step, session, file) => {
    const input = JSON.stringify({ file, step, session: { ...session, accountKey: [...session.accountKey] } });
    const [, signal] = await once(spawn(process.execPath, [program, input], { stdio: 'inherit' }), 'exit');
    expect(signal).toBe('SIGKILL');
    return openDevice(session, { file });
  };

  test.each(['sending', 'receiving', 'saving'])('while %s loses nothing and leaves no half state', async (step) => {
    const account = await createTestAccount(server.url);
    const file = join(server.dataDir, `../${step}.sqlite`);
    const [mortal, other] = [await openDevice(await account.signIn(), { file }), await openDevice(await account.signIn())];
    await addCases(step === 'sending' ? mortal : other, 900);
    await mortal.store.close();
    await other.sync();

    const reopened = await killAt(step, mortal.session, file);
    expect([await countCases(reopened), await countUnsent(reopened.store)]).toEqual(step === 'sending' ? [900, 701] : [0, 0]);
    expect((await readPosition(reopened.store)).lacking).toBe(step === 'sending' ? undefined : 'items');
    await syncAll(reopened, other);
    for (const device of [reopened, other]) expect([await countCases(device), await countUnsent(device.store)]).toEqual([900, 0]);
    await reopened.store.close();
  });
});

test.each([
  ['while pages are staged', 2],
  ['while they are applied', 90],
])('a disk that fills %s says so, changes nothing, and sync goes on once there is room', async (_, sparePages) => {
  const { a, b } = await openPair(server.url);
  await addCases(a, 900);
  await a.sync();
  const { page_count: pages } = await b.store.get('PRAGMA page_count');
  await b.store.all(`PRAGMA max_page_count = ${pages + sparePages}`);
  const { error } = await recordSync(b);
  expect([explain(error), await countCases(b)]).toEqual(['This device’s storage is full. Free some space, then try again.', 1]);
  expect((await b.store.all('SELECT page FROM stagedPages')).length).toBe(sparePages === 2 ? 0 : 5);

  await b.store.all('PRAGMA max_page_count = 1000000');
  await b.sync();
  expect(await countCases(b)).toBe(901);
});

test.each([200, 302, 401, 511])('a captive portal’s page with status %i is named, and neither queue nor cursor moves', async (status) => {
  const portal = createServer((request, response) => response.writeHead(status, { location: '/welcome' }).end('<html>Court Wi-Fi</html>'));
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const { a, b, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { room: '4' });
  for (const { store, session } of [a, b]) {
    const before = [await countUnsent(store), await readPosition(store)];
    await expect(runSync(store, { ...session, server: `http://127.0.0.1:${portal.address().port}` })).rejects.toThrow('has a sign-in page');
    expect([await countUnsent(store), await readPosition(store)]).toEqual(before);
  }
  portal.close().closeAllConnections();
});

test('runs never overlap, and `withoutSync` stops one and keeps the next waiting', async () => {
  const { a, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { room: '4' });
  const order = [];
  let later;
  const { error } = await recordSync(a, (request, send, index) => {
    if (index === 0) {
      const holding = withoutSync(a.store, async () => order.push(`held with ${await countUnsent(a.store)} unsent`));
      later = Promise.all([holding, a.sync().then(() => order.push('next run'))]);
    }
    return send();
  });
  await later;
  expect([error.code, order, await countUnsent(a.store)]).toEqual(['stopped', ['held with 1 unsent', 'next run'], 0]);
});

test('a run ends with its time budget when the server does not answer', async () => {
  const silent = createServer(() => {});
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  const { a } = await openPair(server.url);
  const session = { ...a.session, server: `http://127.0.0.1:${silent.address().port}` };
  await expect(runSync(a.store, session, { budgetMs: 50 })).rejects.toMatchObject({ code: 'stopped' });
  silent.close().closeAllConnections();
});

test('no title, name, date or note is in the server’s files or its log', async () => {
  const { a, caseId } = await openPair(server.url);
  await a.add('note', { parentType: 'case', text: 'Privileged strategy' }, { parentId: caseId });
  await a.add('contact', { name: 'Henrietta Vane', caseIds: [caseId] });
  await a.sync();
  await backUpNow(a.store, a.session);

  const held = [...readdirSync(server.dataDir).map((name) => readFileSync(join(server.dataDir, name), 'latin1')), ...log].join('\n');
  const decoded = held.match(/[\w+/]{40,}/g).flatMap((run) => [0, 1, 2, 3].map((skip) => Buffer.from(run.slice(skip), 'base64').toString('latin1')));
  const everything = [held, ...decoded].join('\n');
  expect([caseId, 'POST /sync/push'].filter((known) => !everything.includes(known))).toEqual([]);
  const secrets = ['Smith v. Roe', 'Privileged', 'Henrietta', '2027-03-03', a.session.token];
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
});
