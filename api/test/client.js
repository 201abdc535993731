const { randomBytes, randomUUID } = require('node:crypto');

/** Stands for anything that a device has sealed or derived: to the server, all of it is opaque. */
const sealed = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** Calls the API as one device. A reply is its JSON, with `status` and `headers`. */
const connect = (url, token, extraHeaders) => {
  const call = (method) => async (route, body) => {
    const response = await fetch(url + route, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...(body && { 'content-type': 'application/json' }), ...extraHeaders },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, ...(await response.json()) };
  };
  const [get, post] = [call('GET'), call('POST')];
  const pull = (query) => get(`/sync/pull?${new URLSearchParams(query)}`);

  const pullAll = async (query) => {
    const rows = [];
    for (let page = { more: true, serverTime: 0 }; page.more;) {
      page = dataOf(await pull({ ...query, since: page.serverTime }));
      rows.push(...page.rows);
    }
    return rows;
  };

  const backUp = async (parts = [sealed()], summary = sealed()) => {
    const id = randomUUID();
    for (const [part, data] of parts.entries())
      dataOf(await post('/backup', { id, part, data, summary: part === parts.length - 1 ? summary : undefined }));
    return id;
  };

  return { token, get, post, delete: call('DELETE'), push: (rows, position) => post('/sync/push', { ...position, rows }), pull, pullAll, backUp };
};

/** The `data` of a reply that had to succeed. */
const dataOf = (reply) => {
  if (!reply.ok) throw new Error(`${reply.status} ${reply.code}: ${reply.error}`);
  return reply.data;
};

const newPassword = () => ({ kdfVersion: 1, signInKey: sealed(), wrappedKey: sealed(72) });

const newCredentials = () => ({
  email: `${randomUUID()}@example.org`,
  ...newPassword(),
  recoveryKey: sealed(),
  recoveryWrappedKey: sealed(72),
  deviceLabel: 'Phone',
});

const openSession = async (url, route, credentials) => {
  const { token, userId } = dataOf(await connect(url).post(route, credentials));
  return { ...connect(url, token), userId, credentials };
};

const signUp = (url, credentials = newCredentials()) => openSession(url, '/auth/signup', credentials);

const signIn = (url, credentials, deviceLabel = 'Tablet') => openSession(url, '/auth/signin', { ...credentials, deviceLabel });

const newRow = ({ baseVersion = 0, data = sealed(), files, ...row } = {}) => ({
  seq: 1,
  entity: 'hearing',
  recordId: randomUUID(),
  op: 'upsert',
  ...row,
  payload: { baseVersion, data, files },
});

const newRows = (count, bytes) => Array.from({ length: count }, (_, index) => newRow({ seq: index + 1, data: sealed(bytes) }));

module.exports = { connect, dataOf, newCredentials, newPassword, newRow, newRows, sealed, signIn, signUp };
