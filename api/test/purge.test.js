const { randomUUID } = require('node:crypto');
const { dataOf, newRow, newRows, sealed, signUp } = require('./client');
const { DAY, inspect, onEachDatabase, serve } = require('./harness');

onEachDatabase((emptyPlace) => {
  let server, db, phone;
  beforeAll(async () => {
    const place = await emptyPlace();
    server = await serve(place, { limits: { accountBytes: 10000 } });
    db = await inspect(place);
  });
  beforeEach(async () => {
    phone = await signUp(server.url);
  });
  const purgeAfter = (time) => {
    server.clock.time += time;
    return server.purge();
  };

  test('a tombstone stays 90 days; live and undeleted records stay for good', async () => {
    const [live, undeleted, deleted] = [newRow(), newRow({ op: 'delete' }), newRow({ op: 'delete' })];
    const { accepted } = dataOf(await phone.push([live, undeleted, deleted]));
    server.clock.time += DAY;
    const later = newRow({ op: 'delete' });
    const { head } = dataOf(await phone.push([newRow({ recordId: undeleted.recordId, baseVersion: accepted[1].version }), later]));

    await purgeAfter(89 * DAY - 1);
    expect(dataOf(await phone.pull())).toMatchObject({ purgedThrough: 0, rows: { length: 4 } });
    await purgeAfter(1);
    expect(dataOf(await phone.pull())).toMatchObject({ purgedThrough: accepted[2].version, rows: { length: 3 } });
    await purgeAfter(3650 * DAY);
    const kept = [live, undeleted].map(({ recordId }) => ({ recordId }));
    expect(dataOf(await phone.pull())).toMatchObject({ head, purgedThrough: head, serverTime: head, more: false, rows: kept });
  });

  test('paging ends at the head when the newest row was purged', async () => {
    const { head } = dataOf(await phone.push([newRow(), newRow({ op: 'delete' })]));
    await purgeAfter(90 * DAY);
    const { serverTime } = dataOf(await phone.pull({ limit: 1 }));
    expect(dataOf(await phone.pull({ limit: 1, since: serverTime }))).toMatchObject({ rows: [], more: false, serverTime: head });
  });

  test('a purge frees the storage, and a purged record can be stored again', async () => {
    const row = newRow({ op: 'delete', data: sealed(6000) });
    const { head } = dataOf(await phone.push([row]));
    expect((await phone.push(newRows(1, 6000))).code).toBe('account_full');
    await Promise.all([purgeAfter(90 * DAY), server.purge()]);
    expect((await phone.push([newRow({ recordId: row.recordId, baseVersion: head, data: sealed(6000) })])).ok).toBe(true);
    expect((await phone.push(newRows(1, 6000))).code).toBe('account_full');
  });

  test('an upload goes a day after its last part, with spent rate limits; a snapshot stays', async () => {
    const kept = await phone.backUp();
    const [abandoned, slow] = [randomUUID(), randomUUID()];
    for (const id of [abandoned, slow]) dataOf(await phone.post('/backup', { id, part: 0, data: sealed() }));
    server.clock.time += DAY / 2;
    dataOf(await phone.post('/backup', { id: slow, part: 1, data: sealed() }));
    await purgeAfter(DAY / 2);
    const { backup_parts: parts, attempts } = await db.dump();
    expect(parts.map((part) => part.backup_id).sort()).toEqual([kept, slow, slow].sort());
    expect(attempts).toEqual([]);
  });
});
