const { Router } = require('express');
const { z } = require('zod');
const { inMegabytes } = require('../config');
const { Refusal } = require('../errors');
const { requireFormat, writeInFormat } = require('../formats');
const { jsonBody, parse, version } = require('../middleware/input');
const { answer } = require('../middleware/reply');
const files = require('../models/files');
const records = require('../models/records');
const users = require('../models/users');
const { sortOutRows } = require('./pushedRows');

const position = { epoch: z.string().max(64).nullish(), known: version, since: version };
const atMost = z.coerce.number().int().min(1).default(Infinity);
const pullQuery = z.object({ ...position, liveAfter: version, limit: atMost, bytes: atMost });

const totalSize = (rows) => rows.reduce((total, row) => total + row.size, 0);

const syncRoutes = ({ db, news, now, limits }) => {
  const pushBody = z.object({ ...position, rows: z.array(z.unknown()).max(limits.pushRows) });
  const stateOf = (user) => users.stateOf(user, now());

  const storeRows = async (tx, user, rows) => {
    if (!rows.size) return { head: user.head, accepted: [] };
    const replaced = await records.findStored(tx, user.id, [...rows.values()]);
    const stale = replaced.filter((stored) => stored.version !== rows.get(stored.recordId).payload.baseVersion);
    if (stale.length) {
      throw new Refusal('stale', { data: { ...stateOf(user), stale: stale.map((row) => ({ recordId: row.recordId, version: row.version })) } });
    }

    const time = now();
    const firstVersion = Math.max(user.head + 1, time);
    const stored = Array.from(rows.values(), ({ recordId, entity, op, payload }, index) => ({
      recordId,
      entity,
      version: firstVersion + index,
      deletedAt: op === 'delete' ? time : null,
      size: records.sizeOf(payload.data),
      data: payload.data,
      files: payload.files,
    }));
    const recordBytes = user.recordBytes + totalSize(stored) - totalSize(replaced);
    if (recordBytes > Math.max(limits.accountBytes, user.recordBytes)) {
      throw new Refusal('account_full', {
        message: `This account's ${inMegabytes(limits.accountBytes)} of storage is full.`,
        data: { limit: limits.accountBytes },
      });
    }

    const head = stored.at(-1).version;
    await records.store(tx, user.id, stored, { allNew: !replaced.length });
    await files.listForRecords(tx, user.id, stored);
    await users.issueHead(tx, { id: user.id, head, recordBytes });
    return { head, accepted: stored.map((row) => ({ seq: rows.get(row.recordId).seq, recordId: row.recordId, version: row.version })) };
  };

  const push = async (req) => {
    const { body } = req;
    const { rows, rejected } = sortOutRows(body.rows, limits);
    const { user, written } = await writeInFormat(db, req, async (tx, locked) => {
      const current = await users.renewEpochIfRolledBack(tx, locked, body);
      const sameEpoch = !body.epoch || body.epoch === current.epoch;
      const missedPurge = body.since > 0 && body.since < current.purgedThrough;
      if (sameEpoch && missedPurge) throw new Refusal('purged', { data: stateOf(current) });
      return { user: current, written: sameEpoch && (await storeRows(tx, current, rows)) };
    });
    // Thrown only now, because a new epoch has to be committed.
    if (!written) throw new Refusal('epoch_changed', { data: stateOf(user) });
    if (written.accepted.length) news.tell(user.id, { exceptDeviceId: req.user.deviceId });
    // A device that had everything before its push has everything after it, and need not download its own rows.
    const serverTime = body.since === user.head ? written.head : body.since;
    return { ...stateOf(user), ...written, rejected, serverTime };
  };

  const pull = async (req) => {
    const query = parse(pullQuery, req.query);
    const user = (await users.wasRolledBack(db, req.user, query))
      ? await users.withLock(db, req.user.id, (tx, locked) => users.renewEpochIfRolledBack(tx, locked, query))
      : req.user;
    if (query.since >= user.head) return { ...stateOf(user), serverTime: user.head, more: false, rows: [] };

    const maxRows = Math.min(query.limit, limits.pullRows);
    const page = await records.readPage(db, { ...query, userId: user.id, maxRows, maxBytes: Math.min(query.bytes, limits.pullBytes) });
    if (!page) throw new Refusal('account_deleted');
    const { state, rows, more } = page;
    requireFormat(state, req.format);
    return { ...stateOf(state), serverTime: more ? rows.at(-1).version : state.head, more, rows };
  };

  return Router().post('/push', jsonBody(pushBody, limits.bodyBytes), answer(push)).get('/pull', answer(pull));
};

module.exports = { syncRoutes };
