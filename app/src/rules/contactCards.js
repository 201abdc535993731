// A card of the address book has lists where a contact has one value. The planner replaces or removes only the entry that it shows.
import mapValues from 'lodash/mapValues';
import { describeEntity } from './entities';
import { squash } from './words/text';

const NAME_PARTS = ['givenName', 'middleName', 'familyName'];
const ADDRESS_PARTS = ['street', 'city', 'state', 'postCode', 'country'];

const partsOf = (entry, keys) => Object.fromEntries(keys.map((key) => [key, entry[key] ?? '']));
const join = (parts, separator) => Object.values(parts).filter(Boolean).join(separator).trim();

const entriesIn = (list = [], kind, keys, separator) =>
  list
    .map((entry) => partsOf(entry, keys))
    .map((parts) => ({ kind, parts, text: join(parts, separator) }))
    .filter(({ text }) => text);

const nameIn = (card) => {
  const person = entriesIn([card], 'name', NAME_PARTS, ' ');
  const isFirm = !person.length || person[0].text === card.company;
  return isFirm ? entriesIn([card], 'company', ['company']) : person;
};

const entriesOf = (card) => ({
  name: nameIn(card),
  phone: entriesIn(card.phoneNumbers, 'phone', ['number']),
  email: entriesIn(card.emailAddresses, 'email', ['email']),
  address: entriesIn(card.postalAddresses, 'address', ADDRESS_PARTS, ', '),
});

/** A card as lists of text: { name, phone, email, address }. */
export const textsOf = (card) => mapValues(entriesOf(card), (entries) => entries.map(({ text }) => text));

/** Keeps the family name as it was split, when the new name still ends with it. */
const splitName = (text, { familyName: before }) => {
  const familyName = before && text.endsWith(` ${before}`) ? before : (text.match(/\s(\S+)$/)?.[1] ?? '');
  return { givenName: text.slice(0, text.length - familyName.length).trim(), middleName: '', familyName };
};

/** Keeps town, postcode and country in their own fields for as long as the text still ends with them. */
const splitAddress = (text, before = {}) => {
  const parts = { ...partsOf({}, ADDRESS_PARTS), street: text };
  for (const key of ADDRESS_PARTS.slice(1).reverse()) {
    if (!before[key] || !`, ${parts.street}`.endsWith(`, ${before[key]}`)) continue;
    Object.assign(parts, { [key]: before[key], street: parts.street.slice(0, -before[key].length - 2) });
  }
  return parts;
};

const SPLIT = {
  name: splitName,
  company: (company) => ({ company }),
  phone: (number) => ({ number }),
  email: (email) => ({ email }),
  address: splitAddress,
};

/** Where a value is among some texts, however it is spaced or punctuated there. */
const indexIn = (texts, value) => {
  if (!value) return -1;
  return texts.includes(value) ? texts.indexOf(value) : texts.findIndex((text) => squash(text) === squash(value));
};

const editFor = (field, entries, before, after) => {
  const texts = entries.map(({ text }) => text);
  const shown = entries[indexIn(texts, before)];
  const alreadyThere = entries[indexIn(texts, after)];
  if (alreadyThere && (alreadyThere !== shown || shown.text === after)) return undefined;
  if (shown) return { kind: shown.kind, from: shown.kind === 'name' ? {} : shown.parts, to: after ? SPLIT[shown.kind](after, shown.parts) : null };
  // A card has room for a second number, but not for a second name.
  return after && field !== 'name' ? { kind: field, from: null, to: SPLIT[field](after) } : undefined;
};

const valueFromCard = (value, textsBefore, texts) => {
  const added = texts.find((text) => !textsBefore.includes(text));
  if (!value) return added ?? value;
  const shown = textsBefore[indexIn(textsBefore, value)];
  return shown && !texts.includes(shown) ? (added ?? texts[0] ?? '') : value;
};

/**
 * Compares each field with `seen` ({ contact, card }, as last compared). Gives the `changes` to make to the contact, the `edits`
 * to make to the card, and the contact's `values` after both. When both changed, the card keeps its entry and gains the planner's.
 */
export const mergeCard = (contact, card, seen = { contact: {}, card: {} }) => {
  const merged = { changes: {}, edits: [], values: {} };
  for (const [field, entries] of Object.entries(entriesOf(card))) {
    const before = seen.contact[field] ?? '';
    const value = contact[field] ?? '';
    merged.values[field] = value;
    if (value !== before) {
      const edit = editFor(field, entries, before, value);
      if (edit) merged.edits.push(edit);
    } else {
      const theirs = valueFromCard(value, seen.card[field] ?? [], textsOf(card)[field]);
      const fits = describeEntity('contact').fields[field].safeParse(theirs).success;
      if (theirs !== value && fits) merged.changes[field] = merged.values[field] = theirs;
    }
  }
  return merged;
};
