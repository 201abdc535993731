import fc from 'fast-check';
import { openTestStore } from '../../../../test/sqlite';
import { travelTo } from '../../../../test/travel';
import { countDays, readDay, readDayHolds } from './agenda';

// Clocks change on the middle day in Los Angeles.
const DAYS = ['2027-03-13', '2027-03-14', '2027-03-15'];

const timeAt = (minutes) => new Date(minutes * 60000).toISOString().slice(11, 16);
const anyTime = fc.oneof(fc.nat(95), fc.constantFrom(0, 1, 2, 9, 92, 93, 94, 95)).map((quarters) => timeAt(quarters * 15));
const anyItem = fc.record({
  date: fc.constantFrom(...DAYS),
  time: fc.option(anyTime, { nil: undefined }),
  durationMin: fc.constantFrom(undefined, undefined, 15, 30, 120, 1440),
  state: fc.constantFrom('scheduled', 'scheduled', 'held', 'cancelled', 'postponed'),
});

const overlap = (one, other) => {
  if (![one, other].every(({ time, state = 'scheduled' }) => time && state === 'scheduled')) return false;
  const gap = (Date.parse(`${other.date}T${other.time}Z`) - Date.parse(`${one.date}T${one.time}Z`)) / 60000;
  return gap < (one.durationMin ?? 60) && -gap < (other.durationMin ?? 60);
};

const plannerWith = async (items, status = 'active') => {
  const store = await openTestStore();
  const stored = await store.write(
    async (draft) => {
      const parentId = await draft.create('case', { title: 'Smith v. Roe', status });
      const all = [];
      for (const item of items) {
        all.push({ ...item, id: await draft.create(item.entity ?? 'hearing', { room: `Room ${all.length}`, ...item }, { parentId }) });
      }
      return all;
    },
    { overrideArchive: true }
  );
  return { store, stored };
};

test.each(['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'])('in %s, exactly the items that share a minute overlap', (zone) => {
  travelTo(zone);
  const property = fc.asyncProperty(fc.array(anyItem, { maxLength: 6 }), anyItem, async (items, { date, time, durationMin }) => {
    const { store, stored } = await plannerWith(items);
    for (const { item, overlaps, continues } of (await readDay(store, date)).listings) {
      const rivals = stored.filter((other) => other.id !== item.id && overlap(item, other));
      // On its second day, an item answers only for what it overlaps there.
      if (!continues) expect(Boolean(overlaps)).toBe(rivals.length > 0);
      else if (rivals.some((other) => other.date === date)) expect(Boolean(overlaps)).toBe(true);
    }
    const exceptId = stored[0]?.id;
    const { clashes } = await readDayHolds(store, { date, time, durationMin, id: exceptId });
    const expected = stored.filter((other) => other.id !== exceptId && overlap({ date, time, durationMin }, other));
    expect(clashes.map(({ item }) => item.id).sort()).toEqual(expected.map(({ id }) => id).sort());
    await store.close();
  });
  return fc.assert(property, { seed: zone.length, numRuns: 120 });
});

test('deadlines, and the items of an archived case, take up no time', async () => {
  const at = { date: DAYS[0], time: '10:00' };
  for (const { store } of [await plannerWith([at, { ...at, entity: 'deadline', description: 'File' }]), await plannerWith([at, at], 'archived')]) {
    expect((await readDay(store, at.date)).listings.map(({ overlaps }) => overlaps)).toEqual([undefined, undefined]);
  }
});

test('a month counts each kind apart, and leaves out what will not happen', async () => {
  const date = DAYS[0];
  const { store } = await plannerWith([
    { date },
    { date, state: 'postponed' },
    { date, state: 'cancelled' },
    { date, entity: 'deadline', description: 'File' },
    { date, entity: 'meeting', time: '23:00', durationMin: 120 },
  ]);
  expect(await countDays(store, '2027-03-01', '2027-03-31')).toMatchObject([
    { day: DAYS[0], hearing: 1, meeting: 1, deadline: 1 },
    { day: DAYS[1], hearing: 0, meeting: 1, deadline: 0 },
  ]);
});
