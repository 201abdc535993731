const { describeFailure } = require('../errors');
const attempts = require('../models/attempts');
const { tooMany } = require('./reply');

const REPORTS_TO_THE_LIMIT = 100;

/**
 * Caps a signed-in account's requests. A process counts in memory, and adds to the shared count only at each hundredth of the limit,
 * which everyday use never reaches. Each process may therefore let that many more through.
 */
const limitRequests = ({ db, now, limits: { requestsPerAccount, rateWindowMs }, log }) => {
  const hits = Math.ceil(requestsPerAccount / REPORTS_TO_THE_LIMIT);
  let period = { resetsAt: 0 };

  return async ({ user }, res, next) => {
    const time = now();
    const resetsAt = time - (time % rateWindowMs) + rateWindowMs;
    if (resetsAt !== period.resetsAt) period = { resetsAt, counts: new Map(), spent: new Set() };
    const { counts, spent } = period;

    counts.set(user.id, (counts.get(user.id) ?? 0) + 1);
    if (counts.get(user.id) % hits === 0 && !spent.has(user.id)) {
      const report = { key: `${attempts.accountPrefix(user.email)} requests`, hits, now: time, resetsAt };
      // A server with a full disk must still hand out records and backups.
      const shared = await db.write((tx) => attempts.count(tx, report)).catch((error) => log(describeFailure(error)));
      if (shared?.hits > requestsPerAccount) spent.add(user.id);
    }
    if (spent.has(user.id)) throw tooMany('requests', resetsAt - time);
    next();
  };
};

module.exports = { limitRequests };
