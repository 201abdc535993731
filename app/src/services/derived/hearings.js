import { isLater, isUndated } from '../../rules/hearings';
import { Refusal } from '../../rules/refusal';
import links from './hearingLinks';
import watchList from './watchList';

export default {
  schema: [...links.schema, ...watchList.schema],
  link: links.link,
  update: async (tx, changes) => {
    await links.update(tx, changes);
    await watchList.update(tx, changes);
  },
};

/** The link of a deleted hearing once it is back. Where its leader has gone another way since, it is a hearing of its own. */
const linkOnReturn = async (draft, hearing) => {
  const leaderId = hearing.previousId ?? hearing.afterId;
  const leader = leaderId && (await draft.slot(leaderId))?.stored;
  if (!leader) return {};
  if (hearing.afterId) return leader.state === 'held' && !leader.nextHearing ? {} : { afterId: null, undone: null };
  if (!isUndated(leader)) return { previousId: null, undone: null };
  return isLater(hearing, leader) ? {} : { relisted: true };
};

export const hearingWriteRules = {
  follows: ({ previousId }) => previousId,
  isPushedLate: ({ state, deletedAt }) => state === 'postponed' || Boolean(deletedAt),
  // A date that was taken back is not, unless it holds more than its leader was given, as another device's work on it is.
  isListedWhenDeleted: ({ undone, state, conflicts, listNumber, postponeReason, cancelReason }) =>
    !undone || state !== 'scheduled' || Boolean(conflicts || listNumber || postponeReason || cancelReason),
  beforeRemove: async (draft, hearing) => {
    if (hearing.postponedToId) throw new Refusal('This hearing was postponed to a later one. Undo the postponement first.');
    // It was taken back once, and kept alive by work on another device. That work must show in Recently deleted.
    if (hearing.undone) await draft.annotate(hearing.id, { undone: null });
  },
  beforeUndelete: async (draft, hearing) => {
    if (hearing.deletedAt) await draft.annotate(hearing.id, await linkOnReturn(draft, hearing));
  },
};
