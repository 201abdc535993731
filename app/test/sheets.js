import { DAY, openCase } from './courtDay';
import { openTestStore } from './sqlite';
import { instantOf } from '../src/rules/calendar/dates';
import { createFormats } from '../src/rules/words/formats';
import { describeDailySheet } from '../src/rules/sheet/daily';
import { describeWeekSheet } from '../src/rules/sheet/week';
import { sheetOptions } from '../src/rules/sheet/options';
import { readDailySheet, readWeekSheet } from '../src/services/papers/dailySheet';

export const formats = createFormats({ tag: 'en-GB', hour12: false });

export const plannerWith = async (seed) => {
  const store = await openTestStore({ now: () => instantOf({ date: DAY, time: '08:00' }) });
  return Object.assign(store, { ids: await store.write(seed) });
};

export const sheetOf = async (store, { date = DAY, day, ...options } = {}) =>
  describeDailySheet({ ...(await readDailySheet(store, { date, today: DAY, ...options })), ...day }, sheetOptions(options, 'GB'), formats);

export const itemsOf = async (store, options) => (await sheetOf(store, options)).sections.flatMap(({ rows }) => rows.filter(({ entity }) => entity));

export const weekOf = async (store, period = { from: '2031-03-17', to: '2031-03-23' }) =>
  describeWeekSheet(await readWeekSheet(store, period), sheetOptions({}, 'GB'), formats);

export const oneCase = (fill) => plannerWith(async (draft) => fill(await openCase(draft, { title: 'Smith v. Roe' }), draft));
