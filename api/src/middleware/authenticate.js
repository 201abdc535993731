const { Refusal, describeFailure } = require('../errors');
const devices = require('../models/devices');

/** Sets `req.user`: the account's id, e-mail address and sync state, and the calling device's id. */
const authenticate =
  ({ db, now, limits, log }) =>
  async (req, res, next) => {
    const token = /^Bearer (.+)$/i.exec(req.get('authorization'))?.[1];
    if (!devices.accountOf(token)) throw new Refusal('unknown_token');
    const user = await devices.findWithUser(db, token);
    if (!user) throw new Refusal('account_deleted');
    if (!user.deviceId) throw new Refusal('unknown_token');
    if (user.revokedBecause) throw new Refusal(user.revokedBecause);
    if (now() - user.lastSeenAt >= limits.lastSeenMs) {
      // A server with a full disk must still hand out records and backups.
      await db.write((tx) => devices.markSeen(tx, user.deviceId, now())).catch((error) => log(describeFailure(error)));
    }
    req.user = user;
    next();
  };

module.exports = { authenticate };
