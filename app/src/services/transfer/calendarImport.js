import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import map from 'lodash/map';
import pick from 'lodash/pick';
import reject from 'lodash/reject';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { isUnimported } from '../../rules/entities/parts/importable';
import { readEvents, tooLarge } from '../../rules/import/calendar/events';
import { placeEvents } from '../../rules/import/calendar/occurrences';
import { planEvents } from '../../rules/import/calendar/plan';
import { nameCases } from '../../rules/import/calendar/propose';
import { kindOf } from '../../rules/items';
import { Refusal } from '../../rules/refusal';
import { IN_LIST } from '../store/sql';
import { BY_ID, CASES_A_READ, countImport, keptUntilChange, listAll, loadFile, remembered, selectRecords } from './imports';
import { inTurns } from './inTurns';
import { writeImport } from './writeImport';

const MOST_BYTES = 50e6;

/** The picked file, or a Refusal before any of it is read. */
export const openFile = (picked) => {
  if (/\.zip$/i.test(picked.name)) throw new Refusal(t`“${{ name: picked.name }}” is a ZIP file. Unpack it, then choose an .ics file in it.`);
  if (picked.size > MOST_BYTES) throw tooLarge(t`“${{ name: picked.name }}” is over 50 MB.`);
  return loadFile(picked);
};

const eventsIn = remembered(readEvents);
const datesOf = remembered(placeEvents);

// Every date of each event, by its UID: "}" follows "|".
const IMPORTED = `SELECT data FROM json_each(?) uid CROSS JOIN lookups CROSS JOIN records ON records.key = lookups.key
  WHERE kind = 'importedAs' AND lookups.value >= uid.value || '|' AND lookups.value < uid.value || '}'`;
const IN_CASES = `SELECT data FROM live WHERE parentId ${IN_LIST} AND entity IN ('hearing', 'meeting', 'deadline') AND status != 'withdrawn'`;
const PERSONAL = `SELECT data FROM live WHERE entity = 'personalEntry' AND status IN ('scheduled', 'cancelled') AND sortKey BETWEEN ? AND ?`;
const NOTES = `SELECT data FROM records WHERE parentId ${IN_LIST} AND entity = 'note'`;

function* listYears(events) {
  const years = new Set();
  for (const { occurrences } of events) yield occurrences?.forEach(({ date }) => years.add(date.slice(0, 4)));
  return years;
}

/** What the planner may hold of these events: by an earlier import, as the source of its own export or invitation, or typed by hand. */
const readKnown = async (db, events, caseIds) => {
  const uids = events.map(({ uid }) => uid);
  const earlier = uniqBy([...(await selectRecords(db, IMPORTED, uids)), ...(await selectRecords(db, BY_ID, uids))], 'id').filter(kindOf);
  const inCases = await selectRecords(db, IN_CASES, compact(uniq([...caseIds, ...map(earlier, 'caseId')])), CASES_A_READ);
  const personal = [];
  for (const year of await inTurns(listYears(events))) personal.push(await db.records(PERSONAL, [year, `${year}~`]));
  const notes = await selectRecords(db, NOTES, map(inCases, 'id'));
  return { earlier, items: inCases.concat(...personal), notes: reject(notes, isUnimported) };
};

const preview = async (db, today, file, choices) => {
  const calendar = await eventsIn(file, pick(choices, 'charset', 'language'));
  const { unknownZones, events } = await datesOf(calendar, { today, ...pick(choices, 'timeZone', 'zoneAnswers', 'fromToday') });
  const reading = { charset: calendar.charset, unknownZones };
  if (!events) return reading;
  const cases = await listAll(db, 'case');
  const named = await inTurns(nameCases(events, cases));
  const caseIds = [...map(named, 'cases[0].id'), ...map(Object.values(choices.answers ?? {}), 'caseId')];
  const planner = { cases, named, ...(await readKnown(db, events, caseIds)) };
  const plan = await inTurns(planEvents(events, planner, { ...choices, today }));
  return { ...reading, plan: { ...plan, counts: await countImport(plan) } };
};

/**
 * What importing a calendar would do: { charset, unknownZones } and, once those zones are answered for, the `plan` of `planEvents`.
 * `choices` is { timeZone } and any of { language, charset, zoneAnswers, fromToday, answers, ticks }.
 */
export const previewImport = keptUntilChange(preview);

export const runImport = (store, file, choices, onProgress) => writeImport(store, file, (db) => previewImport(store, file, choices, db), onProgress);
