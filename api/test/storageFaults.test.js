const { connect, dataOf, newRows, sealed, signUp } = require('./client');
const { MINUTE, inspect, onPostgres, serve, serveApart, temporaryFolder } = require('./harness');
const { CLI } = require('./process');

const DISK_FULL = { status: 507, code: 'disk_full', error: "The server's disk is full or cannot be written. Nothing was stored." };

test('SQLite with no room to write: a clear refusal, reads go on, and nothing acknowledged is lost', async () => {
  const place = { dataDir: temporaryFolder() };
  // A cap on the size of the process's files makes its writes fail as on a full disk, and needs no privileges.
  const cramped = await serveApart(place, { command: ['sh', '-c', 'ulimit -f 2048 && exec "$@"', 'sh', process.execPath, CLI] });
  const phone = await signUp(cramped.url);
  const { accepted } = dataOf(await phone.push(newRows(20)));

  const tooMany = newRows(200, 15000);
  expect(await phone.push(tooMany)).toMatchObject(DISK_FULL);
  await expect(phone.backUp([sealed(3e6)])).rejects.toThrow('507 disk_full');
  expect(await phone.pullAll()).toMatchObject(accepted.map(({ recordId }) => ({ recordId })));
  await cramped.kill();

  const withRoom = connect((await serveApart(place)).url, phone.token);
  expect(dataOf(await withRoom.get('/backup'))).toEqual([]);
  dataOf(await withRoom.push(tooMany));
  expect(await withRoom.pullAll()).toHaveLength(220);
});

onPostgres((emptyPlace) => {
  const start = async () => {
    const place = await emptyPlace();
    const server = await serve(place);
    const db = await inspect(place);
    const phone = await signUp(server.url);
    dataOf(await phone.push(newRows(2)));
    const run = (sql) => db.write((tx) => tx.run(sql));
    const onWrite = async (action) => {
      await run(`CREATE FUNCTION fault() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN ${action}; RETURN NULL; END'`);
      for (const table of ['heads', 'devices']) await run(`CREATE TRIGGER fault AFTER INSERT OR UPDATE ON ${table} EXECUTE FUNCTION fault()`);
    };
    return { server, phone, onWrite, mend: () => run('DROP FUNCTION fault CASCADE') };
  };

  test('its "disk full" gives a clear refusal, and reads go on', async () => {
    const { server, phone, onWrite } = await start();
    await onWrite('RAISE disk_full');
    server.clock.time += 60 * MINUTE;
    expect(await phone.push(newRows(2))).toMatchObject(DISK_FULL);
    expect(await phone.pullAll()).toHaveLength(2);
  });

  test('a connection lost in the middle of a push gives 503, and the server recovers by itself', async () => {
    const { phone, onWrite, mend } = await start();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await onWrite('PERFORM pg_terminate_backend(pg_backend_pid())');
    const rows = newRows(2);
    expect(await phone.push(rows)).toMatchObject({ status: 503, code: 'unavailable' });
    await mend();
    dataOf(await phone.push(rows));
    expect(await phone.pullAll()).toHaveLength(4);
    warn.mockRestore();
  });
});
