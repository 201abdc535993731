import { daysOf } from '../items/days';
import { sampleId } from '../sample';
import { createFormats } from '../words/formats';
import { instantOf } from './dates';
import { eventsOf } from './deviceEvents';
import { isTooLateToRemind, remindersOf, summaryOf } from './reminders';

test.each([
  [{ date: '2027-03-01' }, 59, false],
  [{ date: '2027-03-01' }, 60, true],
  [{ date: '2027-03-01', time: '16:00' }, 60, false],
  [{ date: '2027-03-10' }, 20160, true],
])('at 08:00 on 1 March, a reminder for %j, %i minutes ahead, is too late: %s', (moment, offsetMin, tooLate) => {
  expect(isTooLateToRemind(moment, offsetMin, instantOf({ date: '2027-03-01', time: '08:00' }))).toBe(tooLate);
});

test.each([
  ['an item of a sample case', { entity: 'meeting', id: 'own', caseId: sampleId('harlow') }],
  ['a private entry of the sample', { entity: 'personalEntry', id: sampleId('dentist') }],
])('%s says that it is one in the device’s calendar and in notifications, discreet ones too', (_, identity) => {
  const item = { ...identity, date: '2027-03-10', time: '10:00', durationMin: 30, state: 'scheduled', reminderOffsetMin: 60 };
  const formats = createFormats({ tag: 'en-GB', hour12: false });
  const told = [false, true].flatMap((discreet) => [
    remindersOf({ item }, { formats, discreet })[0].title,
    summaryOf({ date: item.date, listings: [{ item }], time: '18:00' }, { formats, discreet }).body,
  ]);
  for (const words of [...told, eventsOf({ item }, daysOf(item))[0].title]) expect(words).toMatch(/^Sample: /);
});

test('a trial with no duration fills each of its days in the device’s calendar, as it does in the planner', () => {
  const item = { entity: 'hearing', id: 'own', date: '2027-03-10', lastDate: '2027-03-11', time: '10:00', state: 'scheduled' };
  expect(eventsOf({ item }, daysOf(item)).map(({ minutes }) => minutes)).toEqual([420, 420]);
});

test.each([
  [{}, ['Personal entry', '10 Mar 2027, 10:00', '10:00 · Personal entry']],
  [{ shared: true }, ['Personal entry: Oncologist', '10 Mar 2027, 10:00 · St Mary’s', '10:00 · Oncologist']],
])('the lock screen names a personal entry only when it is shared: %j', (own, told) => {
  const when = { date: '2027-03-10', time: '10:00' };
  const item = {
    entity: 'personalEntry',
    id: 'own',
    title: 'Oncologist',
    place: 'St Mary’s',
    state: 'scheduled',
    reminderOffsetMin: 60,
    ...when,
    ...own,
  };
  const view = { formats: createFormats({ tag: 'en-GB', hour12: false }) };
  const [{ title, body }] = remindersOf({ item }, view);
  expect([title, body, summaryOf({ date: item.date, listings: [{ item, ...when }], time: '18:00' }, view).body]).toEqual(told);
});
