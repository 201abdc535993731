// A secret, the password or the recovery code, gives two keys: the server checks one, and the other wraps the account key.
import { toBase64 } from '@exodus/bytes/base64.js';
import { t } from '@lingui/core/macro';
import { Refusal } from '../../rules/refusal';
import { digest, sealerFor, stretch } from './sealing';

// Accounts and backup files name the version they were made with, so an entry never changes: add the next.
const COSTS = { 1: { passes: 3, memory: 64 * 1024 * 1024 } };

export const KDF_VERSIONS = Object.keys(COSTS).map(Number).reverse();
export const [KDF_VERSION] = KDF_VERSIONS;

/** Keyboards differ in how they compose accents, so the secret is normalised first. */
export const stretchSecret = (secret, salt, { kdfVersion, length }) => stretch(secret.normalize('NFKC'), salt, { ...COSTS[kdfVersion], length });

const keysFrom = async (purpose, secret, email, kdfVersion) => {
  const stretched = await stretchSecret(secret, await digest(`Legal Case Planner ${purpose} ${email}`, 16), { kdfVersion, length: 64 });
  const { seal, unseal } = await sealerFor(stretched.slice(32));
  return {
    proof: toBase64(stretched.slice(0, 32)),
    wrap: (accountKey) => seal(accountKey, 'account key'),
    unwrap: (wrapped) => {
      try {
        return unseal(wrapped, 'account key');
      } catch {
        throw new Refusal(t`The server’s copy of this account’s key is damaged. Ask whoever runs the server.`);
      }
    },
  };
};

export const passwordKeys = (password, email, kdfVersion = KDF_VERSION) => keysFrom('password', password, email, kdfVersion);

/** The code is random and far too long to guess, so its cost never has to rise. */
export const recoveryKeys = (code, email) => keysFrom('recovery', code, email, 1);
