// The phone's own biometrics or passcode, through the app's native module.
import { NativeModules } from 'react-native';
import { isPasscodeAuthAvailable } from 'react-native-keychain';

export const CAN_LOCK = true;

/** While concealed, the app switcher shows no picture of the planner. */
export const setConcealed = (concealed) => NativeModules.PlannerLock?.setConcealed(concealed);

/** 'confirmed', 'declined', 'noPasscode', or 'broken' when the phone cannot ask. */
export const confirmOwner = async (reason) => {
  // Another module answers this, so that taking the passcode off the phone is a way in even if ours never answers.
  if (!(await isPasscodeAuthAvailable().catch(() => true))) return 'noPasscode';
  try {
    return (await NativeModules.PlannerLock.confirmOwner(reason)) ? 'confirmed' : 'declined';
  } catch {
    return 'broken';
  }
};
