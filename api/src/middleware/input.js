const express = require('express');
const { z } = require('zod');
const { Refusal } = require('../errors');

const base64 = z.string().regex(/^[\w+/-]+={0,2}$/, 'must be base64');
const uuid = z.guid().toLowerCase();

const describeIssue = ({ issues: [{ path, message }] }) => (path.length ? `${path.join('.')}: ${message}` : message);

/** The value as the schema shapes it, or a 400 that names the first wrong field. */
const parse = (schema, value) => {
  const { data, error } = schema.safeParse(value);
  if (error) throw new Refusal('bad_request', { message: describeIssue(error) });
  return data;
};

/** Reads a JSON body of up to `limit` bytes, and leaves in `req.body` only what the schema lets through. */
const jsonBody = (schema, limit) => [
  express.json({ limit }),
  (req, res, next) => {
    if (req.body === undefined) throw new Refusal('bad_request', { message: 'Send a JSON body, with Content-Type: application/json.' });
    req.body = parse(schema, req.body);
    next();
  },
];

module.exports = { base64, describeIssue, jsonBody, parse, uuid };
