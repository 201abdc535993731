// HEIC and AVIF (ISO/IEC 23008-12) are boxes within boxes. In `meta`, `iinf` says what each item is, and `iloc` where it lies.
import { asciiOf } from './sources';

// An iPhone's `meta` is about 4 kB, and comes second in the file.
const HEAD_BYTES = 2 ** 17;

// XMP is an item of the type 'mime'.
const NOTES = ['Exif', 'mime'];

/** Gives `next(length)`, which reads big-endian numbers one after the other. Past the end they are 0. */
const numbersAt = (bytes, at) => (length) => bytes.subarray(at, (at += length)).reduce((number, byte) => number * 256 + byte, 0);

/** `[{ type, start, end }]` of their contents. */
const boxesIn = (bytes, start, end) => {
  const boxes = [];
  for (let at = start, size; at < end && (size = numbersAt(bytes, at)(4)) >= 8; at += size)
    boxes.push({ type: asciiOf(bytes.subarray(at + 4, at + 8)), start: at + 8, end: at + size });
  return boxes;
};

const idsOfNotes = (bytes, { start, end }) =>
  boxesIn(bytes, start + (bytes[start] ? 8 : 6), end).flatMap((entry) => {
    const idLength = bytes[entry.start] > 2 ? 4 : 2;
    const typeAt = entry.start + 6 + idLength;
    return NOTES.includes(asciiOf(bytes.subarray(typeAt, typeAt + 4))) ? numbersAt(bytes, entry.start + 4)(idLength) : [];
  });

const rangesOf = (ids, bytes, { iloc, idat }) => {
  const next = numbersAt(bytes, iloc.start);
  const [version] = [next(1), next(3)];
  const [offsetLength, sizeLength, baseLength, indexLength] = [next(1), next(1)].flatMap((byte) => [Math.floor(byte / 16), byte % 16]);
  const idLength = version < 2 ? 2 : 4;
  const ranges = [];
  // A damaged count could otherwise keep this going for hours.
  let steps = bytes.length;
  for (let items = next(idLength); items-- && steps-- > 0;) {
    const [id, method, , base] = [next(idLength), version && next(2), next(2), next(baseLength)];
    for (let extents = next(2); extents-- && steps-- > 0;) {
      const [, offset, size] = [version && next(indexLength), next(offsetLength), next(sizeLength)];
      const start = (method ? idat?.start : 0) + base + offset;
      if (ids.includes(id)) ranges.push([start, start + size]);
    }
  }
  return ranges;
};

/** The `[start, end]` of a HEIC or AVIF picture's Exif and XMP. Any other file has none. */
export const notesInHeif = async (source) => {
  if (!/^[^]{4}ftyp[^]*mif1/.test(asciiOf(await source.read(0, 64)))) return [];
  const bytes = await source.read(0, HEAD_BYTES);
  const byType = (start, end) => Object.fromEntries(boxesIn(bytes, start, end).map((box) => [box.type, box]));
  const { meta } = byType(0, bytes.length);
  const boxes = meta ? byType(meta.start + 4, meta.end) : {};
  return boxes.iinf && boxes.iloc ? rangesOf(idsOfNotes(bytes, boxes.iinf), bytes, boxes) : [];
};
