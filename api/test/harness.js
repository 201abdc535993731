const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { createDatabase } = require('../../scripts/helpers/postgres');
const { startServer } = require('../src');
const { openDatabase } = require('../src/db');
const { startProcess } = require('./process');

const { TEST_DATABASE_URL } = process.env;
const MINUTE = 60 * 1000;
const DAY = 24 * 60 * MINUTE;

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

const temporaryFolder = () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-api-'));
  cleanUps.push(() => fs.rmSync(folder, { recursive: true }));
  return folder;
};

/** Server options that name an empty database. */
const emptyPlace = {
  SQLite: async () => ({ dataDir: temporaryFolder() }),
  PostgreSQL: async () => {
    const { url, drop } = await createDatabase(TEST_DATABASE_URL);
    cleanUps.push(drop);
    return { databaseUrl: url };
  },
};

const kept = (running) => {
  cleanUps.push(running.close);
  return running;
};

/** The API in this process, on a clock that moves only when the test sets `server.clock.time`. */
const serve = async (place, { limits, ...options } = {}) => {
  const clock = { time: Date.UTC(2031, 2, 3) };
  const server = await startServer({
    ...place,
    port: 0,
    bcryptCost: 4,
    now: () => clock.time,
    ...options,
    limits: { attemptsPerAddress: 1e6, ...limits },
  });
  return kept({ ...server, clock });
};

/** The API as the command runs it, in a process of its own. */
const serveApart = async (place, options) => kept(await startProcess(place, options));

/** A connection of the test's own, to see what is really stored. */
const inspect = async (place) => {
  const db = kept(await openDatabase(place));
  const listTables = place.databaseUrl
    ? "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'"
    : "SELECT name FROM sqlite_master WHERE type = 'table'";
  const dump = async () => {
    const tables = {};
    for (const { name } of await db.all(listTables))
      if (!['migrations', 'server'].includes(name)) tables[name] = await db.all(`SELECT * FROM ${name}`);
    return tables;
  };
  return { ...db, dump };
};

/** Runs a suite on SQLite, and on PostgreSQL when TEST_DATABASE_URL is set. `suite` gets a function that makes an empty database. */
const onEachDatabase = (suite) => {
  describe('on SQLite', () => suite(emptyPlace.SQLite));
  onPostgres(suite);
};

const onPostgres = (suite) =>
  (TEST_DATABASE_URL ? describe : describe.skip)('on PostgreSQL (needs TEST_DATABASE_URL)', () => suite(emptyPlace.PostgreSQL));

module.exports = { DAY, MINUTE, inspect, onEachDatabase, onPostgres, serve, serveApart, temporaryFolder };
