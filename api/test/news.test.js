const { setTimeout: pause } = require('node:timers/promises');
const { dataOf, newPassword, newRows, signIn, signUp } = require('./client');
const { inspect, onEachDatabase, onPostgres, serve } = require('./harness');

// Longer than any test may run, so that only news ends a wait.
const ENDLESS = { limits: { newsWaitMs: 600000 } };

const isAnswered = (request) => Promise.race([request.then(() => true), pause(150, false)]);

/** Gives `{ reply }` once the request has been left waiting. */
const waiting = async (device, head = 0) => {
  const reply = device.get(`/sync/news?head=${head}`);
  expect(await isAnswered(reply)).toBe(false);
  return { reply };
};

onEachDatabase((emptyPlace) => {
  let place, server, phone, tablet;
  beforeAll(async () => {
    place = await emptyPlace();
    server = await serve(place, ENDLESS);
  });
  beforeEach(async () => {
    phone = await signUp(server.url);
    tablet = await signIn(server.url, phone.credentials);
  });

  test('a push wakes the account’s other devices and nobody else, and one that is behind is answered at once', async () => {
    const [other, own, strangers] = await Promise.all([tablet, phone, await signUp(server.url)].map((device) => waiting(device)));
    const { epoch, head } = dataOf(await phone.push(newRows(1)));
    expect(dataOf(await other.reply)).toEqual({ epoch, head });
    expect(await isAnswered(Promise.race([own.reply, strangers.reply]))).toBe(false);
    expect(dataOf(await tablet.get('/sync/news?head=0')).head).toBe(head);
  });

  test.each([
    ['unknown_token', () => tablet.post('/auth/signout')],
    ['signed_out', async () => phone.delete(`/devices/${dataOf(await tablet.get('/devices')).find(({ current }) => current).id}`)],
    ['password_changed', () => phone.post('/auth/password', { currentSignInKey: phone.credentials.signInKey, ...newPassword() })],
    ['password_changed', () => phone.post('/auth/recovery/finish', { ...phone.credentials, ...newPassword() })],
    ['account_deleted', () => phone.delete('/account')],
  ])('a wait ends with %s', async (code, act) => {
    const { reply } = await waiting(tablet);
    dataOf(await act());
    expect(await reply).toMatchObject({ status: 401, code });
  });

  test('with no news it is answered in time, and when the server stops', async () => {
    const brief = await serve(place, { limits: { newsWaitMs: 20 } });
    expect(dataOf(await (await signUp(brief.url)).get('/sync/news')).head).toBe(0);

    const stopping = await serve(await emptyPlace(), { limits: { ...ENDLESS.limits, waitsPerAccount: 1 } });
    const device = await signUp(stopping.url);
    const { reply } = await waiting(device);
    expect((await device.get('/sync/news')).code).toBe('rate_limited');
    await stopping.close();
    expect(dataOf(await reply).head).toBe(0);
  });
});

onPostgres((emptyPlace) => {
  test('a client that leaves while its token is looked up keeps no place', async () => {
    const place = await emptyPlace();
    const server = await serve(place, { limits: { ...ENDLESS.limits, waitsPerAccount: 1 } });
    const phone = await signUp(server.url);
    await (
      await inspect(place)
    ).write(async (tx) => {
      await tx.run('LOCK TABLE devices');
      const leaving = fetch(`${server.url}/sync/news`, { headers: { authorization: `Bearer ${phone.token}` }, signal: AbortSignal.timeout(150) });
      await expect(leaving).rejects.toMatchObject({ name: 'TimeoutError' });
      await pause(150);
    });
    await pause(150);
    expect(await phone.get('/sync/news?head=1')).toMatchObject({ status: 200 });
  });

  test('news crosses from one server to another, also when it came while their listening was cut', async () => {
    const place = await emptyPlace();
    const [one, other] = [await serve(place, ENDLESS), await serve(place, ENDLESS)];
    const phone = await signUp(one.url);
    const tablet = await signIn(other.url, phone.credentials);
    const before = await waiting(tablet);
    const { head } = dataOf(await phone.push(newRows(1)));
    expect(dataOf(await before.reply).head).toBe(head);

    const during = await waiting(tablet, head);
    const listeners = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    expect(await (await inspect(place)).all(`SELECT pg_terminate_backend(pid) ${listeners}`)).toHaveLength(2);
    const later = dataOf(await phone.push(newRows(1)));
    expect(dataOf(await during.reply).head).toBe(later.head);
  });
});
