const { ipKeyGenerator, rateLimit } = require('express-rate-limit');
const { Refusal } = require('../errors');
const attempts = require('../models/attempts');

/**
 * Counts live in the database, so that all processes share them. Wrong keys count for an account *from one network address*: a stranger
 * who guesses at an account shuts out only their own address, never the owner's.
 */
const limitAttempts = ({ db, now, limits }) => {
  const limiter = (limit, keyGenerator) =>
    rateLimit({
      limit,
      keyGenerator,
      legacyHeaders: false,
      // Its checks print a stack trace when a stranger sends a proxy's header.
      validate: false,
      store: {
        increment: async (key) => {
          const { hits, resetsAt } = await db.write((tx) => attempts.count(tx, { key, now: now(), resetsAt: now() + limits.attemptWindowMs }));
          return { totalHits: hits, resetTime: new Date(resetsAt) };
        },
        decrement: (key) => db.write((tx) => attempts.uncount(tx, key)),
        resetKey: (key) => db.write((tx) => attempts.forget(tx, key)),
      },
      handler: (req, res, next) => {
        const retryAfter = Math.ceil((req.rateLimit.resetTime - now()) / 1000);
        res.set('Retry-After', retryAfter);
        next(new Refusal('rate_limited', { message: `Too many attempts. Try again in ${Math.ceil(retryAfter / 60)} min.`, data: { retryAfter } }));
      },
    });

  const addressKey = (req) => ipKeyGenerator(req.ip);
  const accountKey = (req) => `${attempts.accountPrefix((req.user ?? req.body).email)} ${addressKey(req)}`;
  const byAccount = limiter(limits.failuresPerAccount, accountKey);

  return { byAddress: limiter(limits.attemptsPerAddress, addressKey), byAccount, forgive: (req) => byAccount.resetKey(accountKey(req)) };
};

module.exports = { limitAttempts };
