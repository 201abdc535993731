import * as contacts from '../services/contacts';
import { useLimit } from './records';
import { action, queryHook } from './store';

export { callContact, writeToContact } from '../services/reach';

const PAGE = 50;

const useContactPage = queryHook(async (store, { typed, limit }) => {
  const results = await contacts.listContacts(store, { typed, limit });
  return { results, typed, more: results.length === limit };
});

/** All contacts, or those found by `search`: { results, typed, showMore }. `typed` is the search that the results answer. */
export const useContactList = (search) => {
  const typed = search.trim();
  const [limit, showMore] = useLimit(PAGE, PAGE * 2, typed);
  const page = useContactPage({ typed, limit });
  return { ...page, showMore: page?.more ? showMore : undefined };
};

/** A case's contacts by name; undefined while loading. */
export const useCaseContacts = queryHook(contacts.listCaseContacts);

export const useLinkedCases = queryHook(contacts.listLinkedCases);

export const saveContact = action(contacts.saveContact);

export const linkContact = action(contacts.linkContact);
