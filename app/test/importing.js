// For the tests of what imports do to a planner that is in use.
import { getRecord } from '../src/services/planner/records';
import * as calendarImport from '../src/services/transfer/calendarImport';
import * as caseImport from '../src/services/transfer/caseImport';
import { listImports } from '../src/services/transfer/pastImports';
import { undoImport } from '../src/services/transfer/undoImport';
import { openTestStore } from './sqlite';
import { fileOf, recordsOf } from './transfer';

export const TODAY = '2031-03-03';

export const listOf = (...lines) => fileOf('cases.csv', lines);

const readerOf = ({ name }) => (name.endsWith('.ics') ? calendarImport : caseImport);

const inLondon = (choices) => ({ timeZone: 'Europe/London', ...choices });

export const importerOn = (store) => {
  const plan = async (file, choices) => (await readerOf(file).previewImport(store, file, inLondon(choices))).plan;
  const run = (file, choices) => readerOf(file).runImport(store, file, inLondon(choices));
  return {
    store,
    plan,
    run,
    runTicked: async (file, isTicked = Boolean) =>
      run(file, { ticks: Object.fromEntries((await plan(file)).changes.map((each) => [each.key, isTicked(each)])) }),
    /** The latest import, or the one `back` before it. */
    undo: async (back = 0) => undoImport(store, (await listImports(store))[back].id),
    all: (entity) => recordsOf(store, entity),
    add: (entity, values, parentId) => store.write((draft) => draft.create(entity, values, { parentId })),
    /** Runs a service that takes a draft and a record. */
    act: (service, id, ...args) => store.write(async (draft) => service(draft, await getRecord(draft, id), ...args)),
  };
};

export const openImporter = async () => importerOn(await openTestStore({ now: () => new Date(`${TODAY}T12:00`).getTime() }));
