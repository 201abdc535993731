const { Router } = require('express');
const { answer } = require('../middleware/reply');
const attempts = require('../models/attempts');
const records = require('../models/records');
const users = require('../models/users');

const accountRoutes = ({ db }) => {
  const erase = (req) =>
    users.withLock(db, req.user.id, async (tx, user) => {
      await attempts.forgetAccount(tx, user.email);
      await records.removeAll(tx, user.id);
      await users.erase(tx, user.id);
    });

  return Router().delete('/', answer(erase));
};

module.exports = { accountRoutes };
