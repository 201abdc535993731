// A throwaway PostgreSQL cluster on loopback, for tests and benchmarks. As a command, it runs another with TEST_DATABASE_URL set:
//   node scripts/helpers/postgres.js npm test
const { execFileSync, spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { Client } = require('pg');

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
const findPostgres = () => {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [...process.env.PATH.split(path.delimiter), ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'))];
  return folders.find((folder) => fs.existsSync(path.join(folder, 'initdb')));
};

const freePort = async () => {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

// PostgreSQL refuses to run as root.
const unprivilegedUser = () => {
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
};

/** Gives `{ url, stop }`. Settings are PostgreSQL's defaults, durable commits included. `stop` also deletes the cluster. */
const startPostgres = async () => {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: no initdb was found.');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-postgres-'));
  const user = unprivilegedUser();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) => execFileSync(path.join(programs, program), ['--pgdata=data', ...args], { ...user, cwd: folder, stdio: 'pipe' });

  const password = randomBytes(16).toString('hex');
  fs.writeFileSync(path.join(folder, 'password'), password);
  run('initdb', '--username=planner', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  run('pg_ctl', 'start', '--wait', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ''`);

  const stop = () => {
    process.off('exit', stop);
    run('pg_ctl', 'stop', '--mode=immediate');
    fs.rmSync(folder, { recursive: true });
  };
  process.on('exit', stop);
  return { url: `postgres://planner:${password}@127.0.0.1:${port}/postgres`, stop };
};

/** Makes an empty database beside the one at `serverUrl`, and gives `{ url, drop }`. */
const createDatabase = async (serverUrl) => {
  const name = `planner_${randomBytes(8).toString('hex')}`;
  const execute = async (sql) => {
    const client = new Client(serverUrl);
    await client.connect();
    await client.query(sql).finally(() => client.end());
  };
  await execute(`CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => execute(`DROP DATABASE ${name} WITH (FORCE)`) };
};

const runBeside = async ([command, ...args]) => {
  const { url } = await startPostgres();
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: url } });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
};

if (require.main === module) runBeside(process.argv.slice(2));

module.exports = { createDatabase, freePort, startPostgres };
