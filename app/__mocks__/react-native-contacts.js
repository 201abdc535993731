// react-native-contacts, as patched, over an address book in memory. On Android it answers for PermissionsAndroid too.
import cloneDeep from 'lodash/cloneDeep';
import { PermissionsAndroid, Platform } from 'react-native';

const isAndroid = () => Platform.OS === 'android';
const LISTS = { phone: 'phoneNumbers', email: 'emailAddresses', address: 'postalAddresses' };
const BLANK = { givenName: '', middleName: '', familyName: '', company: '', jobTitle: '', phoneNumbers: [], emailAddresses: [], postalAddresses: [] };

export const contactsApp = {
  reset() {
    // `hidden` holds the ids that limited access leaves out.
    Object.assign(this, { permission: 'undefined', answer: 'authorized', cards: [], hidden: [], readOnly: false, writes: 0, lastId: 0 });
  },
  add(values) {
    this.cards.push({ ...cloneDeep(BLANK), ...values, recordID: String(++this.lastId) });
    return this.cards.at(-1);
  },
};
contactsApp.reset();

const ask = () => {
  if (contactsApp.permission === 'undefined') contactsApp.permission = contactsApp.answer;
  return contactsApp.permission;
};

PermissionsAndroid.check = async () => contactsApp.permission === 'authorized';
PermissionsAndroid.requestMultiple = async (names) => Object.fromEntries(names.map((name) => [name, ask() === 'authorized' ? 'granted' : 'denied']));

const visibleCards = () => {
  if (contactsApp.permission === 'authorized') return contactsApp.cards;
  if (contactsApp.permission === 'limited') return contactsApp.cards.filter(({ recordID }) => !contactsApp.hidden.includes(recordID));
  throw new Error(isAndroid() ? 'SecurityException on a worker thread: the app has crashed' : 'denied');
};

const findCard = (id) => visibleCards().find(({ recordID }) => recordID === id);

const serialise = (card) => {
  if (!isAndroid()) return cloneDeep(card);
  const displayName = [card.givenName, card.middleName, card.familyName].filter(Boolean).join(' ') || card.company;
  return { ...cloneDeep(card), displayName, givenName: card.givenName || displayName, rawContactId: `raw${card.recordID}` };
};

const applyEdit = (card, { kind, from, to }) => {
  const list = LISTS[kind];
  const matches = (entry) => Object.keys(from).every((key) => (entry[key] ?? '') === from[key]);
  if (!list) Object.assign(card, to);
  else if (!from) card[list].push({ label: 'work', ...to });
  else card[list] = card[list].flatMap((entry) => (!matches(entry) ? entry : to ? { ...entry, ...to } : []));
};

export default {
  checkPermission: async () => contactsApp.permission,
  // On Android nothing delivers the answer.
  requestPermission: () => (isAndroid() ? new Promise(() => {}) : Promise.resolve(ask())),
  getAllWithoutPhotos: async () => visibleCards().map(serialise),
  getContactById: async (id) => (findCard(id) ? serialise(findCard(id)) : isAndroid() ? null : undefined),

  // Whatever it is not given is erased.
  updateContact: async (values) => Object.assign(findCard(values.recordID), cloneDeep(BLANK), { birthday: undefined }, values),

  editContact: async ({ recordID, rawContactId, edits }) => {
    if (!findCard(recordID) || (isAndroid() && !rawContactId)) throw new Error('contact not found');
    if (contactsApp.readOnly) throw new Error('This account does not allow changes.');
    contactsApp.writes += 1;
    for (const edit of edits) applyEdit(findCard(recordID), edit);
  },
};
