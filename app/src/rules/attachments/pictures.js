// Takes out of a picture what its camera noted, the place included, without touching a pixel.
import { t } from '@lingui/core/macro';
import { Refusal } from '../refusal';
import { JPEG, PNG, WEBP } from './fileTypes';
import { notesInHeif } from './heif';
import { asciiBytes, asciiOf, joinSources, sliceOf, sourceOf, viewOf, withZeros } from './sources';

/** A photo is scaled to this many pixels on its longer side: an A4 page at about 200 to the inch. */
export const PHOTO = { side: 2400, quality: 0.8 };

// That of a 16:9 photo.
const NARROWEST = 1350;

/** What a picture's sides are multiplied by. A long one, such as a screenshot of a whole conversation, stays wide enough to read. */
export const scaleOf = ({ width, height }) => Math.min(1, Math.max(PHOTO.side / Math.max(width, height), NARROWEST / Math.min(width, height)));

const MARKERS = { exifOrXmp: 0xe1, iptc: 0xed, scan: 0xda, fill: 0xff };
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;
const BYTES_A_READ = 2 ** 17;

const unreadable = ({ name }) => new Refusal(t`“${name}” is a damaged picture, and was not attached.`);

/** EXIF's number, from 1 to 8, if the segment has one. */
const orientationIn = (segment) => {
  if (asciiOf(segment.subarray(4, 8)) !== 'Exif' || segment.length < 20) return undefined;
  const tiff = viewOf(segment.subarray(10));
  const isLittle = tiff.getUint8(0) === 0x49;
  const directory = tiff.getUint32(4, isLittle);
  for (let at = directory + 2; at + 12 <= tiff.byteLength && at < directory + 12 * tiff.getUint16(directory, isLittle); at += 12)
    if (tiff.getUint16(at, isLittle) === ORIENTATION_TAG) return tiff.getUint16(at + 8, isLittle);
};

const exifOf = (orientation) =>
  Uint8Array.of(
    0xff,
    MARKERS.exifOrXmp,
    0,
    34,
    ...asciiBytes('Exif\0\0MM\0*'),
    0,
    0,
    0,
    8,
    0,
    1,
    1,
    0x12,
    0,
    3,
    0,
    0,
    0,
    1,
    0,
    orientation,
    0,
    0,
    0,
    0,
    0,
    0
  );

/** Phones put further pictures and films after the end, each with notes of its own. */
const findEnd = async (source, scan) => {
  for (let start = scan; start < source.size; start += BYTES_A_READ) {
    const bytes = await source.read(start, BYTES_A_READ + 1);
    for (let at = bytes.indexOf(0xff); at >= 0; at = bytes.indexOf(0xff, at + 1)) if (bytes[at + 1] === 0xd9) return start + at + 2;
  }
  return source.size;
};

/** A JPEG as a source with nothing of its notes but which way is up, and with its `{ width, height, colours, orientation }`. */
export const bareJpeg = async (source) => {
  const kept = [];
  let [at, frame, orientation] = [2];
  for (;;) {
    const head = await source.read(at, 10);
    if (head.length < 10 || head[0] !== 0xff) throw unreadable(source);
    const [marker, view] = [head[1], viewOf(head)];
    if (marker === MARKERS.scan) break;
    const length = marker === MARKERS.fill ? 1 : 2 + view.getUint16(2);
    if (FRAME_MARKERS.includes(marker)) frame = { height: view.getUint16(5), width: view.getUint16(7), colours: head[9] };
    if (marker === MARKERS.exifOrXmp) orientation ??= orientationIn(await source.read(at, length));
    else if (marker !== MARKERS.iptc) kept.push(sliceOf(source, at, at + length));
    at += length;
  }
  const start = Uint8Array.of(0xff, 0xd8, ...(orientation > UPRIGHT ? exifOf(orientation) : []));
  return { ...joinSources([sourceOf(start), ...kept, sliceOf(source, at, await findEnd(source, at))]), ...frame, orientation };
};

// Exif has a block of its own, and XMP and older copies of Exif are kept as text under these keywords.
const PNG_NOTES = /^(eXIf|(iTXt|tEXt|zTXt)(XML:com\.adobe\.xmp|Raw profile type))/;

const barePng = async (source) => {
  const kept = [];
  let start = 0;
  for (let at = 8, end; at + 12 <= source.size; at = end) {
    const head = await source.read(at, 32);
    end = Math.min(source.size, at + 12 + viewOf(head).getUint32(0));
    const name = asciiOf(head.subarray(4));
    if (!/^[a-z]{4}/i.test(name)) break;
    if (PNG_NOTES.test(name)) {
      kept.push(sliceOf(source, start, at));
      start = end;
    }
  }
  return joinSources([...kept, sliceOf(source, start)]);
};

const notesInWebp = async (source) => {
  const ranges = [];
  for (let at = 12, end; at + 8 <= source.size; at = end + (end % 2)) {
    const head = await source.read(at, 8);
    const name = asciiOf(head.subarray(0, 4));
    if (!/^[\w ]{4}$/.test(name)) break;
    end = at + 8 + viewOf(head).getUint32(4, true);
    if (['EXIF', 'XMP '].includes(name)) ranges.push([at + 8, end]);
  }
  return ranges;
};

/** A source of any other type keeps its bytes. */
export const withoutLocation = async (source, type) => {
  if (type === JPEG) return bareJpeg(source);
  if (type === PNG) return barePng(source);
  // These two give the places of their parts by number, so nothing in them may move.
  return withZeros(source, await (type === WEBP ? notesInWebp : notesInHeif)(source));
};
