// The one reconciler: it compares what a section should hold with what was written to it, whatever made the two differ.
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { addDays, wallClockAt } from '../../rules/calendar/dates';
import { eventsOf, recordIdOf } from '../../rules/calendar/deviceEvents';
import { listDaysOf } from '../planner/diary/agenda';
import { IN_LIST } from '../store/sql';
import { loadItems, selectIds } from './items';
import { openSection, saveLinks, SECTIONS } from './sections';
import { isOn, switchOff } from './switches';

const DAYS_BACK = 30;
const RECORDS_AT_ONCE = 500;

/** Ids in order of date, so that each batch looks at a short stretch of the calendar. */
const everyCandidate = async (db, { name, entities, whileOpen, since }) => [
  ...(whileOpen
    ? await selectIds(db, `SELECT id FROM live WHERE entity ${IN_LIST} AND status = 'open' ORDER BY sortKey`, [JSON.stringify(entities)])
    : await selectIds(db, `SELECT id FROM agenda CROSS JOIN records USING (key) WHERE day >= ? AND counted AND agenda.entity ${IN_LIST}`, [
        since,
        JSON.stringify(entities),
      ])),
  ...(await selectIds(db, 'SELECT recordId AS id FROM deviceEntries WHERE section = ?', [name])),
];

const endsSince = (since, { date, lastDate = date }) => lastDate >= since;

/** A case's title, court and status are part of its items' events. */
const withChildren = async (db, { entities }, ids) => [
  ...ids,
  ...(await selectIds(
    db,
    `SELECT id FROM live WHERE parentId ${IN_LIST} AND entity ${IN_LIST}`,
    [ids, entities].map((list) => JSON.stringify(list))
  )),
];

/** For each mark of these records, the `event` that should be there and the `link` to what was written. */
const loadPairs = async (tx, { name, entities, whileOpen, since, on }, ids) => {
  const rows = await tx.all(`SELECT * FROM deviceEntries WHERE section = ? AND recordId ${IN_LIST}`, [name, JSON.stringify(ids)]);
  const links = keyBy(rows, 'mark');
  const items = on ? (await loadItems(tx, ids)).filter(({ item }) => entities.includes(item.entity)) : [];
  const all = [];
  for (const each of items) all.push(...eventsOf(each, await listDaysOf(tx, each.item)));
  // Old events are not added, but those already there are kept right.
  const wanted = all.filter((event) => whileOpen || links[event.mark] || endsSince(since, event));
  const events = keyBy(wanted, 'mark');
  return Object.keys({ ...events, ...links }).map((mark) => {
    const [event, link] = [events[mark], links[mark]];
    const written = JSON.stringify(event);
    return { mark, event, link, written, differs: written !== link?.written };
  });
};

/** Leaves exactly one right event for the mark, or none, and returns its id. */
const settle = async ({ app, sectionId }, { mark, event, link, differs }, listed = []) => {
  const strayed = link && !listed.some(({ id }) => id === link.entryId) && (await app.findEvent(link.entryId));
  const found = strayed?.mark === mark ? [...listed, strayed] : listed;
  const best = found.find(({ id }) => id === link?.entryId) ?? found[0];
  const isRight = event && best && !differs && best.id === link.entryId && !app.wasMoved(sectionId, event, best);
  const entryId = isRight ? best.id : event && (await app.saveEvent(sectionId, event, best));
  for (const { id } of found) if (id !== entryId) await app.removeEvent(id);
  return entryId;
};

/** Returns the errors of single events, so that one that the device refuses holds up no other. */
const reconcileBatch = async (store, run, ids) => {
  const all = await store.transaction((tx) => loadPairs(tx, run, ids));
  const pairs = all.filter(({ differs, event }) => differs || (run.thorough && endsSince(run.since, event)));
  if (!pairs.length) return [];

  const days = pairs.flatMap(({ event, link }) => [event?.date, link?.day]).filter(Boolean);
  const listed = groupBy(await run.app.listEvents(run.sectionId, days), 'mark');
  const [saved, removed, errors] = [[], [], []];
  for (const pair of pairs) {
    try {
      const { mark, event, link, written, differs } = pair;
      const entryId = await settle(run, pair, listed[mark]);
      if (!event) removed.push(mark);
      else if (differs || entryId !== link.entryId) saved.push({ mark, entryId, day: event.date, written });
    } catch (error) {
      errors.push(error);
    }
  }
  await store.transaction(async (tx) => {
    await saveLinks(tx, run.name, saved);
    await tx.all(`DELETE FROM deviceEntries WHERE section = ? AND recordId ${IN_LIST} AND mark ${IN_LIST}`, [
      run.name,
      JSON.stringify(removed.map(recordIdOf)),
      JSON.stringify(removed),
    ]);
  });
  return errors;
};

/**
 * Brings a section in line for the records in `changedIds`. Without them it goes through every record, and also mends what was
 * deleted, moved or doubled on the device. A section that is switched off is emptied of the planner's events.
 */
export const reconcileSection = async (store, name, changedIds) => {
  const on = await isOn(name);
  if (!on && !(await store.get('SELECT 1 FROM deviceEntries WHERE section = ? LIMIT 1', [name]))) return;

  const { entities, whileOpen, app: chooseApp } = SECTIONS[name];
  const app = chooseApp();
  if (!(await app.isAllowed())) return on ? switchOff(name, 'denied') : undefined;

  const since = addDays(wallClockAt(store.now()).date, -DAYS_BACK);
  const section = await openSection(store, name, { create: on, since });
  if (!section) return on ? switchOff(name, 'deleted') : undefined;

  const run = { name, entities, whileOpen, app, on, since, sectionId: section.id, thorough: !changedIds || section.isNew };
  const ids = await store.transaction((tx) => (run.thorough ? everyCandidate(tx, run) : withChildren(tx, run, changedIds)));
  let firstError;
  for (const batch of chunk([...new Set(ids)], RECORDS_AT_ONCE)) {
    const [error] = await reconcileBatch(store, run, batch);
    firstError ??= error;
  }
  if (firstError) throw firstError;
};
