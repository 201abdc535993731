// The app's own lock module. Its prompt takes the app out of the foreground, as the system's does.
import { NativeModules, Platform } from 'react-native';
import { keychain } from 'react-native-keychain';

/** `answer` is true, false, 'fails' or 'hangs'. `moveApp(state)` is how the system tells the app where it is. */
export const phoneLock = { built: true, answer: true, prompts: 0, concealed: false, moveApp: () => {} };

const nativeModule = {
  setConcealed: (concealed) => {
    phoneLock.concealed = concealed;
  },
  get hasPasscode() {
    return Platform.OS === 'android' ? async () => keychain.hasPasscode : undefined;
  },
  confirmOwner: async () => {
    phoneLock.prompts++;
    if (phoneLock.answer === 'fails') throw new Error('Biometric hardware unavailable');
    if (phoneLock.answer === 'hangs') return new Promise(() => {});
    // Up to Android 10 the passcode screen is another activity. The answer comes before the app is back.
    phoneLock.moveApp(Platform.OS === 'ios' ? 'inactive' : 'background');
    setImmediate(() => phoneLock.moveApp('active'));
    return phoneLock.answer;
  },
};

Object.defineProperty(NativeModules, 'PlannerLock', { get: () => (phoneLock.built ? nativeModule : null) });
