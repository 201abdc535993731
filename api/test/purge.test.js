const { randomUUID } = require('node:crypto');
const { beginRun } = require('../src/models/heads');
const users = require('../src/models/users');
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

  test('the unattended purge erases nothing on a clock that leaps a year, and all the same follows real time', async () => {
    const { head } = dataOf(await phone.push([newRow({ op: 'delete' })]));
    const purgedAfter = async (time) => {
      server.clock.time += time;
      await server.purgeWarily();
      return dataOf(await phone.pull()).purgedThrough;
    };
    for (const leap of [365 * DAY, -365 * DAY, 365 * DAY, DAY / 24, -365 * DAY]) expect(await purgedAfter(leap)).toBe(0);
    await db.write((tx) => tx.run('UPDATE server SET clock = $clock', { clock: server.clock.time + 90 * DAY - DAY / 24 }));
    expect(await purgedAfter(90 * DAY)).toBe(head);
  });

  test('old heads fold into a row for each run of the server, and a head from a lost history is still told from them', async () => {
    const pushes = async () => {
      const replies = [];
      for (let count = 0; count < 4; count++, server.clock.time += 1000) replies.push(dataOf(await phone.push(newRows(1))));
      return replies;
    };
    const before = await pushes();
    await db.write(beginRun);
    const after = await pushes();
    await purgeAfter(90 * DAY);
    expect(await db.all('SELECT head FROM heads WHERE user_id = $userId', phone)).toHaveLength(2);

    const [{ epoch }] = before;
    for (const { head } of [...before, ...after]) expect(dataOf(await phone.pull({ epoch, known: head })).epoch).toBe(epoch);
    expect(dataOf(await phone.pull({ epoch, known: before[3].head + 1 })).epoch).not.toBe(epoch);
  });

  test('an erasure that was cut is finished, and meanwhile the account is deleted and its address free', async () => {
    dataOf(await phone.push(newRows(3)));
    await db.write((tx) => users.close(tx, phone.userId));
    expect((await phone.pull()).code).toBe('account_deleted');
    await signUp(server.url, phone.credentials);
    await purgeAfter(0);
    expect(JSON.stringify(await db.dump())).not.toContain(phone.userId);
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
