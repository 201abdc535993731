import { Draft } from '../store/draft';

const CONTESTED_UNDER_A_TOMBSTONE = `
  WITH RECURSIVE above(contestedId, key) AS (
    SELECT id, key FROM records WHERE review = 1 AND deletedAt IS NULL AND data -> 'contested' IS NOT NULL
    UNION
    SELECT contestedId, earlier.key FROM above CROSS JOIN records below USING (key)
      CROSS JOIN records earlier ON earlier.id IN (below.parentId, below.data ->> 'previousId'))
  SELECT DISTINCT contestedId FROM above CROSS JOIN records USING (key) WHERE +deletedAt IS NOT NULL`;

/**
 * An edit vouches for the records above it, but only for those that had reached its device. Where it contests a deletion that
 * took one of the others, this vouches for that one too. Otherwise a chain would break in two, each part with a live hearing.
 */
export const finishVouching = async (tx, now) => {
  const contested = await tx.all(CONTESTED_UNDER_A_TOMBSTONE);
  if (!contested.length) return;
  const draft = await Draft.open(tx, now);
  for (const { contestedId } of contested) await draft.vouch(await draft.slot(contestedId));
  await draft.flush();
};
