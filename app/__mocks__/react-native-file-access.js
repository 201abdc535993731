// A file system in memory. Like the real one, it takes plain paths and rejects for a file that is not there.
const files = new Map();

const contentOf = (path) => {
  if (!files.has(path)) throw new Error(`${path}: no such file or directory`);
  return files.get(path);
};

export const Dirs = { CacheDir: '/phone/Library/Caches', DocumentDir: '/phone/Documents' };

export const FileSystem = {
  files,
  exists: async (path) => files.has(path),
  stat: async (path) => ({ path, size: contentOf(path).length, type: 'file' }),
  readFile: async (path, encoding = 'utf8') => contentOf(path).toString(encoding),
  readFileChunk: async (path, offset, length, encoding = 'utf8') => contentOf(path).toString(encoding, offset, offset + length),
  writeFile: async (path, data, encoding = 'utf8') => {
    files.set(path, Buffer.from(data, encoding));
  },
  appendFile: async (path, data, encoding = 'utf8') => {
    files.set(path, Buffer.concat([contentOf(path), Buffer.from(data, encoding)]));
  },
  unlink: async (path) => {
    contentOf(path);
    files.delete(path);
  },
};
