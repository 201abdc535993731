const { once } = require('node:events');
const http = require('node:http');
const { createApp } = require('./app');
const { withDefaults } = require('./config');
const { openDatabase } = require('./db');
const { StartError } = require('./errors');
const { purge } = require('./purge');

const SHUTDOWN_GRACE_MS = 10000;
// Longer than the minute between a device's syncs, and than most proxies keep a connection.
const KEEP_ALIVE_MS = 75000;

const listen = async (server, { host, port }) => {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const reason = error.code === 'EADDRINUSE' ? 'another program is using it. Stop that one, or set PORT' : error.message;
    throw new StartError(`Cannot listen on ${host} port ${port}: ${reason}.`, { cause: error });
  }
  const { address, family, port: chosenPort } = server.address();
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${chosenPort}`;
};

/** Lets the requests under way finish. Node keeps their connections open afterwards, so idle ones are closed until none is left. */
const drain = async (server) => {
  const closingIdle = setInterval(() => server.closeIdleConnections(), 20);
  const givingUp = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(closingIdle);
  clearTimeout(givingUp);
};

/** Starts the API and the planner's pages. The options and their defaults are in config.js. */
const startServer = async (options = {}) => {
  const config = withDefaults(options);
  const db = await openDatabase(config);
  const context = { ...config, db };
  const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context));
  try {
    const url = await listen(server, config);
    let closing;
    return { url, purge: () => purge(context), close: () => (closing ??= drain(server).then(db.close)) };
  } catch (error) {
    await db.close();
    throw error;
  }
};

module.exports = { startServer };
