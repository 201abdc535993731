// For tests of documents. Nothing here needs Jest.
import { Buffer } from 'buffer';
import { createHash } from 'crypto';
import { sourceOf } from '../src/rules/attachments/sources';
import { attachFile } from '../src/services/attachments/attach';
import { transferFiles } from '../src/services/attachments/keepInStep';
import { getAttachment } from '../src/services/attachments/lists';
import { openAttachment } from '../src/services/attachments/open';

/** Bytes that start as a PDF does. The same `seed` gives the same ones. */
export const pdfBytes = (size = 300000, seed = '') =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), createHash('shake128', { outputLength: size }).update(seed).digest()], size);

export const attach = (store, parentId, bytes = pdfBytes(), name = 'Order.pdf') => attachFile(store, parentId, { ...sourceOf(bytes), name });

/** What "Save a copy" would write. */
export const bytesOf = async ({ store, session = null }, id) => {
  const pieces = [];
  await (await openAttachment(store, session, await getAttachment(store, id))).fill((piece) => pieces.push(piece));
  return Buffer.concat(pieces);
};

export const transfer = ({ store, session }, { onWifi = true } = {}) => transferFiles(store, session, { mayFetchAhead: () => onWifi });
