import { useState } from 'react';
import { countChildren, getRecord, getRecords, listChildren, listPhrases } from '../services/records';
import { action, queryHook } from './store';

/** Undefined while loading, null when the record is gone. */
export const useRecord = queryHook(getRecord);

/** The record as it was when the screen opened: what a form shows, and so all that its save may replace. */
export const useShownRecord = queryHook(getRecord, { once: true });

export const useRecords = queryHook(getRecords);

export const useChildren = queryHook(async (store, options) => {
  const [items, count] = await Promise.all([listChildren(store, options), countChildren(store, options)]);
  return { items, count };
});

export const usePhrases = queryHook(listPhrases, { once: true });

/** Updates `shown`, or adds a record when there is none. Returns the id. */
export const saveRecord = action(async (draft, { entity, shown, parentId }, values) => {
  if (!shown) return draft.create(entity, values, { parentId });
  await draft.update(shown, values);
  return shown.id;
});

export const deleteRecord = action((draft, id) => draft.remove(id));

export const undeleteRecord = action((draft, id) => draft.undelete(id));

/** How many rows a list asks for: `first`, then `step` more at each call, and `first` again when `listKey` changes. */
export const useLimit = (first, step = first, listKey = '') => {
  const [grown, setGrown] = useState({ listKey, limit: first });
  const limit = grown.listKey === listKey ? grown.limit : first;
  return [limit, () => setGrown({ listKey, limit: limit + step })];
};
