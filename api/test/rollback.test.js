const { connect, dataOf, newRows, signIn, signUp } = require('./client');
const { inspect, onEachDatabase, serve } = require('./harness');

const positionAfter = ({ epoch, head, serverTime }) => ({ epoch, known: head, since: serverTime });

const putBack = (db, copy) =>
  db.write(async (tx) => {
    for (const table of Object.keys(copy)) await tx.run(`DELETE FROM ${table}`);
    for (const table of ['users', 'devices', 'records', 'heads']) {
      for (const row of copy[table])
        await tx.run(`INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map((name) => `$${name}`)})`, row);
    }
  });

onEachDatabase((emptyPlace) => {
  let server, db, phone, tablet, atCopy, afterCopy;
  beforeAll(async () => {
    const place = await emptyPlace();
    server = await serve(place);
    db = await inspect(place);
  });

  // The tablet last synced when the copy was taken. The phone has pushed since, and those rows are lost.
  beforeEach(async () => {
    phone = await signUp(server.url);
    tablet = await signIn(server.url, phone.credentials);
    atCopy = positionAfter(dataOf(await phone.push(newRows(2))));
    const copy = await db.dump();
    server.clock.time += 1000;
    afterCopy = positionAfter(dataOf(await phone.push(newRows(1), atCopy)));
    await putBack(db, copy);
    server.clock.time += 1000;
  });

  test('a pull that knows a lost head draws one new epoch, which every device then sees', async () => {
    expect(dataOf(await tablet.pull(atCopy)).epoch).toBe(atCopy.epoch);
    const epochs = (await Promise.all([1, 2, 3].map(() => phone.pull(afterCopy)))).map((reply) => dataOf(reply).epoch);
    expect(epochs[0]).not.toBe(atCopy.epoch);
    expect([...epochs, dataOf(await tablet.pull(atCopy)).epoch]).toEqual(Array(4).fill(epochs[0]));
    expect(await phone.pullAll({ epoch: epochs[0], known: atCopy.known })).toHaveLength(2);
  });

  test('a push that knows a lost head stores nothing, and the new epoch stays', async () => {
    const refusal = await phone.push(newRows(1), afterCopy);
    expect(refusal).toMatchObject({ status: 409, code: 'epoch_changed', data: { head: atCopy.known } });
    expect(refusal.data.epoch).not.toBe(atCopy.epoch);
    expect(await tablet.push(newRows(1), atCopy)).toMatchObject({ code: 'epoch_changed', data: { epoch: refusal.data.epoch } });
    expect(await tablet.pullAll()).toHaveLength(2);
    expect((await phone.push(newRows(1), positionAfter(refusal.data))).ok).toBe(true);
  });

  test('the rollback is found even when the head has since passed the lost one', async () => {
    const { head, epoch } = dataOf(await tablet.push(newRows(5), atCopy));
    expect(head).toBeGreaterThan(afterCopy.known);
    expect(dataOf(await tablet.pull(atCopy)).epoch).toBe(epoch);
    expect(dataOf(await phone.pull(afterCopy)).epoch).not.toBe(epoch);
  });

  test('a token issued after the copy is unknown, not a deleted account', async () => {
    const copy = await db.dump();
    const { token } = await signIn(server.url, phone.credentials);
    await putBack(db, copy);
    expect(await connect(server.url, token).pull()).toMatchObject({ status: 401, code: 'unknown_token' });
  });
});
