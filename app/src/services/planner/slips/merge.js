// Merge two cases or two contacts. Only those two documents change: see services/derived/merges.js.
import { t } from '@lingui/core/macro';
import { Refusal } from '../../../rules/refusal';
import { requireSettled } from '../../../rules/slips';
import { combine } from '../../../rules/slips/merge';
import { titleOf, valueInWords, wordsFor } from '../../../rules/words/fieldWords';
import { withLabel } from '../../../rules/words/phrases';
import { getRecord, getRecords } from '../records';
import { withUndo } from './undo';

/** { survivor, other, related }, where `related` holds what their values name. Null when either is gone. */
export const readPair = async (db, { id, otherId }) => {
  const [survivor, other] = [await getRecord(db, id), await getRecord(db, otherId)];
  return survivor && other && { survivor, other, related: await getRecords(db, [survivor.clientContactId, other.clientContactId]) };
};

const requireMergeable = async (db, shown) => {
  const record = await getRecord(db, shown.id);
  if (!record || record.mergedInto) throw new Refusal(t`“${{ title: titleOf(shown) }}” was deleted or merged meanwhile.`);
  if (record.status === 'archived') throw new Refusal(t`“${{ title: titleOf(record) }}” is archived, so it cannot be merged. Unarchive it first.`);
  requireSettled(record);
};

/** Merges a pair as `readPair` showed it. The survivor takes the other's value for the fields `taken`. Returns the steps for `undoSteps`. */
export const mergePair = async (draft, { survivor, other, related }, { taken = [], formats } = {}) => {
  for (const record of [survivor, other]) await requireMergeable(draft, record);
  const { entity, id } = survivor;
  const { changes, notChosen } = combine(survivor, other, taken);
  const lines = notChosen.map(({ field, value }) =>
    withLabel(wordsFor(entity, field).label, valueInWords(entity, field, value, { formats, related }))
  );
  const note = { parentType: entity, text: [t`Not chosen in the merge:`, ...lines].join('\n'), offSheet: true };
  return withUndo(draft, [other, survivor], async () => {
    await draft.update(survivor, changes);
    await draft.update(other, { mergedInto: id, mergeSaw: other.seen });
    return lines.length ? [await draft.create('note', note, { parentId: id })] : [];
  });
};
