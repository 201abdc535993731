import difference from 'lodash/difference';
import * as calendarImport from '../../../src/services/transfer/calendarImport';
import * as caseImport from '../../../src/services/transfer/caseImport';
import { listImports } from '../../../src/services/transfer/pastImports';
import { undoImport } from '../../../src/services/transfer/undoImport';
import { readScreen, valuesIn } from '../screen';
import { dateOf, is, on } from './picking';

const LONDON = { timeZone: 'Europe/London' };

const listOf = (headings, ...cells) => ({ name: 'cases.csv', bytes: Buffer.from(`${headings}\n${cells}\n`) });

const calendarOf = (uid, date, summary = '') => ({
  name: 'diary.ics',
  bytes: Buffer.from(
    `BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:${uid}\nSUMMARY:${summary}\nDTSTART:${date.replace(/-/g, '')}T100000\nEND:VEVENT\nEND:VCALENDAR`
  ),
});

/** Only what a file brought may go with it. Whatever else goes, the oracle misses. */
const undo = async ({ store, device, world, screen }, id) => {
  await undoImport(store, id);
  const after = await readScreen(device);
  const lost = [['live'], ['live', 'deleted']].flatMap((parts) =>
    difference(...[screen, after].map((each) => [...valuesIn(...parts.map((part) => each[part]))]))
  );
  return { replaces: lost.filter((value) => world.imported.has(value.split(' ')[0])) };
};

const importing = async ({ store, world, typed }, reader, file) => {
  const { plan } = await reader.previewImport(store, file, LONDON);
  if (!plan.records.length && !plan.changes.length) return undefined;
  const wanted = plan.changes.filter(({ addition, excludes }) => !(addition && excludes));
  await reader.runImport(store, file, { ...LONDON, ticks: Object.fromEntries(wanted.map(({ key }) => [key, true])) });
  world.imported = new Set([...(world.imported ?? []), ...typed.texts, ...typed.dates]);
  const [{ id }] = await listImports(store);
  const replaces = wanted.filter(({ values }) => values).map(({ record, field }) => (field === 'when' ? dateOf(record) : record[field]));
  return { replaces, undo: (user) => undo(user, id) };
};

export default {
  importCases: (user) => {
    const title = user.text();
    return importing(
      user,
      caseImport,
      listOf('Title,Case number,Hearing date,Opposing counsel', title, `CV-${title.slice(5)}`, user.date(), user.text())
    );
  },
  importCalendar: (user) => {
    const title = user.text();
    return importing(user, calendarImport, calendarOf(title.slice(5), user.date(), title));
  },
  importNewerList: on(
    ({ entity, mergedInto }) => entity === 'case' && !mergedInto,
    ({ id }, user) => importing(user, caseImport, listOf('Title,Planner ID,Stage,Hearing date', '', id, user.text(), user.date()))
  ),
  importNewerCalendar: on(is('hearing', 'meeting', 'deadline', 'personalEntry'), ({ id }, user) =>
    importing(user, calendarImport, calendarOf(id, user.date()))
  ),
  undoImport: async (user) => {
    const imports = await listImports(user.store);
    return imports.length && undo(user, imports[user.choice % imports.length].id);
  },
};
