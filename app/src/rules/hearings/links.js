// A hearing may follow another, its leader: as the successor that it was postponed to (`previousId`), or as the next hearing that
// the court set there (`afterId`). Only the follower stores the link.
import { v5 as uuidFrom } from 'uuid';

const SEEDS = { previousId: 'next', afterId: 'after' };

/** Derived from the leader's id, so that two devices make one follower. `taken` counts the ids that earlier followers have used. */
export const followerIdOf = (leaderId, link, taken = 0) => uuidFrom(taken ? `${SEEDS[link]} ${taken}` : SEEDS[link], leaderId);

export const successorIdOf = (id) => followerIdOf(id, 'previousId');

// Release 1.0.0 stores no link to a next hearing, but makes it at the very instant at which it marks its leader held.
const instantIn = ({ caseId }, at) => `${at} ${caseId}`;

/** The instants at which 1.0.0 marked this hearing held. Later releases write `lastDate` with every state. */
export const heldInstantsOf = (hearing, document) =>
  document.edits
    .filter(({ at, values }) => values.state === 'held' && !('lastDate' in values) && at !== document.createdAt)
    .map(({ at }) => instantIn(hearing, at));

/** What a hearing follows: its leader's id or, for one that 1.0.0 made (with `undone: false`), the instant of its making. */
export const leaderKeyOf = (hearing) =>
  hearing.previousId ?? hearing.afterId ?? (hearing.undone === false ? instantIn(hearing, hearing.createdAt) : undefined);

/** What this hearing's followers may have as their `leaderKeyOf`. */
export const ownKeysOf = (hearing, document) => [hearing.id, ...heldInstantsOf(hearing, document)];
