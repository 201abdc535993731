import { screen } from '@testing-library/react-native';
import { launchPhone, pick, press, type } from '../../../test/phone';
import { travelTo } from '../../../test/travel';
import { wallClockAt } from '../../rules/calendar/dates';
import { listDay } from '../../services/planner/diary/agenda';

test.each([
  ['ios', 'America/Los_Angeles'],
  ['android', 'Pacific/Auckland'],
])('on %s in %s, a hearing is added from the month grid and postponed through the system’s pickers', async (os, zone) => {
  travelTo(zone);
  const store = await launchPhone({ os, seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  const fifteenth = `${wallClockAt().date.slice(0, 8)}15`;

  await press('Month', 'tab');
  await press(/\b15\b.*: nothing scheduled/);
  await press('Add item');
  await press(/Smith v. Roe/);
  await pick('Time', '09:30');
  await type('Purpose', 'Trial');
  await press('Save');
  await screen.findByRole('button', { name: 'Go to date' });
  await press(/Trial/);

  await press('Postpone');
  await pick('Date', '2099-04-10');
  await type('Reason', 'Judge ill');
  await press('Save');
  expect(await screen.findByText('Postponements')).toBeOnTheScreen();
  expect(await listDay(store, fifteenth)).toMatchObject([{ item: { state: 'postponed', postponeReason: 'Judge ill' } }]);
  expect(await listDay(store, '2099-04-10')).toMatchObject([{ item: { state: 'scheduled', purpose: 'Trial', time: '09:30' } }]);
});

test('a court list is numbered on one screen', async () => {
  const { date } = wallClockAt();
  const seed = async (draft) => {
    for (const name of 'ABCDEFG') await draft.create('hearing', { date }, { parentId: await draft.create('case', { title: `${name} v. Roe` }) });
  };
  await launchPhone({ os: 'android', seed });
  await press('List numbers');
  await type('List number: C v. Roe', '12A');
  await press('Save');
  expect(await screen.findByText('No. 12A')).toBeOnTheScreen();
});
