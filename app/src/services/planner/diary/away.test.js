import { edit, remove } from '../../../../test/planner';
import { openTestStore } from '../../../../test/sqlite';
import { firstFew, glanceAt, withCover } from '../../../rules/calendar/spread';
import { describeCoverSheet } from '../../../rules/sheet/cover';
import { describeDailySheet } from '../../../rules/sheet/daily';
import { writeMessage } from '../../../rules/sheet/message';
import { sheetOptions } from '../../../rules/sheet/options';
import { writePage } from '../../../rules/sheet/page';
import { createFormats } from '../../../rules/words/formats';
import { readCoverSheet } from '../../papers/coverSheet';
import { readDailySheet } from '../../papers/dailySheet';
import { countAttention, listAttention, settleListed } from '../attention';
import { postponeHearing } from '../hearings/hearings';
import { getRecord } from '../records';
import { readDay, readDayHolds } from './agenda';

const today = '2027-03-01';
const DAY = '2027-03-16';
const formats = createFormats({ tag: 'en-GB', hour12: false });
const options = sheetOptions({}, 'GB');
let store;
let ids;

beforeEach(async () => {
  store = await openTestStore();
  ids = await store.write(async (draft) => {
    const caseId = await draft.create('case', {
      title: 'Smith v. Roe',
      court: 'County Court',
      client: 'Zoë Smith',
      opposingParty: 'Daniel Roe',
      ourSide: 'Claimant',
    });
    const add = (entity, values, parentId = caseId) => draft.create(entity, values, { parentId });
    await draft.create('contact', { name: 'Zoë Smith', phone: '07700 900461', caseIds: [caseId] });
    await add('hearing', { date: '2027-02-10', state: 'held', outcome: 'Disclosure ordered' });
    await add('hearing', { date: '2027-03-17', state: 'cancelled' });
    await add('deadline', { date: '2027-03-22', description: 'After the leave' });
    const hearing = await add('hearing', { date: DAY, time: '10:00', purpose: 'Directions' });
    return {
      hearing,
      meeting: await add('meeting', { date: DAY, time: '10:30', durationMin: 60 }),
      deadline: await add('deadline', { date: '2027-03-19', description: 'File the reply' }),
      leave: await draft.create('personalEntry', { away: true, date: '2027-03-15', lastDate: '2027-03-19' }),
      colleague: await draft.create('contact', { name: 'Priya Nair', email: 'priya@example.com' }),
      ticked: await add('note', { parentType: 'hearing', text: 'Ask for costs' }, hearing),
      unticked: await add('note', { parentType: 'case', text: 'Slow to pay' }),
      offSheet: await add('note', { parentType: 'case', text: 'Settles at 40,000', offSheet: true }),
    };
  });
});

afterEach(() => store.close());

const listed = async (day = today) => (await listAttention(store, { list: 'away', today: day })).map(({ record }) => record.entity);
const cover = () => edit(store, ids.hearing, { coveredById: ids.colleague });
const accept = (id) => store.write((draft) => settleListed(draft, { list: 'away', today, ids: [id], as: 'accepted' }));

test('what falls in an absence needs attention until each is moved, covered or accepted', async () => {
  expect(await listed()).toEqual(['hearing', 'meeting', 'deadline']);
  expect(await countAttention(store, today)).toMatchObject({ away: 3, total: 1 });
  await cover();
  await edit(store, ids.meeting, { date: '2027-03-23' });
  expect(await listed()).toEqual(['deadline']);
  await accept(ids.deadline);
  expect(await listed()).toEqual([]);
});

test('an acceptance lapses when the item moves within the absence, and cover when the colleague is deleted', async () => {
  await accept(ids.deadline);
  await cover();
  await edit(store, ids.deadline, { date: '2027-03-18' });
  await remove(store, ids.colleague);
  expect(await listed()).toEqual(['hearing', 'meeting', 'deadline']);
});

test('cover is for one date, and does not follow a postponement', async () => {
  await cover();
  await store.write(async (draft) => postponeHearing(draft, await getRecord(draft, ids.hearing), { date: '2027-03-18' }));
  expect(await listed()).toEqual(['meeting', 'hearing', 'deadline']);
  expect((await readCoverSheet(store, { contactId: ids.colleague, today })).covered).toEqual([]);
});

test('days that have passed, and leave that is cancelled, ask nothing', async () => {
  expect(await listed('2027-03-17')).toEqual(['deadline']);
  await edit(store, ids.leave, { state: 'cancelled' });
  expect(await listed()).toEqual([]);
});

test('a covered hearing clashes with nothing, and the sheet says who covers it', async () => {
  const overlapping = async () => (await readDay(store, DAY)).listings.filter(({ overlaps }) => overlaps);
  expect(await overlapping()).toHaveLength(2);
  await cover();
  expect(await overlapping()).toEqual([]);
  expect(await readDayHolds(store, await getRecord(store, ids.hearing))).toMatchObject({ clashes: [], absences: [] });
  const sheet = describeDailySheet(await readDailySheet(store, { date: DAY, today }), options, formats);
  expect(writeMessage(sheet).text).toContain('Covered by Priya Nair');
});

test('a cover sheet has what the colleague needs, and of the notes only those that are ticked and not private', async () => {
  await cover();
  const read = await readCoverSheet(store, { contactId: ids.colleague, today, noteIds: [ids.ticked, ids.offSheet] });
  const sheet = describeCoverSheet(read, options, formats);
  const { to, text } = writeMessage(sheet);
  expect(to).toEqual(['priya@example.com']);
  for (const words of ['County Court', 'Daniel Roe', 'Claimant', 'Directions', 'Disclosure ordered', '07700 900461', 'Ask for costs'])
    expect(text).toContain(words);
  expect(text.match(/Claimant/g)).toHaveLength(1);
  expect(text).not.toMatch(/Slow to pay|40,000|File the reply/);
  expect(writePage(sheet).html).toContain('Next date');
});

test('Week and Month say who covers a hearing, and leave it out before what you must attend', async () => {
  await cover();
  const { listings } = await readDay(store, DAY);
  const [hearing, meeting] = listings.filter(({ legalCase }) => legalCase);
  expect(glanceAt(hearing, { formats, today }).covered).toBe('Covered by Priya Nair');
  expect(withCover({ listings: [hearing, { ...hearing, cover: null }, meeting], remarks: [] }).remarks).toMatchObject([
    { label: 'Priya Nair covers 1 of 2' },
  ]);
  expect(firstFew([hearing, meeting], 1)).toEqual([meeting]);
});
