// A document as the text that is stored and sealed:
//   [format, parent, createdAt, seen, [device, seqsBack, msAfterCreation, values], …]
// An edit names its device by its place in `seen`, and counts its seq back from that device's entry there.
import isObject from 'lodash/isObject';

export const documentToText = ({ format, parent = null, createdAt, seen, edits }) => {
  const devices = Object.keys(seen);
  const packed = edits.map(({ by, seq, at, values }) => [devices.indexOf(by), seen[by] - seq, at - createdAt, values]);
  return JSON.stringify([format, parent, createdAt, seen, ...packed]);
};

export const documentFromText = (text) => {
  const [format, parent, createdAt, seen, ...packed] = JSON.parse(text);
  const devices = Object.keys(seen);
  const edits = packed.map(([device, back, after, values]) => ({
    by: devices[device],
    seq: seen[devices[device]] - back,
    at: createdAt + after,
    values,
  }));
  return { format, parent: parent ?? undefined, createdAt, seen, edits };
};

/** Every format, however else it differs, is a JSON array that starts with its number. */
export const formatOfText = (text) => parseInt(text.slice(1, 10), 10);

export const isWellFormed = ({ createdAt, seen, edits }) =>
  Number.isFinite(createdAt) &&
  edits.every(({ by, seq, at, values }) => Number.isInteger(seq) && seq <= seen[by] && Number.isFinite(at) && isObject(values));
