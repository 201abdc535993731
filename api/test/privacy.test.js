const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { connect, dataOf, newRow, newRows, sealed, signIn, signUp } = require('./client');
const { inspect, onEachDatabase, serve, temporaryFolder } = require('./harness');

const GUARDED_ROUTES = [
  ...[
    '/auth/signout',
    '/auth/password',
    '/auth/recovery/renew',
    '/sync/push',
    '/sync/checkpoint',
    '/devices/current',
    '/backup',
    `/backup/${randomUUID()}/checked`,
  ].map((route) => ['post', route]),
  ...['/devices', '/sync/pull', '/sync/news', '/sync/checkpoint', `/sync/checkpoint/${randomUUID()}`, '/backup', `/backup/${randomUUID()}`].map(
    (route) => ['get', route]
  ),
  ...['/files', `/files/${randomUUID()}/0`].flatMap((route) => ['get', 'post'].map((method) => [method, route])),
  ...['/account', `/devices/${randomUUID()}`].map((route) => ['delete', route]),
];

/** An account with a row in every table. */
const busyAccount = async (server) => {
  const phone = await signUp(server.url);
  const tablet = await signIn(server.url, phone.credentials);
  const files = [randomUUID()];
  dataOf(await phone.post('/files', { id: files[0], chunks: 2, size: 20 }));
  dataOf(await connect(server.url, phone.token, { 'content-type': 'application/octet-stream' }).post(`/files/${files[0]}/0`, sealed(6)));
  const rows = [newRow({ files }), newRow({ op: 'delete' })];
  const { epoch, head } = dataOf(await phone.push(rows));
  dataOf(await phone.post('/sync/checkpoint', { id: randomUUID(), epoch, through: head, live: 1, part: 0, data: sealed(), last: true }));
  const backupId = await phone.backUp([sealed(), sealed()]);
  dataOf(await phone.post('/backup', { id: randomUUID(), part: 0, data: sealed(), files }));
  await connect(server.url).post('/auth/signin', { ...phone.credentials, signInKey: sealed() });
  return { phone, tablet, rows, backupId };
};

onEachDatabase((emptyPlace) => {
  let server, db;
  const log = [];
  beforeAll(async () => {
    const place = await emptyPlace();
    server = await serve(place, { log: (line) => log.push(line) });
    db = await inspect(place);
  });

  test.each(GUARDED_ROUTES)('%s %s needs a token of the account', async (method, route) => {
    const [owner, other] = [await signUp(server.url), await signUp(server.url)];
    for (const token of [undefined, 'nonsense', other.token.replace(other.userId, owner.userId)]) {
      expect(await connect(server.url, token)[method](route)).toMatchObject({ status: 401, code: 'unknown_token' });
    }
  });

  test('one user can neither read nor change another’s records, backups or devices', async () => {
    const { phone, rows, backupId } = await busyAccount(server);
    const view = async () => [await phone.pullAll(), dataOf(await phone.get('/backup')), dataOf(await phone.get(`/backup/${backupId}`))];
    const before = await view();
    const other = await signUp(server.url);

    expect([await other.pullAll(), dataOf(await other.get('/backup'))]).toEqual([[], []]);
    expect((await other.get(`/backup/${backupId}`)).status).toBe(404);
    expect((await other.post(`/backup/${backupId}/checked`)).status).toBe(404);
    expect((await other.delete(`/devices/${dataOf(await phone.get('/devices'))[0].id}`)).status).toBe(404);

    const [sameId, data] = [newRow({ recordId: rows[0].recordId }), sealed()];
    dataOf(await other.push([sameId], { userId: phone.userId }));
    dataOf(await other.post('/backup', { id: backupId, part: 0, data, summary: sealed(), userId: phone.userId }));
    expect(await other.pullAll()).toMatchObject([{ data: sameId.payload.data }]);
    expect(dataOf(await other.get(`/backup/${backupId}`))).toMatchObject({ parts: 1, data });
    dataOf(await other.delete('/account'));
    expect(await view()).toEqual(before);
  });

  test('deleting an account leaves no row for it in any table, even with pushes under way', async () => {
    const place = await emptyPlace();
    const alone = await serve(place);
    const stored = await inspect(place);
    const { phone, tablet } = await busyAccount(alone);
    expect(Object.values(await stored.dump()).map((rows) => rows.length)).not.toContain(0);

    const pushes = () => Array.from({ length: 4 }, () => tablet.push(newRows(50)));
    const replies = await Promise.all([...pushes(), phone.delete('/account'), ...pushes()]);
    expect(replies.filter(({ ok, code }) => !ok && code !== 'account_deleted')).toEqual([]);
    const left = Object.entries(await stored.dump()).filter(([, rows]) => rows.length);
    // The count for a network address belongs to no account.
    expect(left).toEqual([['attempts', [expect.objectContaining({ key: '127.0.0.1 password' })]]]);
    expect(await tablet.pull()).toMatchObject({ status: 401, code: 'account_deleted' });
    expect(await (await signUp(alone.url, phone.credentials)).pullAll()).toEqual([]);
  });

  test('the log holds no token, key, address or content, also when a request or the database fails', async () => {
    const { phone, rows } = await busyAccount(server);
    const secret = sealed();
    await phone.post('/sync/push', `{"rows": ${secret}`);
    await phone.pull({ epoch: secret });
    await db.write((tx) => tx.run('CREATE UNIQUE INDEX makes_a_push_fail ON records (data)'));
    const failed = await phone.push([newRow({ data: secret }), newRow({ data: secret })]);
    await db.write((tx) => tx.run('DROP INDEX makes_a_push_fail'));

    expect(failed).toMatchObject({ status: 500, code: 'server_error', error: 'The server failed. Try again later.' });
    const text = log.join('\n');
    expect(text).toMatch(/POST \/sync\/push 200 /);
    expect(text).toMatch(/The database failed: (UNIQUE constraint|23505)/);
    const { email, signInKey, wrappedKey, recoveryKey } = phone.credentials;
    for (const hidden of [secret, phone.token.split('.')[1], email, signInKey, wrappedKey, recoveryKey, rows[0].payload.data]) {
      expect(text).not.toContain(hidden);
    }
  });
});

test('nothing of a deleted account is left in the files of a running SQLite server', async () => {
  const dataDir = temporaryFolder();
  const server = await serve({ dataDir });
  const accounts = [];
  for (let count = 0; count < 40; count++) accounts.push({ phone: await signUp(server.url), texts: [] });
  // Turn about, so that the accounts share pages, and those are split and joined.
  for (const bytes of [30, 600, 6000]) {
    for (const { phone, texts } of accounts) {
      const [rows, part] = [newRows(10, bytes), sealed(bytes)];
      dataOf(await phone.push(rows));
      await phone.backUp([part]);
      texts.push(...[part, ...rows.map(({ payload }) => payload.data)].map((data) => data.slice(0, 24)));
    }
  }
  const tracesOf = ({ phone: { credentials }, texts }) => {
    // Read by another process: closing a file here would drop the server's locks on it.
    const files = execFileSync(
      'cat',
      fs.readdirSync(dataDir).map((name) => path.join(dataDir, name)),
      { maxBuffer: 1e9 }
    );
    return [credentials.email, credentials.wrappedKey, credentials.recoveryWrappedKey, ...texts].filter((text) => files.includes(text));
  };
  expect(tracesOf(accounts[0])).toContain(accounts[0].phone.credentials.email);
  for (const account of accounts.slice(0, 30)) {
    dataOf(await account.phone.delete('/account'));
    expect(tracesOf(account)).toEqual([]);
  }
});
