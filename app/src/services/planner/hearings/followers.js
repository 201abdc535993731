// Making, relinking and withdrawing the hearings that follow another: see rules/hearings/links.js.
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import { v5 as uuidFrom } from 'uuid';
import { hasSeen, includesEdit } from '../../../rules/documents/document';
import { followerIdOf, ownKeysOf } from '../../../rules/hearings/links';
import { findFollowers } from '../../derived/hearingLinks';
import { retie } from '../deadlines/ties';
import { addNote } from '../notes';
import { getRecord, listChildren } from '../records';

/** What a successor takes over from the hearing that was postponed. */
const SETTING = ['room', 'purpose', 'durationMin'];

/** The edits that have changed one of `names` since the hearing was made. */
const retypingsOf = ({ edits, createdAt }, names) => edits.filter(({ at, values }) => at !== createdAt && names.some((name) => name in values));

/** No id is used twice, so a deleted follower stays as it was. Returns the new one's id. */
export const addFollower = async (draft, leader, link, values) => {
  let taken = 0;
  while (await draft.slot(followerIdOf(leader.id, link, taken))) taken++;
  return draft.create('hearing', { ...values, [link]: leader.id }, { id: followerIdOf(leader.id, link, taken), parentId: leader.caseId });
};

export const addSuccessor = async (draft, leader, values) => {
  const tookOver = retypingsOf((await draft.existing(leader.id)).document, SETTING).map((edit) => pick(edit, 'by', 'seq'));
  return addFollower(draft, leader, 'previousId', { ...pick(leader, SETTING), ...values, ...(tookOver.length && { tookOver }) });
};

/**
 * Call it before the hearing `id` is given a `state`. Held or reopened, it keeps its next hearing, by a stored link even if 1.0.0
 * made that one. Postponed or cancelled, it leaves it as a hearing of its own.
 */
export const relinkNext = async (draft, id, state) => {
  const { stored, document } = await draft.existing(id);
  const afterId = ['held', 'scheduled'].includes(state) ? id : null;
  for (const next of await findFollowers(draft, ownKeysOf(stored, document))) {
    if (!next.previousId) await draft.update(next, { afterId });
  }
};

const notesOn = (draft, id) => listChildren(draft, { parentId: id, entity: 'note' });

const textsOf = (note) => JSON.stringify(note.conflicts?.text?.map(({ value }) => value).sort() ?? [note.text]);

// The same on every device, and another once the note says something else.
const copyIdOf = (note, heirId) => uuidFrom(`${heirId} ${textsOf(note)}`, note.id);

/** A note cannot change its parent, so it is copied. */
export const copyNotes = async (draft, fromId, heirId) => {
  for (const note of await notesOn(draft, fromId)) await draft.copy(note.id, { id: copyIdOf(note, heirId), parentId: heirId });
};

/** For a hearing that is back with its own notes: deletes the copies that still say the same. */
export const dropNoteCopies = async (draft, fromId, heirIds) => {
  for (const note of await notesOn(draft, fromId)) {
    for (const heirId of heirIds) {
      const copy = await getRecord(draft, copyIdOf(note, heirId));
      if (copy && textsOf(copy) === textsOf(note)) await draft.remove(copy.id);
    }
  }
};

/** Deletes a successor. Its notes, its tied deadlines and what was changed in its setting pass to `leader`. */
export const withdrawSuccessor = async (draft, successor, leader) => {
  const { document } = await draft.existing(successor.id);
  const slot = await draft.existing(leader.id);
  const { tookOver = [] } = successor;
  // A successor can arrive ahead of the edits that it took over.
  const isKnownCopy = (name) =>
    tookOver.every((edit) => hasSeen(slot.document.seen, edit)) && document.edits.some(({ values }) => values.previousId && values[name]);
  const changed = SETTING.filter((name) => successor[name] && !isKnownCopy(name));
  const isRetyped = (name) => retypingsOf(slot.document, [name]).some((edit) => !includesEdit(tookOver, edit));
  const [rivals, handedOn] = partition(changed, isRetyped);
  await draft.update(leader, pick(successor, handedOn));
  // What the postponement did not copy from the leader stays, and Needs review asks.
  if (rivals.length) {
    draft.put(slot, pick(successor, rivals), () => false);
    await draft.vouch(slot);
  }
  await copyNotes(draft, successor.id, leader.id);
  await addNote(draft, leader, successor.outcome);
  await retie(draft, { fromId: successor.id, toId: leader.id });
  await draft.remove(successor.id);
  await draft.annotate(successor.id, { undone: true });
};
