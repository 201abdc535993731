import { createTestAccount, openDevice } from '../../../test/cloud';
import { shownIn } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { openSlowLink } from '../../../test/slowLink';
import { request } from './http';

// The minute of silence is scaled down, so that one page takes twice as long on the link.
const SILENCE_MS = 1500;
const BYTES_A_SECOND = 100000;

let server, link, account, phone;

beforeAll(async () => {
  server = await startTestServer();
  account = await createTestAccount(server.url);
});
afterAll(() => server.close());
beforeEach(async () => {
  link = await openSlowLink(server.url, { bytesASecond: BYTES_A_SECOND, roundTripMs: 60 });
  phone = await openDevice({ ...(await account.signIn()), server: link.url, silenceMs: SILENCE_MS });
});
afterEach(() => link.close());

test('a transfer that moves finishes however long it takes, in both directions, and tells of its progress', async () => {
  const caseId = await phone.add('case', { title: 'Smith v. Roe' });
  for (let count = 0; count < 4; count++) await phone.add('note', { parentType: 'case', text: 'Transcript. '.repeat(6250) }, { parentId: caseId });
  await phone.sync();

  const moves = [];
  const { rows } = await request({ ...phone.session, onMoved: (bytes) => moves.push(bytes) }, 'get', '/sync/pull');
  expect(rows.filter(({ entity }) => entity !== 'device')).toHaveLength((await shownIn(phone.store)).length);
  expect(moves.length).toBeGreaterThan(4);
  expect(moves.reduce((total, bytes) => total + bytes)).toBeGreaterThan((1.9 * SILENCE_MS * BYTES_A_SECOND) / 1000);
});

test('one that stops moving is given up', async () => {
  link.stalled = true;
  await expect(request(phone.session, 'get', '/sync/pull')).rejects.toMatchObject({
    code: 'unreachable',
    message: 'The server took too long to answer.',
  });
});
