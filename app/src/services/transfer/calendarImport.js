import pick from 'lodash/pick';
import { wallClockAt } from '../../rules/calendar/dates';
import { describeEntity } from '../../rules/entities';
import { readEvents, SPLIT } from '../../rules/import/calendar/events';
import { placeEvents } from '../../rules/import/calendar/occurrences';
import { keysOf, planEvents } from '../../rules/import/calendar/plan';
import { nameCases } from '../../rules/import/calendar/propose';
import { Refusal } from '../../rules/refusal';
import { IN_LIST } from '../store/sql';
import { countImport, listAllCases, loadFile, remembered, selectFor, writeImport } from './imports';
import { inTurns } from './inTurns';

const MOST_BYTES = 50e6;
const CASES_A_READ = 100;

/** The picked file, or a Refusal before any of it is read. */
export const openFile = (picked) => {
  if (/\.zip$/i.test(picked.name)) throw new Refusal(`“${picked.name}” is a ZIP file. Unpack it, then choose an .ics file in it.`);
  if (picked.size > MOST_BYTES) throw new Refusal(`“${picked.name}” is over 50 MB. ${SPLIT}`);
  return loadFile(picked);
};

const eventsIn = remembered(readEvents);
const datesOf = remembered(placeEvents);

const IMPORTED = `SELECT value AS name, data FROM lookups CROSS JOIN records USING (key) WHERE kind = 'importedAs' AND value ${IN_LIST}`;
const EXPORTED = `SELECT id AS name, data FROM live WHERE id ${IN_LIST}`;
const IN_CASES = `SELECT data FROM live WHERE parentId ${IN_LIST} AND entity IN ('hearing', 'meeting', 'deadline')`;
const PERSONAL = `SELECT data FROM live WHERE entity = 'personalEntry' AND status IN ('scheduled', 'cancelled') AND sortKey BETWEEN ? AND ?`;

function* listWanted(events) {
  const [keys, years] = [[], new Set()];
  for (const event of events) {
    keys.push(...keysOf(event));
    yield event.occurrences?.forEach(({ date }) => years.add(date.slice(0, 4)));
  }
  return { keys, years, uids: events.map(({ uid }) => uid) };
}

function* indexItems(earlier, others) {
  const imported = new Map();
  const importedIds = new Set();
  for (const { name, data } of earlier) {
    imported.set(name, JSON.parse(data));
    yield importedIds.add(imported.get(name).id);
  }
  const byDay = new Map();
  for (const { data } of others) {
    const item = JSON.parse(data);
    const place = `${item.date} ${item.entity} ${item.caseId}`;
    if (!byDay.has(place)) byDay.set(place, []);
    if (!importedIds.has(item.id)) byDay.get(place).push({ time: item.time, title: describeEntity(item.entity).title(item) });
    yield;
  }
  return { imported, itemsOn: (date, kind, caseId) => byDay.get(`${date} ${kind} ${caseId}`) ?? [] };
}

/** What the planner may hold of these events: by an earlier import, as the source of its own export or invitation, or typed by hand. */
const readKnown = async (db, events, caseIds) => {
  const { keys, years, uids } = await inTurns(listWanted(events));
  const earlier = [await selectFor(db, IMPORTED, keys), await selectFor(db, EXPORTED, uids)];
  const others = [await selectFor(db, IN_CASES, [...new Set(caseIds)], CASES_A_READ)];
  for (const year of years) others.push(await db.all(PERSONAL, [year, `${year}~`]));
  return inTurns(indexItems(earlier.flat(), others.flat()));
};

const preview = async (db, now, file, choices) => {
  const today = wallClockAt(now).date;
  const calendar = await eventsIn(file, pick(choices, 'charset', 'language'));
  const { unknownZones, events } = await datesOf(calendar, { today, ...pick(choices, 'timeZone', 'zoneAnswers', 'fromToday') });
  const reading = { charset: calendar.charset, unknownZones };
  if (!events) return reading;
  const cases = await listAllCases(db);
  const named = await inTurns(nameCases(events, cases));
  const caseIds = [...named.map(([first]) => first?.id), ...Object.values(choices.answers ?? {}).map(({ caseId }) => caseId)].filter(Boolean);
  const planner = { cases, named, ...(await readKnown(db, events, caseIds)) };
  const plan = await inTurns(planEvents(events, { ...planner, today, answers: choices.answers }));
  return { ...reading, plan: { ...plan, counts: await countImport(plan.records) } };
};

/**
 * What importing a calendar would do: { charset, unknownZones } and, once those zones are answered for, the `plan` of `planEvents`.
 * `choices` is { timeZone } and any of { language, charset, zoneAnswers, fromToday, answers }.
 */
export const previewImport = (store, file, choices) => preview(store, store.now(), file, choices);

export const runImport = (store, file, choices, onProgress) => writeImport(store, (db) => preview(db, store.now(), file, choices), onProgress);
