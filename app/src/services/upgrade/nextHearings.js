// Release 1.0.0 makes a next hearing at the very instant at which it marks its leader held. The upgrade leaves an empty `afterId` in the
// edit that made it, which is filled in once both hearings are here. That is no edit, so every device comes to the same document.
import { isRestore } from '../../rules/documents/restore';
import { IN_LIST } from '../store/sql';

/** The edit whose `afterId` waits to be filled in. */
const blankIn = ({ edits, createdAt }) => {
  const [first, ...others] = edits.filter(({ values }) => 'afterId' in values);
  return first?.at === createdAt && first.values.afterId === null && !others.length ? first : undefined;
};

/** Later releases write `lastDate` with every state, unless they restore it. */
const timesHeld = ({ edits, createdAt }) =>
  edits.filter(({ by, at, values }) => values.state === 'held' && !('lastDate' in values) && at !== createdAt && !isRestore(by)).map(({ at }) => at);

const PARTNERS = `SELECT id FROM records WHERE parentId ${IN_LIST} AND entity = 'hearing' AND instr(document, '"held"')
  UNION SELECT id FROM records WHERE parentId ${IN_LIST} AND entity = 'hearing' AND data ->> 'createdAt' ${IN_LIST}`;

const hearingsIn = (changes) => changes.filter(({ entity, after }) => entity === 'hearing' && after);
const unlinkedIn = (changes) => hearingsIn(changes).filter(({ slot }) => blankIn(slot.document));
const heldIn = (changes) => hearingsIn(changes).flatMap(({ after, slot }) => timesHeld(slot.document).map((at) => ({ after, at })));

const link = async (tx, changes, include) => {
  const [unlinked, held] = [unlinkedIn(changes), heldIn(changes)];
  if (!unlinked.length && !held.length) return;
  const casesOf = (some) => JSON.stringify(some.map(({ after }) => after.caseId));
  const partners = await tx.all(PARTNERS, [casesOf(unlinked), casesOf(held), JSON.stringify(held.map(({ at }) => at))]);
  await include(partners.map(({ id }) => id));

  const leaderIds = new Map(heldIn(changes).map(({ after, at }) => [`${at} ${after.caseId}`, after.id]));
  for (const { after, slot } of unlinkedIn(changes)) {
    const afterId = leaderIds.get(`${after.createdAt} ${after.caseId}`);
    if (!afterId) continue;
    const blank = blankIn(slot.document);
    const edits = slot.document.edits.map((edit) => (edit === blank ? { ...edit, values: { ...edit.values, afterId } } : edit));
    Object.assign(slot, { document: { ...slot.document, edits }, text: undefined });
    after.afterId = afterId;
  }
};

export default { link };
