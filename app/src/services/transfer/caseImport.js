import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { wallClockAt } from '../../rules/calendar/dates';
import { matchColumns } from '../../rules/import/columns';
import { groupRows, planImport } from '../../rules/import/plan';
import { rowReader } from '../../rules/import/rows';
import { CaseIndex, identityOf } from '../../rules/import/sameCase';
import { Refusal } from '../../rules/refusal';
import { addNote } from '../planner/notes';
import { letOthersRun } from '../platform/letOthersRun';
import { IN_LIST } from '../store/sql';

const ROWS_A_TURN = 500;

/** How a table is read until the user says otherwise: { match, hasHeadings, dateOrder }. */
export const firstChoices = (table) => ({ match: matchColumns(table.head.cells), hasHeadings: true });

const layOut = ({ head, rows, recognised }, hasHeadings) => {
  const body = hasHeadings ? rows.filter(({ row }) => row > head.row) : rows;
  const width = recognised ? head.cells.length : body.slice(0, ROWS_A_TURN).reduce((most, { cells }) => Math.max(most, cells.length), 1);
  const headings = Array.from({ length: width }, (_, column) => (hasHeadings && head.cells[column]?.trim()) || `Column ${column + 1}`);
  return { headings, body, above: rows.filter(({ row }) => row < head.row) };
};

const indexPlanner = async (db) => {
  const index = new CaseIndex();
  const cases = await db.all(
    `SELECT id, data ->> 'title' AS title, data ->> 'number' AS number, data ->> 'court' AS court FROM live
     WHERE entity = 'case' AND status IN ('active', 'archived')`
  );
  for (const found of cases) index.add(identityOf(found), found);
  return index;
};

/** Deleted hearings count too: the user has seen to those. */
const listKnownHearings = async (db, groups) => {
  const caseIds = groups.filter(({ existing }) => existing).map(({ existing }) => existing.id);
  const hearings = await db.all(`SELECT parentId, sortKey FROM records WHERE parentId ${IN_LIST} AND entity = 'hearing'`, [JSON.stringify(caseIds)]);
  return new Set(hearings.map(({ parentId, sortKey }) => `${parentId} ${sortKey}`));
};

const planAgainst = async (db, rows, now) => {
  const groups = groupRows(rows, await indexPlanner(db));
  const plan = planImport({ groups, knownHearings: await listKnownHearings(db, groups), today: wallClockAt(now).date });
  return { ...plan, hearings: sumBy(plan.cases, 'hearings.length') };
};

/**
 * What importing `table` would do: `columns` ([{ heading, sample }]), `dates`, and either `plan` or, in `waitsFor`, what the user
 * must say first: 'title' or 'dateOrder'.
 */
export const previewImport = async (store, table, { match, hasHeadings, dateOrder }) => {
  const { headings, body, above } = layOut(table, hasHeadings);
  const columns = headings.map((heading, column) => ({ heading, sample: body.find(({ cells }) => cells[column]?.trim())?.cells[column].trim() }));
  const { dates, read } = rowReader({ headings, rows: body, match, dateOrder });
  if (match.title === undefined) return { columns, dates, waitsFor: 'title' };
  if (dates && !dates.order) return { columns, dates, waitsFor: 'dateOrder' };

  const all = [];
  for (const rows of chunk(body, ROWS_A_TURN)) {
    all.push(...rows.map(read));
    await letOthersRun();
  }
  const rows = all.filter(({ values }) => values);
  const plan = await planAgainst(store, rows, store.now());
  const skipped = [
    ...above.map(({ row }) => ({ row, message: 'Skipped, as it is above the headings.' })),
    ...all.filter(({ values }) => !values).flatMap(({ row, remarks }) => remarks.map((message) => ({ row, message }))),
  ];
  return { columns, dates, rows, plan: { ...plan, problems: sortBy(plan.problems, 'row'), remarks: sortBy([...skipped, ...plan.remarks], 'row') } };
};

/** Writes a preview's new cases, all or none. Gives how many { cases, hearings } were added; `onProgress` gets a share from 0 to 1. */
export const importCases = (store, { rows, waitsFor }, onProgress) =>
  store.write(
    async (draft) => {
      if (waitsFor) throw new Refusal('Answer the question above first.');
      // Planned again, because sync may have brought some of these cases since the preview.
      const { cases, hearings } = await planAgainst(draft, rows, store.now());
      for (const [index, { values, note, hearings: ofCase }] of cases.entries()) {
        if (index % ROWS_A_TURN === 0) {
          onProgress?.(index / cases.length);
          await letOthersRun();
        }
        const parentId = await draft.create('case', { ...values, archivedAt: values.status === 'archived' ? store.now() : null });
        for (const hearing of ofCase) await draft.create('hearing', hearing, { parentId });
        await addNote(draft, { entity: 'case', id: parentId }, note);
      }
      return { cases: cases.length, hearings };
    },
    // A closed case arrives with its hearings. Only cases made here are written to.
    { overrideArchive: true }
  );
