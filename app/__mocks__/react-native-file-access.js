// A file system in memory. Like the real one, it takes plain paths and rejects for a file that is not there.
import fs from 'node:fs';
import { Platform } from 'react-native';

const SWIFT = `${__dirname}/../../node_modules/react-native-file-access/ios/FileAccess.swift`;

// As published, iOS ends the app at a failed append, and words a failed write in the phone's language. The installed source tells
// whether it still does.
const diskFull = (call) => {
  if (Platform.OS === 'android') return new Error('write failed: ENOSPC (No space left on device)');
  const [source] = fs.readFileSync(SWIFT, 'utf8').split(`func ${call}(`)[1].split('@objc');
  if (!source.includes('catch')) return new Error('iOS has ended the app.');
  return new Error(source.includes('\\(error)') ? 'Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"' : 'Das Volume ist voll.');
};

const files = new Map();

const contentOf = (path) => {
  if (!files.has(path)) throw new Error(`${path}: no such file or directory`);
  return files.get(path);
};

const within = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));

const freeBytes = () => FileSystem.capacity - [...files.values()].reduce((used, { length }) => used + length, 0);

export const Dirs = { CacheDir: '/phone/Library/Caches', DocumentDir: '/phone/Documents', LibraryDir: '/phone/Library' };

export const FileSystem = {
  files,
  capacity: Infinity,
  exists: async (path) => files.has(path) || within(path).length > 0,
  mkdir: async (path) => {
    if (within(path).length) throw new Error(`'${path}' already exists.`);
  },
  ls: async (folder) => [...new Set(within(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
  stat: async (path) => ({ path, size: contentOf(path).length, type: 'file' }),
  readFile: async (path, encoding = 'utf8') => contentOf(path).toString(encoding),
  // Android pads a read past the end with zeros.
  readFileChunk: async (path, offset, length, encoding = 'utf8') =>
    Buffer.concat([contentOf(path).subarray(offset, offset + length)], length).toString(encoding),
  // A write that fails leaves what it had written.
  writeFile: async (path, data, encoding = 'utf8') => {
    const bytes = Buffer.from(data, encoding);
    files.delete(path);
    files.set(path, bytes.subarray(0, Math.min(freeBytes(), bytes.length)));
    if (files.get(path).length < bytes.length) throw diskFull('writeFile');
  },
  appendFile: async (path, data, encoding = 'utf8') => {
    files.set(path, Buffer.concat([contentOf(path), Buffer.from(data, encoding)]));
    if (freeBytes() < 0) throw diskFull('appendFile');
  },
  unlink: async (path) => {
    if (!within(path).length) contentOf(path);
    for (const gone of [path, ...within(path)]) files.delete(gone);
  },
};
