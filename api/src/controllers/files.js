const express = require('express');
const { z } = require('zod');
const { inMegabytes } = require('../config');
const { Refusal } = require('../errors');
const { jsonBody, parse, uuid } = require('../middleware/input');
const { answer } = require('../middleware/reply');
const files = require('../models/files');
const users = require('../models/users');

const BYTES = 'application/octet-stream';

const chunkParams = z.object({ id: uuid, chunk: z.coerce.number().pipe(z.int32().min(0)) });

const CHUNKS_A_REQUEST = 8;

const countQuery = z.object({ count: z.coerce.number().pipe(z.int().min(1).max(CHUNKS_A_REQUEST)).default(1) });
const eachQuery = z.object({ each: z.coerce.number().pipe(z.int().min(1)).optional() });

const badRequest = (message) => new Refusal('bad_request', { message });

const fileRoutes = ({ db, now, limits }) => {
  const declaration = z.object({ id: uuid, chunks: z.int().min(1).max(limits.fileChunks), size: z.int().min(1) });

  const list = async ({ user, query }) => {
    const { bytes, count, latest } = await files.readUsage(db, user.id);
    const limit = limits.filesBytes;
    const tag = [count, latest, bytes, limit].map((number) => number.toString(36)).join('-');
    return { tag, bytes, limit, ids: query.tag === tag ? undefined : await files.listComplete(db, user.id) };
  };

  const declare = ({ user, body }) => {
    if (body.size > limits.fileBytes)
      throw new Refusal('too_large', {
        message: `A file holds at most ${inMegabytes(limits.fileBytes)}.`,
        data: { what: 'file', limit: limits.fileBytes },
      });
    const file = { ...body, userId: user.id };
    return users.withLock(db, user.id, async (tx) => {
      const known = await files.find(tx, file);
      if (known && (known.size !== file.size || known.chunks !== file.chunks)) throw badRequest('This file was declared with another size.');
      if (!known && (await files.readUsage(tx, user.id)).bytes + files.costOf(file) > limits.filesBytes) {
        throw new Refusal('files_full', {
          message: `This account's ${inMegabytes(limits.filesBytes)} for documents has no room for this one.`,
          data: { limit: limits.filesBytes },
        });
      }
      await files.declare(tx, file);
      const held = new Set(await files.listHeld(tx, file));
      return { missing: Array.from({ length: file.chunks }, (_, chunk) => chunk).filter((chunk) => !held.has(chunk)) };
    });
  };

  const upload = ({ user, params, query, body: data }) => {
    const place = { ...parse(chunkParams, params), userId: user.id };
    if (!data?.length) throw badRequest(`Send the chunk's bytes, with Content-Type: ${BYTES}.`);
    const { each = data.length } = parse(eachQuery, query);
    const count = Math.ceil(data.length / each);
    if (count > CHUNKS_A_REQUEST) throw badRequest(`Send at most ${CHUNKS_A_REQUEST} chunks at once.`);
    return users.withLock(db, user.id, async (tx) => {
      const file = await files.find(tx, place);
      if (!file) throw new Refusal('not_found', { message: 'Declare this file first, with POST /files.' });
      if (place.chunk + count > file.chunks) throw badRequest(`This file's chunks are numbered from 0 to ${file.chunks - 1}.`);

      let { heldChunks, heldBytes } = file;
      for (let at = 0; at < count; at++) {
        const chunk = { ...place, chunk: place.chunk + at, data: data.subarray(at * each, (at + 1) * each) };
        if (await files.addChunk(tx, chunk)) [heldChunks, heldBytes] = [heldChunks + 1, heldBytes + chunk.data.length];
      }
      const complete = heldChunks === file.chunks;
      if (heldChunks === file.heldChunks) return { complete };
      if (complete ? heldBytes !== file.size : heldBytes >= file.size) throw badRequest('The chunks do not add up to the size that was declared.');
      await files.setHeld(tx, { ...place, heldChunks, heldBytes, completedAt: complete ? now() : null });
      return { complete };
    });
  };

  const download = async ({ user, params, query }, res) => {
    const [{ id, chunk }, { count }] = [parse(chunkParams, params), parse(countQuery, query)];
    const chunks = await files.findChunks(db, { userId: user.id, id, chunk, last: Math.min(chunk + count, limits.fileChunks) - 1 });
    if (chunks.length < count) throw new Refusal('not_found', { message: 'This file, or this chunk of it, is not on the server.' });
    const data = Buffer.concat(chunks);
    res.setHeader('Content-Type', BYTES).setHeader('Content-Length', data.length).end(data);
  };

  return express
    .Router()
    .get('/', answer(list))
    .post('/', jsonBody(declaration, limits.smallBodyBytes), answer(declare))
    .post('/:id/:chunk', express.raw({ limit: limits.chunkBytes }), answer(upload))
    .get('/:id/:chunk', download);
};

module.exports = { fileRoutes };
