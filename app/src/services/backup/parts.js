// A snapshot is a run of parts, each `{ format, records }` but the last, which is `{ format, summary }`. A part is compressed, then
// sealed with its snapshot's id and its own number, so one that is changed, moved or taken from another snapshot does not open.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { t } from '@lingui/core/macro';
import { Gunzip, Gzip } from 'fflate';
import { PACK_AS_IT_COMES } from '../../rules/packing';
import { Refusal } from '../../rules/refusal';
import { sealerFor } from '../cloud/sealing';
import { letOthersRun } from '../platform/letOthersRun';
import { PACE } from '../platform/pace';

export const BACKUP_FORMAT = 2;

// A part ends at the first record past 256 kB, and the largest record that syncs is 2 MB.
export const LARGEST_PART = 16e6;

// Each is little enough work that a phone's screen stays alive.
export const RECORDS_A_STEP = 100 * PACE;
const CHARACTERS_TO_PACK_A_STEP = 12000;
const BYTES_TO_UNPACK_A_STEP = 12000 * PACE;

export const damaged = () => new Refusal(t`This backup is damaged and cannot be restored. Nothing was changed. Try another backup.`);

export const cutShort = () => new Refusal(t`This backup is cut short: its end is missing. Nothing was changed. Copy it again, or try another.`);

export const tooNew = () => new Refusal(t`This backup was made by a newer version of the app. Nothing was changed. Update the app to restore it.`);

/** All that comes out of one of fflate's streams. `take(at)` gives the next bytes to go in, and where they end in the `input`. */
const through = async (stream, input, take) => {
  const pieces = [];
  let length = 0;
  stream.ondata = (piece) => {
    pieces.push([piece, length]);
    length += piece.length;
  };
  for (let at = 0, bytes; at < input.length;) {
    [bytes, at] = take(at);
    stream.push(bytes, at >= input.length);
    if (length > LARGEST_PART) throw damaged();
    await letOthersRun();
  }
  const whole = new Uint8Array(length);
  for (const [piece, at] of pieces) whole.set(piece, at);
  return whole;
};

const pack = (text) =>
  through(new Gzip({ ...PACK_AS_IT_COMES, level: 3, mem: 4, mtime: 0 }), text, (at) => {
    // Never between the halves of a character.
    const end = at + CHARACTERS_TO_PACK_A_STEP + Number(text.codePointAt(at + CHARACTERS_TO_PACK_A_STEP - 1) > 0xffff);
    return [utf8fromString(text.slice(at, end)), end];
  });

const unpack = async (gzipped) => {
  const take = (at) => [gzipped.subarray(at, at + BYTES_TO_UNPACK_A_STEP), at + BYTES_TO_UNPACK_A_STEP];
  const text = utf8toString(await through(new Gunzip(), gzipped, take));
  await letOthersRun();
  return JSON.parse(text);
};

/** Seals and opens the parts of the snapshot `{ id, key }`, as base64. `part` is a number, or 'summary' for the server's list. */
export const partsOf = async ({ id, key }) => {
  const { seal, unseal } = await sealerFor(fromBase64(key));
  const contextOf = (part) => `backup ${id} ${part}`;
  return {
    /** `json` is the text of the value of `name`. */
    seal: async (part, name, json) => seal(await pack(`{"format":${BACKUP_FORMAT},"${name}":${json}}`), contextOf(part)),
    open: async (part, data) => {
      let content;
      try {
        content = await unpack(unseal(data, contextOf(part)));
      } catch {
        throw damaged();
      }
      if (content.format > BACKUP_FORMAT) throw tooNew();
      return content;
    },
  };
};
