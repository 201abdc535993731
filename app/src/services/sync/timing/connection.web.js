const EVENTS = ['online', 'offline'];

// In Chromium netinfo follows the kind of connection and not these events, so it can miss the network's return.
export const watchConnection = (listener) => {
  const tell = () => listener(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, tell));
  tell();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
};

/** Only Chromium on a phone tells. */
export const isOnMobileData = async () => navigator.connection?.type === 'cellular' || Boolean(navigator.connection?.saveData);
