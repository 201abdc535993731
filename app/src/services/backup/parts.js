// A snapshot is a run of parts, each `{ format, records }` but the last, which is `{ format, summary }`. A part is compressed, then
// sealed with its snapshot's id and its own number, so one that is changed, moved or taken from another snapshot does not open.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { gunzipSync, gzipSync } from 'fflate';
import { Refusal } from '../../rules/refusal';
import { sealerFor } from '../cloud/sealing';

export const BACKUP_FORMAT = 1;

// A part ends at the first record past 256 kB, and the largest record that syncs is 2 MB.
export const LARGEST_PART = 16e6;

export const damaged = () => new Refusal('This backup is damaged and cannot be restored. Nothing was changed. Try another backup.');

export const cutShort = () => new Refusal('This backup is cut short: its end is missing. Nothing was changed. Copy it again, or try another.');

export const tooNew = () => new Refusal('This backup was made by a newer version of the app. Nothing was changed. Update the app to restore it.');

const unpack = (gzipped) => {
  // fflate sets aside as much memory as the last four bytes of gzip ask for.
  const length = new DataView(gzipped.buffer, gzipped.byteOffset).getUint32(gzipped.length - 4, true);
  if (length > LARGEST_PART) throw damaged();
  return JSON.parse(utf8toString(gunzipSync(gzipped)));
};

/** Seals and opens the parts of the snapshot `{ id, key }`, as base64. `part` is a number, or 'summary' for the server's list. */
export const partsOf = async ({ id, key }) => {
  const { seal, unseal } = await sealerFor(fromBase64(key));
  const contextOf = (part) => `backup ${id} ${part}`;
  return {
    /** `json` is the text of the value of `name`. */
    seal: (part, name, json) =>
      seal(gzipSync(utf8fromString(`{"format":${BACKUP_FORMAT},"${name}":${json}}`), { level: 3, mtime: 0 }), contextOf(part)),
    open: (part, data) => {
      let content;
      try {
        content = unpack(unseal(data, contextOf(part)));
      } catch {
        throw damaged();
      }
      if (content.format > BACKUP_FORMAT) throw tooNew();
      return content;
    },
  };
};
