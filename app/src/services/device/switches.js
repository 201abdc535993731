// 'calendarSync', 'remindersSync' and 'contactsSync' are each a setting { on, reason, failure }. `reason` says why the planner
// switched it off by itself, 'denied' or 'deleted'; `failure` is the `failureOf` a run that has yet to succeed.
import { readSetting, writeSetting } from '../platform/settings';

export const isOn = async (name) => Boolean((await readSetting(name))?.on);

export const switchOn = (name) => writeSetting(name, { on: true });

export const switchOff = (name, reason) => writeSetting(name, { on: false, reason });

export const lastFailure = async (name) => (await readSetting(name))?.failure;

export const recordFailure = async (name, failure) => {
  const setting = await readSetting(name);
  if (JSON.stringify(setting?.failure) !== JSON.stringify(failure)) await writeSetting(name, { ...setting, failure });
};
