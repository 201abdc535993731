const express = require('express');
const { z } = require('zod');
const { Refusal } = require('../errors');

// Far above what any real body holds: a full push has 2,000 values.
const mostValuesIn = (limit) => Math.max(1000, limit / 400);

const base64 = z.string().regex(/^[\w+/-]+={0,2}$/, 'must be base64');
const uuid = z.guid().toLowerCase();
// Null and an empty query value both count as 0.
const version = z.coerce.number().int().min(0).default(0);
const deviceLabel = z
  .string()
  .trim()
  .min(1)
  .max(100)
  .regex(/^\P{Cc}*$/u, 'must be one line of text');
const idParams = z.object({ id: uuid });
const partQuery = z.object({ part: z.coerce.number().pipe(z.int32().min(0)).default(0) });

const describeIssue = ({ issues: [{ path, message }] }) => (path.length ? `${path.join('.')}: ${message}` : message);

/** The value as the schema shapes it, or a 400 that names the first wrong field. */
const parse = (schema, value) => {
  const { data, error } = schema.safeParse(value);
  if (error) throw new Refusal('bad_request', { message: describeIssue(error) });
  return data;
};

/** Parsing takes time by the value, not by the byte. Each value but the first follows one of these signs, and base64 holds none of them. */
const refuseMoreThan = (most) => (req, res, bytes) => {
  let count = 0;
  for (const sign of Buffer.from('[{,')) {
    for (let at = bytes.indexOf(sign); at >= 0; at = bytes.indexOf(sign, at + 1)) {
      if (++count > most) throw new Refusal('bad_request', { message: `The body holds or nests over ${most} values.` });
    }
  }
};

/** Reads a JSON body of up to `limit` bytes, and leaves in `req.body` only what the schema lets through. */
const jsonBody = (schema, limit) => [
  express.json({ limit, verify: refuseMoreThan(mostValuesIn(limit)) }),
  (req, res, next) => {
    if (req.body === undefined) throw new Refusal('bad_request', { message: 'Send a JSON body, with Content-Type: application/json.' });
    req.body = parse(schema, req.body);
    next();
  },
];

module.exports = { base64, describeIssue, deviceLabel, idParams, jsonBody, parse, partQuery, uuid, version };
