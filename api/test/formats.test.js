const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const { connect, dataOf, newRow, newRows, sealed, signIn, signUp } = require('./client');
const { onEachDatabase, serve } = require('./harness');

onEachDatabase((emptyPlace) => {
  let server, old, updated, checkpoint;
  beforeAll(async () => (server = await serve(await emptyPlace())));
  beforeEach(async () => {
    old = await signUp(server.url);
    updated = connect(server.url, (await signIn(server.url, old.credentials)).token, { 'planner-format': '2' });
    const { epoch, head } = dataOf(await old.push(newRows(1)));
    checkpoint = { id: randomUUID(), epoch, through: head, live: 1, part: 0, data: sealed(), last: true };
  });

  test.each([
    ['a record', () => updated.push(newRows(1))],
    ['a checkpoint', () => updated.post('/sync/checkpoint', checkpoint)],
    ['a backup', () => updated.backUp()],
  ])('once %s of format 2 is stored, an earlier client gets no sync or backups, but keeps its account', async (what, store) => {
    const id = await old.backUp();
    await store();
    const replies = await Promise.all([
      ...['/sync/pull', '/sync/news', '/sync/checkpoint', '/backup', `/backup/${id}`].map((route) => old.get(route)),
      old.push(newRows(1)),
      old.post('/sync/checkpoint', checkpoint),
      old.post('/backup', { id: randomUUID(), part: 0, data: sealed(), summary: sealed() }),
      old.post(`/backup/${id}/checked`),
    ]);
    for (const reply of replies) expect(reply).toMatchObject({ status: 409, code: 'update_needed', data: { format: 2 } });
    expect(dataOf(await old.get('/devices'))).toHaveLength(2);
    expect((await updated.get(`/backup/${id}`)).ok).toBe(true);
  });

  test('reading, or a push that is refused, shuts nobody out', async () => {
    const [{ recordId }] = await updated.pullAll();
    expect((await updated.push([newRow({ recordId })])).code).toBe('stale');
    expect(await old.pullAll()).toHaveLength(1);
  });

  test('a checkpoint of the earlier format is no longer offered', async () => {
    dataOf(await old.post('/sync/checkpoint', checkpoint));
    dataOf(await updated.push(newRows(1)));
    expect(dataOf(await updated.get('/sync/checkpoint')).checkpoint).toBeNull();
  });

  test('a push that was still on its way is refused too', async () => {
    const headers = { authorization: `Bearer ${old.token}`, 'content-type': 'application/json', expect: '100-continue' };
    const slow = http.request(`${server.url}/sync/push`, { method: 'POST', headers });
    await once(slow, 'continue');
    await updated.backUp();
    const [response] = await once(slow.end(JSON.stringify({ rows: newRows(1) })), 'response');
    expect(response.resume().statusCode).toBe(409);
    expect(await updated.pullAll()).toHaveLength(1);
  });

  test('a format that is no number is named', async () => {
    const reply = await connect(server.url, old.token, { 'planner-format': 'two' }).get('/sync/pull');
    expect(reply).toMatchObject({ status: 400, error: expect.stringContaining('planner-format') });
  });
});
