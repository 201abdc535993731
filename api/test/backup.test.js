const { randomUUID } = require('node:crypto');
const { dataOf, sealed, signIn, signUp } = require('./client');
const { DAY, inspect, onEachDatabase, serve } = require('./harness');

onEachDatabase((emptyPlace) => {
  let server, db, phone;
  beforeAll(async () => {
    const place = await emptyPlace();
    server = await serve(place, { limits: { backupBytes: 3e6, backupParts: 4 } });
    db = await inspect(place);
  });
  beforeEach(async () => {
    phone = await signUp(server.url);
  });
  const send = (id, part, more) => phone.post('/backup', { id, part, data: sealed(), ...more });
  const listedIds = async () => dataOf(await phone.get('/backup')).map(({ id }) => id);
  const backUpTen = async () => {
    const ids = [];
    while (ids.length < 10) ids.unshift(await phone.backUp());
    return ids;
  };
  const storedParts = () => db.all('SELECT backup_id FROM backup_parts WHERE user_id = $userId', phone);

  test('a snapshot comes back part by part on another device', async () => {
    const [parts, summary, { time }] = [[sealed(7.5e5), sealed(7.5e5), sealed(30)], sealed(), server.clock];
    const id = await phone.backUp(parts, summary);
    const tablet = await signIn(server.url, phone.credentials);
    expect(dataOf(await tablet.get('/backup'))).toEqual([{ id, createdAt: time, checkedAt: time, parts: 3, size: 2000040, summary }]);
    expect(dataOf(await tablet.get(`/backup/${id}`))).toEqual({ id, part: 0, parts: 3, data: parts[0] });
    expect(dataOf(await tablet.get(`/backup/${id}?part=2`)).data).toBe(parts[2]);
    expect(await tablet.get(`/backup/${id}?part=3`)).toMatchObject({ status: 404, code: 'not_found' });
    expect(dataOf(await tablet.pull()).lastBackupAt).toBe(time);
  });

  test('an unfinished upload is no backup, and the eleventh goes only once it is whole', async () => {
    const ten = await backUpTen();
    const lastBackupAt = server.clock.time;
    server.clock.time += DAY;
    const id = randomUUID();
    expect(dataOf(await send(id, 0))).toEqual({ id, complete: false, lastBackupAt });
    expect(await listedIds()).toEqual(ten);
    expect((await phone.get(`/backup/${id}`)).status).toBe(404);
    expect((await phone.post(`/backup/${id}/checked`)).status).toBe(404);

    expect(dataOf(await send(id, 1, { summary: sealed() }))).toEqual({ id, complete: true, lastBackupAt: server.clock.time });
    expect(await listedIds()).toEqual([id, ...ten.slice(0, 9)]);
    expect(await storedParts()).toHaveLength(11);
  });

  test('a clock set back does not make the newest snapshot the first to go', async () => {
    const ten = await backUpTen();
    server.clock.time -= DAY;
    const [first, second] = [await phone.backUp(), await phone.backUp()];
    expect(await listedIds()).toEqual([second, first, ...ten.slice(0, 8)]);
  });

  test('a snapshot made on a clock a year ahead dates no later one', async () => {
    server.clock.time += 365 * DAY;
    const ahead = await phone.backUp();
    const time = (server.clock.time -= 365 * DAY);
    const next = await phone.backUp();
    expect(dataOf(await phone.get('/backup'))).toMatchObject([{ id: next, createdAt: time }, { id: ahead }]);
  });

  test('"checked" counts as a backup and pushes none out', async () => {
    const ten = await backUpTen();
    const time = (server.clock.time += DAY);
    expect(dataOf(await phone.post(`/backup/${ten[0]}/checked`))).toEqual({ lastBackupAt: time });
    expect(await listedIds()).toEqual(ten);
    expect(dataOf(await phone.get('/backup')).filter(({ checkedAt }) => checkedAt === time)).toMatchObject([{ id: ten[0] }]);
    expect(dataOf(await phone.push([])).lastBackupAt).toBe(time);
  });

  test('a part sent again changes nothing; a gap, or a part after the last, is refused', async () => {
    const [id, data] = [randomUUID(), sealed()];
    expect(await send(id, 1)).toMatchObject({ status: 409, code: 'part_missing' });
    dataOf(await send(id, 0, { data }));
    expect(dataOf(await send(id, 0)).complete).toBe(false);
    expect((await send(id, 2, { summary: sealed() })).code).toBe('part_missing');
    for (let turn = 0; turn < 2; turn++) expect(dataOf(await send(id, 1, { summary: sealed() })).complete).toBe(true);
    expect(await send(id, 2)).toMatchObject({ status: 400, error: 'This backup is already complete.' });
    expect(dataOf(await phone.get(`/backup/${id}`))).toMatchObject({ parts: 2, data });
  });

  test('only five uploads are kept unfinished', async () => {
    const kept = await phone.backUp();
    const ids = Array.from({ length: 6 }, () => randomUUID());
    for (const id of ids) dataOf(await send(id, 0));
    expect((await storedParts()).map((part) => part.backup_id).sort()).toEqual([kept, ...ids.slice(1)].sort());
  });

  test('a snapshot over the limit, in size or in parts, is refused', async () => {
    const refusal = '413 backup_too_large: A backup holds at most 3 MB, in 4 parts.';
    await expect(phone.backUp([sealed(1.5e6), sealed(1.5e6)])).rejects.toThrow(refusal);
    await expect(phone.backUp(Array(5).fill(sealed()))).rejects.toThrow(refusal);
    expect(await listedIds()).toEqual([]);
  });

  test('a bad id, part or summary is named', async () => {
    const replies = [
      await phone.get('/backup/latest'),
      await phone.get(`/backup/${randomUUID()}?part=x`),
      await send(randomUUID(), 0, { summary: sealed(2e4) }),
    ];
    expect(replies.map(({ status, error }) => [status, error.split(':')[0]])).toEqual(['id', 'part', 'summary'].map((field) => [400, field]));
  });
});
