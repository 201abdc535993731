const { connect, newCredentials, newPassword, sealed, signUp } = require('./client');
const { MINUTE, onEachDatabase, serve } = require('./harness');

const from = (server, address) => connect(server.url, undefined, { 'x-forwarded-for': address });
const guess = (client, credentials) => client.post('/auth/signin', { ...credentials, signInKey: sealed() });
const inTurn = async (count, request) => {
  const statuses = [];
  for (let turn = 0; turn < count; turn++) statuses.push((await request(turn)).status);
  return statuses;
};

onEachDatabase((emptyPlace) => {
  let place;
  const limits = { failuresPerAccount: 3 };
  beforeAll(async () => {
    place = await emptyPlace();
  });

  test('a guesser is stopped for a while, and the owner at another address is not', async () => {
    const server = await serve(place, { limits, trustProxy: 1 });
    const { credentials } = await signUp(server.url);
    const stranger = from(server, '203.0.113.9');
    expect(await inTurn(4, () => guess(stranger, credentials))).toEqual([403, 403, 403, 429]);
    expect((await from(server, '198.51.100.7').post('/auth/signin', credentials)).ok).toBe(true);

    server.clock.time += 14 * MINUTE;
    const refused = await stranger.post('/auth/signin', credentials);
    expect(refused).toMatchObject({ status: 429, code: 'rate_limited', data: { retryAfter: 60 } });
    expect(refused.headers.get('retry-after')).toBe('60');
    server.clock.time += MINUTE;
    expect((await stranger.post('/auth/signin', credentials)).ok).toBe(true);
  });

  test('an address with no account is limited alike, and a forwarded address counts only behind a trusted proxy', async () => {
    const server = await serve(place, { limits });
    const credentials = newCredentials();
    expect(await inTurn(4, (turn) => guess(from(server, `203.0.113.${turn}`), credentials))).toEqual([403, 403, 403, 429]);
  });

  test('a right key clears the count of wrong ones', async () => {
    const server = await serve(place, { limits });
    const { credentials } = await signUp(server.url);
    const client = connect(server.url);
    const statuses = await inTurn(6, (turn) => (turn % 3 === 2 ? client.post('/auth/signin', credentials) : guess(client, credentials)));
    expect(statuses).toEqual([403, 403, 200, 403, 403, 200]);
  });

  test.each([
    ['password', 'signin', 'recovery/renew', 'password'],
    ['recovery/start', 'recovery/finish', 'recovery/start', 'recovery/finish'],
  ])('%s shares its count with %s', async (...routes) => {
    const server = await serve(place, { limits });
    const phone = await signUp(server.url);
    const wrong = { ...phone.credentials, ...newPassword(), currentSignInKey: sealed(), recoveryKey: sealed() };
    expect(await inTurn(4, (turn) => phone.post(`/auth/${routes[turn]}`, wrong))).toEqual([403, 403, 403, 429]);
  });

  test('whoever is shut out by wrong passwords can use the recovery code, and then the new password', async () => {
    const server = await serve(place, { limits: { ...limits, attemptsPerAddress: 5 }, trustProxy: 1 });
    const credentials = newCredentials();
    await from(server, '192.0.2.1').post('/auth/signup', credentials);
    const [home, office] = [from(server, '192.0.2.2'), from(server, '192.0.2.3')];
    expect(await inTurn(4, () => guess(home, credentials))).toEqual([403, 403, 403, 429]);
    expect(await inTurn(6, () => guess(office, credentials))).toEqual([403, 403, 403, 429, 429, 429]);

    const recovered = { ...credentials, ...newPassword() };
    for (const step of ['start', 'finish']) expect((await office.post(`/auth/recovery/${step}`, recovered)).ok).toBe(true);
    expect((await home.post('/auth/signin', recovered)).ok).toBe(true);
  });

  test('guesses made at once on two servers share one count', async () => {
    const servers = [await serve(place, { limits }), await serve(place, { limits })];
    const { credentials } = await signUp(servers[0].url);
    const replies = await Promise.all(Array.from({ length: 12 }, (_, turn) => guess(connect(servers[turn % 2].url), credentials)));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(3).fill(403), ...Array(9).fill(429)]);
  });

  test('guesses at a password from many addresses are capped, and the owner keeps the recovery code and signed-in devices', async () => {
    const server = await serve(place, { limits, trustProxy: 1 });
    const phone = await signUp(server.url);
    const { credentials } = phone;
    const owner = from(server, '198.51.100.7');
    const guessFrom = (turn) => guess(from(server, `203.0.113.${turn}`), credentials);
    expect(await inTurn(29, guessFrom)).toEqual(Array(29).fill(403));
    // The owner's right password neither counts nor clears the strangers' count.
    expect(await inTurn(2, () => owner.post('/auth/signin', credentials))).toEqual([200, 200]);
    expect(await inTurn(2, (turn) => guessFrom(100 + turn))).toEqual([403, 429]);

    expect((await owner.post('/auth/recovery/start', credentials)).ok).toBe(true);
    expect((await phone.post('/auth/recovery/renew', { ...credentials, currentSignInKey: credentials.signInKey })).ok).toBe(true);
    server.clock.time += 15 * MINUTE;
    expect((await owner.post('/auth/signin', credentials)).ok).toBe(true);
  });

  test('an account’s sync and backup requests share one cap on all servers, which holds up nobody else', async () => {
    const options = { limits: { requestsPerAccount: 200 } };
    const servers = [await serve(place, options), await serve(place, options)];
    const [phone, neighbour] = [await signUp(servers[0].url), await signUp(servers[0].url)];
    const { token } = (await connect(servers[1].url).post('/auth/signin', phone.credentials)).data;
    const ask = (turn) => (turn % 2 ? phone.get('/sync/pull') : connect(servers[1].url, token).get('/backup'));
    expect(await inTurn(206, ask)).toEqual([...Array(202).fill(200), ...Array(4).fill(429)]);
    expect(await ask(1)).toMatchObject({ code: 'rate_limited', data: { retryAfter: 900 } });
    expect((await neighbour.get('/sync/pull')).ok).toBe(true);
    expect((await phone.get('/devices')).ok).toBe(true);

    for (const server of servers) server.clock.time += 15 * MINUTE;
    expect(await inTurn(4, ask)).toEqual([200, 200, 200, 200]);
  });

  test('one network cannot sign up without end, and an IPv6 block counts as one address', async () => {
    const server = await serve(place, { limits: { attemptsPerAddress: 2 }, trustProxy: 1 });
    expect(await inTurn(3, (turn) => from(server, `2001:db8::${turn + 1}`).post('/auth/signup', newCredentials()))).toEqual([200, 200, 429]);
  });
});
