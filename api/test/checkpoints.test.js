const { randomUUID } = require('node:crypto');
const { dataOf, newRow, newRows, sealed, signUp } = require('./client');
const { DAY, inspect, onEachDatabase, serve } = require('./harness');

const ROUTE = '/sync/checkpoint';

onEachDatabase((emptyPlace) => {
  let server, db, phone, first;
  beforeAll(async () => {
    const place = await emptyPlace();
    server = await serve(place, { limits: { backupBytes: 1000 } });
    db = await inspect(place);
  });
  beforeEach(async () => {
    phone = await signUp(server.url);
    const { epoch, head } = dataOf(await phone.push([...newRows(3), newRow({ op: 'delete' })]));
    first = { id: randomUUID(), epoch, through: head, live: 3, part: 0, data: sealed() };
  });
  const offered = async () => dataOf(await phone.get(ROUTE));

  test('a checkpoint is offered once complete, with how far behind it is, and then replaces the one before', async () => {
    dataOf(await phone.post(ROUTE, first));
    dataOf(await phone.post(ROUTE, first));
    const { head } = dataOf(await phone.push(newRows(2)));
    expect(await offered()).toMatchObject({ checkpoint: null, behind: 0 });
    expect((await phone.get(`${ROUTE}/${first.id}`)).status).toBe(404);
    dataOf(await phone.post(ROUTE, { ...first, part: 1, data: sealed(), last: true }));
    expect(await offered()).toMatchObject({ head, checkpoint: { id: first.id, through: first.through, parts: 2 }, behind: 2 });
    expect((await (await signUp(server.url)).get(`${ROUTE}/${first.id}`)).status).toBe(404);

    const second = { ...first, id: randomUUID(), through: head, live: 5 };
    dataOf(await phone.post(ROUTE, second));
    expect(dataOf(await phone.get(`${ROUTE}/${first.id}?part=0`))).toEqual({ data: first.data });
    dataOf(await phone.post(ROUTE, { ...second, part: 1, last: true }));
    expect((await offered()).checkpoint.id).toBe(second.id);
    expect((await phone.get(`${ROUTE}/${first.id}`)).status).toBe(404);
  });

  test.each([{ live: 2 }, { live: 4 }, { through: 1 }, { epoch: 'another' }, { part: 1 }])('one that starts with %j is refused', async (wrong) => {
    expect(await phone.post(ROUTE, { ...first, ...wrong })).toMatchObject({ status: 409, code: 'checkpoint_refused' });
  });

  test('a later upload ends an unfinished one, and a gap or too much is refused', async () => {
    const rival = { ...first, id: randomUUID() };
    for (const body of [first, rival]) dataOf(await phone.post(ROUTE, body));
    expect((await phone.post(ROUTE, { ...first, part: 1 })).code).toBe('checkpoint_refused');
    expect((await phone.post(ROUTE, { ...rival, part: 2 })).code).toBe('checkpoint_refused');
    expect((await phone.post(ROUTE, { ...rival, part: 1, data: sealed(1000) })).status).toBe(413);
  });

  test('it goes with the purge of a later deletion, whose record it may hold, and a push that missed that purge is refused', async () => {
    dataOf(await phone.post(ROUTE, { ...first, last: true }));
    dataOf(await phone.push([newRow({ op: 'delete' })]));
    server.clock.time += 91 * DAY;
    await server.purge();
    expect((await offered()).checkpoint).toBeNull();
    expect(await db.all('SELECT part FROM checkpoint_parts WHERE user_id = $userId', phone)).toEqual([]);

    const position = { epoch: first.epoch, known: first.through, since: first.through };
    expect(await phone.push(newRows(1), position)).toMatchObject({ status: 409, code: 'purged' });
    expect(await phone.pullAll()).toHaveLength(3);
  });

  test('a pull can leave out the live rows that a checkpoint holds', async () => {
    const [later] = dataOf(await phone.push(newRows(1))).accepted;
    expect(await phone.pullAll({ liveAfter: first.through, limit: 1 })).toMatchObject([{ op: 'delete' }, { recordId: later.recordId }]);
  });

  test('a pull can ask for a page of few bytes, and gets at least one row', async () => {
    expect(dataOf(await phone.pull({ bytes: 1 }))).toMatchObject({ more: true, rows: [{}] });
  });
});
