import fc from 'fast-check';
import { addDays } from '../src/rules/calendar/dates';
import { saveMeeting } from '../src/services/planner/diary/meetings';
import { getRecord } from '../src/services/planner/records';
import { listSeries, setRepeat } from '../src/services/planner/diary/series';

export const MEETING = { subject: 'Review', date: '2027-03-01', time: '10:00', durationMin: 30, attendeeIds: [] };
export const WEEKLY = { repeat: 'weekly', repeatUntil: '2027-03-29' };
export const TUESDAYS = { date: '2027-01-12', repeat: 'weekly', repeatUntil: '2027-02-09' };

export const seriesOn = (store, id) => ({
  store,
  id,
  all: () => listSeries(store, id),
  days: async () => (await listSeries(store, id)).map(({ date }) => date.slice(5)),
  at: async (index) => (await listSeries(store, id))[index] ?? getRecord(store, id),
  async save(index, values) {
    const shown = await this.at(index);
    return store.write((draft) => saveMeeting(draft, { shown }, values));
  },
  async repeat(index, rule) {
    const item = await this.at(index);
    return store.write((draft) => setRepeat(draft, item.id, rule));
  },
});

export const anyDate = fc.integer({ min: 0, max: 730 }).map((days) => addDays('2027-01-01', days));
export const anyRepeat = fc.constantFrom('weekly', 'fortnightly', 'monthly');

/** Walks the calendar a day at a time, with none of the planner's arithmetic. */
export const expectedDates = (first, repeat, until) => {
  const dates = [];
  const wanted = Number(first.slice(8));
  for (let days = 0, day = new Date(first); day <= new Date(until); days++, day = new Date(+day + 864e5)) {
    const endsMonth = new Date(+day + 864e5).getUTCDate() === 1;
    const isMonthly = day.getUTCDate() === wanted || (endsMonth && day.getUTCDate() < wanted);
    if ({ weekly: days % 7 === 0, fortnightly: days % 14 === 0, monthly: isMonthly }[repeat]) dates.push(day.toISOString().slice(0, 10));
  }
  return dates;
};
