// From a file's bytes to its text. Like all long work of an import, it is a generator: each `yield` is a place to pause.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { t } from '@lingui/core/macro';
import { Refusal } from '../refusal';
import { usualCharset } from './charsets';

const BYTES_A_STEP = 32768;
// A NUL after each letter is UTF-16 that lacks its mark, or no text at all. Other NULs are an export's padding.
const NOT_TEXT = /(?:[^\0]\0){3}/;

function* decode({ name, bytes }, label, options) {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? label, options);
  const pieces = [];
  let afterReturn = false;
  for (let at = 0; at < bytes.length; at += BYTES_A_STEP) {
    const piece = decoder.decode(bytes.subarray(at, at + BYTES_A_STEP), { stream: at + BYTES_A_STEP < bytes.length });
    if (piece.includes('\0') && NOT_TEXT.test(piece)) throw new Refusal(t`“${name}” is not a text file that can be read. Save it again as UTF-8.`);
    pieces.push((afterReturn && piece[0] === '\n' ? piece.slice(1) : piece).replace(/\r\n?/g, '\n').replace(/\0/g, ''));
    afterReturn = piece.endsWith('\r');
    yield;
  }
  return pieces.join('');
}

/** { text, charset }, with \n for each line's end. Only text that is not Unicode has a `charset`: the one chosen, or the language's usual one. */
export function* readText(file, { language = '', charset = usualCharset(language) }) {
  try {
    return { text: yield* decode(file, 'utf-8', { fatal: true }) };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return { text: yield* decode(file, charset), charset };
  }
}
