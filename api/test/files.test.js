const { randomBytes, randomUUID } = require('node:crypto');
const { dataOf, newRow, sealed, signUp } = require('./client');
const { DAY, inspect, onEachDatabase, serve } = require('./harness');

const newFile = (...sizes) => ({ id: randomUUID(), pieces: sizes.map((size) => randomBytes(size)) });

const listing = (files, options) => newRow({ entity: 'attachment', files, ...options });

onEachDatabase((emptyPlace) => {
  let server, db, phone;
  beforeAll(async () => {
    const place = await emptyPlace();
    server = await serve(place, { limits: { filesBytes: 3e6, backupsKept: 2 } });
    db = await inspect(place);
  });
  beforeEach(async () => {
    phone = await signUp(server.url);
  });

  const call = (route, { token = phone.token, ...request } = {}) =>
    fetch(`${server.url}/files/${route}`, { ...request, headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' } });
  const declare = ({ id, pieces }) => phone.post('/files', { id, chunks: pieces.length, size: Buffer.concat(pieces).length });
  const send = async ({ id, pieces }, chunk, body = pieces[chunk]) => (await call(`${id}/${chunk}`, { method: 'POST', body })).json();
  const read = async ({ id }, chunk) => Buffer.from(await (await call(`${id}/${chunk}`)).arrayBuffer());
  const upload = async (file) => {
    await Promise.all(dataOf(await declare(file)).missing.map(async (chunk) => dataOf(await send(file, chunk))));
    return file;
  };
  const listed = async () => dataOf(await phone.get('/files')).ids;
  const rowsIn = (table) => db.all(`SELECT 1 FROM ${table} WHERE user_id = $userId`, phone);
  const listedAfter = async (time) => {
    server.clock.time += time;
    await server.purge();
    return listed();
  };

  test('an upload resumes in any order, and its chunks come back as they were first sent', async () => {
    const file = newFile(131112, 131112, 7);
    expect(dataOf(await declare(file))).toEqual({ missing: [0, 1, 2] });
    expect(dataOf(await send(file, 2))).toEqual({ complete: false });
    expect(await listed()).toEqual([]);
    expect(dataOf(await declare(file))).toEqual({ missing: [0, 1] });
    await upload(file);
    expect(dataOf(await send(file, 2, randomBytes(7)))).toEqual({ complete: true });
    expect(await listed()).toEqual([file.id]);
    for (const [chunk, piece] of file.pieces.entries()) expect((await read(file, chunk)).equals(piece)).toBe(true);
  });

  test('chunks in a row go in one request, all or none, and come back in one', async () => {
    const file = newFile(10, 10, 10, 4);
    const whole = Buffer.concat(file.pieces);
    dataOf(await declare(file));
    for (const [route, body] of [
      ['1?each=10', whole],
      ['0?each=10', whole.subarray(1)],
      ['0?each=1', whole],
      ['0?each=0', whole],
    ])
      expect(await send(file, route, body)).toMatchObject({ code: 'bad_request' });
    expect(dataOf(await declare(file))).toEqual({ missing: [0, 1, 2, 3] });
    dataOf(await send(file, 1));
    expect((await call(`${file.id}/1?count=2`)).status).toBe(404);
    expect(dataOf(await send(file, '0?each=10', whole))).toEqual({ complete: true });
    expect(await read(file, 2)).toEqual(file.pieces[2]);
    expect(await read(file, '1?count=3')).toEqual(whole.subarray(10));
    expect((await call(`${file.id}/0?count=9`)).status).toBe(400);
  });

  test('the list is left out for as long as its tag holds', async () => {
    await upload(newFile(900));
    const { tag, ...first } = dataOf(await phone.get('/files'));
    expect(first).toMatchObject({ bytes: 1000, limit: 3e6, ids: { length: 1 } });
    expect(dataOf(await phone.get(`/files?tag=${tag}`))).toEqual({ tag, bytes: 1000, limit: 3e6 });
    await upload(newFile(1));
    expect(dataOf(await phone.get(`/files?tag=${tag}`)).ids).toHaveLength(2);
  });

  test('a full account refuses a new file at once, and still finishes the last, and syncs', async () => {
    const begun = newFile(1e6, 1e6);
    dataOf(await declare(begun));
    expect(await declare(newFile(1e6))).toMatchObject({ status: 507, code: 'files_full', error: expect.stringContaining('3 MB') });
    await upload(begun);
    dataOf(await phone.push([newRow()]));
    expect(await listed()).toEqual([begun.id]);
  });

  test('what does not fit its declaration is refused, and changes nothing', async () => {
    const file = newFile(10, 10);
    expect(await send(file, 0)).toMatchObject({ code: 'not_found' });
    expect(await phone.post('/files', { id: file.id, chunks: 400, size: 52e6 })).toMatchObject({ code: 'too_large' });
    dataOf(await declare(file));
    expect(await declare({ ...file, pieces: [randomBytes(5)] })).toMatchObject({ code: 'bad_request' });
    expect(await send(file, 0, randomBytes(1e6 + 1))).toMatchObject({ code: 'too_large' });
    for (const [chunk, size] of [
      [2, 10],
      [-1, 10],
      [0, 0],
      [0, 20],
    ])
      expect(await send(file, chunk, randomBytes(size))).toMatchObject({ code: 'bad_request' });
    dataOf(await send(file, 0));
    expect(await send(file, 1, randomBytes(9))).toMatchObject({ code: 'bad_request' });
    expect(dataOf(await declare(file))).toEqual({ missing: [1] });
    expect(dataOf(await phone.push([listing(['order.pdf'])])).rejected).toMatchObject([{ code: 'bad_row' }]);
  });

  test('another account neither reads a file nor keeps it by listing it', async () => {
    const file = await upload(newFile(10));
    const other = await signUp(server.url);
    expect((await call(`${file.id}/0`, { token: other.token })).status).toBe(404);
    dataOf(await other.push([listing([file.id])]));
    await listedAfter(0);
    expect(await listedAfter(30 * DAY)).toEqual([]);
  });

  test('a file stays while its record or its tombstone does, and 30 days more', async () => {
    const file = await upload(newFile(...Array(20).fill(10)));
    const row = listing([file.id]);
    const { head } = dataOf(await phone.push([row]));
    await listedAfter(0);
    expect(await listedAfter(3650 * DAY)).toEqual([file.id]);
    // As a client that knows nothing of files deletes it.
    dataOf(await phone.push([newRow({ recordId: row.recordId, baseVersion: head, op: 'delete' })]));
    await listedAfter(0);
    expect(await listedAfter(90 * DAY)).toEqual([file.id]);
    expect(await listedAfter(30 * DAY - 1)).toEqual([file.id]);
    expect(await listedAfter(1)).toEqual([]);
    for (const table of ['files', 'file_chunks', 'record_files']) expect(await rowsIn(table)).toEqual([]);
  });

  test('being listed, however briefly, starts the 30 days again', async () => {
    const file = await upload(newFile(10));
    await listedAfter(0);
    await listedAfter(29 * DAY);
    const row = listing([file.id]);
    const { head } = dataOf(await phone.push([row]));
    dataOf(await phone.push([listing([], { recordId: row.recordId, baseVersion: head })]));
    expect(await listedAfter(DAY)).toEqual([file.id]);
    expect(await listedAfter(30 * DAY)).toEqual([]);
  });

  test('backups share one copy of a file, which outlasts the last of them by 30 days', async () => {
    const file = await upload(newFile(10));
    const backUp = async (files) => dataOf(await phone.post('/backup', { id: randomUUID(), part: 0, data: sealed(), summary: sealed(), files }));
    for (const files of [[file.id], [file.id, file.id], undefined]) await backUp(files);
    await listedAfter(0);
    expect(await listedAfter(365 * DAY)).toEqual([file.id]);
    expect(await rowsIn('file_chunks')).toHaveLength(1);
    await backUp();
    await listedAfter(0);
    expect(await listedAfter(30 * DAY)).toEqual([]);
  });
});
