const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const { setTimeout: pause } = require('node:timers/promises');
const { DatabaseSync } = require('@photostructure/sqlite');
const { connect, dataOf, newRow, newRows, sealed, signUp } = require('./client');
const { inspect, onEachDatabase, serveApart } = require('./harness');

const waitUntil = async (condition) => {
  while (!(await condition())) await pause(20);
};

/**
 * Makes every write to `table` hang inside its transaction. Gives a wait for one to get there, and a way to undo it.
 * SQLite shows nobody its uncommitted work, so there the wait ends when the file is found locked twice running.
 */
const stallWritesTo = async (place, table, event) => {
  const db = await inspect(place);
  const run = (sql) => db.write((tx) => tx.run(sql));
  if (place.databaseUrl) {
    await run(`CREATE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(600); RETURN NULL; END'`);
    await run(`CREATE TRIGGER stall AFTER ${event} ON ${table} EXECUTE FUNCTION stall()`);
    const sleeper = "FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'";
    const release = async () => {
      await db.all(`SELECT pg_terminate_backend(pid) ${sleeper}`);
      await run('DROP FUNCTION stall CASCADE');
    };
    return { reached: () => waitUntil(() => db.one(`SELECT 1 ${sleeper}`)), release };
  }
  await run('CREATE VIEW endless AS WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers) SELECT n FROM numbers');
  await run(`CREATE TRIGGER stall AFTER ${event} ON ${table} BEGIN SELECT MAX(n) FROM endless; END`);
  const probe = new DatabaseSync(path.join(place.dataDir, 'planner.sqlite'), { timeout: 100 });
  const isLocked = () => {
    try {
      probe.exec('BEGIN IMMEDIATE; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  };
  return { reached: () => waitUntil(() => isLocked() && isLocked()).then(() => probe.close()), release: () => run('DROP TRIGGER stall') };
};

/** Kills the server in the middle of the request's transaction, and gives the device connected to a new one. */
const killDuring = async ({ place, server, device }, [table, event], request) => {
  const stall = await stallWritesTo(place, table, event);
  const outcome = request().catch(() => 'cut');
  await stall.reached();
  await server.kill();
  expect(await outcome).toBe('cut');
  await stall.release();
  return connect((await serveApart(place)).url, device.token);
};

onEachDatabase((emptyPlace) => {
  const start = async () => {
    const place = await emptyPlace();
    const server = await serveApart(place);
    return { place, server, device: await signUp(server.url) };
  };

  test('processes that start together issue versions in commit order, so a device that follows along misses nothing', async () => {
    const place = await emptyPlace();
    const servers = await Promise.all([serveApart(place), serveApart(place)]);
    const { token } = await signUp(servers[0].url);
    const devices = [0, 1, 0, 1].map((index) => connect(servers[index].url, token));

    const acknowledged = [];
    let writing = true;
    const write = async (device) => {
      for (let turn = 0; turn < 15; turn++) acknowledged.push(...dataOf(await device.push(newRows(1 + ((turn * 37) % 60)))).accepted);
    };
    const written = Promise.all(devices.map(write)).finally(() => (writing = false));
    const followed = [];
    for (let since = 0, turn = 0, finished = false; !finished; turn++) {
      const wasWriting = writing;
      const page = dataOf(await devices[turn % 2].pull({ since, limit: 100 }));
      followed.push(...page.rows);
      since = page.serverTime;
      finished = !wasWriting && !page.more;
    }
    await written;

    const stamps = (rows) => rows.map(({ version, recordId }) => `${version} ${recordId}`);
    expect(new Set(acknowledged.map(({ version }) => version)).size).toBe(acknowledged.length);
    expect(stamps(followed)).toEqual(stamps(acknowledged).sort());
  });

  test('killed in the middle of a push: what was acknowledged stays, and nothing of the rest', async () => {
    const setting = await start();
    const { accepted, epoch, head } = dataOf(await setting.device.push(newRows(200)));
    const before = await setting.device.pullAll();
    const rows = [newRow({ recordId: accepted[0].recordId, baseVersion: accepted[0].version }), ...newRows(199)];

    const device = await killDuring(setting, ['heads', 'INSERT'], () => setting.device.push(rows));
    expect(dataOf(await device.pull({ epoch, known: head }))).toMatchObject({ epoch, head, rows: before });
    expect(dataOf(await device.push(rows, { epoch, known: head })).accepted).toHaveLength(200);
  });

  test('killed while completing the eleventh backup: the ten are whole, and the upload can be finished', async () => {
    const setting = await start();
    const oldestData = sealed();
    const oldest = await setting.device.backUp([oldestData]);
    for (let count = 1; count < 10; count++) await setting.device.backUp();
    const before = dataOf(await setting.device.get('/backup'));
    const id = randomUUID();
    dataOf(await setting.device.post('/backup', { id, part: 0, data: sealed() }));
    const lastPart = { id, part: 1, data: sealed(), summary: sealed() };

    const device = await killDuring(setting, ['backups', 'DELETE'], () => setting.device.post('/backup', lastPart));
    expect(dataOf(await device.get('/backup'))).toEqual(before);
    expect(dataOf(await device.get(`/backup/${oldest}`)).data).toBe(oldestData);
    expect(dataOf(await device.post('/backup', lastPart)).complete).toBe(true);
  });

  test('asked to stop, it finishes the request under way and then exits cleanly', async () => {
    const { server, device } = await start();
    const headers = { authorization: `Bearer ${device.token}`, 'content-type': 'application/json', expect: '100-continue' };
    const request = http.request(`${server.url}/sync/push`, { method: 'POST', headers });
    await once(request, 'continue');
    const exitCode = server.close();
    await waitUntil(() =>
      device.get('/health').then(
        () => false,
        () => true
      )
    );
    const [response] = await once(request.end(JSON.stringify({ rows: newRows(3) })), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});
