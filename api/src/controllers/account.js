const { Router } = require('express');
const { eraseAccount } = require('../erase');
const { answer } = require('../middleware/reply');
const attempts = require('../models/attempts');
const users = require('../models/users');

const accountRoutes = ({ db, news }) => {
  const erase = async ({ user: { id } }) => {
    await users.withLock(db, id, async (tx, user) => {
      await attempts.forgetAccount(tx, user.email);
      await users.close(tx, id);
    });
    news.tell(id);
    await eraseAccount(db, id);
  };

  return Router().delete('/', answer(erase));
};

module.exports = { accountRoutes };
