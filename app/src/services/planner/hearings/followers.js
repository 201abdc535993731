// The hearings that follow another: see rules/hearings/links.js.
import { chainedTo, followerIdOf } from '../../../rules/hearings/links';
import { lookUp } from '../records';

/** No id is used twice, so a follower that was withdrawn or deleted stays as it was. Returns the new one's id. */
export const addFollower = async (draft, leader, link, values) => {
  let taken = 0;
  while (await draft.slot(followerIdOf(leader.id, link, taken))) taken++;
  return draft.create('hearing', { ...values, [link]: leader.id }, { id: followerIdOf(leader.id, link, taken), parentId: leader.caseId });
};

/** Call it before the hearing `id` is given a `state`. Only held or reopened does it keep its next hearing, which otherwise stands alone. */
export const releaseNext = async (draft, id, state) => {
  if (['held', 'scheduled'].includes(state)) return;
  for (const follower of await lookUp(draft, 'follows', id)) if (!chainedTo(follower)) await draft.update(follower, { afterId: null });
};
