import { values } from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { keychain } from 'react-native-keychain';
import { phoneLock } from '../../../__mocks__/PlannerLock';
import { launchPhone, moveApp, press, resetPhone, setAppState, type } from '../../../test/phone';
import App from '../../App';

const MINUTE = 60000;

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));
const cover = () => screen.queryByTestId('cover');
const lockScreen = () => screen.queryByText('The planner is locked');

const leaveFor = async (ms) => {
  await setAppState('background');
  const later = Date.now() + ms;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  await setAppState('active');
  clock.mockRestore();
  await settle();
};

const launchLocked = async ({ os, appState = 'active', hasPasscode = true, ...lock }) => {
  await resetPhone(os);
  Object.assign(phoneLock, lock);
  keychain.hasPasscode = hasPasscode;
  AppState.currentState = appState;
  values.set('appLock', '{"afterMin":0}');
  render(<App />);
  await screen.findByRole('tab', { name: 'Agenda', includeHiddenElements: true });
  await settle();
};

beforeEach(() => Object.assign(phoneLock, { built: true, answer: true, prompts: 0, concealed: false, moveApp }));

test.each(['ios', 'android'])('on %s it locks after the chosen delay, opens only for the owner, and keeps what was typed', async (os) => {
  await launchPhone({ os });
  await press('Settings', 'tab');
  await press('App lock', 'switch');
  await press('5 minutes', 'radio');
  await settle();
  expect([values.get('appLock'), phoneLock.concealed, cover()]).toEqual(['{"afterMin":5}', true, null]);

  Object.assign(phoneLock, { answer: false, prompts: 0 });
  await press('App lock', 'switch');
  await settle();
  expect(values.get('appLock')).toBe('{"afterMin":5}');

  await press('Cases', 'tab');
  await press('Add case');
  await type('Title', 'Smith v. Roe');
  await setAppState('background');
  expect(cover()).toBeOnTheScreen();
  await leaveFor(4 * MINUTE);
  expect([cover(), phoneLock.prompts]).toEqual([null, 1]);

  await leaveFor(5 * MINUTE);
  expect([Boolean(lockScreen()), phoneLock.prompts]).toEqual([true, 2]);
  await leaveFor(0);
  expect(lockScreen()).toBeOnTheScreen();

  phoneLock.answer = true;
  await press('Unlock');
  await settle();
  expect(cover()).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Smith v. Roe');

  phoneLock.answer = false;
  await leaveFor(-MINUTE);
  expect(lockScreen()).toBeOnTheScreen();
});

test('set to lock at once, Android’s passcode screen does not lock it again', async () => {
  await launchLocked({ os: 'android' });
  expect([cover(), phoneLock.prompts]).toEqual([null, 1]);
});

test('started in the background, it is locked and asks only once it is in sight', async () => {
  await launchLocked({ appState: 'background', answer: false });
  expect([Boolean(lockScreen()), phoneLock.prompts]).toEqual([true, 0]);
  await setAppState('active');
  await settle();
  expect([Boolean(lockScreen()), phoneLock.prompts]).toEqual([true, 1]);
});

test.each([
  ['the passcode has been taken off', { hasPasscode: false }, /has no passcode, so App lock let you in/],
  ['the prompt fails', { answer: 'fails' }, /could not ask .* so App lock let you in/],
  ['the module is missing', { built: false }, /could not ask .* so App lock let you in/],
])('the planner opens, says why and can be rid of the lock when %s', async (_, phone, why) => {
  await launchLocked(phone);
  expect([cover(), Boolean(screen.queryByText(why))]).toEqual([null, true]);
  await press('Settings', 'tab');
  await press('App lock', 'switch');
  expect(values.has('appLock')).toBe(false);

  await press('App lock', 'switch');
  await screen.findByText(/then turn on App lock|Restart it/);
  expect(values.has('appLock')).toBe(false);
});

test('a prompt that never answers leaves Unlock ready, and taking off the passcode is a way in', async () => {
  await launchLocked({ answer: 'hangs' });
  await press('Unlock');
  expect([Boolean(lockScreen()), phoneLock.prompts]).toEqual([true, 2]);
  keychain.hasPasscode = false;
  await press('Unlock');
  expect(cover()).toBeNull();
});
