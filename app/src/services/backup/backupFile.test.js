import { addLongNotes, edit, fillPlanner, openBackupFile, remove, saveBackupFile, shownIn } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { digest } from '../cloud/sealing';
import { withFrozenPages } from './pages';
import { restoreCopy } from './restore';
import { scanSnapshot } from './snapshot';

const MAGIC_LENGTH = 26;

const split = (file) => {
  const frames = [];
  for (let offset = MAGIC_LENGTH; offset < file.length; offset += 4 + frames.at(-1).length) {
    frames.push(file.subarray(offset + 4, offset + 4 + file.readUInt32BE(offset)));
  }
  return frames;
};

let store, ids, file, frames;

const join = (pieces) =>
  Buffer.concat([
    file.subarray(0, MAGIC_LENGTH),
    ...pieces.flatMap((piece) => [Buffer.from(piece.length.toString(16).padStart(8, '0'), 'hex'), piece]),
  ]);

const flipped = (offset) => file.map((byte, index) => (index === offset ? (byte + 1) % 256 : byte));

beforeAll(async () => {
  store = await openTestStore();
  ids = await fillPlanner(store);
  await addLongNotes(store, ids.caseId);
  file = await saveBackupFile(store);
  frames = split(file);
});

test('a file restores every record into an empty planner, and shows none of them', async () => {
  expect(frames.length).toBeGreaterThan(5);
  expect(file.toString('latin1')).not.toMatch(/Smith|Transcript|Whitlock|iPad/);
  const empty = await openTestStore();
  await restoreCopy(empty, await openBackupFile(empty, file));
  expect(await shownIn(empty)).toEqual(await shownIn(store));
});

const withHeader = async (changes) => {
  const header = Buffer.from(JSON.stringify({ ...JSON.parse(frames[0]), ...changes }));
  return join([header, await digest(header), ...frames.slice(2)]);
};

test.each([
  ['a wrong passphrase', () => file, /not the passphrase/, 'Seven green ledgers'],
  ['an empty file', () => Buffer.alloc(0), /is empty/],
  ['another kind of file', () => Buffer.from('Title,Number\nSmith v. Roe,114\nRe Alder,115\n'), /not a backup file/],
  ['a file cut in its first line', () => file.subarray(0, 10), /cut short/],
  ['a file cut in its header', () => file.subarray(0, 60), /cut short/],
  ['a file cut inside a part', () => file.subarray(0, -10), /cut short/],
  ['a file cut between parts', () => join(frames.slice(0, -1)), /cut short/],
  ['a missing part', () => join(frames.filter((_, index) => index !== 3)), /damaged/],
  ['parts out of order', () => join([frames[0], frames[1], frames[3], frames[2], ...frames.slice(4)]), /damaged/],
  ['a part added at the end', () => join([...frames, frames[2]]), /damaged/],
  ['a changed byte in the header', () => flipped(file.indexOf('"salt"') + 10), /damaged/],
  ['a changed byte in the last part', () => flipped(file.length - 5), /damaged/],
  ['a newer format', () => withHeader({ format: 3 }), /newer version/],
  ['a newer key derivation', () => withHeader({ kdfVersion: 2 }), /newer version/],
])('%s is refused, and nothing changes', async (_, bytes, message, passphrase = undefined) => {
  const other = await openTestStore();
  await fillPlanner(other);
  const before = await other.all('SELECT * FROM records');
  await expect((async () => restoreCopy(other, await openBackupFile(other, await bytes(), passphrase)))()).rejects.toThrow(message);
  expect(await other.all('SELECT * FROM records')).toEqual(before);
});

test('saves go through while a snapshot is read, and it shows none of them', async () => {
  const busy = await openTestStore();
  const { caseId, deadline, meeting, ledgerEntry } = await fillPlanner(busy);
  await busy.write(async (draft) => {
    for (let index = 0; index < 1200; index++) await draft.create('note', { parentType: 'case', text: `Note ${index}` }, { parentId: caseId });
  });
  await remove(busy, meeting);
  const quiet = await withFrozenPages(busy, scanSnapshot);

  const saves = [
    async () => {
      await edit(busy, deadline, { date: '2031-06-01' });
      await edit(busy, deadline, { date: '2031-06-02' });
      await busy.write((draft) => draft.undelete(meeting));
      await busy.transaction((tx) => tx.all('DELETE FROM records WHERE id = ?', [ledgerEntry]));
      await fillPlanner(busy);
    },
    () => remove(busy, caseId),
  ];
  const during = await withFrozenPages(busy, (readPage) =>
    scanSnapshot(async (afterId) => {
      await saves.shift()?.();
      return readPage(afterId);
    })
  );
  expect(saves).toEqual([]);
  expect(during).toEqual(quiet);
  expect((await withFrozenPages(busy, scanSnapshot)).fingerprint).not.toBe(quiet.fingerprint);
  expect(await busy.all('SELECT name FROM sqlite_temp_schema')).toEqual([]);
});
