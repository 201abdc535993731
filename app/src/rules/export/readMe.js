import { t } from '@lingui/core/macro';
import { LACKING_LIST } from './attachments';

const describeFiles = () => ({
  'planner.xlsx': t`A sheet for each kind of record. Text that is too long for a cell runs on after the last column.`,
  csv: t`The same tables as CSV files, in UTF-8 and always with English headings. An apostrophe is put before text that starts with = + - or @, so that a spreadsheet does not run it as a formula. A spreadsheet may still take a case number such as 0012 for a number: open the workbook there instead.`,
  'diary.ics': t`Hearings, meetings, deadlines and personal entries, if there are any, for any calendar. Times have no zone.`,
  documents: t`The attached files, in a folder for each case. "${{ file: LACKING_LIST }}" names any that are not here.`,
});

export const writeReadMe = () =>
  [
    t`This is everything that Legal Case Planner held, apart from Recently deleted.`,
    t`It is NOT encrypted, and includes private notes and personal entries.`,
    '',
    ...Object.entries(describeFiles()).map(([path, about]) => path.padEnd(14) + about),
    '',
    t`"History" lists the changes to each hearing, meeting, deadline and to-do, those in Recently deleted too.`,
    t`"Needs review" lists each value on which two devices disagreed. The columns that end in "ID" link the tables.`,
    t`"Import cases" reads csv/cases.csv, and "Import calendar" diary.ics. To move a whole planner, use a backup file.`,
    '',
  ].join('\r\n');
