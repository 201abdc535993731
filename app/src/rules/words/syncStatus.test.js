import { backoffMs, describeSync } from './syncStatus';

test('the backoff doubles from 1 minute to 30', () => {
  expect([1, 2, 3, 4, 5, 6, 7, 2000].map((failures) => backoffMs(failures) / 60000)).toEqual([1, 2, 4, 8, 16, 30, 30, 30]);
});

test.each([
  [{}, 'Up to date'],
  [{ succeeded: false }, 'Syncing…'],
  [{ waiting: 1 }, '1 change waiting'],
  [{ held: 2 }, '2 records could not be synced. See Needs review.'],
  [{ online: false }, 'Offline'],
  [{ online: false, error: 'The server cannot be reached.', waiting: 3 }, 'Offline. 3 changes waiting.'],
  [{ error: 'The server cannot be reached.', waiting: 3 }, 'The server cannot be reached. 3 changes waiting.'],
  [{ error: 'The server cannot be reached.', asked: true }, 'Syncing…'],
  [{ account: { refused: 'signed_out' } }, 'Sync has stopped until you sign in again.'],
  [{ progress: { step: 'sending', done: 1200, total: 5000 }, waiting: 3800 }, 'Sending 1,200 of 5,000 changes'],
  [{ progress: { step: 'receiving', done: 2000 } }, 'Receiving 2,000 changes'],
  [{ progress: { step: 'receiving', done: 2000 }, movedBytes: 1240000 }, 'Receiving 2,000 changes, 1.2 MB so far'],
  [{ movedBytes: 340000 }, 'Syncing: 340 kB so far'],
  [{ account: { refused: 'account_deleted' }, waiting: 2 }, 'Sync has stopped, as this account was deleted. Your planner stays here.'],
])('%j reads "%s"', (facts, text) => {
  expect(describeSync({ account: {}, online: true, succeeded: true, waiting: 0, held: 0, ...facts }).text).toBe(text);
});
