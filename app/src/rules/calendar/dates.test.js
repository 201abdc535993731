import fc from 'fast-check';
import { travelTo } from '../../../test/travel';
import { addDays, addMinutes, addMonths, daysBetween, instantOf, monthBounds, wallClockAt, weekdayOf } from './dates';
import { createFormats } from '../words/formats';

const DAY = 86400000;
// Each with its offset in minutes on 1 January 2027. Santiago skips a midnight each year, and Apia once skipped a whole day.
const ZONES = { 'America/Los_Angeles': -480, 'Pacific/Auckland': 780, 'Asia/Kathmandu': 345, 'America/Santiago': -180, 'Pacific/Apia': 780 };
const AWKWARD = ['2027-03-14', '2027-11-07', '2027-09-05', '2027-09-26', '2011-12-30', '2028-02-29'];

const dateAt = (ms) => new Date(ms).toISOString().slice(0, 10);
const anyDate = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.integer({ min: -20000, max: 80000 }).map((days) => dateAt(days * DAY))
);
const anyTime = fc.nat(1439).map((minutes) => new Date(minutes * 60000).toISOString().slice(11, 16));
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 3 });

describe.each(Object.entries(ZONES))('in %s', (zone, offset) => {
  beforeEach(() => {
    travelTo(zone);
    if (new Date('2027-01-01T00:00Z').getTimezoneOffset() !== -offset) throw new Error(`The clock is not in ${zone}.`);
  });

  test('days are calendar days', () =>
    holds(anyDate, fc.integer({ min: -800, max: 800 }), (date, days) => {
      const later = addDays(date, days);
      expect(later).toBe(dateAt(Date.parse(date) + days * DAY));
      expect(daysBetween(date, later) + 0).toBe(days);
      expect(weekdayOf(later)).toBe(new Date(later).getUTCDay());
    }));

  test('minutes are those of a wall clock that never changes', () =>
    holds(anyDate, anyTime, fc.nat(1440), (date, time, minutes) => {
      const end = addMinutes({ date, time }, minutes);
      expect(Date.parse(`${end.date}T${end.time}Z`) - Date.parse(`${date}T${time}Z`)).toBe(minutes * 60000);
    }));

  test('months follow one another with no gap, and none is skipped from a long one', () =>
    holds(anyDate, (date) => {
      const [first, last] = monthBounds(date);
      expect(first).toBe(`${date.slice(0, 8)}01`);
      expect(monthBounds(addMonths(date, 1))[0]).toBe(addDays(last, 1));
    }));

  test('a date and a time are shown as they were written', () => {
    const formats = createFormats({ tag: 'en-GB', hour12: false });
    holds(anyDate, anyTime, (date, time) => {
      expect(formats.moment({ date, time })).toMatch(new RegExp(`^${Number(date.slice(8))} \\w+ ${date.slice(0, 4)}, ${time}$`));
    });
  });

  test('today is the device’s own day', () => {
    const midnight = Date.parse('2027-01-01T00:00Z') - offset * 60000;
    expect(wallClockAt(midnight - 1)).toEqual({ date: '2026-12-31', time: '23:59' });
    expect(instantOf({ date: '2027-01-01', time: '00:00' })).toBe(midnight);
  });
});
