const { once } = require('node:events');
const http = require('node:http');
const { createApp } = require('./app');
const { withDefaults } = require('./config');
const { openDatabase } = require('./db');
const { StartError, describeFailure } = require('./errors');
const heads = require('./models/heads');
const { openNews } = require('./news');
const { purge, purgeWarily } = require('./purge');

const SHUTDOWN_GRACE_MS = 10000;
const TIMEOUTS = {
  // Longer than the minute between a device's syncs, and than most proxies keep a connection.
  keepAliveTimeout: 75000,
  headersTimeout: 60000,
  // An upload over a slow link may take this long while it moves.
  requestTimeout: 3600000,
};
const SILENCE_MS = 120000;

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
  try {
    // A server with a full disk must still hand out records and backups.
    await db.write(heads.beginRun).catch((error) => config.log(describeFailure(error)));
    const news = await openNews(db, config.limits);
    const context = { ...config, db, news };
    const server = http.createServer(TIMEOUTS, createApp(context)).setTimeout(SILENCE_MS);
    const url = await listen(server, config);
    let closing;
    const close = () => {
      news.close();
      return (closing ??= drain(server).then(db.close));
    };
    return { url, purge: () => purge(context), purgeWarily: () => purgeWarily(context), close };
  } catch (error) {
    await db.close();
    throw error;
  }
};

module.exports = { startServer };
