// The fixtures are databases as a release left them, with what its API answered then. Add one for each release; never remake one.
const fs = require('node:fs');
const path = require('node:path');
const { Client } = require('pg');
const { connect, dataOf, newRow, signIn } = require('./client');
const { onEachDatabase, serve } = require('./harness');

const fixture = (name) => path.join(__dirname, 'fixtures', name);

const load = async (name, { dataDir, databaseUrl }) => {
  const released = require(fixture(`${name}.json`));
  if (dataDir) {
    fs.copyFileSync(fixture(`${name}.sqlite`), path.join(dataDir, 'planner.sqlite'));
    return released.sqlite;
  }
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(fs.readFileSync(fixture(`${name}.sql`), 'utf8')).finally(() => client.end());
  return released.postgres;
};

onEachDatabase((emptyPlace) => {
  test.each(['release-1', 'release-1.1', 'release-1.2'])('the database of %s opens, with its account, tokens, records and backups', async (name) => {
    const place = await emptyPlace();
    const { credentials, token, headers, position, rows, backups, parts, checkpoint, file } = await load(name, place);
    const { url } = await serve(place);

    const phone = connect(url, token, headers);
    expect(dataOf(await phone.pull(position))).toMatchObject({ epoch: position.epoch, rows });
    expect(dataOf(await phone.get('/backup'))).toEqual(backups);
    expect(dataOf(await phone.get(`/backup/${backups[0].id}?part=1`)).data).toBe(parts[1]);
    expect(dataOf(await phone.post('/auth/recovery/start', credentials)).recoveryWrappedKey).toBe(credentials.recoveryWrappedKey);
    const offered = dataOf(await phone.get('/sync/checkpoint')).checkpoint;
    expect(offered && { id: offered.id, ...dataOf(await phone.get(`/sync/checkpoint/${offered.id}`)) }).toEqual(checkpoint ?? null);

    const chunk = file && (await fetch(`${url}/files/${file.id}/0`, { headers: { ...headers, authorization: `Bearer ${token}` } }));
    expect(await chunk?.text()).toBe(file?.text);

    const undeclared = await signIn(url, credentials);
    const tablet = connect(url, undeclared.token, headers);
    const edit = newRow({ recordId: rows[0].recordId, baseVersion: rows[0].version });
    expect(dataOf(await tablet.push([edit], position)).head).toBeGreaterThan(rows.at(-1).version);

    const updated = connect(url, token, { 'planner-format': '2' });
    const before = await tablet.pullAll();
    await updated.backUp();
    expect(await updated.pullAll()).toEqual(before);
    expect(dataOf(await updated.get('/backup')).slice(1)).toEqual(backups);
    expect((await undeclared.pull()).code).toBe('update_needed');
  });
});
