// The device's address book. The library's own updateContact erases what it is not given, and is never called.
import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

const ACCESS = { authorized: 'full', limited: 'limited' };
const androidPermissions = () => [PermissionsAndroid.PERMISSIONS.READ_CONTACTS, PermissionsAndroid.PERMISSIONS.WRITE_CONTACTS];

/** 'full', 'limited' or undefined. Ask before any read: without access, one crashes the app on Android. */
export const contactsAccess = async () => {
  if (Platform.OS !== 'android') return ACCESS[await Contacts.checkPermission()];
  const granted = await Promise.all(androidPermissions().map((permission) => PermissionsAndroid.check(permission)));
  return granted.every(Boolean) ? 'full' : undefined;
};

export const requestContactsAccess = async () => {
  // On Android the library asks only to read, and never answers.
  await (Platform.OS === 'android' ? PermissionsAndroid.requestMultiple(androidPermissions()) : Contacts.requestPermission());
  return contactsAccess();
};

// Android fills an empty given name with the whole display name.
const asStored = (card) => (card.familyName && card.givenName === card.displayName ? { ...card, givenName: '' } : card);

export const listCards = async () => (await Contacts.getAllWithoutPhotos()).map(asStored);

/** Null for a card that is deleted, or hidden by limited access. */
export const readCard = async (id) => {
  const card = await Contacts.getContactById(id);
  return card ? asStored(card) : null;
};

export const editCard = ({ recordID, rawContactId }, edits) => Contacts.editContact({ recordID, rawContactId, edits });
