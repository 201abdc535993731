import { attach, bytesOf, pdfBytes, transfer } from '../../../test/attachments';
import { openPair, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { CHUNK_BYTES, contextOfChunk, countChunks, SEALED_CHUNK_BYTES, sealedSize } from '../../rules/attachments/chunks';
import { sourceOf } from '../../rules/attachments/sources';
import { request } from '../cloud/http';
import { sealerFor } from '../cloud/sealing';
import { appendSealed, takeSealed } from './carrying';

jest.mock('./blockLength', () => jest.requireActual('./blockLength.web'));

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const attached = async (size) => {
  const { a, b, caseId } = await openPair(server.url);
  const bytes = pdfBytes(size);
  const id = await attach(a.store, caseId, bytes);
  await syncAll(a, b);
  return { a, b, id, bytes, file: (await a.get(id)).file };
};

test.each([99, 7 * CHUNK_BYTES, 15 * CHUNK_BYTES + 1])('%i bytes from a browser reach another, and a phone chunk by chunk', async (size) => {
  const { a, b, id, bytes, file } = await attached(size);
  await transfer(a);
  expect((await bytesOf(b, id)).equals(bytes)).toBe(true);

  const { unsealBytes } = await sealerFor(new Uint8Array(Buffer.from(file.key, 'base64')));
  const pieces = [];
  for (let chunk = 0; chunk < countChunks(file); chunk++)
    pieces.push(unsealBytes(await request(b.session, 'get', `/files/${file.id}/${chunk}`, { givesBytes: true }), contextOfChunk(file, chunk)));
  expect(Buffer.concat(pieces).equals(bytes)).toBe(true);
});

test('a browser finishes an upload that a phone left in the middle of a block', async () => {
  const { a, b, id, bytes, file } = await attached(9 * CHUNK_BYTES);
  const block = await a.store.vault.read(file.id, 0);
  expect(block.length).toBe(7 * SEALED_CHUNK_BYTES);
  await request(a.session, 'post', '/files', { body: { id: file.id, chunks: 9, size: sealedSize(file) } });
  await request(a.session, 'post', `/files/${file.id}/0`, { bytes: block.subarray(0, SEALED_CHUNK_BYTES) });
  await expect(bytesOf(b, id)).rejects.toThrow('has not reached the cloud yet');
  await transfer(a);
  expect((await bytesOf(b, id)).equals(bytes)).toBe(true);
});

test('a backup file carries the chunks and nothing of the blocks', async () => {
  const { a, b, id, bytes, file } = await attached(9 * CHUNK_BYTES + 5);
  const pieces = [];
  await appendSealed(a.store, await a.get(id), (piece) => pieces.push(piece));
  const carried = sourceOf(Buffer.concat(pieces));
  expect(carried.size).toBe(sealedSize(file));
  await takeSealed(b.store, file, carried);
  expect((await bytesOf({ store: b.store }, id)).equals(bytes)).toBe(true);
});
