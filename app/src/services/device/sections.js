// The planner's two sections on the device: a calendar, and a reminder list or, where there are none, a second calendar.
import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import without from 'lodash/without';
import { addDays } from '../../rules/calendar/dates';
import { recordIdOf } from '../../rules/calendar/deviceEvents';
import { DUE_KINDS, ITEM_KINDS } from '../../rules/items';
import { inEveryLanguage } from '../../rules/words/languages';
import { readMeta, writeMeta } from '../store/meta';
import { forRows } from '../store/sql';
import calendarApp from './calendarApp';
import remindersApp, { hasRemindersApp } from './remindersApp';

const DAYS_TO_ADOPT = 3653;

/** A section holds its `entities` from some days back on or, with `whileOpen`, for as long as they are open. */
export const SECTIONS = {
  calendarSync: {
    title: () => t`Planner – Hearings & Meetings`,
    color: '#007e70',
    entities: without(Object.keys(ITEM_KINDS), ...DUE_KINDS),
    app: () => calendarApp,
  },
  remindersSync: {
    title: () => t`Planner – Deadlines`,
    color: '#ae1d20',
    entities: DUE_KINDS,
    whileOpen: true,
    app: () => (hasRemindersApp() ? remindersApp : calendarApp),
  },
};

export const saveLinks = (tx, name, links) =>
  forRows(
    tx,
    links.map(({ mark, entryId, day, written }) => [name, recordIdOf(mark), mark, entryId, day, written]),
    (values) => `REPLACE INTO deviceEntries ${values}`
  );

/** What an earlier install, or another device on the same calendar account, has put there: it is corrected, not doubled. */
const adoptEvents = async (app, sectionId, since) => {
  const days = range(0, DAYS_TO_ADOPT, 7).map((offset) => addDays(since, offset));
  const events = await app.listEvents(sectionId, days);
  return events.filter(({ mark }) => mark).map(({ id, mark, day = since }) => ({ mark, entryId: id, day, written: '' }));
};

/** The section's id, with `isNew` when all must be written to it again. Null when it is gone and is not to be made again. */
export const openSection = async (store, name, { create, since }) => {
  const section = SECTIONS[name];
  const app = section.app();
  const [known, present] = [await readMeta(store, name), await app.listSections()];
  if (present.some(({ id }) => id === known?.id)) return { id: known.id };

  const titles = await inEveryLanguage(section.title);
  const namesake = present.find(({ title }) => titles.includes(title));
  const wasDeleted = Boolean(known) && !namesake;
  const giveUp = !create || (wasDeleted && known.recreated);
  const id = giveUp ? null : (namesake?.id ?? (await app.createSection({ ...section, title: section.title() })));
  const links = id && namesake ? await adoptEvents(app, id, since) : [];
  await store.transaction(async (tx) => {
    await writeMeta(tx, name, id ? { id, recreated: wasDeleted } : undefined);
    await tx.all('DELETE FROM deviceEntries WHERE section = ?', [name]);
    await saveLinks(tx, name, links);
  });
  return id && { id, isNew: true };
};
