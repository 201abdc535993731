import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { deletionsOf, wentIn } from '../../rules/documents/document';
import { toRecord } from '../../rules/documents/record';
import { isLater, isUndated, isWithdrawn } from '../../rules/hearings';
import { chainedTo, inheritedFrom, leaderIdOf, SETTING } from '../../rules/hearings/links';
import { Refusal } from '../../rules/refusal';

/** The link of a deleted hearing once it is back. Where its leader has gone another way since, it is a hearing of its own. */
const linkOnReturn = async (draft, hearing) => {
  const leader = leaderIdOf(hearing) && (await draft.slot(leaderIdOf(hearing)))?.stored;
  if (!leader || isWithdrawn(hearing)) return {};
  if (hearing.afterId) return leader.state === 'held' && !leader.nextHearing ? {} : { afterId: null };
  if (!isUndated(leader)) return { ...pick({ ...hearing, ...inheritedFrom(leader, hearing) }, SETTING), previousId: null };
  return isLater(hearing, leader) ? {} : { relisted: true };
};

/** Deleted or not. They go and come back with the hearing that they follow. */
const listWithdrawnFollowers = (db, { id, caseId }) =>
  db.records(
    `SELECT data FROM records WHERE parentId = ? AND entity = 'hearing' AND +status = 'withdrawn'
       AND coalesce(data ->> 'previousId', data ->> 'afterId') = ?`,
    [caseId, id]
  );

export const hearingWriteRules = {
  follows: chainedTo,
  isPushedLate: ({ state, deletedAt }) => ['postponed', 'withdrawn'].includes(state) || Boolean(deletedAt),
  beforeRemove: async (draft, hearing) => {
    if (hearing.postponedToId) throw new Refusal(t`This hearing was postponed to a later one. Undo the postponement first.`);
    for (const { id, deletedAt } of await listWithdrawnFollowers(draft, hearing)) if (!deletedAt) await draft.remove(id);
  },
  beforeUndelete: async (draft, hearing) => {
    const deletions = deletionsOf((await draft.existing(hearing.id)).document);
    if (hearing.deletedAt) await draft.annotate(hearing.id, await linkOnReturn(draft, hearing));
    for (const { id } of await listWithdrawnFollowers(draft, hearing)) {
      const follower = await draft.existing(id);
      // One that another device has given a fate would stand again, so it waits in Recently deleted like any later date.
      const wouldStand = follower.stored.deletedAt && toRecord(follower).conflicts?.state;
      if (wentIn(follower.document, deletions) && !wouldStand) await draft.undelete(id);
    }
  },
};
