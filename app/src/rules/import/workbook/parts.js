// A workbook is a ZIP of XML parts. fflate's own readers neither pause nor check a part's sum, so its directory is read here.
import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { t } from '@lingui/core/macro';
import { Inflate, ZipPassThrough } from 'fflate';
import { Parser } from 'saxen';
import { cellTooLong, tooLarge } from '../table';

const MOST_UNPACKED = 100e6;
// The parser holds what has not ended yet, and reads it again with each piece. The longest cell fits, however it is escaped.
const LONGEST_UNBROKEN = 1e6;
const PACKED_A_STEP = 2048;
const UNPACKED_A_STEP = 16384;
const DIRECTORY_END = 0x06054b50;
const DIRECTORY_LINE = 0x02014b50;
const IN_ZIP64_FIELD = 0xffffffff;

const readDirectory = (bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [short, long] = [(at) => view.getUint16(at, true), (at) => view.getUint32(at, true)];
  let end = bytes.length - 22;
  while (long(end) !== DIRECTORY_END) if (bytes.length - --end > 0x10100) throw new Error('No directory');
  const parts = new Map();
  const first = long(end + 16) === IN_ZIP64_FIELD ? long(long(end - 12) + 48) : long(end + 16);
  for (let at = first; long(at) === DIRECTORY_LINE; at += 46 + short(at + 28) + short(at + 30) + short(at + 32)) {
    let extra = at + 46 + short(at + 28);
    const name = utf8toStringLoose(bytes.subarray(at + 46, extra));
    const numbers = [24, 20, 42].map((field) => long(at + field));
    if (numbers.includes(IN_ZIP64_FIELD)) while (short(extra) !== 1) extra += 4 + short(extra + 2);
    const [size, packedSize, header] = numbers.map((number) => (number === IN_ZIP64_FIELD ? long((extra += 8) - 4) : number));
    const start = header + 30 + short(header + 26) + short(header + 28);
    const packed = bytes.subarray(start, start + packedSize);
    parts.set(name.replace(/\\/g, '/').toLowerCase(), { size, packed, crc: view.getInt32(at + 16, true), isStored: !short(at + 10) });
  }
  return parts;
};

function* unpack({ size, packed, crc, isStored }, write) {
  // It passes nothing on, but keeps the sum.
  const checker = Object.assign(new ZipPassThrough('part'), { ondata: () => {} });
  const waiting = [];
  const inflate = isStored ? waiting : new Inflate((piece) => waiting.push(piece));
  let unpacked = 0;
  for (let at = 0; at < packed.length; at += PACKED_A_STEP) {
    inflate.push(packed.subarray(at, at + PACKED_A_STEP));
    for (const piece of waiting.splice(0)) {
      if ((unpacked += piece.length) > size) throw new Error('Longer than it says');
      for (let from = 0; from < piece.length; from += UNPACKED_A_STEP) {
        checker.push(piece.subarray(from, from + UNPACKED_A_STEP));
        write(piece.subarray(from, from + UNPACKED_A_STEP));
        yield;
      }
    }
  }
  checker.push(new Uint8Array(), true);
  if (checker.crc !== crc) throw new Error('Wrong sum');
}

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

/**
 * Gives `readPart(path, { open(tag, attributes), close(tag), text(words) })`, where `attributes()` gives them decoded. Whatever
 * it throws that is no Refusal means that the file is damaged.
 */
export const openParts = ({ name, bytes }) => {
  const parts = readDirectory(bytes);
  let total = 0;
  return function* readPart(path, { open, close, text }) {
    const part = parts.get(path.toLowerCase());
    if ((total += part.size) > MOST_UNPACKED) throw tooLarge(t`“${name}” unpacks to over ${{ most: MOST_UNPACKED / 1e6 }} MB.`);
    const parser = new Parser();
    let unbroken = 0;
    parser.on('openTag', (tag, attributes, decode) => {
      unbroken = 0;
      open(withoutPrefix(tag), () => {
        const found = {};
        const written = attributes();
        for (const key in written) found[withoutPrefix(key)] = decode(written[key]);
        return found;
      });
    });
    if (close) parser.on('closeTag', (tag) => close(withoutPrefix(tag)));
    if (text) parser.on('text', (words, decode) => text(decode(words))).on('cdata', (words) => text(words));
    const decoder = new TextDecoder();
    yield* unpack(part, (piece) => {
      if ((unbroken += piece.length) > LONGEST_UNBROKEN) throw cellTooLong(name);
      parser.write(decoder.decode(piece, { stream: true }));
    });
    parser.end();
  };
};
