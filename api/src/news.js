const { tooMany } = require('./middleware/reply');

/** The requests that wait in this process for something to happen to their account. Other processes are told through the database. */
const openNews = async (db, { waitsPerAccount }) => {
  const waitsByUser = new Map();
  const everyWait = () => [...waitsByUser.values()].flatMap((waits) => [...waits]);
  let closed = false;

  /** With no message, anything may have been missed. */
  const hear = (message) => {
    const [userId, exceptDeviceId] = message?.split(' ') ?? [];
    for (const wait of userId ? (waitsByUser.get(userId) ?? []) : everyWait()) if (wait.deviceId !== exceptDeviceId) wait.wake();
  };
  await db.listen(hear);

  /** `next()` gives a promise of the next waking, or nothing once the wait is over. */
  const beginWait = ({ id, deviceId }, ms) => {
    const waits = waitsByUser.get(id) ?? new Set();
    if (waits.size >= waitsPerAccount) throw tooMany('requests', ms);
    const wait = {
      deviceId,
      wake: () => {},
      next: () => (!closed && waits.has(wait) ? new Promise((resolve) => (wait.wake = resolve)) : undefined),
      end: () => {
        clearTimeout(timer);
        if (waits.delete(wait) && !waits.size) waitsByUser.delete(id);
        wait.wake();
      },
    };
    const timer = setTimeout(wait.end, ms);
    waitsByUser.set(id, waits.add(wait));
    return wait;
  };

  return {
    beginWait,
    /** Call it once the change is committed. */
    tell: (userId, { exceptDeviceId = '' } = {}) => db.notify(`${userId} ${exceptDeviceId}`),
    close: () => {
      closed = true;
      everyWait().forEach((wait) => wait.end());
    },
  };
};

module.exports = { openNews };
