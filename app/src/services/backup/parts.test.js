import { gunzipSync } from 'zlib';
import { toBase64 } from '@exodus/bytes/base64.js';
import fc from 'fast-check';
import { sealerFor } from '../cloud/sealing';
import { partsOf } from './parts';

const KEY = new Uint8Array(32).fill(7);

// Short phrases, each said a few times or very often, so that repeats and characters of every width cross the steps of packing.
const longText = fc
  .array(fc.tuple(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), fc.oneof(fc.nat(3), fc.nat(120))), { maxLength: 80, size: 'max' })
  .map((runs) => runs.map(([phrase, times]) => phrase.repeat(times)).join(''));

test('a part packed in steps is ordinary gzip, and opens as it was', async () => {
  const { seal, open } = await partsOf({ id: 'snapshot', key: toBase64(KEY) });
  const { unseal } = await sealerFor(KEY);
  const holds = async (text) => {
    const sealed = await seal(3, 'records', JSON.stringify([text]));
    const content = { format: 2, records: [text] };
    expect(JSON.parse(gunzipSync(unseal(sealed, 'backup snapshot 3')))).toEqual(content);
    expect(await open(3, sealed)).toEqual(content);
  };
  await fc.assert(fc.asyncProperty(longText, holds), { seed: 1, numRuns: 25 });
});
