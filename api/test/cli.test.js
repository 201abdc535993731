const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { version } = require('../../package.json');
const { connect, dataOf, newCredentials } = require('./client');
const { inspect, serve, serveApart, temporaryFolder } = require('./harness');
const { CLI, isolated } = require('./process');

const run = (args, env) =>
  spawnSync(process.execPath, [CLI, ...args], { ...isolated({ PORT: 0, DATA_DIR: temporaryFolder(), ...env }), encoding: 'utf8', timeout: 60000 });

const expectOneLine = ({ status, stdout, stderr }, line) => {
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(line)]);
};

test('--version and --help', () => {
  expect(run(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(run(['--help'])).toMatchObject({ status: 0, stdout: expect.stringMatching(/^Usage: legal-case-planner.*PORT.*DATABASE_URL/s) });
});

test('by default it listens on loopback and keeps its data in the home folder, for its owner alone', async () => {
  const home = temporaryFolder();
  const server = await serveApart({}, { env: { HOME: home, SIGNUPS_OPEN: 'false' } });
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(dataOf(await connect(server.url).get('/health'))).toEqual({ version, signUpsOpen: false });
  expect((await connect(server.url).post('/auth/signup', newCredentials())).code).toBe('signups_closed');
  expect(fs.statSync(path.join(home, '.legal-case-planner/planner.sqlite')).mode.toString(8)).toBe('100600');
});

test('a taken port', async () => {
  const { port } = new URL((await serve({ dataDir: temporaryFolder() })).url);
  expectOneLine(run([], { PORT: port }), `^Cannot listen on 127.0.0.1 port ${port}: another program is using it`);
});

test('a data folder that cannot be written', () => {
  const file = path.join(temporaryFolder(), 'file');
  fs.writeFileSync(file, '');
  expectOneLine(run([], { DATA_DIR: path.join(file, 'data') }), /^Cannot use the data folder .*DATA_DIR.*not a directory/);
});

test('a damaged database, which is left as it is', () => {
  const [folder, text] = [temporaryFolder(), 'Not a database. '.repeat(100)];
  fs.writeFileSync(path.join(folder, 'planner.sqlite'), text);
  expectOneLine(run([], { DATA_DIR: folder }), /^Cannot use the data folder .*not a database/);
  expect(fs.readFileSync(path.join(folder, 'planner.sqlite'), 'utf8')).toBe(text);
});

test('a database of a newer release', async () => {
  const dataDir = temporaryFolder();
  await (await inspect({ dataDir })).write((tx) => tx.run("INSERT INTO migrations VALUES ('999-later')"));
  expectOneLine(run([], { DATA_DIR: dataDir }), /written by a newer release/);
});

test('an unreachable database, without its password', async () => {
  const gone = await serve({ dataDir: temporaryFolder() });
  await gone.close();
  const result = run([], { DATABASE_URL: `postgres://planner:hunter2@${new URL(gone.url).host}/planner` });
  expectOneLine(result, /^Cannot use the database in DATABASE_URL: .*ECONNREFUSED/);
  expect(result.stderr).not.toContain('hunter2');
});

test.each([
  [[], { PORT: 'eighty' }, /^PORT must be a whole number from 0 to 65535\.$/],
  [[], { DATABASE_URL: 'planner.db' }, /^DATABASE_URL must look like postgres:/],
  [[], { DATABASE_URL: 'postgres://planner:hunter#2@localhost/planner' }, /^DATABASE_URL .* percent-encoded\.$/],
  [[], { SIGNUPS_OPEN: 'perhaps' }, /^SIGNUPS_OPEN must be true or false/],
  [[], { ALLOWED_ORIGINS: 'example.org' }, /^ALLOWED_ORIGINS must list addresses/],
  [['--serve'], {}, /--serve.*--help/],
])('a wrong setting: %j %j', (args, env, line) => expectOneLine(run(args, env), line));
