// A list's clients and opposing counsel as contacts, one for each person across its cases.
import { t } from '@lingui/core/macro';
import intersectionBy from 'lodash/intersectionBy';
import memoize from 'lodash/memoize';
import { email as emailRule, LIMITS } from '../entities/fields';
import { phoneNumbers } from '../reach';
import { inEveryLanguage } from '../words/languages';
import { squash, wordsOf } from '../words/text';
import { differences } from './changes';
import { fieldNamed } from './columns';
import { cellLine } from './noteLines';
import { quoted } from './values';

const ROLES = { client: () => t`Client`, counsel: () => t`Opposing counsel` };

/** Which of ROLES each word stands for. A contact's role is in the language of the day that it was written. */
export const loadRoles = async () => new Map((await inEveryLanguage(() => Object.entries(ROLES).map(([who, name]) => [name(), who]))).flat());

// eslint-disable-next-line lingui/no-unlocalized-strings -- the ends of keys
const DETAILS = { phone: 'Phone', email: 'Email', address: 'Address' };
const NOBODY =
  /^(none( yet)?|no( counsel)?|nil|unknown|not (yet )?(known|represented)|tb[acd]|pro (se|per)|(un|self )represented|(litigant )?in person|lip|keiner?|unbekannt|aucun|neant|inconnu|nessuno|ninguno|desconocido|)$/;
const LONGEST_NOBODY = 40;
// Of more people than this with one name, the earlier ones are not looked at.
const MOST_COMPARED = 20;

/** The people of a row, as a contact's values and `who` of ROLES they are. A detail that cannot be a contact's goes into the note. */
export const readPeople = ({ result, cell, cellsOf, fit }) =>
  Object.entries(ROLES).flatMap(([who, nameRole]) => {
    const isNobody = NOBODY.test(wordsOf(cell(who).slice(0, LONGEST_NOBODY)).join(' '));
    const person = { name: !isNobody && fit('contact', 'name', cell(who)), who };
    const keepInNote = (each, remark) => {
      result.noteLines.push(cellLine(each));
      result.remarks.push(remark);
    };
    if (isNobody && who === 'counsel')
      cellsOf(who).forEach((each) => keepInNote(each, t`${{ text: quoted(each.text) }} names nobody, so it goes into the case’s note.`));
    for (const [detail, ending] of Object.entries(DETAILS)) {
      const cells = cellsOf(who + ending);
      const text = cells.map((each) => each.text).join(', ');
      if (!text) continue;
      const value = detail === 'email' ? emailRule.safeParse(text).data : fit('contact', detail, text);
      if (!person.name)
        cells.forEach((each) => keepInNote(each, t`${{ heading: quoted(each.heading) }} has no name beside it, so it goes into the case’s note.`));
      else if (value) person[detail] = value;
      else keepInNote(cells[0], t`${{ text: quoted(text) }} is not one e-mail address, so it goes into the case’s note.`);
    }
    return person.name ? { ...person, role: nameRole() } : [];
  });

