// The server cannot read what it stores, so each request declares the format that its client writes. A client of an earlier format
// than the account holds would misread its records, and push good backups out with stale ones.
const { z } = require('zod');
const { Refusal } = require('./errors');
const { parse } = require('./middleware/input');
const checkpoints = require('./models/checkpoints');
const users = require('./models/users');

const HEADER = 'planner-format';
const declaration = z.object({ [HEADER]: z.coerce.number().pipe(z.int32().min(1)).default(1) });

const requireFormat = (account, declared) => {
  if (declared < account.format) throw new Refusal('update_needed', { data: { format: account.format } });
};

/** Sets `req.format`. */
const declared = (req, res, next) => {
  req.format = parse(declaration, req.headers)[HEADER];
  requireFormat(req.user, req.format);
  next();
};

/** `users.withLock`, for a request that stores something in its client's format. A checkpoint of an earlier format goes. */
const writeInFormat = (db, { user: caller, format }, work) =>
  users.withLock(db, caller.id, async (tx, user) => {
    requireFormat(user, format);
    if (format > user.format) {
      await users.setFormat(tx, user.id, format);
      await checkpoints.remove(tx, user.id, await checkpoints.list(tx, user.id));
    }
    return work(tx, user);
  });

module.exports = { declared, requireFormat, writeInFormat };
