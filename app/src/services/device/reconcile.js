// The one reconciler: it compares what a section should hold with what was written to it, whatever made the two differ.
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { addDays, wallClockAt } from '../../rules/calendar/dates';
import { entriesOf, recordIdOf } from '../../rules/calendar/deviceEvents';
import { IN_LIST } from '../store/sql';
import { loadItems, selectIds } from './items';
import { openSection, saveLinks, SECTIONS } from './sections';
import { isOn, switchOff } from './switches';

const DAYS_BACK = 30;
const RECORDS_AT_ONCE = 500;

/** Ids in order of date, so that each batch looks at a short stretch of the calendar. */
const everyCandidate = async (db, { name, entities, since }) => [
  ...(entities.includes('deadline')
    ? await selectIds(db, `SELECT id FROM live WHERE entity = 'deadline' AND status = 'open' ORDER BY sortKey`)
    : await selectIds(db, `SELECT id FROM agenda JOIN records USING (key) WHERE day >= ? AND counted AND agenda.entity <> 'deadline'`, [since])),
  ...(await selectIds(db, 'SELECT recordId AS id FROM deviceEntries WHERE section = ?', [name])),
];

/** A case's title, court and status are part of its items' entries. */
const withChildren = async (db, { entities }, ids) => [
  ...ids,
  ...(await selectIds(
    db,
    `SELECT id FROM live WHERE parentId ${IN_LIST} AND entity ${IN_LIST}`,
    [ids, entities].map((list) => JSON.stringify(list))
  )),
];

/** For each mark of these records, the `entry` that should be there and the `link` to what was written. */
const loadPairs = async (tx, { name, entities, since, on }, ids) => {
  const rows = await tx.all(`SELECT * FROM deviceEntries WHERE section = ? AND recordId ${IN_LIST}`, [name, JSON.stringify(ids)]);
  const links = keyBy(rows, 'mark');
  const items = on ? (await loadItems(tx, ids)).filter(({ item }) => entities.includes(item.entity)) : [];
  // Old hearings and meetings are not added, but those already there are kept right. A deadline is wanted for as long as it is open.
  const wanted = items.flatMap((each) => entriesOf(each).filter(({ mark, date }) => links[mark] || date >= since || each.item.entity === 'deadline'));
  const entries = keyBy(wanted, 'mark');
  return Object.keys({ ...entries, ...links }).map((mark) => {
    const [entry, link] = [entries[mark], links[mark]];
    const written = JSON.stringify(entry);
    return { mark, entry, link, written, differs: written !== link?.written };
  });
};

/** Leaves exactly one right entry for the mark, or none, and returns its id. */
const settle = async ({ app, sectionId }, { mark, entry, link, differs }, listed = []) => {
  const strayed = link && !listed.some(({ id }) => id === link.entryId) && (await app.findEntry(link.entryId));
  const found = strayed?.mark === mark ? [...listed, strayed] : listed;
  const best = found.find(({ id }) => id === link?.entryId) ?? found[0];
  const isRight = entry && best && !differs && best.id === link.entryId && !app.wasMoved(sectionId, entry, best);
  const entryId = isRight ? best.id : entry && (await app.saveEntry(sectionId, entry, best));
  for (const { id } of found) if (id !== entryId) await app.removeEntry(id);
  return entryId;
};

/** Returns the errors of single entries, so that one that the device refuses holds up no other. */
const reconcileBatch = async (store, run, ids) => {
  const all = await store.transaction((tx) => loadPairs(tx, run, ids));
  const pairs = all.filter(({ differs, entry }) => differs || (run.thorough && entry.date >= run.since));
  if (!pairs.length) return [];

  const days = pairs.flatMap(({ entry, link }) => [entry?.date, link?.day]).filter(Boolean);
  const listed = groupBy(await run.app.listEntries(run.sectionId, days), 'mark');
  const [saved, removed, errors] = [[], [], []];
  for (const pair of pairs) {
    try {
      const { mark, entry, link, written, differs } = pair;
      const entryId = await settle(run, pair, listed[mark]);
      if (!entry) removed.push(mark);
      else if (differs || entryId !== link.entryId) saved.push({ mark, entryId, day: entry.date, written });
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
 * deleted, moved or doubled on the device. A section that is switched off is emptied of the planner's entries.
 */
export const reconcileSection = async (store, name, changedIds) => {
  const on = await isOn(name);
  if (!on && !(await store.get('SELECT 1 FROM deviceEntries WHERE section = ? LIMIT 1', [name]))) return;

  const { entities, app: chooseApp } = SECTIONS[name];
  const app = chooseApp();
  if (!(await app.isAllowed())) return on ? switchOff(name, 'denied') : undefined;

  const since = addDays(wallClockAt(store.now()).date, -DAYS_BACK);
  const section = await openSection(store, name, { create: on, since });
  if (!section) return on ? switchOff(name, 'deleted') : undefined;

  const run = { name, entities, app, on, since, sectionId: section.id, thorough: !changedIds || section.isNew };
  const ids = await store.transaction((tx) => (run.thorough ? everyCandidate(tx, run) : withChildren(tx, run, changedIds)));
  let firstError;
  for (const batch of chunk([...new Set(ids)], RECORDS_AT_ONCE)) {
    const [error] = await reconcileBatch(store, run, batch);
    firstError ??= error;
  }
  if (firstError) throw firstError;
};
