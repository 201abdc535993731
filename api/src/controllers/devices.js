const { Router } = require('express');
const { z } = require('zod');
const { Refusal } = require('../errors');
const { deviceLabel, idParams, jsonBody, parse } = require('../middleware/input');
const { answer } = require('../middleware/reply');
const devices = require('../models/devices');
const users = require('../models/users');

const deviceRoutes = ({ db, news, limits }) => {
  const list = async ({ user }) => (await devices.list(db, user.id)).map((device) => ({ ...device, current: device.id === user.deviceId }));

  const signOut = async ({ user, params }) => {
    const { id } = parse(idParams, params);
    await users.withLock(db, user.id, async (tx) => {
      const device = (await devices.list(tx, user.id)).find((candidate) => candidate.id === id);
      if (!device) throw new Refusal('not_found', { message: 'This device is not signed in to the account.', data: { what: 'device' } });
      await devices.revoke(tx, [device], 'signed_out');
    });
    news.tell(user.id);
  };

  const rename = async ({ user, body }) => {
    await db.write((tx) => devices.rename(tx, user.deviceId, body.label));
  };

  return Router()
    .get('/', answer(list))
    .post('/current', jsonBody(z.object({ label: deviceLabel }), limits.smallBodyBytes), answer(rename))
    .delete('/:id', answer(signOut));
};

module.exports = { deviceRoutes };
