import { openTestStore } from '../../../test/sqlite';
import { createFormats } from '../../rules/words/formats';
import { describeMatch } from '../../rules/words/matches';
import { listContacts } from './contacts';
import { searchCases } from './search';

const formats = createFormats({ tag: 'en-GB' });
let store;
let ids;

beforeAll(async () => {
  store = await openTestStore();
  ids = await store.write(async (draft) => {
    const obrien = await draft.create('case', { title: 'O’Brien v. Lloyd-Webb', client: 'Siobhán O’Brien', number: '24-2671' });
    const roe = await draft.create('case', {
      title: 'Smith v. Roe',
      client: 'Zoë Smith',
      reference: 'HC/5508',
      ourSide: 'Appellant',
      stage: 'Pleadings',
    });
    const add = (entity, values, parentId = roe) => draft.create(entity, values, { parentId });
    const hearing = await add('hearing', { date: '2027-03-05', purpose: 'Directions', state: 'held', outcome: 'Disclosure ordered' });
    for (let index = 0; index < 150; index++) await add('note', { parentType: 'case', text: 'The roof leaks' }, obrien);
    return {
      obrien,
      roe,
      hearing,
      postponed: await add('hearing', { date: '2027-03-09', state: 'postponed', postponeReason: 'Interpreter absent' }),
      meeting: await add('meeting', { subject: 'Mediation', date: '2027-03-06', time: '10:00', durationMin: 60 }),
      deadline: await add('deadline', { date: '2027-03-07', description: 'Serve the affidavit' }),
      entry: await draft.create('personalEntry', { title: 'Dentist', date: '2027-03-08' }),
      note: await add('note', { parentType: 'hearing', text: 'The roof was surveyed. Clerk on 0161 496 0333.' }, hearing),
      contact: await draft.create('contact', { name: 'Pat D.Arcy', phone: '+44 (0)20 7946-0958', caseIds: [obrien] }),
    };
  });
});

const search = async (typed) => (await searchCases(store, { typed, limit: 30 })).results;
const opened = async (typed) => (await search(typed)).map(({ legalCase, found }) => (found[0] ?? legalCase).id);

test.each([
  ['obrien', 'obrien'],
  ["o'brien", 'obrien'],
  ['lloydwebb', 'obrien'],
  ['24 2671', 'obrien'],
  ['508', 'roe'],
  ['appellant', 'roe'],
  ['pleadings', 'roe'],
  ['disclosure', 'hearing'],
  ['directions', 'hearing'],
  ['interpreter', 'postponed'],
  ['mediat', 'meeting'],
  ['affidavit', 'deadline'],
  ['dentist', 'entry'],
  ['darcy', 'contact'],
  ['4960333', 'note'],
  ['+44 161 4960 333', 'note'],
  ['zoe roof', 'note'],
  ['affidavit smith', 'deadline'],
  ['siobhan darcy', 'contact'],
])('“%s” finds the %s', async (typed, name) => {
  expect(await opened(typed)).toEqual([ids[name]]);
});

test.each(['020 7946 0958', '02079460958', '7946 09', '460-95', '00 44 20 79 46 09 58'])('a phone number is found as %s', async (typed) => {
  expect(await opened(typed)).toEqual([ids.contact]);
  expect(await listContacts(store, { typed, limit: 5 })).toMatchObject([{ id: ids.contact }]);
});

test('words that lie in different cases find neither', async () => {
  expect(await search('siobhan affidavit')).toEqual([]);
});

test('a result says each place where it matched', async () => {
  const [result] = await search('zoe disclosure');
  expect(describeMatch(result, 'zoe disclosure', formats)).toMatch(/^Found in hearing of 5 Mar 2027: .*Disclosure ordered.*; client: Zoë Smith$/);
});

describe('among cases that are alike', () => {
  const findIn = async (cases, typed) => {
    const own = await openTestStore();
    await own.write(async (draft) => {
      for (const values of cases) await draft.create('case', values);
    });
    return (await searchCases(own, { typed, limit: 3 })).results;
  };

  test.each([
    ['712', ['712', '1:24-cv-00712', '24-7125']],
    ['24-267', ['24-267', '24-2671']],
    ['7124', []],
  ])('“%s” finds the exact number first, and none that lacks those digits', async (typed, numbers) => {
    const cases = ['712', '1:24-cv-00712', '24-267', '23-7120', '24-7125', '24-2671'].map((number) => ({ title: 'Re Alder', number }));
    expect((await findIn(cases, typed)).map(({ legalCase }) => legalCase.number)).toEqual(numbers);
  });

  test.each([
    [['Müller', 'Mueller', 'Muller']],
    [['Sørensen', 'Soerensen', 'Sorensen']],
    [['Åberg', 'Aaberg', 'Aberg']],
    [['Đoković', 'Djokovic', 'Dokovic']],
    [['Weiß', 'Weiss']],
  ])('%j find one another', async (names) => {
    for (const typed of names) {
      const results = await findIn(
        names.map((title) => ({ title })),
        typed
      );
      expect(results.map((result) => describeMatch(result, typed, formats))).toEqual(names.map(() => 'Found in title'));
    }
  });
});

test('“712” does not find 24-2671', async () => {
  expect(await search('712')).toEqual([]);
});
