// Runs with this device's own session, which the status dot follows.
import throttle from 'lodash/throttle';
import { failureOf } from '../../../rules/words/failures';
import { backoffMs } from '../../../rules/words/syncStatus';
import { backUpIfDue } from '../../backup/automatic';
import { markRefused, readSession, refusesSession } from '../../cloud/session';
import { leaveCheckpointIfDue } from '../checkpoints';
import { syncInTurn } from '../engine';
import { noteOwnerGone } from '../ownership';
import { takeTurn } from '../turns';
import { noteActivity, readActivity } from './activity';

// A run that moves less is over before its progress could be read.
const WORTH_SHOWING = 200;
const BYTES_WORTH_SHOWING = 50000;

const IDLE = { asked: false, progress: null, movedBytes: 0 };

// Drawing each step of it would take a fifth of a download's time.
const SHOWN_EVERY_MS = 250;
const showBytes = throttle(noteActivity, SHOWN_EVERY_MS, { trailing: false });
const showProgress = throttle(noteActivity, SHOWN_EVERY_MS, { trailing: false });

/** On a slow link, a single batch takes long enough to need progress of its own. */
const countingBytes = (session) => {
  let movedBytes = 0;
  return { ...session, onMoved: (bytes) => (movedBytes += bytes) > BYTES_WORTH_SHOWING && showBytes({ movedBytes }) };
};

const onProgress = (progress) => (progress.total ?? progress.done) > WORTH_SHOWING && showProgress({ progress });

const noteFailure = (error) => {
  const failures = readActivity().failures + 1;
  const waitMs = Math.max(backoffMs(failures), 1000 * (error.data?.retryAfter ?? 0));
  noteActivity({ error: failureOf(error), failures, retryAt: Date.now() + waitMs });
};

const run = async (store, signal, { budgetMs, isBehind }) => {
  let session;
  try {
    session = await readSession();
    if (session?.refused === 'account_deleted') await noteOwnerGone(store, session);
    if (!session || session.refused) return;
    const serverState = await syncInTurn(store, countingBytes(session), { signal, onProgress });
    noteActivity({ ...IDLE, error: null, failures: 0, retryAt: 0, succeeded: true, syncs: readActivity().syncs + 1 });
    const betweenParts = async () => (await isBehind?.()) && syncInTurn(store, session, { signal });
    await backUpIfDue(store, session, { ...serverState, signal, betweenParts });
    if (!budgetMs) await leaveCheckpointIfDue(store, session, { now: serverState.now, signal });
  } catch (error) {
    if (refusesSession(error)) await markRefused(session, error.code);
    else if (error.code !== 'stopped') noteFailure(error);
  } finally {
    noteActivity(IDLE);
  }
};

/**
 * Syncs, then backs up if that is due. A failure goes to the status dot. With no account it does nothing. A long backup makes way for
 * another sync whenever `isBehind()`.
 */
export const syncThisDevice = (store, options = {}) => takeTurn(store, (signal) => run(store, signal, options), options);

/** At the user's word, whatever the backoff or the system's idea of the network. */
export const syncNow = (store) => {
  noteActivity({ asked: true });
  return syncThisDevice(store);
};

export const isBackingOff = () => Date.now() < readActivity().retryAt;
