import uniq from 'lodash/uniq';
import { describeChanges } from '../../src/rules/sheet/changes';
import { describeCoverSheet } from '../../src/rules/sheet/cover';
import { describeDailySheet } from '../../src/rules/sheet/daily';
import { describeDeadlineList } from '../../src/rules/sheet/deadlineList';
import { describeCaseHistory } from '../../src/rules/sheet/history';
import { sheetOptions } from '../../src/rules/sheet/options';
import { describeWeekSheet } from '../../src/rules/sheet/week';
import { createFormats } from '../../src/rules/words/formats';
import { readCaseHistory } from '../../src/services/papers/casePapers';
import { readChanges } from '../../src/services/papers/changes';
import { readCoverSheet } from '../../src/services/papers/coverSheet';
import { readDailySheet, readWeekSheet } from '../../src/services/papers/dailySheet';
import { readDeadlineList } from '../../src/services/papers/deadlineList';
import { datesOf } from './screen';

export const FORMATS = createFormats({ tag: 'en-GB', hour12: false });

const OPTIONS = sheetOptions({}, 'GB');

const printing = (read, describe) => async (store, subject) => describe(await read(store, { today: '2027-01-04', ...subject }), OPTIONS, FORMATS);

const printChanges = printing(readChanges, describeChanges);
const printDeadlines = printing(readDeadlineList, describeDeadlineList);
const printCover = printing(readCoverSheet, describeCoverSheet);
const printDay = printing(readDailySheet, describeDailySheet);
const printWeek = printing(readWeekSheet, describeWeekSheet);
const printCase = printing(readCaseHistory, describeCaseHistory);

/** What the papers say of every day and every case on a screen, with all the notes that can be asked for. */
export const printEverything = async (store, { shown }) => {
  const records = [...shown.values()];
  const noteIds = [...shown.keys()];
  const papers = [await printChanges(store, { period: { from: '2025-01-01', to: '2035-01-01' } }), await printDeadlines(store, { status: 'open' })];
  for (const date of uniq(records.flatMap(datesOf))) papers.push(await printDay(store, { date }), await printWeek(store, { from: date, to: date }));
  for (const { id } of records.filter(({ entity }) => entity === 'case')) papers.push(await printCase(store, { caseId: id, noteIds }));
  for (const contactId of uniq(records.flatMap(({ coveredById }) => (shown.has(coveredById) ? coveredById : []))))
    papers.push(await printCover(store, { contactId, noteIds }));
  return papers;
};
