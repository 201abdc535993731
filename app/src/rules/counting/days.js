// Counting walks over thousands of days, so it works in days since 1970 and makes a date only of its answers.
const DAY_MS = 86400000;

export const toDay = (date) => Date.parse(date) / DAY_MS;

export const toDate = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const isDate = (value) => /^\d{4}-\d\d-\d\d$/.test(value) && !Number.isNaN(toDay(value)) && toDate(toDay(value)) === value;

export const yearOf = (day) => new Date(day * DAY_MS).getUTCFullYear();

/** 0 is Sunday. */
export const weekdayOf = (day) => (((day + 4) % 7) + 7) % 7;

/** The day with the same number, `months` on. Where that month `isShort` of it, its last day. */
export const monthsOn = (day, months) => {
  const from = new Date(day * DAY_MS);
  const inMonth = (offset, number) => Date.UTC(from.getUTCFullYear(), from.getUTCMonth() + months + offset, number) / DAY_MS;
  const [same, last] = [inMonth(0, from.getUTCDate()), inMonth(1, 0)];
  return { day: Math.min(same, last), isShort: same > last };
};
