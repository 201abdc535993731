const { dataOf, newRow, newRows, sealed, signIn, signUp } = require('./client');
const { onEachDatabase, serve } = require('./harness');

const idsOf = (rows) => rows.map(({ recordId }) => recordId);

onEachDatabase((emptyPlace) => {
  let place, server, phone, tablet;
  beforeAll(async () => {
    place = await emptyPlace();
    server = await serve(place);
  });
  beforeEach(async () => {
    phone = await signUp(server.url);
    tablet = await signIn(server.url, phone.credentials);
  });

  test('what one device pushes, another pulls, in order and unchanged', async () => {
    const { time } = server.clock;
    const rows = [newRow({ seq: 7, data: 'a+b/c0==' }), newRow({ seq: 9, recordId: '0042', entity: 'later.kind', op: 'delete', data: '1234' })];
    const state = { epoch: expect.any(String), head: time + 1, purgedThrough: 0, serverTime: time + 1, now: time, lastBackupAt: null };
    expect(dataOf(await phone.push(rows, { epoch: null, known: null, since: null }))).toEqual({
      ...state,
      accepted: [
        { seq: 7, recordId: rows[0].recordId, version: time },
        { seq: 9, recordId: '0042', version: time + 1 },
      ],
      rejected: [],
    });
    expect(dataOf(await tablet.pull())).toEqual({
      ...state,
      more: false,
      rows: [
        { entity: 'hearing', recordId: rows[0].recordId, op: 'upsert', version: time, data: 'a+b/c0==' },
        { entity: 'later.kind', recordId: '0042', op: 'delete', version: time + 1, data: '1234' },
      ],
    });
  });

  test('an edit replaces the record, and versions rise when the clock goes back', async () => {
    const row = newRow();
    const { head } = dataOf(await phone.push([row]));
    server.clock.time -= 5000;
    const edit = newRow({ recordId: row.recordId, baseVersion: head });
    const added = newRow();
    dataOf(await phone.push([edit, added]));
    expect(await tablet.pullAll()).toMatchObject([
      { recordId: row.recordId, version: head + 1, data: edit.payload.data },
      { recordId: added.recordId, version: head + 2 },
    ]);
  });

  test('one stale row refuses the whole push and is named, so a replay changes nothing', async () => {
    const row = newRow();
    const { head } = dataOf(await phone.push([row]));
    const before = await tablet.pullAll();
    const refusal = { status: 409, code: 'stale', data: { head, stale: [{ recordId: row.recordId, version: head }] } };
    expect(await phone.push([row])).toMatchObject(refusal);
    expect(await tablet.push([newRow(), newRow({ recordId: row.recordId, baseVersion: head - 1 })])).toMatchObject(refusal);
    expect(await tablet.pullAll()).toEqual(before);
  });

  test('of edits that race from one version, exactly one is stored', async () => {
    const { recordId } = newRow();
    const edits = Array.from({ length: 8 }, () => newRow({ recordId }));
    const replies = await Promise.all(edits.map((edit) => phone.push([edit])));
    expect(replies.filter(({ code }) => code === 'stale')).toHaveLength(7);
    expect(await tablet.pullAll()).toMatchObject([{ data: edits[replies.findIndex(({ ok }) => ok)].payload.data }]);
  });

  test('bad rows are rejected alone, each with its reason', async () => {
    const good = newRow();
    const rows = [
      newRow({ seq: 2, op: 'merge' }),
      null,
      good,
      newRow({ seq: 3, recordId: good.recordId }),
      newRow({ seq: 4, data: 'a'.repeat(2e6 + 1) }),
      newRow({ seq: 5, data: 'not,base64' }),
      newRow({ seq: 6, recordId: 'a,b' }),
    ];
    const { accepted, rejected } = dataOf(await phone.push(rows));
    expect(idsOf(accepted)).toEqual([good.recordId]);
    expect(rejected).toMatchObject([
      { index: 0, seq: 2, recordId: rows[0].recordId, code: 'bad_row', error: expect.stringMatching(/^op: /) },
      { index: 1, seq: null, recordId: null, code: 'bad_row' },
      { index: 3, code: 'duplicate_row' },
      { index: 4, code: 'row_too_large', error: 'The record is over 2 MB.' },
      { index: 5, code: 'bad_row', error: 'payload.data: must be base64' },
      { index: 6, code: 'bad_row' },
    ]);
    expect(await tablet.pullAll()).toMatchObject([{ data: good.payload.data }]);
    expect(dataOf(await phone.push([null])).head).toBe(accepted[0].version);
  });

  test('a device is spared its own rows only while it has missed nobody else’s', async () => {
    let since = 0;
    for (let batch = 0; batch < 3; batch++) since = dataOf(await phone.push(newRows(200), { since })).serverTime;
    expect(dataOf(await phone.pull({ since })).rows).toEqual([]);

    const [theirs, mine] = newRows(2);
    dataOf(await tablet.push([theirs]));
    expect(dataOf(await phone.push([mine], { since })).serverTime).toBe(since);
    expect(idsOf(dataOf(await phone.pull({ since })).rows)).toEqual(idsOf([theirs, mine]));
    expect(await phone.pullAll()).toHaveLength(602);
  });

  test('pages cover every row once, and a row edited between pages comes again', async () => {
    const rows = newRows(6);
    const { accepted } = dataOf(await phone.push(rows));
    const first = dataOf(await tablet.pull({ limit: 4 }));
    expect(first).toMatchObject({ more: true, serverTime: accepted[3].version, rows: { length: 4 } });
    const { head } = dataOf(await phone.push([0, 4].map((at) => newRow({ recordId: rows[at].recordId, baseVersion: accepted[at].version }))));
    const last = dataOf(await tablet.pull({ limit: 3, since: first.serverTime }));
    expect(last).toMatchObject({ more: false, serverTime: head });
    expect(idsOf(last.rows)).toEqual(idsOf([rows[5], rows[0], rows[4]]));
  });

  test('a page ends once it passes its size, and one row larger than a page still travels', async () => {
    const small = await serve(place, { limits: { pullBytes: 10000 } });
    const device = await signUp(small.url);
    dataOf(await device.push([...newRows(4, 3000), ...newRows(2, 30000)]));
    const lengths = [];
    for (let page = { more: true, serverTime: 0 }; page.more; lengths.push(page.rows.length))
      page = dataOf(await device.pull({ since: page.serverTime }));
    expect(lengths).toEqual([3, 2, 1]);
  });

  test('a full account refuses growth, and takes edits that free room', async () => {
    const device = await signUp((await serve(place, { limits: { accountBytes: 10000 } })).url);
    const large = newRow({ data: sealed(6000) });
    const { head } = dataOf(await device.push([large]));
    const more = newRows(1, 3000);
    expect(await device.push(more)).toMatchObject({ status: 507, code: 'account_full', error: "This account's 0.01 MB of storage is full." });
    dataOf(await device.push([newRow({ recordId: large.recordId, baseVersion: head })]));
    expect((await device.push(more)).ok).toBe(true);
  });

  test.each([
    ['201 rows', { rows: newRows(201) }, 400, /^rows: /],
    ['no rows', {}, 400, /^rows: /],
    ['a cursor that is no number', { rows: [], since: 'yesterday' }, 400, /^since: /],
    ['cut JSON', '{"rows": [', 400, /not valid JSON/],
    ['no body', undefined, 400, /Send a JSON body/],
    ['more than 8 MB', { rows: Array(5).fill(newRow({ data: 'a'.repeat(1.7e6) })) }, 413, /over 8 MB/],
  ])('a push of %s is refused', async (_, body, status, error) => {
    expect(await phone.post('/sync/push', body)).toMatchObject({ status, ok: false, error: expect.stringMatching(error) });
    expect(await tablet.pullAll()).toEqual([]);
  });

  test('a deeply nested row is one bad row', async () => {
    const reply = await phone.post('/sync/push', `{"rows":[{"seq":${'['.repeat(5000)}${']'.repeat(5000)}}]}`);
    expect(dataOf(reply).rejected).toMatchObject([{ seq: null, code: 'bad_row' }]);
  });

  test.each(['since=-1', 'since=2031-03-03', 'since=1e30', 'known=1.5', 'limit=0'])('a pull with %s is refused', async (query) => {
    expect(await phone.pull(query)).toMatchObject({ status: 400, error: expect.stringMatching(`^${query.split('=')[0]}: `) });
  });
});
