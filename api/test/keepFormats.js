const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { startPostgres } = require('../../scripts/helpers/postgres');
const { startServer } = require('../src');
const { connect, dataOf, newRow, sealed, signUp } = require('./client');

/** Gives an account one of everything, and returns what the API then answers. */
const fill = async (place) => {
  const server = await startServer({ ...place, port: 0, bcryptCost: 4, now: () => Date.UTC(2031, 2, 3) });
  const { credentials, token } = await signUp(server.url);
  const headers = { 'planner-format': '2' };
  const phone = connect(server.url, token, headers);

  const file = { id: randomUUID(), text: sealed() };
  dataOf(await phone.post('/files', { id: file.id, chunks: 1, size: file.text.length }));
  const asBytes = { ...headers, authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' };
  await fetch(`${server.url}/files/${file.id}/0`, { method: 'POST', headers: asBytes, body: file.text });

  const { epoch, head } = dataOf(await phone.push([newRow(), newRow({ entity: 'attachment', files: [file.id] }), newRow({ op: 'delete' })]));
  const checkpoint = { id: randomUUID(), data: sealed() };
  dataOf(await phone.post('/sync/checkpoint', { ...checkpoint, epoch, through: head, live: 2, part: 0, last: true }));
  const parts = [sealed(), sealed()];
  await phone.backUp(parts);

  const [rows, backups] = [await phone.pullAll(), dataOf(await phone.get('/backup'))];
  await server.close();
  return { credentials, token, headers, position: { epoch, known: head }, rows, backups, parts, checkpoint, file };
};

/** Writes the fixtures `name` for releasedDatabases.test.js. One that exists is never written to. */
const keepFormats = async (name) => {
  const keep = (ending, content) => fs.writeFileSync(path.join(__dirname, 'fixtures', `${name}.${ending}`), content, { flag: 'wx' });
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-release-'));
  const { url, stop } = await startPostgres();
  keep('json', JSON.stringify({ sqlite: await fill({ dataDir }), postgres: await fill({ databaseUrl: url }) }, null, 2));
  keep('sqlite', fs.readFileSync(path.join(dataDir, 'planner.sqlite')));
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', url], { encoding: 'utf8' });
  keep('sql', dump.replace(/^(--.*|SET .*|SELECT pg_catalog\.set_config.*|\\.*|)\n/gm, ''));
  stop();
  fs.rmSync(dataDir, { recursive: true });
};

module.exports = { keepFormats };
