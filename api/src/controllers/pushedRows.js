const { z } = require('zod');
const { inMegabytes } = require('../config');
const { base64, describeIssue, uuid } = require('../middleware/input');

const MOST_FILES = 20;

const name = z.string().regex(/^[\w.:-]{1,64}$/, 'must be 1 to 64 letters, digits or _ . : -');

const pushedRow = z.object({
  seq: z.int().min(0),
  entity: name,
  recordId: name,
  op: z.enum(['upsert', 'delete']),
  payload: z.object({ baseVersion: z.int().min(0).nullish(), data: base64, files: z.array(uuid).max(MOST_FILES).optional() }),
});

// A bad row is named by whatever of these it has, and nothing else of it is sent back.
const rowName = z
  .object({ seq: z.number().nullable().catch(null), recordId: z.string().max(200).nullable().catch(null) })
  .catch({ seq: null, recordId: null });

/** Parts a push into its sound rows and its rejections, so that one bad row delays no other. */
const sortOutRows = (given, { rowBytes }) => {
  const rows = new Map();
  const rejected = [];
  given.forEach((value, index) => {
    const reject = (code, error) => rejected.push({ index, ...rowName.parse(value), code, error });
    const { data: row, error } = pushedRow.safeParse(value);
    if (error) reject('bad_row', describeIssue(error));
    else if (row.payload.data.length > rowBytes) reject('row_too_large', `The record is over ${inMegabytes(rowBytes)}.`);
    else if (rows.has(row.recordId)) reject('duplicate_row', 'An earlier row of this push is for the same record.');
    else rows.set(row.recordId, row);
  });
  return { rows, rejected };
};

module.exports = { sortOutRows };
