import uniq from 'lodash/uniq';
import { describeDailySheet } from '../../src/rules/sheet/daily';
import { describeCaseHistory } from '../../src/rules/sheet/history';
import { sheetOptions } from '../../src/rules/sheet/options';
import { describeWeekSheet } from '../../src/rules/sheet/week';
import { createFormats } from '../../src/rules/words/formats';
import { readCaseHistory } from '../../src/services/papers/casePapers';
import { readDailySheet, readWeekSheet } from '../../src/services/papers/dailySheet';
import { datesOf } from './screen';

export const FORMATS = createFormats({ tag: 'en-GB', hour12: false });

const OPTIONS = sheetOptions({}, 'GB');

const printing = (read, describe) => async (store, subject) => describe(await read(store, { today: '2027-01-04', ...subject }), OPTIONS, FORMATS);

export const printDay = printing(readDailySheet, describeDailySheet);
const printWeek = printing(readWeekSheet, describeWeekSheet);
const printCase = printing(readCaseHistory, describeCaseHistory);

/** What the papers say of every day and every case on a screen, with all the notes that can be asked for. */
export const printEverything = async (store, { shown }) => {
  const records = [...shown.values()];
  const papers = [];
  for (const date of uniq(records.flatMap(datesOf))) papers.push(await printDay(store, { date }), await printWeek(store, { from: date, to: date }));
  for (const { id } of records.filter(({ entity }) => entity === 'case'))
    papers.push(await printCase(store, { caseId: id, noteIds: [...shown.keys()] }));
  return papers;
};
