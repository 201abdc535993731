import { WORDS_OF_SOME_KINDS } from '../documents/kinds';
import { fieldsOf } from '../documents/record';
import { ENTITIES } from '../entities';
import { CHANGEABLE_KINDS } from '../slips/kinds';
import { FIELD_NAMES } from './fieldNames';
import { combineRivals, valueInWords, wordsFor } from './fieldWords';

const context = {
  formats: { moment: ({ date, time }) => [date, time].filter(Boolean).join(' at ') },
  localeTag: 'en-US',
  related: { h1: { entity: 'hearing', date: '2027-03-03' }, p1: { entity: 'contact', name: 'Ada Roe' } },
};

/** An enum's values, under any default or `optional`. */
const codesOf = (rule) => rule && (rule.def.type === 'enum' ? rule.options : codesOf(rule.def.innerType ?? rule.def.out));

test.each([
  ['case', 'opposingParty', 'Roe Ltd', 'Opposing party: Roe Ltd'],
  ['case', 'status', ['archived', 1799215000000], 'Status: Archived'],
  ['hearing', 'startsAt', ['2027-03-03', '09:30'], 'Date and time: 2027-03-03 at 09:30'],
  ['hearing', 'room', null, 'Court room: None'],
  ['hearing', 'state', 'held', 'Status: Held'],
  ['meeting', 'durationMin', 90, 'Duration: 1 hour 30 minutes'],
  ['meeting', 'attendeeIds.p1', true, 'Attendee: With Ada Roe'],
  ['contact', 'caseIds.gone', false, 'Linked case: Without one that is deleted'],
  ['deadline', 'dueDate', ['2027-03-03', null], 'Due date: 2027-03-03'],
  ['deadline', 'reminderOffsetMin', 2880, 'Reminder: 2 days before'],
  ['deadline', 'reminderOffsetMin', 0, 'Reminder: At the time'],
  ['deadline', 'done', false, 'Done: No'],
  ['ledgerEntry', 'amount', [150000, 'USD', 'income'], 'Amount: $1,500.00 income'],
  ['header', 'logo', 'data:image/png;base64,AAAA', 'Logo: This logo'],
])('%s %s %j reads "%s"', (entity, field, value, words) => {
  expect(`${wordsFor(entity, field).label}: ${valueInWords(entity, field, value, context)}`).toBe(words);
});

test('versions of free text combine, oldest first, while they fit the field', () => {
  const rivals = (...values) => values.map((value) => ({ value }));
  expect(combineRivals('note', 'text', rivals('Newer', 'Older'))).toBe('Older\n\nNewer');
  expect(combineRivals('hearing', 'outcome', rivals('a'.repeat(1500), 'b'.repeat(1500)))).toBeUndefined();
  expect(combineRivals('hearing', 'room', rivals('1', '2'))).toBeUndefined();
});

describe.each([...ENTITIES])('what devices can disagree on in a %s', (entity, { fields, singles, sets, groups, quiet }) => {
  const namesIn = (field) => (groups[field] ?? [field]).filter((name) => !quiet.includes(name));
  const asked = [...singles, ...sets, ...Object.keys(groups)].filter((field) => namesIn(field).length);

  test('has a name', () => {
    const shown = ['entity', 'parent', ...asked, ...(CHANGEABLE_KINDS.includes(entity) ? WORDS_OF_SOME_KINDS : [])];
    expect(shown.filter((field) => wordsFor(entity, field).label === field)).toEqual([]);
  });

  const coded = asked.flatMap((field) => namesIn(field).map((name) => [name, field, codesOf(fields[name])])).filter(([, , codes]) => codes);
  for (const [name, field, codes] of coded) {
    test(`has words for each ${name}`, () => {
      const write = (code) => valueInWords(entity, field, fieldsOf(entity, { amountMinor: 100, currency: 'USD', [name]: code })[field], context);
      const worded = codes.map(write).filter((words) => !codes.includes(words));
      expect(new Set(worded).size).toBe(codes.length);
    });
  }
});

test('every name is that of a field which has none of its own', () => {
  const needed = [...ENTITIES.values()].flatMap(({ fields, groups, words }) =>
    Object.keys({ ...fields, ...groups }).filter((name) => typeof (words()[name]?.label ?? words()[name]) !== 'string')
  );
  expect(Object.keys(FIELD_NAMES).filter((name) => !needed.includes(name))).toEqual(['entity', 'parent']);
});
