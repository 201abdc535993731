const { Refusal, describeFailure } = require('../errors');
const devices = require('../models/devices');
const users = require('../models/users');

/** The account's id, e-mail address and sync state, and the calling device's id. */
const identify = async (db, req) => {
  const token = /^Bearer (.+)$/i.exec(req.get('authorization'))?.[1];
  if (!devices.accountOf(token)) throw new Refusal('unknown_token');
  const user = await devices.findWithUser(db, token);
  if (!user) throw new Refusal('account_deleted');
  if (!user.deviceId) throw new Refusal('unknown_token');
  if (user.revokedBecause) throw new Refusal(user.revokedBecause);
  return user;
};

/** Sets `req.user`. */
const authenticate = ({ db, now, limits, log }) => {
  // A server with a full disk must still hand out records and backups.
  const note = (work) => db.write(work).catch((error) => log(describeFailure(error)));

  return async (req, res, next) => {
    const user = await identify(db, req);
    if (Math.abs(now() - user.lastSeenAt) >= limits.lastSeenMs) await note((tx) => devices.markSeen(tx, user.deviceId, now()));
    // The reply to the sign-up arrived, so its recovery code was shown.
    if (user.codeDoubt === user.deviceId) await note((tx) => users.setCodeDoubt(tx, user.id, null));
    req.user = user;
    next();
  };
};

module.exports = { authenticate, identify };
