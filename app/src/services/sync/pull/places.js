import { spareMovedAway } from './movedAway';
import { vouchForWanted } from './vouching';

/** Makes the deletions around these saved `slots`, or with none given all of them, fit the places where records now lie. */
export const fitDeletions = async (tx, stamp, slots) => {
  const spared = await spareMovedAway(tx, stamp, slots);
  await vouchForWanted(tx, stamp, slots && [...slots, ...spared]);
};
