import { useState } from 'react';
import { countChildren, getRecord, listChildren, listPhrases, nameWithCase, saveRecord as save } from '../../services/planner/records';
import { action, queryHook, touches, withStore } from './queries';

/** Undefined while loading, null when the record is gone. */
export const useRecord = queryHook(getRecord, { name: 'record', reads: (change, id) => touches(change, [id]) });

/** For the screen of a record, which also names its case. */
export const readRecordAhead = async ({ id }) => {
  const record = await useRecord.readAhead(id);
  if (record?.caseId) await useRecord.readAhead(record.caseId);
};

/** The record as it was when the screen opened: what a form shows, and so all that its save may replace. */
export const useShownRecord = queryHook(getRecord, { name: 'record', once: true });

export const useChildren = queryHook(
  async (store, options) => {
    const [items, count] = await Promise.all([listChildren(store, options), countChildren(store, options)]);
    return { items, count };
  },
  { reads: (change, { entity }) => change.topics.has(entity) }
);

/** `await nameRecord(id)`, for a toast or a question: "File the reply · Smith v. Roe". */
export const nameRecord = withStore(nameWithCase);

/** The same for the record that a screen with these route parameters is about, if any. */
export const nameSubject = ({ id, parentId, hearingId, caseId } = {}) => nameRecord(id ?? parentId ?? hearingId ?? caseId);

export const usePhrases = queryHook(listPhrases, { once: true });

export const readRecord = withStore(getRecord);

export const saveRecord = action(save);

export const deleteRecord = action((draft, id) => draft.remove(id));

export const undeleteRecord = action((draft, id) => draft.undelete(id));

/** How many rows a list asks for: `first`, then `step` more at each call, and `first` again when `listKey` changes. */
export const useLimit = (first, step = first, listKey = '') => {
  const [grown, setGrown] = useState({ listKey, limit: first });
  const limit = grown.listKey === listKey ? grown.limit : first;
  return [limit, () => setGrown({ listKey, limit: limit + step })];
};

/** `query(store, { ...options, limit })`, whose answer tells whether there may be `more`, as a hook that adds `showMore` when there is. */
export const pagedHook = (query, first, step) => {
  const usePage = queryHook(query);
  const usePages = (listKey, options) => {
    const [limit, showMore] = useLimit(first, step, listKey);
    const page = usePage({ ...options, limit });
    return { ...page, showMore: page?.more ? showMore : undefined };
  };
  return Object.assign(usePages, { readAhead: (options) => usePage.readAhead({ ...options, limit: first }) });
};
