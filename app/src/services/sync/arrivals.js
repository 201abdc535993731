// An archived case is out of sight, so an item that one device adds or changes while another archives the case is put up for review.
import { editsNewestFirst, hasSeen, parentOf } from '../../rules/documents/document';
import { isOnSameDevice } from '../../rules/documents/editors';
import { toRecord } from '../../rules/documents/record';
import { describeEntity } from '../../rules/entities';
import { selectSlots } from '../store/slots';
import { forRows, IN_LIST } from '../store/sql';

const isItem = ({ entity }) => Boolean(describeEntity(entity).dateField);

const hasEditUnseenBy = (document, other) => document.edits.some((edit) => !hasSeen(other?.seen ?? {}, edit));

const incomingItems = async (tx, pairs, lastKeyBefore) => {
  const items = pairs.filter((pair) => isItem(pair) && hasEditUnseenBy(pair.document, pair.local?.document));
  if (!items.length) return [];
  const archived = await tx.all(`SELECT id FROM records WHERE id ${IN_LIST} AND +status = 'archived' AND +key <= ?`, [
    JSON.stringify(items.map(({ document }) => parentOf(document))),
    lastKeyBefore,
  ]);
  const archivedIds = new Set(archived.map(({ id }) => id));
  return items.filter(({ document }) => archivedIds.has(parentOf(document)));
};

/**
 * The archiving device is sure to flag what it had not seen. This one does so too where it can tell: an item that is unsent,
 * reached the server after the case, or was edited after the archiving.
 */
const itemsUnknownToArchiver = async (tx, pairs) => {
  const archivings = pairs.filter((pair) => pair.entity === 'case' && pair.local?.stored.status === 'active' && toRecord(pair).status === 'archived');
  const unknown = [];
  for (const { id, version, document } of archivings) {
    const archiving = editsNewestFirst(document).find(({ values }) => values.status);
    const later = `version > ? OR data ->> 'updatedAt' > ? OR key IN (SELECT key FROM changeLog)`;
    const children = await selectSlots(tx, `WHERE parentId = ? AND (${later})`, [id, version, archiving.at]);
    unknown.push(...children.filter((child) => isItem(child) && !child.document.edits.every((edit) => isOnSameDevice(edit, archiving))));
  }
  return unknown;
};

/** Call it before `pairs` ({ id, entity, document, local }) are merged. Cases after `lastKeyBefore` came with this same pull. */
export const noteArrivals = async (tx, pairs, lastKeyBefore) => {
  const arrivals = [...(await incomingItems(tx, pairs, lastKeyBefore)), ...(await itemsUnknownToArchiver(tx, pairs))];
  await forRows(
    tx,
    arrivals.map(({ id }) => [id]),
    (values) => `INSERT OR IGNORE INTO arrivals ${values}`
  );
};

/** The arrivals that still need a look, as `item` and `owner`: open items in a case that is still archived. */
export const OPEN_ARRIVALS = `arrivals CROSS JOIN records item USING (id) CROSS JOIN records owner ON owner.id = item.parentId
  WHERE item.deletedAt IS NULL AND item.status IN ('scheduled', 'open') AND owner.status = 'archived'`;

export const dropSettledArrivals = (tx) => tx.all(`DELETE FROM arrivals WHERE id NOT IN (SELECT item.id FROM ${OPEN_ARRIVALS})`);
