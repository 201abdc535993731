import { toHex } from '@exodus/bytes/hex.js';
import { digest, randomBytes, sealerFor, stretch } from './sealing';

test('a sealed text opens only with its own key and context, and only whole', async () => {
  const { sealText, unsealText } = await sealerFor(randomBytes(32));
  const sealed = sealText('Müller v. 山田 ⚖️', 'case 1');
  expect(unsealText(sealed, 'case 1')).toBe('Müller v. 山田 ⚖️');
  expect(() => unsealText(sealed, 'case 2')).toThrow();
  expect(() => unsealText(sealed.slice(0, -4), 'case 1')).toThrow();
  expect(() => unsealText(sealed.slice(0, 40), 'case 1')).toThrow('cut short');
  const stranger = await sealerFor(randomBytes(32));
  expect(() => stranger.unsealText(sealed, 'case 1')).toThrow();
});

test('no nonce is used twice, across several draws', async () => {
  const { sealText } = await sealerFor(randomBytes(32));
  expect(new Set(Array.from({ length: 3000 }, () => sealText('same', 'same').slice(0, 32))).size).toBe(3000);
});

test('digest is BLAKE2b, and stretch depends on its salt', async () => {
  // RFC 7693, appendix A.
  expect(toHex(await digest('abc', 64))).toMatch(/^ba80a53f981c4d0d6a2797b69f12f6e9/);
  const stretched = (salt) => stretch('secret', new Uint8Array(16).fill(salt), { length: 32, passes: 1, memory: 8192 });
  expect(await stretched(1)).toEqual(await stretched(1));
  expect(await stretched(1)).not.toEqual(await stretched(2));
});
