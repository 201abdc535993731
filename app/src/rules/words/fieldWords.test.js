import { combineRivals, valueInWords, wordsFor } from './fieldWords';

const context = {
  formats: { moment: ({ date, time }) => [date, time].filter(Boolean).join(' at ') },
  localeTag: 'en-US',
  related: { h1: { entity: 'hearing', date: '2027-03-03' }, p1: { entity: 'contact', name: 'Ada Roe' } },
};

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
