// An edit writes only its own record, so a deletion made meanwhile of a record above it shows when documents merge: as a live record
// under a tombstone. That one then comes back, contested.
import { contestDeletion, deletionsOf, hasSeen } from '../../../rules/documents/document';
import { parentIdOf } from '../../../rules/entities';
import { writeRulesOf } from '../../derived';
import { idsAbove, queueSlots, saveSlots, selectSlots } from '../../store/slots';
import { IN_LIST } from '../../store/sql';

const HAS_LIVE_CHILD = 'EXISTS (SELECT 1 FROM live child WHERE child.parentId = records.id)';

// Records that follow one another are siblings.
const MAYBE_FOLLOWED = `EXISTS (
  SELECT 1 FROM live next WHERE next.parentId = records.parentId AND next.entity = records.entity AND instr(next.data, records.id))`;

/** A deletion reaches the server children first, but a chain in any order: a follower counts only once the deletion has met it too. */
const isFollowed = async (tx, gone) => {
  const siblings = await selectSlots(tx, 'WHERE parentId = ? AND entity = ? AND deletedAt IS NULL', [parentIdOf(gone.stored), gone.entity]);
  return siblings
    .filter(({ stored }) => writeRulesOf(gone.entity).follows?.(stored) === gone.id)
    .some(({ stored, document }) => stored.contested || deletionsOf(gone.document).some((deletion) => hasSeen(document.seen, deletion)));
};

const findWanted = async (tx, ids) => {
  const among = ids ? `+deletedAt IS NOT NULL AND id ${IN_LIST}` : 'deletedAt IS NOT NULL';
  const params = ids ? [JSON.stringify(ids)] : [];
  const wanted = await selectSlots(tx, `WHERE ${among} AND ${HAS_LIVE_CHILD}`, params);
  for (const gone of await selectSlots(tx, `WHERE ${among} AND NOT ${HAS_LIVE_CHILD} AND ${MAYBE_FOLLOWED}`, params))
    if (await isFollowed(tx, gone)) wanted.push(gone);
  return wanted;
};

/** Looks at the `merged` slots and those above them, or with none given at every tombstone. */
export const vouchForWanted = async (tx, stamp, merged) => {
  for (let ids = merged?.flatMap((slot) => [slot.id, ...idsAbove(slot)]); ids?.length !== 0;) {
    const wanted = await findWanted(tx, ids);
    for (const slot of wanted) slot.document = contestDeletion(slot.document);
    await saveSlots(tx, wanted);
    await queueSlots(tx, wanted, stamp);
    ids = wanted.flatMap(idsAbove);
  }
};
