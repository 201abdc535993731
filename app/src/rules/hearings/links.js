// A hearing may follow another, its leader: as the successor that it was postponed to (`previousId`), or as the next hearing that
// the court set there (`afterId`). Only the follower stores the link.
import pick from 'lodash/pick';
import { v5 as uuidFrom } from 'uuid';
import { isWithdrawn } from './index';

const SEEDS = { previousId: 'next', afterId: 'after' };

/** Derived from the leader's id, so that two devices make one follower. `taken` counts the ids that earlier followers have used. */
export const followerIdOf = (leaderId, link, taken = 0) => uuidFrom(taken ? `${SEEDS[link]} ${taken}` : SEEDS[link], leaderId);

export const successorIdOf = (id) => followerIdOf(id, 'previousId');

export const leaderIdOf = ({ previousId, afterId }) => previousId ?? afterId;

/** Its leader's id, if they are in one chain. A next hearing starts a chain of its own, unless it is withdrawn. */
export const chainedTo = (hearing) => (isWithdrawn(hearing) ? leaderIdOf(hearing) : hearing.previousId);

/** What a successor inherits, unless it has its own. */
export const SETTING = ['room', 'purpose', 'durationMin'];

/** What a hearing's record is given by the `leader` that it is chained to. */
export const inheritedFrom = (leader, hearing) => ({
  ...pick(
    leader,
    SETTING.filter((name) => hearing.previousId && !hearing[name] && !hearing.notInherited?.includes(name))
  ),
  chainId: leader.chainId ?? leader.id,
});

/** The date that has taken the place of a withdrawn one, if any has. */
export const replacementOf = (withdrawn, leader) => withdrawn.previousId ?? leader.postponedToId ?? leader.nextHearing?.id ?? leader.replacedById;
