import pick from 'lodash/pick';
import { wallClockAt } from '../../rules/calendar/dates';
import { describeEntity } from '../../rules/entities';
import { readEvents, SPLIT } from '../../rules/import/calendar/events';
import { placeEvents } from '../../rules/import/calendar/occurrences';
import { keysOf, planEvents } from '../../rules/import/calendar/plan';
import { Refusal } from '../../rules/refusal';
import { IN_LIST } from '../store/sql';
import { countImport, listAllCases, loadFile, remembered, selectFor, writeImport } from './imports';
import { inTurns } from './inTurns';

const MOST_BYTES = 50e6;

/** The picked file, or a Refusal before any of it is read. */
export const openFile = (picked) => {
  if (/\.zip$/i.test(picked.name)) throw new Refusal(`“${picked.name}” is a ZIP file. Unpack it, then choose an .ics file in it.`);
  if (picked.size > MOST_BYTES) throw new Refusal(`“${picked.name}” is over 50 MB. ${SPLIT}`);
  return loadFile(picked);
};

const eventsIn = remembered(readEvents);
const datesOf = remembered(placeEvents);

function* listWanted(events) {
  const [keys, days] = [[], new Set()];
  for (const event of events) {
    keys.push(...keysOf(event));
    yield event.occurrences?.forEach(({ date }) => days.add(date));
  }
  return { keys, days: [...days], uids: events.map(({ uid }) => uid) };
}

function* indexItems(earlier, onDays) {
  const imported = new Map();
  const importedIds = new Set();
  for (const { name, data } of earlier) {
    imported.set(name, JSON.parse(data));
    yield importedIds.add(imported.get(name).id);
  }
  const byDay = new Map();
  for (const { day, data } of onDays) {
    const item = JSON.parse(data);
    const place = `${day} ${item.entity} ${item.caseId}`;
    if (!byDay.has(place)) byDay.set(place, []);
    if (!importedIds.has(item.id) && item.date === day) byDay.get(place).push({ time: item.time, title: describeEntity(item.entity).title(item) });
    yield;
  }
  return { imported, itemsOn: (date, kind, caseId) => byDay.get(`${date} ${kind} ${caseId}`) ?? [] };
}

/** What the planner holds of these events: by an earlier import, as the source of its own export or invitation, or on their days. */
const readKnown = async (db, events) => {
  const { keys, days, uids } = await inTurns(listWanted(events));
  const byKey = `SELECT value AS name, data FROM lookups JOIN records USING (key) WHERE kind = 'importedAs' AND value ${IN_LIST}`;
  const earlier = (await selectFor(db, byKey, keys)).concat(await selectFor(db, `SELECT id AS name, data FROM live WHERE id ${IN_LIST}`, uids));
  const onDays = await selectFor(db, `SELECT day, data FROM agenda JOIN records USING (key) WHERE day ${IN_LIST}`, days, 20);
  return inTurns(indexItems(earlier, onDays));
};

const preview = async (db, now, file, choices) => {
  const today = wallClockAt(now).date;
  const calendar = await eventsIn(file, pick(choices, 'charset', 'language'));
  const { unknownZones, events } = await datesOf(calendar, { today, ...pick(choices, 'timeZone', 'zoneAnswers', 'fromToday') });
  const reading = { charset: calendar.charset, unknownZones };
  if (!events) return reading;
  const planner = { cases: await listAllCases(db), ...(await readKnown(db, events)) };
  const plan = await inTurns(planEvents(events, { ...planner, today, answers: choices.answers }));
  return { ...reading, plan: { ...plan, counts: await countImport(plan.records) } };
};

/**
 * What importing a calendar would do: { charset, unknownZones } and, once those zones are answered for, the `plan` of `planEvents`.
 * `choices` is { timeZone } and any of { language, charset, zoneAnswers, fromToday, answers }.
 */
export const previewImport = (store, file, choices) => preview(store, store.now(), file, choices);

export const runImport = (store, file, choices, onProgress) => writeImport(store, (db) => preview(db, store.now(), file, choices), onProgress);
