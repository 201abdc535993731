const { ipKeyGenerator, rateLimit } = require('express-rate-limit');
const attempts = require('../models/attempts');
const { tooMany } = require('./reply');

// How many addresses must each use up their wrong passwords before an account takes no more from anywhere.
const ADDRESSES_PER_ACCOUNT = 10;

/**
 * Counts live in the database, so that all processes share them. Wrong keys count for an account *from one network address*: a stranger
 * who guesses at an account shuts out only their own address. Passwords, unlike recovery codes, can be guessed, so they are also capped
 * for all addresses together. Codes are counted apart, so wrong passwords always leave the owner the recovery code.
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
          const { hits, resetsAt } = await db.write((tx) => attempts.count(tx, { key, hits: 1, now: now(), resetsAt: now() + limits.rateWindowMs }));
          return { totalHits: hits, resetTime: new Date(resetsAt) };
        },
        decrement: (key) => db.write((tx) => attempts.uncount(tx, key)),
        resetKey: (key) => db.write((tx) => attempts.forget(tx, key)),
      },
      handler: (req, res, next) => next(tooMany('attempts', req.rateLimit.resetTime - now())),
    });

  const addressKey = (req, secret) => `${ipKeyGenerator(req.ip)} ${secret}`;
  const accountKey = (req, part) => `${attempts.accountPrefix((req.user ?? req.body).email)} ${part}`;
  const fromHereKey = (req, secret) => accountKey(req, addressKey(req, secret));
  const fromAnywhereKey = (req) => accountKey(req, req.user ? 'devices' : 'strangers');
  const byAddress = (secret) => limiter(limits.attemptsPerAddress, (req) => addressKey(req, secret));
  const byAccount = (secret) => limiter(limits.failuresPerAccount, (req) => fromHereKey(req, secret));

  return {
    signUp: byAddress('password'),
    password: [byAddress('password'), byAccount('password'), limiter(limits.failuresPerAccount * ADDRESSES_PER_ACCOUNT, fromAnywhereKey)],
    code: [byAddress('code'), byAccount('code')],
    /** For a right 'password' or 'code'. It clears its own address's count, but not the guesses that others have made. */
    forgive: (req, secret) =>
      db.write(async (tx) => {
        await attempts.forget(tx, fromHereKey(req, secret));
        if (secret === 'password') await attempts.uncount(tx, fromAnywhereKey(req));
      }),
  };
};

module.exports = { limitAttempts };
