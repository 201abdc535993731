// The user's answers to what review.js lists.
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { valuesAsKind } from '../../rules/documents/kinds';
import { isWithdrawn } from '../../rules/hearings';
import { SETTING } from '../../rules/hearings/links';
import { SYNC_TOPIC } from '../sync/position';
import { unarchiveCase } from './archive';
import { keepStory, retellStory } from './hearings/disputes';
import { withdrawNewDate } from './hearings/hearings';
import { lookUp } from './records';

// A dispute in an archived case has to be settled too.
const answer = (store, work) => store.write(work, { overrideArchive: true });

/** Rival values must come from different edits, so each one that returns is an action of its own. */
const reopenWith = async (store, values, putBack) => {
  for (const value of values) await answer(store, (draft) => putBack(draft, value));
};

const putRival = async (draft, id, values, replaces) => {
  const slot = await draft.existing(id);
  draft.put(slot, values, replaces);
  await draft.vouch(slot);
};

/** A date that it was postponed to stays in the diary, with what it can no longer inherit. A personal entry's words are not for a case. */
const releaseSuccessors = async (draft, shown) => {
  for (const follower of await lookUp(draft, 'follows', shown.id))
    if (!isWithdrawn(follower)) await draft.annotate(follower.id, pick({ ...valuesAsKind(shown, 'hearing'), ...follower }, SETTING));
};

/** A deadline's date keeps the working that it was set with. Beside the other device's it would pass for overruled. */
const settle = async (draft, shown, field, value) => {
  const { edits } = (await draft.existing(shown.id)).document;
  const counting = field === 'dueDate' && edits.find(({ values }) => isEqual(values.dueDate, value))?.values.counting;
  if (field === 'entity' && value !== 'hearing' && ![value, shown.entity].includes('personalEntry')) await releaseSuccessors(draft, shown);
  await draft.settle(shown, field, value);
  if (counting && !shown.conflicts.counting) await draft.settle(shown, 'counting', counting);
};

/** Settles the conflict in a document field, or in a hearing's 'fate'. Returns `undo()`, which puts the question again. */
export const keepValue = async (store, shown, field, value) => {
  const losers = shown.conflicts[field].map((rival) => rival.value).filter((other) => !isEqual(other, value));
  if (field !== 'fate') {
    await answer(store, (draft) => settle(draft, shown, field, value));
    // An answer that was none of the rivals, such as two texts joined, goes again.
    const isMadeUp = (edit, _, held) => losers.length === shown.conflicts[field].length && isEqual(held, value);
    return () => reopenWith(store, losers, (draft, loser) => putRival(draft, shown.id, { [field]: loser }, isMadeUp));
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
