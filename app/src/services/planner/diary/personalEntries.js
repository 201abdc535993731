import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { v5 as derivedId } from 'uuid';
import { describeEntity } from '../../../rules/entities';
import { rangesOf } from '../../../rules/entities/personalEntry';
import { checkPersonalEntry, timedOrWholeDays } from '../../../rules/personalEntries';
import { saveRecord } from '../records';
import { saveInSeries } from './series';

/** The Away entries that touch these days, by date. Each has a `lastDate`, and one whose dates are disputed is listed for each. */
export const listAbsences = async (db, { from, to }) => {
  const entries = await db.records(
    `SELECT data FROM records WHERE key IN (SELECT key FROM lookups WHERE kind = 'awayIn' AND value BETWEEN ? AND ?)`,
    [from.slice(0, 7), to.slice(0, 7)]
  );
  const absences = entries.flatMap((entry) => rangesOf(entry).map((range) => ({ ...entry, ...range })));
  return sortBy(
    absences.filter(({ date, lastDate }) => date <= to && lastDate >= from),
    ['date', 'id']
  );
};

/** Returns what `saveInSeries` does. */
export const savePersonalEntry = async (draft, shown, { repeat, ...values }) => {
  const own = timedOrWholeDays(omit(values, 'state', describeEntity('personalEntry').quiet));
  checkPersonalEntry(own);
  return saveInSeries(draft, shown, { ...own, repeat }, (one) => saveRecord(draft, { entity: 'personalEntry', shown }, one));
};

/**
 * Puts a new case with one meeting in the entry's place, and returns the case's id. Two devices make the same case, but an entry that
 * was brought back never overwrites the one that it made before.
 */
export const makeCase = async (draft, entry, { title, client, opposingParty, ...when }) => {
  // Another device's meeting can arrive before its case.
  const made = await Promise.all(['case', 'meeting', 'note'].map((name) => draft.slot(derivedId(name, entry.id))));
  const isFirstTime = !made.some(Boolean);
  const idFor = (name) => (isFirstTime ? derivedId(name, entry.id) : undefined);
  const caseId = await draft.create('case', { title, client, opposingParty }, { id: idFor('case') });
  const meeting = { ...pick(entry, 'place', 'reminderOffsetMin', 'importedAs'), ...when, subject: entry.title };
  const id = await draft.create('meeting', meeting, { id: idFor('meeting'), parentId: caseId });
  if (entry.details) await draft.create('note', { parentType: 'meeting', text: entry.details, offSheet: true }, { id: idFor('note'), parentId: id });
  await draft.remove(entry.id);
  return caseId;
};

export const unmakeCase = async (draft, entry, caseId) => {
  await draft.remove(caseId);
  await draft.undelete(entry.id);
};
