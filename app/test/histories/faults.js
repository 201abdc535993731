// What can go wrong in one sync. Each gets `{ device, at, meanwhile }` and gives a handler for link.js; `at` says which
// request or statement it strikes.
import assert from 'assert';
import { cutConnection } from './link';

const strike =
  (fault) =>
  ({ at, ...context }) => {
    let count = 0;
    return (request, send) => (count++ === at % 4 ? fault({ ...context, request, send }) : send());
  };

export const FAULTS = {
  none: () => (request, send) => send(),
  lostRequest: strike(cutConnection),
  lostReply: strike(({ send }) => send().then(cutConnection)),

  replayedPush: strike(async ({ request, send }) => {
    const first = await send();
    if (request.url !== '/sync/push' || first.status !== 200) return first;
    const second = await send();
    assert.equal(second.data.data.head, first.data.data.head, 'Invariant 3: a replayed push changed the account');
    return second;
  }),

  busyBeforeRequest: strike(({ meanwhile, send }) => meanwhile().then(send)),
  busyBeforeReply: strike(async ({ meanwhile, send }) => {
    const reply = await send();
    await meanwhile();
    return reply;
  }),

  crash: ({ device, at }) => {
    device.crashAfter(at);
    return (request, send) => send();
  },

  // A save that waits makes a pull commit what it has applied so far, and the kill then leaves it so.
  crashHalfApplied: ({ device, at }) => {
    let blocks = at % 3;
    const onProgress = ({ step }) =>
      step === 'saving' && blocks-- === 0 && device.store.transaction(async () => device.crashAfter(1)).catch(() => {});
    return Object.assign((request, send) => send(), { onProgress });
  },
};
