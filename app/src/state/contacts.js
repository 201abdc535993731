import * as contacts from '../services/planner/contacts';
import { action, queryHook } from './core/queries';
import { pagedHook } from './core/records';

export { callContact, writeToContact } from '../services/platform/outgoing/reach';

const readPage = async (store, { typed, limit }) => {
  const results = await contacts.listContacts(store, { typed, limit });
  return { results, typed, more: results.length === limit };
};

const usePages = pagedHook(readPage, 50, 100);

/** All contacts, or those found by `search`: { results, typed, showMore }. `typed` is the search that the results answer. */
export const useContactList = (search) => {
  const typed = search.trim();
  return usePages(typed, { typed });
};

export const readContactsAhead = () => usePages.readAhead({ typed: '' });

/** A case's contacts by name; undefined while loading. */
export const useCaseContacts = queryHook(contacts.listCaseContacts, { reads: ['contact'] });

export const useLinkedCases = queryHook(contacts.listLinkedCases, { reads: ['case'] });

export const saveContact = action(contacts.saveContact);

export const linkContact = action(contacts.linkContact);
