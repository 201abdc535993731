// A new build waits in its service worker until the page is loaded again, so an open tab keeps every file of the build that it runs.
import { MINUTE_MS } from '../../rules/calendar/milliseconds';

const LAST_BUILD = 'lastBuild';
// The script's address holds a hash of its content.
const THIS_BUILD = import.meta.url;

const workers = navigator.serviceWorker;

/** Resolves once a worker has left `states`. */
const leaves = (worker, states) =>
  new Promise((resolve) => {
    const look = () => states.includes(worker?.state) || resolve();
    worker?.addEventListener('statechange', look);
    look();
  });

/** The worker of a build that is stored and not yet in use, if there is one. Offline, the server is not asked. */
const findWaiting = async (registration) => {
  // The first worker stores this page's build. Asking now would be answered after that, and a later build taken for this one.
  if (!registration.active) return null;
  await registration.update().catch(() => {});
  await leaves(registration.installing, ['parsed', 'installing']);
  return registration.waiting;
};

const activate = (worker) => {
  worker.postMessage({ type: 'SKIP_WAITING' });
  return leaves(worker, ['installed', 'activating']);
};

const switchTo = async (worker) => {
  await activate(worker);
  localStorage.removeItem(LAST_BUILD);
  window.location.reload();
};

/**
 * Call it before the planner opens. It gives false when the page is about to load again instead: with a build that was waiting, or
 * because another build ran last, which after a forced reload is a later one than the worker serves.
 */
export const isLatestBuild = async () => {
  if (workers?.controller) {
    const registration = await workers.getRegistration();
    const ranLast = (localStorage.getItem(LAST_BUILD) ?? THIS_BUILD) === THIS_BUILD;
    const waiting = registration && (ranLast ? registration.waiting : await findWaiting(registration));
    if (waiting) return switchTo(waiting).then(() => false);
  }
  localStorage.setItem(LAST_BUILD, THIS_BUILD);
  return true;
};

/** Stores the planner for use offline, and looks for later builds. `listener(update)` gets the function that changes to one. */
export const onUpdateReady = (listener) => {
  if (!workers || __DEV__) return () => {};
  const look = async () => {
    // A page that no worker serves came from the server, and is the latest build already.
    const isLatest = !workers.controller;
    const waiting = await workers.register('/sw.js').then(findWaiting, () => {});
    if (waiting && isLatest) await activate(waiting);
    else if (waiting) listener(() => switchTo(waiting));
  };
  look();
  const timer = setInterval(look, MINUTE_MS);
  document.addEventListener('visibilitychange', look);
  return () => {
    clearInterval(timer);
    document.removeEventListener('visibilitychange', look);
  };
};
