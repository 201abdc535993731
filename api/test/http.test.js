const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { connect, dataOf, newRow, newRows, sealed, signUp } = require('./client');
const { serve, temporaryFolder } = require('./harness');

let server;
const FILES = ['index.html', 'sw.js', 'assets/index-4f2a.js', 'assets/sqlite3-9c1d.wasm'];

beforeAll(async () => {
  // A dot in the path, as under ~/.npm or ~/.nvm, must not hide the files.
  const webDir = path.join(temporaryFolder(), '.installed');
  fs.mkdirSync(path.join(webDir, 'assets'), { recursive: true });
  for (const file of FILES) fs.writeFileSync(path.join(webDir, file), file.repeat(500));
  server = await serve({ dataDir: temporaryFolder() }, { webDir });
});

test.each([
  ['/', 'text/html', 'no-cache'],
  ['/sw.js', 'text/javascript', 'no-cache'],
  ['/assets/index-4f2a.js', 'text/javascript', 'public, max-age=31536000, immutable'],
  ['/assets/sqlite3-9c1d.wasm', 'application/wasm', 'public, max-age=31536000, immutable'],
])('%s is served compressed as %s, with %s', async (route, type, caching) => {
  const response = await fetch(server.url + route, { headers: { 'accept-encoding': 'gzip' } });
  await response.text();
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': expect.stringContaining(type),
    'cache-control': caching,
    'content-encoding': 'gzip',
  });
});

test('the page may run WebAssembly but no inline script, and works over plain HTTP', async () => {
  const policy = (await fetch(server.url, { method: 'HEAD' })).headers.get('content-security-policy').split(';');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test.each([
  ['/assets/gone-0000.js', 404],
  ['/auth/nothing', 404],
  ['/assets/..%2f..%2fpackage.json', 404],
])('%s is refused in the API’s own shape', async (route, status) => {
  expect(await connect(server.url).get(route)).toMatchObject({ status, ok: false, code: 'not_found' });
});

test('a page on another origin may call the API, unless the operator lists the origins', async () => {
  const preflight = async ({ url }, origin) => {
    const headers = { origin, 'access-control-request-method': 'DELETE', 'access-control-request-headers': 'authorization' };
    return Object.fromEntries((await fetch(`${url}/account`, { method: 'OPTIONS', headers })).headers);
  };
  expect(await preflight(server, 'https://a.example')).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
  });
  expect((await connect(server.url, undefined, { origin: 'https://a.example' }).pull()).headers.get('access-control-allow-origin')).toBe('*');

  const strict = await serve({ dataDir: temporaryFolder() }, { allowedOrigins: ['https://a.example'] });
  expect(await preflight(strict, 'https://a.example')).toHaveProperty('access-control-allow-origin', 'https://a.example');
  expect(await preflight(strict, 'https://b.example')).not.toHaveProperty('access-control-allow-origin');
});

test('with headers, an idle sync moves under 1 kB, and an edit from one device to another under 4 kB', async () => {
  const phone = await signUp(server.url);
  await phone.backUp();
  const { epoch, head } = dataOf(await phone.push(newRows(200)));
  const position = { epoch, known: head, since: head };
  const bytesOf = async (method, route, body) => {
    const headers = { authorization: `Bearer ${phone.token}`, accept: 'application/json', 'content-type': 'application/json' };
    const request = http.request(server.url + route, { method, headers, agent: new http.Agent({ keepAlive: true }) });
    const [response] = await once(request.end(JSON.stringify(body)), 'response');
    expect(response.statusCode).toBe(200);
    await once(response.resume(), 'end');
    return request.socket.bytesRead + request.socket.bytesWritten;
  };
  const pull = () => bytesOf('GET', `/sync/pull?${new URLSearchParams(position)}`);

  expect(await pull()).toBeLessThan(800);
  expect((await bytesOf('POST', '/sync/push', { ...position, rows: [newRow({ data: sealed(600) })] })) + (await pull())).toBeLessThan(4000);
});

test.each([
  ['nested', `${'['.repeat(3.9e6)}${']'.repeat(3.9e6)}`],
  ['flat', `[${'0,'.repeat(3.9e6)}0]`],
])('megabytes of %s values are refused unread', async (_, row) => {
  const phone = await signUp(server.url);
  expect(await phone.post('/sync/push', `{"rows":[${row}]}`)).toMatchObject({ status: 400, error: 'The body holds or nests over 20000 values.' });
});

test('a large page of records travels compressed', async () => {
  const phone = await signUp(server.url);
  dataOf(await phone.push(newRows(50, 300)));
  expect((await phone.pull()).headers.get('content-encoding')).toBe('gzip');
});
