// The phone's own biometrics or passcode, through the app's native module.
import { NativeModules, Platform } from 'react-native';
import { isPasscodeAuthAvailable } from 'react-native-keychain';

export const CAN_LOCK = true;

/** While concealed, the app switcher shows no picture of the planner. */
export const setConcealed = (concealed) => NativeModules.PlannerLock?.setConcealed(concealed);

// Before Android 11, the keychain always answers that there is none.
const hasPasscode = async () => (Platform.OS === 'android' ? NativeModules.PlannerLock.hasPasscode() : isPasscodeAuthAvailable());

/** 'confirmed', 'declined', 'noPasscode', or 'broken' when the phone cannot ask. */
export const confirmOwner = async (reason) => {
  // Asked first, so that taking the passcode off the phone is a way in even if the prompt never answers.
  if (!(await hasPasscode().catch(() => true))) return 'noPasscode';
  try {
    return (await NativeModules.PlannerLock.confirmOwner(reason)) ? 'confirmed' : 'declined';
  } catch {
    return 'broken';
  }
};
