// Drives the whole app on the phone's code path.
import { files } from '@op-engineering/op-sqlite';
import { values } from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { keychain } from 'react-native-keychain';
import App from '../src/App';
// The app loads these later, when compiling them would count against a test's time.
import '../src/AppScreens';
import { deviceStore, setStoreAside } from '../src/services/store/deviceStore';
import { cache } from '../src/state/core/cache';

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

// What was read ahead waits on a timer, which would keep Jest from ending.
afterAll(() => cache.clear());

/** A fresh install, not yet opened. */
export const resetPhone = async (os = 'ios') => {
  Platform.OS = os;
  await setStoreAside();
  AppState.currentState = 'active';
  Object.assign(keychain, { locked: false, stumbles: null, hasPasscode: true });
  for (const memory of [files, values, keychain.entries]) memory.clear();
};

/** Opens the app on whatever the phone holds, and returns its store. */
export const openApp = async () => {
  render(<App />);
  await screen.findByRole('tab', { name: 'Agenda' });
  return deviceStore();
};

/** A fresh install, opened. `seed(draft)` fills its store first. */
export const launchPhone = async ({ os, seed } = {}) => {
  await resetPhone(os);
  if (seed) await (await deviceStore()).write(seed);
  return openApp();
};

/** 'active', 'background', or on iOS 'inactive'. */
export const moveApp = (state) => {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
};

export const setAppState = (state) => act(async () => moveApp(state));

export const returnToForeground = () => setAppState('active');

export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const pickInSystem = async (label, value) => {
  const picked = new Date(value.includes(':') ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`);
  await press(label);
  if (Platform.OS === 'android') return act(async () => DateTimePickerAndroid.shown.onValueChange({}, picked));
  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, picked);
  await press('Done');
};

/** Chooses 'HH:mm' in the system's picker, or 'YYYY-MM-DD' in the one at the foot of the diary's calendar. */
export const pick = async (label, value) => {
  if (value.includes(':')) return pickInSystem(label, value);
  await press(label);
  await pickInSystem('Chosen date', value);
  await press('Choose');
};
