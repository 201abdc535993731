import { instantOf } from './dates';
import { isTooLateToRemind } from './reminders';

test.each([
  [{ date: '2027-03-01' }, 59, false],
  [{ date: '2027-03-01' }, 60, true],
  [{ date: '2027-03-01', time: '16:00' }, 60, false],
  [{ date: '2027-03-10' }, 20160, true],
])('at 08:00 on 1 March, a reminder for %j, %i minutes ahead, is too late: %s', (moment, offsetMin, tooLate) => {
  expect(isTooLateToRemind(moment, offsetMin, instantOf({ date: '2027-03-01', time: '08:00' }))).toBe(tooLate);
});
