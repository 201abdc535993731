// Between documents and the server's rows. A row's data is bound to its entity and id, so it opens in no other row's place.
import { CloudError, request } from '../cloud/http';
import { sealerFor } from '../cloud/sealing';
import { letOthersRun } from '../platform/letOthersRun';

const contextOf = (entity, id) => `record ${entity} ${id}`;

// The 2 is the checkpoint's format: one of another does not open, and the device pulls row by row. Nor does one that ends early.

// eslint-disable-next-line lingui/no-unlocalized-strings -- part of the format
const contextOfPart = ({ id, through }, part, last) => `checkpoint 2 ${id} ${through} ${part} ${last ? 'last' : 'more'}`;

const orNull = (open) => {
  try {
    return open();
  } catch {
    return null;
  }
};

/** A session's line to the sync routes. Each reply also gives `clockOffset`, the server's clock less the device's. */
export const openWire = async (session, { signal, now }) => {
  const { seal, unseal, sealText, unsealText } = await sealerFor(session.accountKey);

  const call = async (method, path, options) => {
    const reply = await request(session, method, path, { ...options, signal });
    return { ...reply, clockOffset: reply.now - now() };
  };

  return {
    push: ({ epoch, known, since }, rows) => call('post', '/sync/push', { body: { epoch, known, since, rows } }),
    pull: ({ epoch, known, since, checkpoint }, bytes) =>
      call('get', '/sync/pull', { params: { epoch, known, since, bytes, liveAfter: checkpoint?.through } }),

    describeCheckpoint: () => call('get', '/sync/checkpoint'),
    sendPart: (checkpoint, part, bytes, last) =>
      call('post', '/sync/checkpoint', { body: { ...checkpoint, part, last, data: seal(bytes, contextOfPart(checkpoint, part, last)) } }),
    /** A part's bytes, or null when it does not open. */
    fetchPart: async (checkpoint, part) => {
      const { data } = await call('get', `/sync/checkpoint/${checkpoint.id}`, { params: { part } });
      return orNull(() => unseal(data, contextOfPart(checkpoint, part, part === checkpoint.parts - 1)));
    },

    seal: ({ seq, entity, id, deletedAt, version, document, file }) => ({
      seq,
      entity,
      recordId: id,
      op: deletedAt === null ? 'upsert' : 'delete',
      payload: { baseVersion: version, data: sealText(document, contextOf(entity, id)), files: file ? [file] : undefined },
    }),

    /** The document's text, or null when it does not open. */
    unseal: ({ entity, recordId, data }) => orNull(() => unsealText(data, contextOf(entity, recordId))),

    isStopped: () => signal.aborted,
    throwIfStopped: () => {
      if (signal.aborted) throw new CloudError('stopped');
    },
  };
};

/**
 * Lets a request leave before work that holds the thread, and gives `{ reply }` to await after that work. A failure
 * meanwhile is not an unhandled rejection.
 */
export const sendAhead = async (requesting) => {
  requesting.catch(() => {});
  await letOthersRun();
  return { reply: requesting };
};
