import { ageOf, backupWarning, describeCounts } from './backupWords';

const DAY_MS = 86400000;
const now = Date.UTC(2031, 2, 20);

test.each([
  [false, { hasRecords: false }, ''],
  [false, {}, 'This device holds the only copy of your planner'],
  [false, { fileSavedAt: now - DAY_MS }, ''],
  [false, { fileSavedAt: now - 8 * DAY_MS }, 'This device holds the only copy of all that you wrote since your last backup file'],
  [true, { cloud: { lastAt: null, failures: 0 } }, 'There is no cloud backup yet, so this device may hold the only copy'],
  [true, { cloud: { lastAt: now - DAY_MS, failures: 2 } }, ''],
  [true, { cloud: { lastAt: now - DAY_MS, failures: 3, error: 'The disk is full.' } }, 'Backups keep failing'],
  [true, { cloud: { lastAt: now - 4 * DAY_MS, failures: 0 } }, 'The last backup is over three days old'],
])('signed in: %s, with %j, warns %j', (signedIn, status, warning) => {
  expect(backupWarning({ signedIn, status: { hasRecords: true, ...status }, now })?.split('.')[0] ?? '').toBe(warning);
});

test('counts and ages read as words', () => {
  expect(describeCounts({ ledgerEntry: 1200, exhibit: 2, case: 1 })).toBe('1 case, 1,200 ledger entries, 2 other records');
  expect([ageOf(now - 3 * DAY_MS, now), ageOf(now + 5000, now)]).toEqual(['3 days ago', 'a few seconds ago']);
});
