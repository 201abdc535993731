import { t } from '@lingui/core/macro';
import { LIMITS } from '../entities/fields';
import { asciiOf } from './sources';

export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
export const PNG = 'image/png';
export const WEBP = 'image/webp';

// All that the planner ever shows. None of them can hold a page or a script that a browser would run.
const SHOWN = [
  { type: PDF, name: () => 'PDF', extensions: ['pdf'], start: /^(\xef\xbb\xbf)?\s*%PDF-/ },
  { type: JPEG, name: () => t`Picture`, extensions: ['jpg', 'jpeg'], start: /^\xff\xd8\xff/ },
  { type: PNG, name: () => t`Picture`, extensions: ['png'], start: /^\x89PNG\r\n/ },
  { type: 'image/gif', name: () => t`Picture`, extensions: ['gif'], start: /^GIF8[79]a/ },
  { type: WEBP, name: () => t`Picture`, extensions: ['webp'], start: /^RIFF[^]{4}WEBP/ },
].map((shown) => ({ ...shown, isShown: true, isPicture: shown.type !== PDF }));

const OTHER = { type: 'application/octet-stream', name: () => t`File`, extensions: [] };

/** `{ type, name, isShown, isPicture }`. A type that the planner does not know counts as none. */
export const describeType = (file) => SHOWN.find(({ type }) => type === file.type) ?? OTHER;

/** By its first bytes, whatever it is called. */
export const judgeType = async (source) => {
  const first = asciiOf(await source.read(0, 64));
  return (SHOWN.find(({ start }) => start.test(first)) ?? OTHER).type;
};

/** ['Order', '.pdf'] */
export const splitName = (name) => /^([^]*?)(\.[a-z\d]{1,8}|)$/i.exec(name).slice(1);

const shorten = (stem, length) => stem.slice(0, length).replace(/[\ud800-\udbff]$/, '');

/** A file's name as a document's. A long one keeps its extension. */
export const fitName = (name) => {
  const [stem, extension] = splitName(name.trim().normalize());
  return shorten(stem, LIMITS.line - extension.length) + extension || t`Document`;
};

/** The extension is all that tells other programs what a file of an unknown type is, so a new name keeps it. */
export const withSameExtension = (name, formerName) => {
  const [, extension] = splitName(formerName);
  return name.toLowerCase().endsWith(extension.toLowerCase()) || !/[a-z]/i.test(extension) ? name : fitName(name + extension);
};

// Three bytes a character still fit the 255 of most file systems.
const LONGEST_STEM = 75;

/** Text as one step of a path, on any system. */
export const safeName = (text) =>
  shorten(text.replace(/[\\/:*?"<>|\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, '-'), LONGEST_STEM)
    .replace(/^[.\s]+|[.\s]+$/g, '')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)$/i, '$1-') || '-';

/** What a saved copy is called. It ends in the extension of what it really is. */
export const fileNameOf = ({ name, file }) => {
  const { extensions } = describeType(file);
  const [stem, extension] = splitName(name);
  const isRight = !extensions.length || extensions.includes(extension.slice(1).toLowerCase());
  return isRight ? safeName(stem) + extension : `${safeName(name)}.${extensions[0]}`;
};
