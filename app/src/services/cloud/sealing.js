// All the app's cryptography. It keeps to the calls that libsodium's native and WebAssembly builds answer alike.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { loadSodium } from './sodium';

const NONCE_BYTES = 24;
const TAG_BYTES = 16;
// Asking the system for each nonce by itself takes longer than the sealing.
const NONCES_A_DRAW = 1024;

export const randomBytes = (length) => global.crypto.getRandomValues(new Uint8Array(length));

let nonces = new Uint8Array(0);

const nextNonce = () => {
  if (!nonces.length) nonces = randomBytes(NONCE_BYTES * NONCES_A_DRAW);
  const nonce = nonces.subarray(0, NONCE_BYTES);
  nonces = nonces.subarray(NONCE_BYTES);
  return nonce;
};

/** Argon2id of `secret`, with a 16-byte salt and `memory` in bytes. It holds the JavaScript thread while it runs. */
export const stretch = async (secret, salt, { length, passes, memory }) => {
  const sodium = await loadSodium();
  return sodium.crypto_pwhash(length, secret, salt, passes, memory, sodium.crypto_pwhash_ALG_ARGON2ID13);
};

/** BLAKE2b of bytes or text, 16 to 64 bytes long. */
export const digest = async (message, length = 32) => (await loadSodium()).crypto_generichash(length, message, null);

/**
 * XChaCha20-Poly1305 under a 32-byte key. A sealed value is its nonce and then its ciphertext. It opens only with the `context`
 * text that it was sealed with; otherwise, or when a bit of it has changed, unsealing throws.
 */
export const sealerFor = async (key) => {
  const { crypto_aead_xchacha20poly1305_ietf_encrypt: encrypt, crypto_aead_xchacha20poly1305_ietf_decrypt: decrypt } = await loadSodium();

  const sealBytes = (bytes, context) => {
    const nonce = nextNonce();
    const ciphertext = encrypt(bytes, context, null, nonce, key);
    const sealed = new Uint8Array(NONCE_BYTES + ciphertext.length);
    sealed.set(nonce);
    sealed.set(ciphertext, NONCE_BYTES);
    return sealed;
  };

  const unsealBytes = (sealed, context) => {
    // The native build subtracts the tag's length unchecked, and would ask for an enormous buffer.

    if (sealed.length < NONCE_BYTES + TAG_BYTES) throw new Error('The sealed value is cut short.');
    return decrypt(null, sealed.subarray(NONCE_BYTES), context, sealed.subarray(0, NONCE_BYTES), key);
  };

  const seal = (bytes, context) => toBase64(sealBytes(bytes, context));
  const unseal = (base64, context) => unsealBytes(fromBase64(base64), context);

  return {
    sealBytes,
    unsealBytes,
    seal,
    unseal,
    sealText: (text, context) => seal(utf8fromString(text), context),
    unsealText: (base64, context) => utf8toString(unseal(base64, context)),
  };
};
