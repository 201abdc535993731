// A source is bytes that are read a piece at a time: { size, read(offset, length) }.

export const sourceOf = (bytes) => ({ size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) });

export const asciiBytes = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

/** A character for each byte. */
export const asciiOf = (bytes) => String.fromCharCode(...bytes);

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const sliceOf = (source, start, end = source.size) => ({
  size: end - start,
  read: (offset, length) => source.read(start + offset, Math.min(length, end - start - offset)),
});

/** These sources, one after the other. */
export const joinSources = (sources) => {
  const size = sources.reduce((total, source) => total + source.size, 0);
  const read = async (offset, length) => {
    const bytes = new Uint8Array(Math.min(length, size - offset));
    let start = 0;
    for (const source of sources) {
      const [from, to] = [Math.max(offset, start), Math.min(offset + length, start + source.size)];
      if (from < to) bytes.set(await source.read(from - start, to - from), from - offset);
      start += source.size;
    }
    return bytes;
  };
  return { size, read };
};

/** The source with zeros in each `[start, end]`. */
export const withZeros = (source, ranges) => ({
  size: source.size,
  read: async (offset, length) => {
    const bytes = new Uint8Array(await source.read(offset, length));
    for (const range of ranges) bytes.fill(0, ...range.map((place) => Math.max(0, place - offset)));
    return bytes;
  },
});
