// Between documents and the server's rows. A row's data is bound to its entity and id, so it opens in no other row's place.
import { CloudError, request } from '../cloud/http';
import { sealerFor } from '../cloud/sealing';
import { letOthersRun } from '../platform/letOthersRun';

const contextOf = (entity, id) => `record ${entity} ${id}`;

/** A session's line to the sync routes. Each reply also gives `clockOffset`, the server's clock less the device's. */
export const openWire = async (session, { signal, now }) => {
  const { sealText, unsealText } = await sealerFor(session.accountKey);

  const call = async (method, path, options) => {
    const reply = await request(session, method, path, { ...options, signal });
    return { ...reply, clockOffset: reply.now - now() };
  };

  return {
    push: ({ epoch, known, since }, rows) => call('post', '/sync/push', { body: { epoch, known, since, rows } }),
    pull: ({ epoch, known, since }, limit) => call('get', '/sync/pull', { params: { epoch, known, since, limit } }),

    seal: ({ seq, entity, id, deletedAt, version, document }) => ({
      seq,
      entity,
      recordId: id,
      op: deletedAt === null ? 'upsert' : 'delete',
      payload: { baseVersion: version, data: sealText(document, contextOf(entity, id)) },
    }),

    /** The document's text, or null when it does not open. */
    unseal: ({ entity, recordId, data }) => {
      try {
        return unsealText(data, contextOf(entity, recordId));
      } catch {
        return null;
      }
    },

    throwIfStopped: () => {
      if (signal.aborted) throw new CloudError('Sync was stopped.', { code: 'stopped' });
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
