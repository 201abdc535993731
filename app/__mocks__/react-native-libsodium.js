// The real libsodium, held to what the package's native build offers and accepts.
import sodium from 'libsodium-wrappers-sumo';

const textOnly = (additionalData) => {
  if (typeof additionalData !== 'string') throw new Error('input type not yet implemented');
  return additionalData;
};

export const { ready } = sodium;

export const loadSumoVersion = () => {};

export default {
  crypto_pwhash_ALG_ARGON2ID13: 2,
  crypto_pwhash: (...inputs) => sodium.crypto_pwhash(...inputs),
  crypto_generichash: (...inputs) => sodium.crypto_generichash(...inputs),
  crypto_aead_xchacha20poly1305_ietf_encrypt: (message, additionalData, ...rest) =>
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(message, textOnly(additionalData), ...rest),
  crypto_aead_xchacha20poly1305_ietf_decrypt: (secretNonce, ciphertext, additionalData, ...rest) =>
    sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(secretNonce, ciphertext, textOnly(additionalData), ...rest),
};
