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

  test('every route that checks a key shares the count', async () => {
    const server = await serve(place, { limits });
    const phone = await signUp(server.url);
    const routes = ['password', 'recovery/start', 'recovery/finish', 'recovery/renew'];
    const wrong = { ...phone.credentials, ...newPassword(), currentSignInKey: sealed(), recoveryKey: sealed() };
    expect(await inTurn(4, (turn) => phone.post(`/auth/${routes[turn]}`, wrong))).toEqual([403, 403, 403, 429]);
  });

  test('guesses made at once on two servers share one count', async () => {
    const servers = [await serve(place, { limits }), await serve(place, { limits })];
    const { credentials } = await signUp(servers[0].url);
    const replies = await Promise.all(Array.from({ length: 12 }, (_, turn) => guess(connect(servers[turn % 2].url), credentials)));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(3).fill(403), ...Array(9).fill(429)]);
  });

  test('one network cannot sign up without end, and an IPv6 block counts as one address', async () => {
    const server = await serve(place, { limits: { attemptsPerAddress: 2 }, trustProxy: 1 });
    expect(await inTurn(3, (turn) => from(server, `2001:db8::${turn + 1}`).post('/auth/signup', newCredentials()))).toEqual([200, 200, 429]);
  });
});
