const { Router } = require('express');
const { version } = require('../../../package.json');
const { answer } = require('../middleware/reply');

const healthRoutes = ({ db, signUpsOpen }) => {
  const check = async () => {
    await db.one('SELECT 1');
    return { version, signUpsOpen };
  };

  return Router().get('/', answer(check));
};

module.exports = { healthRoutes };
