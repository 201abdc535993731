const bcrypt = require('bcryptjs');
const { connect, dataOf, newCredentials, newPassword, newRows, sealed, signIn, signUp } = require('./client');
const { MINUTE, inspect, onEachDatabase, serve } = require('./harness');

const WRONG = { status: 403, ok: false, code: 'wrong_credentials' };

onEachDatabase((emptyPlace) => {
  let place, server, anyone;
  beforeAll(async () => {
    place = await emptyPlace();
    server = await serve(place, { limits: { devices: 3 } });
    anyone = connect(server.url);
  });

  test('signing in gives the wrapped key back, however the address is typed', async () => {
    const credentials = { ...newCredentials(), email: 'Zoé.Smith@Example.org', kdfVersion: 2 };
    const phone = await signUp(server.url, credentials);
    const session = dataOf(await anyone.post('/auth/signin', { ...credentials, email: '  ZOE\u0301.smith@example.ORG ' }));
    expect(session).toEqual({
      token: expect.any(String),
      userId: phone.userId,
      email: 'zoé.smith@example.org',
      kdfVersion: 2,
      wrappedKey: credentials.wrappedKey,
      needsNewCode: true,
    });
    expect(session.token).not.toBe(phone.token);
  });

  test('a sign-in asks for a new recovery code while the sign-up’s token is unused, and after a recovery until one is made', async () => {
    const phone = await signUp(server.url);
    const { credentials } = phone;
    const needsNewCode = async () => dataOf(await anyone.post('/auth/signin', credentials)).needsNewCode;
    dataOf(await (await signIn(server.url, credentials)).pull());
    expect(await needsNewCode()).toBe(true);
    dataOf(await phone.pull());
    expect(await needsNewCode()).toBeUndefined();

    expect(dataOf(await anyone.post('/auth/recovery/finish', credentials)).needsNewCode).toBe(true);
    expect(await needsNewCode()).toBe(true);
    const tablet = await signIn(server.url, credentials);
    dataOf(await tablet.post('/auth/recovery/renew', { ...credentials, currentSignInKey: credentials.signInKey }));
    expect(await needsNewCode()).toBeUndefined();
  });

  test('a device renames itself and no other', async () => {
    const phone = await signUp(server.url);
    const tablet = await signIn(server.url, phone.credentials);
    dataOf(await tablet.post('/devices/current', { label: ' Court iPad ' }));
    expect((await tablet.post('/devices/current', { label: 'two\nlines' })).status).toBe(400);
    expect(
      dataOf(await phone.get('/devices'))
        .map(({ label }) => label)
        .sort()
    ).toEqual(['Court iPad', 'Phone']);
  });

  test('neither keys nor tokens are stored as they are', async () => {
    const { credentials, token } = await signUp(server.url);
    const stored = JSON.stringify(await (await inspect(place)).dump());
    expect(stored).toContain(credentials.email);
    for (const secret of [credentials.signInKey, credentials.recoveryKey, token.split('.')[1]]) expect(stored).not.toContain(secret);
  });

  test('a wrong key and an unknown address get the same answer after the same work', async () => {
    const { credentials } = await signUp(server.url);
    const compare = jest.spyOn(bcrypt, 'compare');
    const wrongKey = await anyone.post('/auth/signin', { ...credentials, signInKey: sealed() });
    const unknown = await anyone.post('/auth/signin', newCredentials());
    expect(wrongKey).toMatchObject(WRONG);
    expect({ ...unknown, headers: null }).toEqual({ ...wrongKey, headers: null });
    expect(compare.mock.calls.map(([, hash]) => [hash.length, bcrypt.getRounds(hash)])).toEqual(Array(2).fill([60, 4]));
    compare.mockRestore();
  });

  test('of sign-ups that race for one address, one wins and keeps its keys', async () => {
    const { email } = newCredentials();
    const rivals = Array.from({ length: 5 }, () => ({ ...newCredentials(), email }));
    const replies = await Promise.all(rivals.map((rival) => anyone.post('/auth/signup', rival)));
    expect(replies.filter(({ code }) => code === 'email_taken')).toHaveLength(4);
    const winner = rivals[replies.findIndex(({ ok }) => ok)];
    expect(dataOf(await anyone.post('/auth/signin', winner)).wrappedKey).toBe(winner.wrappedKey);
  });

  test.each([
    ['email', 'not an address'],
    ['email', 'nul\0@example.org'],
    ['signInKey', 'short'],
    ['signInKey', 'a'.repeat(73)],
    ['wrappedKey', undefined],
    ['recoveryKey', 12345],
    ['kdfVersion', 2 ** 40],
    ['deviceLabel', ' '],
  ])('sign-up names a bad %s (%j)', async (field, value) => {
    const reply = await anyone.post('/auth/signup', { ...newCredentials(), [field]: value });
    expect(reply).toMatchObject({ status: 400, code: 'bad_request', error: expect.stringMatching(`^${field}: `) });
  });

  test('quotes and dollars in a label stay text', async () => {
    const label = `Ann's "$userId" $1 iPad; -- 👩‍⚖️`;
    const tablet = await signUp(server.url, { ...newCredentials(), deviceLabel: label });
    expect(dataOf(await tablet.get('/devices'))).toMatchObject([{ label }]);
  });

  test('closed sign-ups refuse new accounts and still let old ones in', async () => {
    const { credentials } = await signUp(server.url);
    const closed = connect((await serve(place, { signUpsOpen: false })).url);
    expect(await closed.post('/auth/signup', newCredentials())).toMatchObject({ status: 403, code: 'signups_closed' });
    expect(dataOf(await closed.get('/health')).signUpsOpen).toBe(false);
    expect((await closed.post('/auth/signin', credentials)).ok).toBe(true);
  });

  test('signing out ends that token only', async () => {
    const phone = await signUp(server.url);
    const tablet = await signIn(server.url, phone.credentials);
    dataOf(await phone.post('/auth/signout'));
    expect(await phone.pull()).toMatchObject({ status: 401, code: 'unknown_token' });
    expect(dataOf(await tablet.get('/devices'))).toMatchObject([{ label: 'Tablet' }]);
  });

  test('devices are listed by when they were last seen, and one signed out from afar is told so', async () => {
    const phone = await signUp(server.url);
    const signedUpAt = server.clock.time;
    server.clock.time += MINUTE;
    const tablet = await signIn(server.url, phone.credentials);
    server.clock.time += 20 * MINUTE;
    const listed = dataOf(await phone.get('/devices'));
    expect(listed).toEqual([
      { id: expect.any(String), label: 'Phone', current: true, signedInAt: signedUpAt, lastSeenAt: server.clock.time },
      { id: expect.any(String), label: 'Tablet', current: false, signedInAt: signedUpAt + MINUTE, lastSeenAt: signedUpAt + MINUTE },
    ]);
    dataOf(await phone.delete(`/devices/${listed[1].id}`));
    expect(await tablet.pull()).toMatchObject({ status: 401, code: 'signed_out' });
    expect(dataOf(await phone.get('/devices'))).toHaveLength(1);
  });

  test('past the limit of devices, the longest unseen is signed out', async () => {
    const devices = [await signUp(server.url)];
    while (devices.length < 4) {
      server.clock.time += 1000;
      devices.push(await signIn(server.url, devices[0].credentials));
    }
    expect(await Promise.all(devices.map(async (device) => (await device.pull()).status))).toEqual([401, 200, 200, 200]);
  });

  test('a password change needs the old key, and signs out every other device', async () => {
    const phone = await signUp(server.url);
    const { credentials } = phone;
    const tablet = await signIn(server.url, credentials);
    const next = { ...newPassword(), kdfVersion: 2 };
    expect(await phone.post('/auth/password', { ...next, currentSignInKey: sealed() })).toMatchObject(WRONG);
    expect((await tablet.pull()).ok).toBe(true);

    dataOf(await phone.post('/auth/password', { ...next, currentSignInKey: credentials.signInKey }));
    expect((await phone.pull()).ok).toBe(true);
    expect(await tablet.pull()).toMatchObject({ status: 401, code: 'password_changed' });
    expect(await anyone.post('/auth/signin', credentials)).toMatchObject(WRONG);
    expect(dataOf(await anyone.post('/auth/signin', { ...credentials, ...next }))).toMatchObject({ kdfVersion: 2, wrappedKey: next.wrappedKey });
  });

  test('of two password changes at once, only one is taken', async () => {
    const phone = await signUp(server.url);
    const change = () => phone.post('/auth/password', { ...newPassword(), currentSignInKey: phone.credentials.signInKey });
    expect((await Promise.all([change(), change()])).map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test('the recovery code sets a new password, keeps the records and signs every device out', async () => {
    const phone = await signUp(server.url);
    const { credentials } = phone;
    dataOf(await phone.push(newRows(2)));
    const recovered = { ...credentials, ...newPassword() };
    for (const step of ['start', 'finish']) {
      expect(await anyone.post(`/auth/recovery/${step}`, { ...recovered, recoveryKey: credentials.signInKey })).toMatchObject(WRONG);
    }
    expect(dataOf(await anyone.post('/auth/recovery/start', credentials))).toEqual({ recoveryWrappedKey: credentials.recoveryWrappedKey });
    const session = dataOf(await anyone.post('/auth/recovery/finish', recovered));

    expect(session.wrappedKey).toBe(recovered.wrappedKey);
    expect(await connect(server.url, session.token).pullAll()).toHaveLength(2);
    expect(await phone.pull()).toMatchObject({ status: 401, code: 'password_changed' });
    expect(await anyone.post('/auth/signin', credentials)).toMatchObject(WRONG);
    expect((await anyone.post('/auth/signin', recovered)).ok).toBe(true);
  });

  test('a renewed recovery code replaces the old one', async () => {
    const phone = await signUp(server.url);
    const { credentials } = phone;
    const code = { recoveryKey: sealed(), recoveryWrappedKey: sealed(72) };
    expect(await phone.post('/auth/recovery/renew', { ...code, currentSignInKey: sealed() })).toMatchObject(WRONG);
    dataOf(await phone.post('/auth/recovery/renew', { ...code, currentSignInKey: credentials.signInKey }));
    expect(await anyone.post('/auth/recovery/start', credentials)).toMatchObject(WRONG);
    expect(dataOf(await anyone.post('/auth/recovery/start', { ...credentials, ...code })).recoveryWrappedKey).toBe(code.recoveryWrappedKey);
  });
});
