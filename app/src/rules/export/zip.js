import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Zip, ZipDeflate } from 'fflate';
import { PACK_AS_IT_COMES } from '../packing';

const CHARACTERS_A_STEP = 12288;

/** A ZIP that is written as it grows, to `onBytes`. Several of its files may be open at once. */
export const openZip = (onBytes) => {
  const zip = new Zip();
  const written = new Promise((resolve, reject) => {
    zip.ondata = (error, bytes, isLast) => {
      if (error) return reject(error);
      onBytes(bytes);
      if (isLast) resolve();
    };
  });

  /** A file to `write` text or `writeBytes` to, and then `end`. The fastest level is used, for a phone's sake. */
  const open = (name, { isStored } = {}) => {
    const file = new ZipDeflate(name, { ...PACK_AS_IT_COMES, level: isStored ? 0 : 1, mem: 4 });
    zip.add(file);
    let waiting = '';
    const push = (isLast) => {
      file.push(utf8fromStringLoose(waiting), isLast);
      waiting = '';
    };
    return {
      write: (text) => (waiting += text).length >= CHARACTERS_A_STEP && push(false),
      writeBytes: (bytes) => file.push(bytes),
      end: () => push(true),
    };
  };

  const add = (name, text) => {
    const file = open(name);
    file.write(text);
    file.end();
  };

  const end = () => {
    zip.end();
    return written;
  };

  return { open, add, end };
};
