// An order says when each step is due, and so may the end of a deadline's description: "in 6 weeks", "by 14 May".
import compact from 'lodash/compact';
import findKey from 'lodash/findKey';
import uniq from 'lodash/uniq';
import { addDays } from '../calendar/dates';
import { unitsFor } from '../counting/ownPeriod.js';
import { isDate, readDate } from '../import/dates';
import { fold } from '../words/text';

// Working days (Werktage, jours ouvrés) need not be a court's days, so they are left to the user, as are días naturales.
const UNIT_WORDS = {
  days: /^(days?|tag(en?)?|jours?|giorn[oi]|dias?)$/,
  'court-days': /^(court days?|dias? habil(es)?)$/,
  'clear-days': /^(clear days?|jours? francs?|giorn[oi] liber[oi])$/,
  weeks: /^(weeks?|wochen?|semaines?|settiman[ae]|semanas?)$/,
  months: /^(months?|monat(en?|s)?|mois|mes([ei]|es)?)$/,
  years: /^(years?|jahr(en?)?|ans?|ann[oi]|anos?)$/,
};

const LENGTH = {
  forward: /(?:^|\s)(\d+) ((?:court |clear )?[a-z]+(?: (?:habil|franc|liber)[a-z]*)?)$/,
  backward:
    /(?:^|\s)(\d+) ((?:court |clear )?[a-z]+(?: (?:habil|franc|liber)[a-z]*)?) (?:before(?: (?:the )?(?:hearing|trial))?|vorher|avant|prima|antes)$/,
};

// What stands before the last length in "1 month and 7 days" or "2 to 3 weeks".
const ENDS_IN_A_NUMBER = /\d ([a-z]+|[-–]),?(?: (?:and|plus|und|et|e|y|\+))?$/;
const RANGE_WORDS = /^(to|or|and|bis|oder|und|a|ou|et|o|e|y|[-–])$/;

const BY_DATE = /^(?:.*\s)?(?:entro l['’]|(?:by|due(?: on)?|bis(?: zum)?|au plus tard le|entro(?: il)?|hasta(?: el)?) )(.+)$/;

/** A day without its year that lies this far back is taken as missed, rather than as next year's. */
const MOST_DAYS_PAST = 90;

const unitOf = (word) => findKey(UNIT_WORDS, (words) => words.test(word));

/** { amount, unit } as typed, for a description that ends in its only length, if that runs in the count's direction. */
export const lengthIn = (description, method, { kind, direction }) => {
  const text = fold(description).trim();
  const [ending, amount, word] = text.match(LENGTH[direction]) ?? [];
  if (!ending) return undefined;
  const [, earlierWord] = text.slice(0, -ending.length).match(ENDS_IN_A_NUMBER) ?? [];
  if (earlierWord && (unitOf(earlierWord) || RANGE_WORDS.test(earlierWord))) return undefined;
  const units = unitsFor(method, { kind, direction });
  const said = unitOf(word);
  const unit = said === 'days' ? units[0] : said;
  return units.includes(unit) ? { amount, unit } : undefined;
};

/** With full stops the day comes first. With slashes, the date must be the same in either order. */
const certainDate = (written) => {
  const { date, byOrder: { dayFirst, monthFirst } = {} } = readDate(written);
  const readings = uniq(compact([date, dayFirst, !/\d\.\d/.test(written) && monthFirst]));
  return readings.length === 1 ? readings[0] : undefined;
};

/** The date that a description ends in, after a word such as "by". */
export const dateIn = (description, today) => {
  const [, written] = fold(description).trim().match(BY_DATE) ?? [];
  if (!written) return undefined;
  if (isDate(readDate(written))) return certainDate(written);
  const earliest = addDays(today, -MOST_DAYS_PAST);
  const year = Number(earliest.slice(0, 4));
  return [year, year + 1].map((each) => certainDate(`${written} ${each}`)).find((date) => date >= earliest);
};