/** "Roe, Jane" is Jane Roe. */
const nameKey = (name) => wordsOf(name.replace(/&/g, ' and ').replace(/[.'’]/g, '')).sort().join('') || name;

const hasDetails = (person) => Object.keys(DETAILS).some((detail) => person[detail]);

const shareNumber = (one, other) => intersectionBy(phoneNumbers(one), phoneNumbers(other), 'address').length > 0;

/** For each detail that both have, whether they agree. */
const agreements = (one, other) =>
  Object.keys(DETAILS)
    .filter((detail) => one[detail] && other[detail])
    .map((detail) => squash(one[detail]) === squash(other[detail]) || (detail === 'phone' && shareNumber(one.phone, other.phone)));

/** A name alone is not enough, as a client's news would go to whoever shares it. */
const isSamePerson = (person, other) => {
  const agreed = agreements(person, other);
  return agreed.includes(true) || (!agreed.length && person.who === other.who);
};

const addTo = (map, key, value) => (map.has(key) ? map.get(key).push(value) : map.set(key, [value]));

/** [{ contact?, values, cases }]: each person with the planner's contact for them, what the file says of them, and their cases. */
function* gather(cases, { contacts, roles }) {
  const [byName, byCase, found] = [new Map(), new Map(), new Set()];
  for (const contact of contacts) {
    const entry = {
      contact,
      who: roles.get(contact.role) ?? fieldNamed(contact.role ?? ''),
      names: [nameKey(contact.name), ...(contact.importedAs ?? [])],
      values: {},
      cases: new Map(),
    };
    new Set(entry.names).forEach((name) => addTo(byName, name, entry));
    yield contact.caseIds.forEach((id) => addTo(byCase, id, entry));
  }

  const keyOf = memoize(nameKey);
  const place = (legalCase, { who, ...person }) => {
    const name = keyOf(person.name);
    const linked = byCase.get(legalCase.existing?.id) ?? [];
    const isAlike = (entry) => isSamePerson({ ...person, who }, { ...entry.contact, ...entry.values, who: entry.who });
    const hasRoom = (entry) => entry.cases.size + (entry.contact?.caseIds.length ?? 0) < LIMITS.members;
    const namesakes = linked.filter(({ names }) => names.includes(name));
    const alike = (byName.get(name) ?? []).slice(-MOST_COMPARED).filter((each) => isAlike(each) && hasRoom(each));
    const isBareClient = who === 'client' && !hasDetails(person);
    let entry = namesakes.find(isAlike) ?? namesakes[0] ?? (isBareClient && alike.length > 1 ? undefined : alike[0]);
    if (!entry && isBareClient) return;
    if (!entry) addTo(byName, name, (entry = { values: { importedAs: [name] }, cases: new Map() }));
    if (!found.has(entry)) entry.who = who;
    entry.values = { ...person, ...entry.values };
    entry.cases.set(legalCase, entry.cases.get(legalCase) || who === 'client');
    found.add(entry);
  };
  // Those who come with their details go first, so that a bare name finds them wherever it stands.
  for (const withDetails of [true, false])
    for (const legalCase of cases) yield legalCase.people.forEach((person) => hasDetails(person) === withDetails && place(legalCase, person));
  return [...found];
}

/**
 * The contacts to add. Each of `cases` is { people } with either the `existing` case and its `offer(change)`, or the `planned` one.
 * What is new for one of the `known` { contacts, roles } is offered.
 */
export function* planContacts(cases, known, changes) {
  const records = [];
  for (const [index, { contact, values, cases: own }] of (yield* gather(cases, known)).entries()) {
    const name = contact?.id ?? `#contact ${index}`;
    const caseIds = [];
    for (const [{ existing, planned, offer }, isClient] of own) {
      const isLinked = existing && contact?.caseIds.includes(existing.id);
      const becomesClient = isClient && !existing?.clientContactId;
      if (isLinked && !becomesClient) continue;
      const addition = { entity: 'contact', values };
      // The client's news goes to this contact.
      const isSafe = !becomesClient || !existing?.client || nameKey(existing.client) === nameKey(values.name);
      if (existing && !offer({ key: JSON.stringify([existing.id, addition]), addition, isSafe })) continue;
      if (!isLinked) caseIds.push(existing?.id ?? planned.name);
      if (becomesClient && existing) changes.edit(existing, {}, { clientContactId: name });
      else if (becomesClient) planned.links ??= { clientContactId: name };
    }
    if (contact) {
      const { phone, email, address } = values;
      differences(contact, { phone, email, address }).forEach((change) => changes.offer({ ...change, about: contact.name }));
      if (caseIds.length) changes.edit(contact, {}, { caseIds: [...contact.caseIds, ...caseIds] });
    } else if (caseIds.length) {
      records.push({ entity: 'contact', name, values, links: { caseIds } });
    }
    yield;
  }
  return records;
}
