// An archived case is out of sight, so an item that one device adds or changes while another archives the case is put up for review.
import map from 'lodash/map';
import { editsNewestFirst, hasSeen, winnerOf } from '../../rules/documents/document';
import { isOnSameDevice } from '../../rules/documents/editors';
import { toRecord } from '../../rules/documents/record';
import { describeEntity } from '../../rules/entities';
import { selectSlots } from '../store/slots';
import { forRows, IN_LIST } from '../store/sql';

const isItem = ({ entity }) => Boolean(describeEntity(entity).dateField);

const hasEditUnseenBy = (document, other) => document.edits.some((edit) => !hasSeen(other?.seen ?? {}, edit));

const mergeOf = (document) => winnerOf(document, 'merge')?.[0];

/** The ids of the items that another device has changed, or has brought into another case by merging theirs. */
const incomingIds = async (tx, pairs) => {
  const edited = pairs.filter((pair) => isItem(pair) && hasEditUnseenBy(pair.document, pair.local?.document));
  const mergedIds = pairs.filter(({ document, local }) => local && mergeOf(document) !== mergeOf(local.document)).map(({ id }) => id);
  const brought = mergedIds.length ? await tx.all(`SELECT id, entity FROM live WHERE parentId ${IN_LIST}`, [JSON.stringify(mergedIds)]) : [];
  return map([...edited, ...brought.filter(isItem)], 'id');
};

/**
 * The archiving device is sure to flag what it had not seen. This one does so too where it can tell: an item that is unsent,
 * reached the server after the case, or was edited after the archiving.
 */
const itemsUnknownToArchiver = async (tx, archivings) => {
  const unknown = [];
  for (const { id, version, document } of archivings) {
    const archiving = editsNewestFirst(document).find(({ values }) => values.status);
    const later = `version > ? OR data ->> 'updatedAt' > ? OR key IN (SELECT key FROM changeLog)`;
    const children = await selectSlots(tx, `WHERE parentId = ? AND (${later})`, [id, version, archiving.at]);
    unknown.push(...children.filter((child) => isItem(child) && !child.document.edits.every((edit) => isOnSameDevice(edit, archiving))));
  }
  return unknown;
};

const NOTE_IF_ARCHIVED = `INSERT OR IGNORE INTO arrivals SELECT item.id FROM records item CROSS JOIN records owner ON owner.id = item.parentId
  WHERE item.id ${IN_LIST} AND +owner.status = 'archived' AND +owner.key <= ? AND NOT +owner.id ${IN_LIST}`;

/**
 * Call it before `pairs` ({ id, entity, document, local }) are merged, and what it gives once they are saved: only then is an item's
 * case known, which may hang on a merge or on its leader. Cases after `lastKeyBefore` came with this same pull.
 */
export const watchArrivals = async (tx, pairs, lastKeyBefore) => {
  const archivings = pairs.filter((pair) => pair.entity === 'case' && pair.local?.stored.status === 'active' && toRecord(pair).status === 'archived');
  const unknown = (await itemsUnknownToArchiver(tx, archivings)).map(({ id }) => [id]);
  await forRows(tx, unknown, (values) => `INSERT OR IGNORE INTO arrivals ${values}`);
  const ids = lastKeyBefore ? await incomingIds(tx, pairs) : [];
  return async () => {
    if (ids.length) await tx.all(NOTE_IF_ARCHIVED, [JSON.stringify(ids), lastKeyBefore, JSON.stringify(map(archivings, 'id'))]);
  };
};

/** The arrivals that still need a look, as `item` and `owner`: open items in a case that is still archived. */
export const OPEN_ARRIVALS = `arrivals CROSS JOIN records item USING (id) CROSS JOIN records owner ON owner.id = item.parentId
  WHERE item.deletedAt IS NULL AND item.status IN ('scheduled', 'undated', 'open') AND owner.status = 'archived'`;

export const dropSettledArrivals = (tx) => tx.all(`DELETE FROM arrivals WHERE id NOT IN (SELECT item.id FROM ${OPEN_ARRIVALS})`);
