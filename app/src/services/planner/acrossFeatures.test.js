// Where one feature's step meets what another has done meanwhile.
import { openTestStore } from '../../../test/sqlite';
import { sampleIds } from '../../rules/sample';
import { describeMatch } from '../../rules/words/matches';
import { readDay } from './diary/agenda';
import { archiveCase } from './archive';
import { countAttention } from './attention';
import { saveCase } from './cases';
import { saveDeadline } from './deadlines/deadlines';
import { markHeld, postponeHearing, undoConclusion } from './hearings/hearings';
import { countRecords, getRecord, listPhrases } from './records';
import { addSample } from './sample';
import { searchCases } from './search';
import { setRepeat } from './diary/series';

const TODAY = '2027-03-10';

let store;
let caseId;
const act = (edit, ...args) => store.write((draft) => edit(draft, ...args));
const get = (id) => getRecord(store, id);
const add = (entity, values, parentId = caseId) => act((draft) => draft.create(entity, values, { parentId }));
const remove = (id) => act((draft) => draft.remove(id));
const bringBack = (id) => act((draft) => draft.undelete(id));

beforeEach(async () => {
  store = await openTestStore();
  caseId = await act(saveCase, null, { title: 'Smith v. Roe' });
});

describe('a postponed hearing’s new date, deleted and then brought back', () => {
  let first;
  let second;
  beforeEach(async () => {
    first = await add('hearing', { date: TODAY });
    second = await act(postponeHearing, await get(first), { date: '2027-04-01' });
    await remove(second);
  });

  test('takes its place in the chain again', async () => {
    await bringBack(second);
    expect(await get(first)).toMatchObject({ state: 'postponed', postponedToId: second });
  });
});

test('undoing Held does not delete a next hearing that has been held too', async () => {
  const before = await get(await add('hearing', { date: TODAY }));
  const nextId = await act(markHeld, before, { outcome: 'Adjourned', next: { date: '2027-04-01' } });
  await act(markHeld, await get(nextId), { outcome: 'Judgment' });
  await expect(act(undoConclusion, before)).rejects.toThrow('has since been held');
  expect([(await get(before.id)).outcome, (await get(nextId)).outcome]).toEqual(['Adjourned', 'Judgment']);
});

test('a form saved after its case was deleted keeps what was typed, in sight and up for review', async () => {
  const shown = await get(await add('deadline', { date: TODAY, description: 'File' }));
  await remove(caseId);
  await act(saveDeadline, { shown }, { description: 'File the reply' });
  const contested = expect.any(Object);
  expect((await readDay(store, TODAY)).listings).toMatchObject([{ item: { description: 'File the reply', contested }, legalCase: { contested } }]);
});

test('a hearing whose case has not arrived still needs attention', async () => {
  await add('hearing', { date: '2027-03-09' }, '00000000-0000-4000-8000-0000000000aa');
  expect((await countAttention(store, TODAY)).unreported).toBe(1);
});

test('the sample can be added again after one of its cases was archived and deleted', async () => {
  await act(addSample, TODAY, 'USD');
  const counts = await countRecords(store);
  await act(archiveCase, await get(sampleIds()[0]));
  for (const id of sampleIds()) if (await get(id)) await remove(id);
  await act(addSample, TODAY, 'USD');
  expect(await countRecords(store)).toEqual(counts);
});

test.each(['a\0b', 'half \ud83d', '__proto__', '"; --x', '\u202eabc'])(
  '%j is kept as typed, found, and leaves nothing when deleted',
  async (text) => {
    const id = await act(saveCase, null, { title: text, court: text, note: text });
    expect((await searchCases(store, { typed: text, limit: 5 })).results).toMatchObject([{ legalCase: { title: text } }]);
    await remove(id);
    expect(await listPhrases(store, 'court')).toEqual([]);
  }
);

test('a search result quotes little of a note that has no spaces', () => {
  expect(describeMatch({ found: [{ entity: 'note', text: '期日'.repeat(40000) }] }, '期')).toBe(`Found in note: ${'期日'.repeat(149)}期…`);
});

test('a repeat chosen for a meeting that went with its case meanwhile is refused in words', async () => {
  const id = await add('meeting', { date: TODAY, time: '10:00', durationMin: 60 });
  await remove(caseId);
  await expect(act(setRepeat, id, { repeat: 'weekly', repeatUntil: '2027-04-01' })).rejects.toThrow('no longer in the planner');
});
