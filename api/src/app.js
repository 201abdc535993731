const { constants } = require('node:zlib');
const compression = require('compression');
const cors = require('cors');
const express = require('express');
const helmet = require('helmet');
const morgan = require('morgan');
const { accountRoutes } = require('./controllers/account');
const { authRoutes } = require('./controllers/auth');
const { backupRoutes } = require('./controllers/backup');
const { checkpointRoutes } = require('./controllers/checkpoints');
const { deviceRoutes } = require('./controllers/devices');
const { fileRoutes } = require('./controllers/files');
const { healthRoutes } = require('./controllers/health');
const { newsRoutes } = require('./controllers/news');
const { syncRoutes } = require('./controllers/sync');
const { Refusal } = require('./errors');
const { declared } = require('./formats');
const { authenticate } = require('./middleware/authenticate');
const { limitRequests } = require('./middleware/limitRequests');
const { refuse } = require('./middleware/reply');
const { servePlanner } = require('./middleware/servePlanner');

// No query, header or body: nothing that could hold a token or a user's data.
const logLine = (tokens, req, res) =>
  [tokens.date(req, res, 'iso'), req.method, req.originalUrl.split('?')[0], tokens.status(req, res), tokens['total-time'](req, res, 1), 'ms'].join(
    ' '
  );

const neverCache = (req, res, next) => {
  res.set('Cache-Control', 'no-store');
  // Only a cache would read it.
  res.sendDate = false;
  next();
};

// Ciphertext holds no repeats to find: the quickest setting wins back the quarter that base64 adds, and no other wins more.
const compact = compression({
  filter: (req, res) => res.get('Content-Length') > 4000,
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

const notFound = () => {
  throw new Refusal('not_found');
};

const createApp = (context) => {
  const { allowedOrigins, log, logRequests, trustProxy } = context;
  const signedIn = authenticate(context);
  const limited = limitRequests(context);
  // Devices ask every minute, so JSON replies carry only the headers that do something for JSON; the planner's pages get all of helmet's.
  const api = [
    morgan(logLine, { skip: () => !logRequests, stream: { write: (line) => log(line.trimEnd()) } }),
    helmet.xContentTypeOptions(),
    // Tokens travel in a header, never in a cookie, so another origin gains nothing by being let in.
    cors((req, use) => use(null, { origin: Boolean(req.get('origin')) && allowedOrigins, methods: ['GET', 'POST', 'DELETE'], maxAge: 86400 })),
    neverCache,
  ];

  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', trustProxy)
    .use('/sync', api, signedIn, limited, declared)
    .use('/sync/news', newsRoutes(context))
    .use('/sync/checkpoint', compact, checkpointRoutes(context))
    .use('/sync/pull', compact)
    .use('/sync', syncRoutes(context))
    .use('/backup', api, signedIn, limited, declared, compact, backupRoutes(context))
    .use('/files', api, signedIn, limited, declared, fileRoutes(context))
    .use('/devices', api, signedIn, deviceRoutes(context))
    .use('/account', api, signedIn, accountRoutes(context))
    .use('/auth', api, authRoutes(context))
    .use('/health', api, healthRoutes(context))
    .use(servePlanner(context), notFound, refuse(context));
};

module.exports = { createApp };
