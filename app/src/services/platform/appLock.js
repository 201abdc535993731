// App lock hides the screens and nothing else. The store's key does not depend on it, so reminders and sync go on behind it, and
// whenever the phone cannot tell who holds it, the planner opens.
import { t } from '@lingui/core/macro';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../rules/calendar/milliseconds';
import { Refusal } from '../../rules/refusal';
import { confirmOwner, setConcealed } from './phoneLock';
import { onSettingChange, readSetting, writeSetting } from './settings';

/** The device setting: `{ afterMin }`, or null when it is off. */
export const APP_LOCK = 'appLock';

let prompts = 0;

const prompt = (reason) => {
  prompts++;
  return confirmOwner(reason).finally(() => prompts--);
};

/** Turns it on, changes its delay or, with null, turns it off: each only for the phone's owner. */
export const setAppLock = async (setting) => {
  const answer = await prompt(t`Change App lock`);
  if (answer === 'declined') return;
  if (setting && answer === 'noPasscode') throw new Refusal(t`This phone has no passcode. Set one in the system settings, then turn on App lock.`);
  if (setting && answer === 'broken') throw new Refusal(t`This phone could not ask for your biometrics or passcode. Restart it, and try again.`);
  await writeSetting(APP_LOCK, setting);
};

/**
 * Follows the app in and out of sight, and gives `{ unlock, stop }`. `show` hears 'open', 'locked', or 'away' while the app is out
 * of sight, so that no case is on screen as it returns. `warn` hears why the planner opened without asking.
 */
export const watchAppLock = ({ show, warn }) => {
  let setting = null;
  let locked = false;
  let leftAt;
  let asksOnReturn = false;

  const open = () => {
    [locked, leftAt, asksOnReturn] = [false, undefined, false];
    show('open');
  };

  const unlock = async () => {
    const answer = await prompt(t`Unlock your planner`);
    if (answer === 'declined') return;
    open();
    if (answer === 'noPasscode') warn(t`This phone has no passcode, so App lock let you in.`);
    if (answer === 'broken') warn(t`This phone could not ask for your biometrics or passcode, so App lock let you in.`);
  };

  const onLeaving = () => {
    leftAt ??= Date.now();
    // Older Android shows its passcode screen as another app. Asking again on the way back from that would never end.
    asksOnReturn = !prompts;
    show(locked ? 'locked' : 'away');
  };

  const onReturn = () => {
    if (leftAt !== undefined) {
      const awayMs = Date.now() - leftAt;
      locked ||= awayMs < 0 || awayMs >= setting.afterMin * MINUTE_MS;
    }
    if (!locked) return open();
    show('locked');
    if (asksOnReturn) unlock();
    asksOnReturn = false;
  };

  const follow = (state) => {
    if (setting && state === 'background') onLeaving();
    if (setting && state === 'active') onReturn();
  };

  const adopt = (value) => {
    setting = value;
    setConcealed(Boolean(setting));
  };

  readSetting(APP_LOCK).then(
    (value) => {
      adopt(value);
      if (!setting) return;
      [locked, asksOnReturn] = [true, true];
      show('locked');
      follow(AppState.currentState);
    },
    () => warn(t`App lock could not read its setting, so it let you in.`)
  );

  const subscription = AppState.addEventListener('change', follow);
  const stopFollowingSetting = onSettingChange((name, value) => {
    if (name !== APP_LOCK) return;
    adopt(value);
    open();
  });

  const stop = () => {
    subscription.remove();
    stopFollowingSetting();
  };
  return { unlock, stop };
};
