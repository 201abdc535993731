// What the screens can ask of the device. The browser's twin has the same names and none of the powers.
import sortBy from 'lodash/sortBy';
import { Linking } from 'react-native';
import { textsOf } from '../../rules/contactCards';
import { fold, joinParts, wordsOf } from '../../rules/words/text';
import { writeMeta } from '../store/meta';
import { contactsAccess, listCards, requestContactsAccess } from './addressBook';
import { requestNotifications } from './notifier';
import { refreshDevice } from './refresh';
import { SECTIONS } from './sections';
import { switchOff, switchOn } from './switches';

export { requestContactsAccess } from './addressBook';
export { isLinked, linkCard, unlinkContact } from './contactLinks';
export { notificationsAllowed, onReminderTap } from './notifier';

export const ON_PHONE = true;

export const openSystemSettings = () => Linking.openSettings();

/** Asks for the permission when switching on, and tells whether it is on now. The copying goes on after it returns. */
export const setSwitch = async (store, name, on) => {
  const section = SECTIONS[name];
  const allowed = on && Boolean(await (section ? section.app().requestAccess() : requestContactsAccess()));
  // A fresh start: the section is looked for by its name, and may again be made anew once.
  if (allowed && section) await store.transaction((tx) => writeMeta(tx, name, undefined));
  await (allowed ? switchOn(name) : switchOff(name, on ? 'denied' : undefined));
  refreshDevice(store, name);
  return allowed;
};

export const allowNotifications = async (store) => {
  const allowed = await requestNotifications();
  if (allowed) await refreshDevice(store, 'notifications');
  return allowed;
};

/** { access, people }, by name. A card with no name cannot become a contact. */
export const browseAddressBook = async () => {
  const access = await contactsAccess();
  const people = (access ? await listCards() : []).flatMap((card) => {
    const { name, phone, email } = textsOf(card);
    const detail = joinParts(card.company !== name[0] && card.company, phone[0], email[0]);
    return name.map((text) => ({ id: card.recordID, card, name: text, detail, words: wordsOf(`${text} ${detail}`) }));
  });
  return { access, people: sortBy(people, ({ name }) => fold(name)) };
};
