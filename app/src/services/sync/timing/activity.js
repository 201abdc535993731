// What sync is doing in this process, for the status dot and the schedule.

const FRESH = { asked: false, progress: null, movedBytes: 0, error: null, failures: 0, retryAt: 0, succeeded: false };

let activity = { ...FRESH, online: true, syncs: 0 };
const listeners = new Set();

export const readActivity = () => activity;

export const noteActivity = (changes) => {
  activity = { ...activity, ...changes };
  listeners.forEach((listener) => listener());
};

/** For another account, or none. */
export const forgetActivity = () => noteActivity(FRESH);

export const onActivity = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
