// On a phone libsodium is native code, which costs the engine nothing. This keeps only the lengths.
const TAG_BYTES = 16;

export const ready = Promise.resolve();

export const loadSumoVersion = () => {};

export default {
  crypto_pwhash: (length) => new Uint8Array(length),
  crypto_generichash: (length) => new Uint8Array(length),
  crypto_aead_xchacha20poly1305_ietf_encrypt: (message) => {
    const sealed = new Uint8Array(message.length + TAG_BYTES);
    sealed.set(message);
    return sealed;
  },
  crypto_aead_xchacha20poly1305_ietf_decrypt: (_, sealed) => sealed.slice(0, -TAG_BYTES),
};
