// What a case's form warns of: a number that is taken, and a party that the practice knows in another part.
import sortBy from 'lodash/sortBy';
import { compareParties, LIKENESSES, namesOn, partiesIn, partyKeys } from '../../rules/words/parties';
import { isClientRole } from '../../rules/words/roles';
import { squash } from '../../rules/words/text';
import { IN_LIST } from '../store/sql';
import { getRecords, lookUp } from './records';

const OTHER_SIDE = { client: 'opposingParty', opposingParty: 'client' };

export const findSameNumber = async (db, { exceptId, typed }) => (await lookUp(db, 'number', squash(typed), 4)).filter(({ id }) => id !== exceptId);

/** [{ record, name, likeness }] for the records whose `field`, which is filed under its own name, holds a party like one typed. */
const findNaming = async (db, field, typed) => {
  const parties = partiesIn(typed);
  const records = await db.records(
    `SELECT data FROM records WHERE key IN (SELECT key FROM lookups WHERE kind = ? AND value ${IN_LIST}) ORDER BY sortKey`,
    [field, JSON.stringify(partyKeys(typed))]
  );
  return records.map((record) => ({ record, ...compareParties(parties, partiesIn(namesOn(record, field))) })).filter(({ likeness }) => likeness);
};

const isClientIn = (contact, { client, clientContactId }) =>
  clientContactId === contact.id || Boolean(compareParties(partiesIn(contact.name), partiesIn(client)));

/**
 * [{ record, name, likeness, legalCase }], closest first, for what is typed as a case's 'client' or 'opposingParty': the cases that
 * have it on the other side, then the contacts, each with one of its cases. A client who comes back is no conflict.
 */
export const findConflicts = async (db, { exceptId, side, typed }) => {
  const [cases, contacts] = await Promise.all([findNaming(db, OTHER_SIDE[side], typed), findNaming(db, 'name', typed)]);
  const linked = await getRecords(
    db,
    contacts.flatMap(({ record }) => record.caseIds)
  );
  const amongContacts = contacts.flatMap((hit) => {
    const { record: contact } = hit;
    const itsCases = contact.caseIds.flatMap((id) => linked[id] ?? []);
    const legalCase = side === 'client' ? itsCases.find((each) => !isClientIn(contact, each)) : itsCases[0];
    const isOwnClient = side === 'client' && (!legalCase || isClientRole(contact.role));
    return isOwnClient || contact.caseIds.includes(exceptId) ? [] : { ...hit, legalCase };
  });
  const amongCases = cases.filter(({ record }) => record.id !== exceptId).map((hit) => ({ ...hit, legalCase: hit.record }));
  return [amongCases, amongContacts].flatMap((hits) => sortBy(hits, ({ likeness }) => LIKENESSES.indexOf(likeness)));
};
