import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import reject from 'lodash/reject';
import { parentIdOf } from '../../rules/entities';
import { isUnimported } from '../../rules/entities/parts/importable';
import { readCsv } from '../../rules/import/csv';
import { readRows } from '../../rules/import/layout';
import { exportedFields } from '../../rules/import/ownExport';
import { loadRoles } from '../../rules/import/people';
import { planCases } from '../../rules/import/plan';
import { groupRows } from '../../rules/import/sameCase';
import { tooLarge } from '../../rules/import/table';
import { Refusal } from '../../rules/refusal';
import { IN_LIST } from '../store/sql';
import { CASES_A_READ, countImport, keptUntilChange, listAll, loadFile, remembered, selectRecords } from './imports';
import { inTurns } from './inTurns';
import { writeImport } from './writeImport';

const MOST_BYTES = 20e6;
const OTHER_SPREADSHEET = /\.(xlsb|numbers|ods)$/i;
const SIGNATURES = { zip: [0x50, 0x4b, 3, 4], oldOrLocked: [0xd0, 0xcf, 0x11, 0xe0] };

const inOtherFormat = (reason) =>
  new Refusal([reason, t`Save or export it as an Excel workbook (.xlsx) with no password, or as CSV. Then choose that file.`].join(' '));

const startsWith = (bytes, signature) => signature.every((byte, at) => bytes[at] === byte);

/** The picked file, or a Refusal before any of it is read. */
export const openFile = (picked) => {
  if (OTHER_SPREADSHEET.test(picked.name)) throw inOtherFormat(t`“${{ name: picked.name }}” is a kind of spreadsheet that cannot be read here.`);
  if (/\.ics$/i.test(picked.name)) throw new Refusal(t`“${{ name: picked.name }}” is a calendar. Choose “Import calendar” in Settings.`);
  if (/\.zip$/i.test(picked.name)) throw new Refusal(t`“${{ name: picked.name }}” is a ZIP file. Unpack it, then choose the case list in it.`);
  if (picked.size > MOST_BYTES) throw tooLarge(t`“${{ name: picked.name }}” is over 20 MB.`);
  return loadFile(picked);
};

const tableIn = remembered((file, { read, ...choices }) => read(file, choices));
const rowsIn = remembered(readRows);

const readerFor = async ({ name, bytes }) => {
  if (startsWith(bytes, SIGNATURES.oldOrLocked)) throw inOtherFormat(t`“${name}” has a password, or is in Excel’s old format.`);
  return startsWith(bytes, SIGNATURES.zip) || /\.xls[xm]$/i.test(name) ? (await import('../../rules/import/workbook')).readWorkbook : readCsv;
};

const HELD = `SELECT data FROM records WHERE parentId ${IN_LIST} AND entity IN ('hearing', 'meeting', 'deadline', 'note')`;

/** What the planner has that the rows are compared with. */
const readKnown = async (db, groups) => {
  const caseIds = groups.flatMap(({ existing }) => existing?.id ?? []);
  const held = groupBy(reject(await selectRecords(db, HELD, caseIds, CASES_A_READ), isUnimported), parentIdOf);
  const namesPeople = groups.some(({ rows }) => rows.some(({ people }) => people.length));
  const contacts = namesPeople ? await listAll(db, 'contact') : [];
  return { heldBy: (caseId) => held[caseId] ?? [], contacts, roles: contacts.length ? await loadRoles() : undefined };
};

const byRow = (messages) => messages.sort((one, other) => one.row - other.row);

const preview = async (db, today, file, choices) => {
  const read = await readerFor(file);
  const [cases, table] = await Promise.all([listAll(db, 'case'), tableIn(file, { read, ...pick(choices, 'sheet', 'charset', 'language') })]);
  const exported = await exportedFields(table);
  const { rows, remarks, ...layout } = await rowsIn(table, { today, exported, ...pick(choices, 'hasHeadings', 'fields', 'dateOrder', 'isHeading') });
  const reading = { ...pick(table, 'sheet', 'sheets', 'charset', 'recognised'), ...layout };
  if (!rows) return reading;
  const { groups, questions } = await inTurns(groupRows(rows, cases, choices.sameAs));
  const plan = await inTurns(planCases({ groups, ...(await readKnown(db, groups)), ticks: choices.ticks, today }));
  const told = { problems: byRow(plan.problems), remarks: byRow(remarks.concat(plan.remarks)) };
  return { ...reading, plan: { ...plan, ...told, questions, counts: await countImport(plan) } };
};

/**
 * What importing a file would do: how it is read (see `readRows`, `readCsv` and `readWorkbook`) and, unless that `waitsFor` an
 * answer, the `plan`. `choices` is { language, charset, sheet, hasHeadings, fields, dateOrder, isHeading, sameAs, ticks }, each optional.
 */
export const previewImport = keptUntilChange(preview);

export const runImport = (store, file, choices, onProgress) => writeImport(store, file, (db) => previewImport(store, file, choices, db), onProgress);
