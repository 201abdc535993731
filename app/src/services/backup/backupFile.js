// A backup file is MAGIC and then frames, each a 4-byte length and its bytes: a plain header, the header's digest, and the parts.
// Before the parts lie the sealed chunks of the documents that the header lists.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { v4 as uuid } from 'uuid';
import { sealedSize } from '../../rules/attachments/chunks';
import { sliceOf } from '../../rules/attachments/sources';
import { Refusal } from '../../rules/refusal';
import { refuseIfLarger } from '../../rules/words/fileSize';
import { appendSealed, listSound, takeSealed } from '../attachments/carrying';
import { KDF_VERSION, stretchSecret } from '../cloud/keys';
import { digest, randomBytes, sealerFor } from '../cloud/sealing';
import { fetchCopy } from './copies';
import { withFrozenPages } from './pages';
import { BACKUP_FORMAT, cutShort, damaged, LARGEST_PART, tooNew } from './parts';
import { aboutSnapshot, writeSnapshot } from './snapshot';

const MAGIC = utf8fromString('Legal Case Planner backup\n');

// As much as the server takes for one.
const LARGEST_SNAPSHOT = 500e6;

const keyOf = ({ salt, kdfVersion }, passphrase) => stretchSecret(passphrase, fromBase64(salt), { kdfVersion, length: 32 });

const framed = (bytes) => {
  const frame = new Uint8Array(4 + bytes.length);
  new DataView(frame.buffer).setUint32(0, bytes.length);
  frame.set(bytes, 4);
  return frame;
};

/** Hands the file's bytes to `append`, a piece at a time. */
export const writeBackupFile = async (store, { passphrase, device }, append) => {
  const header = { format: BACKUP_FORMAT, id: uuid(), kdfVersion: KDF_VERSION, salt: toBase64(randomBytes(16)) };
  const key = await keyOf(header, passphrase);
  // With the digest, this tells a wrong passphrase from a damaged file.
  const proof = (await sealerFor(key)).sealText(header.id, 'passphrase');
  const attachments = await listSound(store);
  const files = attachments.map(({ file: { id, size } }) => ({ id, size }));
  const headerBytes = utf8fromString(JSON.stringify({ ...header, proof, files }));
  for (const piece of [MAGIC, framed(headerBytes), framed(await digest(headerBytes))]) await append(piece);
  for (const attachment of attachments) await appendSealed(store, attachment, append);
  const about = await aboutSnapshot(store, device);
  await withFrozenPages(store, (readPage) =>
    writeSnapshot(readPage, { id: header.id, key: toBase64(key) }, about, (_, data) => append(framed(fromBase64(data))))
  );
};

/** Takes in the sealed parts of a file `{ name, size, read }`, and returns its header, with the copy's name, for `unlockBackupFile`. */
export const fetchBackupFile = async (store, { name, size, read }) => {
  let offset = 0;
  const take = async (length) => {
    if (offset + length > size) throw cutShort();
    offset += length;
    return new Uint8Array(await read(offset - length, length));
  };
  const takeFrame = async () => {
    const length = new DataView((await take(4)).buffer).getUint32(0);
    if (!length || length > LARGEST_PART) throw damaged();
    return take(length);
  };

  if (!size) throw new Refusal(t`“${name}” is empty. Nothing was changed. Copy it again, or try another.`);
  const start = await take(Math.min(size, MAGIC.length));
  if (start.some((byte, index) => byte !== MAGIC[index])) throw new Refusal(t`“${name}” is not a backup file of this planner. Nothing was changed.`);
  const headerBytes = await takeFrame();
  if (!isEqual([...(await takeFrame())], [...(await digest(headerBytes))])) throw damaged();
  const { files = [], ...header } = JSON.parse(utf8toString(headerBytes));
  if (header.format > BACKUP_FORMAT || header.kdfVersion > KDF_VERSION) throw tooNew();

  const partsStart = offset + sumBy(files, sealedSize);
  if (partsStart >= size) throw cutShort();
  refuseIfLarger({ name, size: size - partsStart }, LARGEST_SNAPSHOT);
  for (const file of files) await takeSealed(store, file, sliceOf({ read }, offset, (offset += sealedSize(file))));
  return fetchCopy(store, header, async (keep) => {
    while (offset < size) await keep(toBase64(await takeFrame()));
  });
};

/** The fetched file as a copy, to preview and restore. */
export const unlockBackupFile = async (header, passphrase) => {
  const key = await keyOf(header, passphrase);
  const { unsealText } = await sealerFor(key);
  try {
    unsealText(header.proof, 'passphrase');
  } catch {
    throw new Refusal(t`This is not the passphrase that the file was saved with. Nothing was changed.`, 'passphrase');
  }
  return { name: header.name, id: header.id, key: toBase64(key) };
};
