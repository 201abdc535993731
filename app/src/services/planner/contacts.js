import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { Refusal } from '../../rules/refusal';
import { fold } from '../../rules/words/text';
import { IN_LIST } from '../store/sql';
import { getRecords, lookUp, saveRecord } from './records';
import { findMatching, matchWordStarts } from './search';

/** Contacts by name: all, or those that `typed` finds by name, role, e-mail or any part of the phone number. */
export const listContacts = async (db, { typed, limit }) => {
  if (!typed) return db.records(`SELECT data FROM live WHERE entity = 'contact' AND status = 'listed' ORDER BY sortKey LIMIT ?`, [limit]);
  const match = matchWordStarts(typed);
  return match ? sortBy(await findMatching(db, 'contact', match, limit), ({ name }) => fold(name)) : [];
};

export const listCaseContacts = (db, caseId) => lookUp(db, 'contactOf', caseId ?? null);

/** The cases among `caseIds`, active ones first. A link to a deleted case is left out here but stays, in case it is brought back. */
export const listLinkedCases = (db, { caseIds, limit }) =>
  db.records(`SELECT data FROM live WHERE id ${IN_LIST} ORDER BY status, sortKey LIMIT ?`, [JSON.stringify(caseIds), limit]);

const refuseArchivedLinks = async (draft, caseIds) => {
  const archived = Object.values(await getRecords(draft, caseIds)).find(({ status }) => status === 'archived');
  if (archived) throw new Refusal(t`“${{ title: archived.title }}” is archived, so its contacts cannot change. Unarchive it first.`, 'caseIds');
};

/** Updates `shown`, or adds a contact when there is none. Returns the id. */
export const saveContact = async (draft, shown, values) => {
  if (values.caseIds) await refuseArchivedLinks(draft, xor(shown?.caseIds, values.caseIds));
  return saveRecord(draft, { entity: 'contact', shown }, values);
};

export const linkContact = (draft, contact, caseId) => saveContact(draft, contact, { caseIds: [...contact.caseIds, caseId] });
