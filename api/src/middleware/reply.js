const { inMegabytes } = require('../config');
const { Refusal, describeFailure } = require('../errors');

/** Makes a route of a function that returns the reply's `data`. */
const answer = (handle) => async (req, res) => {
  const body = Buffer.from(JSON.stringify({ ok: true, data: (await handle(req, res)) ?? {} }));
  // Express would add a charset, which JSON does not have.
  res.setHeader('Content-Type', 'application/json').setHeader('Content-Length', body.length).end(body);
};

const tooMany = (what, waitMs) => {
  const retryAfter = Math.ceil(waitMs / 1000);
  return new Refusal('rate_limited', { message: `Too many ${what}. Try again in ${Math.ceil(retryAfter / 60)} min.`, data: { what, retryAfter } });
};

const refusalFor = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large')
    return new Refusal('too_large', { message: `The request is over ${inMegabytes(error.limit)}.`, data: { limit: error.limit } });
  // Express's own messages quote the body, so they are not passed on.
  if (error.type === 'entity.parse.failed') return new Refusal('bad_request', { message: 'The body is not valid JSON.' });
  if (error.status >= 400 && error.status < 500) return new Refusal('bad_request');
  return new Refusal(error.refusal ?? 'server_error');
};

const refuse =
  ({ log }) =>
  (error, req, res, next) => {
    if (res.headersSent) return next(error);
    const { status, code, message, data } = refusalFor(error);
    if (status >= 500 && !(error instanceof Refusal)) log(describeFailure(error));
    if (status === 401) res.set('WWW-Authenticate', 'Bearer');
    if (status === 429) res.set('Retry-After', data.retryAfter);
    res.status(status).json({ ok: false, code, error: message, data });
  };

module.exports = { answer, refuse, tooMany };
