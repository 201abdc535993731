const { Router } = require('express');
const { z } = require('zod');
const { Refusal } = require('../errors');
const { parse, uuid } = require('../middleware/input');
const { answer } = require('../middleware/reply');
const devices = require('../models/devices');
const users = require('../models/users');

const deviceParams = z.object({ id: uuid });

const deviceRoutes = ({ db }) => {
  const list = async ({ user }) => (await devices.list(db, user.id)).map((device) => ({ ...device, current: device.id === user.deviceId }));

  const signOut = ({ user, params }) => {
    const { id } = parse(deviceParams, params);
    return users.withLock(db, user.id, async (tx) => {
      const device = (await devices.list(tx, user.id)).find((candidate) => candidate.id === id);
      if (!device) throw new Refusal('not_found', { message: 'This device is not signed in to the account.' });
      await devices.revoke(tx, [device], 'signed_out');
    });
  };

  return Router().get('/', answer(list)).delete('/:id', answer(signOut));
};

module.exports = { deviceRoutes };
