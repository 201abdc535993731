export const LARGEST_FILE = 50e6;

// A phone turns this much into base64 without holding up its screen.
export const CHUNK_BYTES = 2 ** 17;

// A nonce and a tag.
const SEAL_BYTES = 40;

export const SEALED_CHUNK_BYTES = CHUNK_BYTES + SEAL_BYTES;

export const countChunks = ({ size }) => Math.ceil(size / CHUNK_BYTES);

export const sealedSize = (file) => file.size + countChunks(file) * SEAL_BYTES;

/** Sealed with this, a chunk opens in no other place, and a file that is cut short does not pass for whole. */
export const contextOfChunk = (file, index) => `file ${file.id} ${index} ${file.size}`;
