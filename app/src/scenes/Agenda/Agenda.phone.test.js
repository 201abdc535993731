import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchPhone, pick, press } from '../../../test/phone';
import { movePosition } from '../../services/sync/position';

const swipe = (translationX, state = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [{ state: State.BEGAN }, { state: State.ACTIVE, translationX }, { state, translationX }])
  );

test.each(['ios', 'android'])('on %s a far date is reached through the calendar, and only a whole swipe turns the page', async (os) => {
  const seed = async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    await draft.create('hearing', { date: '2099-04-06', lastDate: '2099-04-09', time: '10:00' }, { parentId });
  };
  await launchPhone({ os, seed });
  await pick('Go to date', '2099-04-07');
  await screen.findByText('Day 2 of 4');
  await swipe(-20);
  await swipe(-200, State.CANCELLED);
  await swipe(-200);
  await screen.findByText('Day 3 of 4');
  await press('Week', 'tab');
  await screen.findByText(/^Day 1 of 4/);
  expect(screen.getAllByText(/^Day \d of 4/)).toHaveLength(4);
});

test('while the diary is still coming down, no day is called empty', async () => {
  const store = await launchPhone();
  await screen.findByText('Nothing scheduled');
  await act(() => store.transaction((tx) => movePosition(tx, { lacking: 'items' })));
  await screen.findByText('Some of your planner was never downloaded. Sign in to get the rest.');
  expect(screen.queryByText('Nothing scheduled')).toBeNull();
  await act(() => store.transaction((tx) => movePosition(tx, { lacking: 'rest' })));
  await screen.findByText('Nothing scheduled');
});
