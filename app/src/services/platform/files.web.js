import { t } from '@lingui/core/macro';
import { Refusal } from '../../rules/refusal';
import { refuseIfLarger } from '../../rules/words/fileSize';

const DOWNLOAD_START_MS = 60000;

const askForFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0]);
    };
    document.body.append(input);
    input.click();
  });

export const sourceOfBlob = (blob, name = blob.name) => ({
  name,
  blob,
  size: blob.size,
  read: async (offset, length) => {
    try {
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    } catch {
      throw new Refusal(t`“${name}” could not be read. It may be a folder, or have been moved or changed meanwhile.`);
    }
  },
});

export const withPickedFile = async ({ maxBytes }, work) => {
  const file = await askForFile();
  if (!file) return null;
  refuseIfLarger(file, maxBytes);
  return work(sourceOfBlob(file));
};

/** Hands `listener` the sources of the files that are dropped on the page, unless another has taken them. Returns the function that stops it. */
export const watchDroppedFiles = (listener) => {
  const watching = new AbortController();
  const take = (event) => {
    if (event.defaultPrevented || !event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') listener(Array.from(event.dataTransfer.files, (file) => sourceOfBlob(file)));
  };
  for (const type of ['dragover', 'drop']) window.addEventListener(type, take, { signal: watching.signal });
  return () => watching.abort();
};

export const blobOf = async ({ type, bytes, fill = (append) => append(bytes) }) => {
  const pieces = [];
  // The browser may keep a blob on disk, so a large file does not fill memory.
  await fill((piece) => pieces.push(new Blob([piece])));
  return new Blob(pieces, { type });
};

export const saveFile = async ({ name, ...content }) => {
  const href = URL.createObjectURL(await blobOf(content));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return true;
};
