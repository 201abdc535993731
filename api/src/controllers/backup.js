const { Router } = require('express');
const { z } = require('zod');
const { inMegabytes } = require('../config');
const { Refusal } = require('../errors');
const { writeInFormat } = require('../formats');
const { base64, idParams, jsonBody, parse, partQuery, uuid } = require('../middleware/input');
const { answer } = require('../middleware/reply');
const backups = require('../models/backups');
const files = require('../models/files');
const users = require('../models/users');

const noSuchBackup = () => new Refusal('not_found', { message: 'This backup, or this part of it, is not on the server.', data: { what: 'backup' } });

const backupRoutes = ({ db, now, limits }) => {
  const partBody = z.object({
    id: uuid,
    part: z.int32().min(0),
    data: base64,
    summary: base64.max(limits.summaryBytes).nullable().default(null),
    files: z.array(uuid).default([]),
  });

  const upload = (req) =>
    writeInFormat(db, req, async (tx, user) => {
      const { body } = req;
      const { id, part, data, summary } = body;
      const all = await backups.list(tx, user.id);
      const backup = all.find((candidate) => candidate.id === id) ?? { parts: 0, size: 0, summary: null };
      if (part < backup.parts) return { id, complete: backups.isComplete(backup), lastBackupAt: user.lastBackupAt };
      if (backups.isComplete(backup)) throw new Refusal('bad_request', { message: 'This backup is already complete.' });
      if (part > backup.parts) throw new Refusal('part_missing');
      const size = backup.size + data.length + body.files.join('').length;
      if (size > limits.backupBytes || part >= limits.backupParts) {
        throw new Refusal('backup_too_large', {
          message: `A backup holds at most ${inMegabytes(limits.backupBytes)}, in ${limits.backupParts} parts.`,
          data: { limit: limits.backupBytes, parts: limits.backupParts },
        });
      }

      const complete = summary !== null;
      const others = all.filter((other) => other !== backup && backups.isComplete(other) === complete);
      const at = now();
      await backups.addPart(tx, { ...body, userId: user.id, size, at });
      await files.listForBackup(tx, user.id, body);
      await backups.remove(tx, user.id, others.slice((complete ? limits.backupsKept : limits.unfinishedBackups) - 1));
      const lastBackupAt = complete ? at : user.lastBackupAt;
      if (complete) await users.setLastBackup(tx, user.id, lastBackupAt);
      return { id, complete, lastBackupAt };
    });

  const listComplete = async (connection, user) => (await backups.list(connection, user.id)).filter(backups.isComplete);

  const download = async ({ user, params, query }) => {
    const part = await backups.findPart(db, { userId: user.id, ...parse(idParams, params), ...parse(partQuery, query) });
    if (!part) throw noSuchBackup();
    return part;
  };

  const markChecked = ({ user, params }) => {
    const { id } = parse(idParams, params);
    return users.withLock(db, user.id, async (tx) => {
      if (!(await listComplete(tx, user)).some((backup) => backup.id === id)) throw noSuchBackup();
      const at = now();
      await backups.markChecked(tx, { userId: user.id, id, at });
      await users.setLastBackup(tx, user.id, at);
      return { lastBackupAt: at };
    });
  };

  const list = ({ user }) => listComplete(db, user);

  return Router()
    .post('/', jsonBody(partBody, limits.bodyBytes), answer(upload))
    .get('/', answer(list))
    .get('/:id', answer(download))
    .post('/:id/checked', answer(markChecked));
};

module.exports = { backupRoutes };
