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

export const withPickedFile = async ({ maxBytes }, work) => {
  const file = await askForFile();
  if (!file) return null;
  refuseIfLarger(file, maxBytes);
  const read = async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  return work({ name: file.name, size: file.size, read });
};

export const saveFile = async ({ name, type, bytes, fill = (append) => append(bytes) }) => {
  const pieces = [];
  // The browser may keep a blob on disk, so a large file does not fill memory.
  await fill((piece) => pieces.push(new Blob([piece])));
  const href = URL.createObjectURL(new Blob(pieces, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return true;
};
