import { t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { mergeCard, textsOf } from '../../rules/contactCards';
import { Refusal } from '../../rules/refusal';
import { getRecord } from '../planner/records';
import { IN_LIST } from '../store/sql';
import { contactsAccess, editCard, readCard } from './addressBook';
import { selectIds } from './items';
import { isOn, switchOff } from './switches';

export const isLinked = async (db, contactId) => Boolean(await db.get('SELECT 1 FROM deviceContacts WHERE recordId = ?', [contactId]));

export const unlinkContact = (store, contactId) =>
  store.transaction(async (tx) => {
    await tx.all('DELETE FROM deviceContacts WHERE recordId = ?', [contactId]);
    tx.announce('contact', contactId);
  });

/**
 * Links a card to a contact, whose empty fields it fills, or else to a new contact, and returns the contact's id. A card that is
 * linked already gives its contact again, so nobody is imported twice.
 */
export const linkCard = (store, card, { contactId, caseId }) =>
  store.write(async (draft) => {
    const [linked] = await draft.records('SELECT data FROM deviceContacts JOIN live ON id = recordId WHERE cardId = ?', [card.recordID]);
    if (linked && contactId && linked.id !== contactId) throw new Refusal(t`That device contact is already linked to ${{ name: linked.name }}.`);

    const contact = linked ?? (await getRecord(draft, contactId));
    const caseIds = union(contact?.caseIds, caseId ? [caseId] : []);
    const { changes } = linked ? { changes: {} } : mergeCard(contact ?? {}, card);
    if (contact) await draft.update(contact, { ...changes, caseIds });
    const id = contact?.id ?? (await draft.create('contact', { ...changes, caseIds }));

    // The contact's own values are left out of `seen`, so the next comparison offers them to the card.
    const seen = JSON.stringify({ contact: changes, card: textsOf(card) });
    if (!linked) await draft.all('REPLACE INTO deviceContacts VALUES (?, ?, ?)', [id, card.recordID, seen]);
    draft.announce('contact', id);
    return id;
  });

const syncContact = async (store, contactId, access) => {
  const link = await store.transaction((tx) =>
    tx.get('SELECT cardId, seen, data FROM deviceContacts JOIN live ON id = recordId WHERE recordId = ?', [contactId])
  );
  if (!link) return;
  const card = await readCard(link.cardId);
  // Under limited access a hidden card looks just like a deleted one.
  if (!card) return access === 'full' ? unlinkContact(store, contactId) : undefined;

  const [contact, seen] = [JSON.parse(link.data), JSON.parse(link.seen)];
  const { changes, edits, values } = mergeCard(contact, card, seen);
  if (edits.length) await editCard(card, edits);
  const seenNow = { contact: values, card: textsOf((edits.length && (await readCard(link.cardId))) || card) };
  if (isEmpty(changes) && isEqual(seen, seenNow)) return;
  await store.write(async (draft) => {
    await draft.update(contact, changes);
    await draft.all('UPDATE deviceContacts SET seen = ? WHERE recordId = ?', [JSON.stringify(seenNow), contactId]);
  });
};

/** Compares linked contacts with their cards, both ways: those in `changedIds`, or all. Deleting a contact never deletes its card. */
export const syncContacts = async (store, changedIds) => {
  if (!(await isOn('contactsSync'))) return;
  const access = await contactsAccess();
  if (!access) return switchOff('contactsSync', 'denied');

  const ids = await (changedIds
    ? selectIds(store, `SELECT recordId AS id FROM deviceContacts WHERE recordId ${IN_LIST}`, [JSON.stringify(changedIds)])
    : selectIds(store, 'SELECT recordId AS id FROM deviceContacts'));
  const errors = [];
  for (const id of ids) await syncContact(store, id, access).catch((error) => errors.push(error));
  if (errors.length) throw errors[0];
};
