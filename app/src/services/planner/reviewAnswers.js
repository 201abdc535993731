// The user's answers to what review.js lists.
import { SYNC_TOPIC } from '../sync/position';
import { unarchiveCase } from './archive';

// A dispute in an archived case has to be settled too.
const answer = (store, work) => store.write(work, { overrideArchive: true });

export const keepValue = (store, shown, field, value) => answer(store, (draft) => draft.settle(shown, field, value));

/** Takes back `keepValue`: the values that it dropped return as rivals, each in an edit of its own. */
export const reopenConflict = async (store, { id }, field, dropped) => {
  for (const value of dropped) {
    await answer(store, async (draft) => {
      const entry = await draft.existing(id);
      draft.put(entry, { [field]: value }, () => false);
      await draft.keepAlive(entry);
    });
  }
};

export const keepContested = (store, shown) => answer(store, (draft) => draft.undelete(shown.id));

export const deleteContested = (store, shown) => answer(store, (draft) => draft.remove(shown.id));

const amend = (store, sql, id) =>
  store.transaction(async (tx) => {
    await tx.all(sql, [id]);
    tx.announce(SYNC_TOPIC);
  });

export const dismissArrival = (store, id) => amend(store, 'DELETE FROM arrivals WHERE id = ?', id);

export const retryParked = (store, id) => amend(store, 'UPDATE changeLog SET parked = NULL WHERE key = (SELECT key FROM records WHERE id = ?)', id);

export const unarchiveFor = (store, legalCase) => store.write((draft) => unarchiveCase(draft, legalCase));
