const { Router } = require('express');
const { z } = require('zod');
const { inMegabytes } = require('../config');
const { Refusal } = require('../errors');
const { writeInFormat } = require('../formats');
const { base64, idParams, jsonBody, parse, partQuery, uuid } = require('../middleware/input');
const { answer } = require('../middleware/reply');
const checkpoints = require('../models/checkpoints');
const records = require('../models/records');
const users = require('../models/users');

const MOST_COUNTED_BEHIND = 20000;

const partBody = z.object({
  id: uuid,
  epoch: z.string().max(64),
  through: z.int().min(0),
  live: z.int().min(0).optional(),
  part: z.int32().min(0),
  data: base64,
  last: z.boolean().default(false),
});

const checkpointRoutes = ({ db, now, limits }) => {
  /** Only a device that holds all that the account holds may speak for it. */
  const begin = async (tx, user, { epoch, through, live, part }) => {
    const isWhole = part === 0 && through === user.head && live === (await records.countLive(tx, user.id));
    return isWhole ? { epoch, through, parts: 0, size: 0 } : undefined;
  };

  const upload = (req) =>
    writeInFormat(db, req, async (tx, user) => {
      const { body } = req;
      const { id, part, data, last } = body;
      const all = await checkpoints.list(tx, user.id);
      const checkpoint = all.find((candidate) => candidate.id === id) ?? (await begin(tx, user, body));
      if (!checkpoint || !checkpoints.isUsable(checkpoint, user)) throw new Refusal('checkpoint_refused');
      if (part < checkpoint.parts) return { id };
      if (part > checkpoint.parts || checkpoint.complete) throw new Refusal('checkpoint_refused');
      const size = checkpoint.size + data.length;
      if (size > limits.backupBytes || part >= limits.backupParts) {
        throw new Refusal('too_large', { message: `A checkpoint holds at most ${inMegabytes(limits.backupBytes)}, in ${limits.backupParts} parts.` });
      }
      const replaced = all.filter((other) => other !== checkpoint && (last || !other.complete));
      await checkpoints.remove(tx, user.id, replaced);
      await checkpoints.addPart(tx, { ...body, userId: user.id, size, at: now() });
      return { id };
    });

  const describe = async ({ user }) => {
    const found = (await checkpoints.list(db, user.id)).find((checkpoint) => checkpoint.complete && checkpoints.isUsable(checkpoint, user));
    return {
      ...users.stateOf(user, now()),
      checkpoint: found ? { id: found.id, through: found.through, parts: found.parts } : null,
      behind: found ? await records.countAfter(db, { userId: user.id, since: found.through, atMost: MOST_COUNTED_BEHIND }) : 0,
    };
  };

  const download = async ({ user, params, query }) => {
    const part = await checkpoints.findPart(db, { userId: user.id, ...parse(idParams, params), ...parse(partQuery, query) });
    if (!part) throw new Refusal('not_found', { message: 'This checkpoint, or this part of it, is not on the server.' });
    return part;
  };

  return Router().post('/', jsonBody(partBody, limits.bodyBytes), answer(upload)).get('/', answer(describe)).get('/:id', answer(download));
};

module.exports = { checkpointRoutes };
