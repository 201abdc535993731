// A deletion takes along what lay under its record on that device. Whatever another device has moved or merged away from there
// meanwhile is spared, with all that is under it.
import keyBy from 'lodash/keyBy';
import { deletionsOf, dropDeletions } from '../../../rules/documents/document';
import { queueSlots, saveSlots, selectFamily, selectSlots } from '../../store/slots';
import { IN_LIST } from '../../store/sql';

const ANCESTORS = `WITH RECURSIVE above (id) AS (SELECT ? UNION SELECT parentId FROM above JOIN records USING (id) WHERE parentId IS NOT NULL)
  SELECT id, key FROM above LEFT JOIN records USING (id)`;

// A merged record is never shown as contested.
const DELETED = `SELECT key FROM records WHERE deletedAt IS NOT NULL UNION ALL SELECT key FROM live WHERE review = 1
  UNION ALL SELECT key FROM merges CROSS JOIN records USING (id)`;
// Some records, their parents, and the deleted hearings that may have followed them there.
const NEAR = `WITH given AS (SELECT key, parentId FROM records WHERE id ${IN_LIST})
  SELECT key FROM given UNION ALL SELECT key FROM records WHERE id IN (SELECT parentId FROM given)
  UNION ALL SELECT key FROM records WHERE parentId IN (SELECT parentId FROM given) AND entity = 'hearing' AND deletedAt IS NOT NULL`;

// A document's second element is the parent that it was made under.
const WAS_MOVED = `(parentId IS NOT document ->> 1 OR instr(document, '"parent":') OR instr(document, '"merge":'))`;

const strayDeletionsOf = async (tx, { id, document, stored }) => {
  const deletions = deletionsOf(document);
  const line = deletions.length ? await tx.all(ANCESTORS, [id]) : [];
  if (line.some(({ key }) => !key)) return [];
  const isMergedMeanwhile = stored.mergedInto && !stored.deletedAt;
  return deletions.filter(({ values: { deleted } }) => (deleted === true ? isMergedMeanwhile : !line.some((above) => above.id === deleted)));
};

/** Looks at the `merged` slots, or with none given at all that is deleted. Gives [{ slot, strays }] for the deletions to drop. */
export const findStrayDeletions = async (tx, merged) => {
  const ids = merged && !merged.some(({ stored }) => stored.mergedInto) && JSON.stringify(merged.map(({ id }) => id));
  const moved = await selectSlots(tx, `WHERE key IN (${ids ? NEAR : DELETED}) AND ${WAS_MOVED}`, ids ? [ids] : []);
  const found = [];
  for (const slot of Object.values(keyBy(await selectFamily(tx, moved), 'id'))) {
    const strays = await strayDeletionsOf(tx, slot);
    if (strays.length) found.push({ slot, strays });
  }
  return found;
};

/** Gives the slots that it spared. */
export const spareMovedAway = async (tx, stamp, merged) => {
  const found = await findStrayDeletions(tx, merged);
  const spared = found.map(({ slot, strays }) => Object.assign(slot, { document: dropDeletions(slot.document, strays) }));
  await saveSlots(tx, spared);
  await queueSlots(tx, spared, stamp);
  return spared;
};
