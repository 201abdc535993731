// A document as the text that is stored and sealed:
//   [format, parent, createdAt, seen, [editor, seqsBack, msAfterCreation, values], …, history if any]
// `seen` names each device once, with its stints and their seqs in base 36: { phone: '/a1:pc/f4:q2' }. An edit names its editor by
// its place among those, and counts its seq back from that editor's.
import isObject from 'lodash/isObject';
import isPlainObject from 'lodash/isPlainObject';
import last from 'lodash/last';
import { deviceOf } from './editors';

const STINT = /([^:]*):([0-9a-z]+)/g;

const packSeen = (seen) => {
  const byDevice = {};
  for (const editor in seen) (byDevice[deviceOf(editor)] ??= []).push(editor);
  const packed = {};
  for (const device in byDevice)
    packed[device] = byDevice[device].map((editor) => `${editor.slice(device.length)}:${seen[editor].toString(36)}`).join('');
  return { packed, editors: Object.values(byDevice).flat() };
};

const unpackSeen = (packed) => {
  const seen = {};
  for (const device in packed) for (let match; (match = STINT.exec(packed[device]));) seen[device + match[1]] = parseInt(match[2], 36);
  return seen;
};

export const documentToText = ({ format, parent = null, createdAt, seen, edits, history }) => {
  const { packed, editors } = packSeen(seen);
  const packedEdits = edits.map(({ by, seq, at, values }) => [editors.indexOf(by), seen[by] - seq, at - createdAt, values]);
  return JSON.stringify([format, parent, createdAt, packed, ...packedEdits, ...(history ? [history] : [])]);
};

/** `readSeen` gives `{ [editor]: seq }` from what the text holds in that place. */
export const documentFromText = (text, readSeen = unpackSeen) => {
  const [format, parent, createdAt, packed, ...packedEdits] = JSON.parse(text);
  const history = isPlainObject(last(packedEdits)) && packedEdits.pop();
  const seen = readSeen(packed);
  const editors = Object.keys(seen);
  const edits = packedEdits.map(([editor, back, after, values]) => ({
    by: editors[editor],
    seq: seen[editors[editor]] - back,
    at: createdAt + after,
    values,
  }));
  return { format, parent: parent ?? undefined, createdAt, seen, edits, ...(history && { history }) };
};

/** Every format, however else it differs, is a JSON array that starts with its number. */
export const formatOfText = (text) => parseInt(text.slice(1, 10), 10);

const isLine = (line) => Number.isFinite(line?.[0]) && isObject(line[3]) && Object.values(line[3]).every(Array.isArray);

export const isWellFormed = ({ createdAt, seen, edits, history = {} }) =>
  Number.isFinite(createdAt) &&
  Object.values(history).every(isLine) &&
  edits.every(({ by, seq, at, values }) => Number.isInteger(seq) && seq <= seen[by] && Number.isFinite(at) && isObject(values));
