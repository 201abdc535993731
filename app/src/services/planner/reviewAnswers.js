// The user's answers to what review.js lists.
import isEqual from 'lodash/isEqual';
import { SYNC_TOPIC } from '../sync/position';
import { unarchiveCase } from './archive';
import { keepStory, retellStory } from './hearings/disputes';
import { withdrawNewDate } from './hearings/hearings';

// A dispute in an archived case has to be settled too.
const answer = (store, work) => store.write(work, { overrideArchive: true });

/** Rival values must come from different edits, so each one that returns is an action of its own. */
const reopenWith = async (store, values, putBack) => {
  for (const value of values) await answer(store, (draft) => putBack(draft, value));
};

const putRival = async (draft, id, values) => {
  const slot = await draft.existing(id);
  draft.put(slot, values, () => false);
  await draft.vouch(slot);
};

/** A deadline's date keeps the working that it was set with. Beside the other device's it would pass for overruled. */
const settle = async (draft, shown, field, value) => {
  const { edits } = (await draft.existing(shown.id)).document;
  const counting = field === 'dueDate' && edits.find(({ values }) => isEqual(values.dueDate, value))?.values.counting;
  await draft.settle(shown, field, value);
  if (counting && !shown.conflicts.counting) await draft.settle(shown, 'counting', counting);
};

/** Settles the conflict in a document field, or in a hearing's 'fate'. Returns `undo()`, which puts the question again. */
export const keepValue = async (store, shown, field, value) => {
  const losers = shown.conflicts[field].map((rival) => rival.value).filter((other) => !isEqual(other, value));
  if (field !== 'fate') {
    await answer(store, (draft) => settle(draft, shown, field, value));
    return () => reopenWith(store, losers, (draft, loser) => putRival(draft, shown.id, { [field]: loser }));
  }
  await answer(store, (draft) => keepStory(draft, shown, value));
  return () => reopenWith(store, losers, (draft, steps) => retellStory(draft, steps, value));
};

export const keepContested = (store, shown) => answer(store, (draft) => draft.undelete(shown.id));

/** A hearing that was postponed meanwhile takes its new date with it. */
export const deleteContested = (store, shown) =>
  answer(store, async (draft) => {
    if (shown.postponedToId) await withdrawNewDate(draft, shown.id);
    await draft.remove(shown.id);
  });

const amend = (store, sql, id) =>
  store.transaction(async (tx) => {
    await tx.all(sql, [id]);
    tx.announce(SYNC_TOPIC);
  });

export const dismissArrival = (store, id) => amend(store, 'DELETE FROM arrivals WHERE id = ?', id);

export const retryParked = (store, id) => amend(store, 'UPDATE changeLog SET parked = NULL WHERE key = (SELECT key FROM records WHERE id = ?)', id);

export const unarchiveFor = (store, legalCase) => store.write((draft) => unarchiveCase(draft, legalCase));
