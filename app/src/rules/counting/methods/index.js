// Each method of counting is a description, which engine.js reads. To add one, write its file and list it here.
import california from './california.js';
import englandWales from './englandWales.js';
import france from './france.js';
import germany from './germany.js';
import italy from './italy.js';
import { ANY_CLOSED, saturdayAndSunday } from './kinds.js';
import usFederal from './usFederal.js';

const USUAL = {
  /** What to know when choosing it. */
  hint: undefined,
  /** Those whose holidays it may count with, the first unless another is given. */
  regions: undefined,
  /** A region whose holidays hold beside those of the one given. */
  nationalHolidays: undefined,
  /** `(day)` gives the weekdays that the law takes as the weekend. Without it, the user's working week decides. */
  weekend: saturdayAndSunday,
  /**
   * For each direction: `movesPast`, the kinds of closed day that an end moves off, with its `rule`, or `unsettled` where that is only
   * the cautious reading; `clear: { units, rule }` where the whole period must lie between the two days; `nationalOnly`;
   * and `closedOfficeRule`.
   */
  forward: {},
  backward: {},
  /** { upTo, rule }: so few days are counted without the `daysOff`. */
  shortPeriod: undefined,
  daysOff: ANY_CLOSED,
  /** { days(year), rule, monthsRule }: the first and last day on which time does not run, as MM-DD. */
  suspension: undefined,
  /** Whether no authority was found for a month that lacks the day. */
  shortMonthIsUnsettled: false,
  /**
   * By manner of service: its `label` and `rule`, and what it does. It `adds: [amount, unit]` to the end, adds `months` to the period,
   * or is `served: { days, openDays, rule }` later than it was sent. It may be `forwardOnly`, or differ `forMotions`.
   */
  services: {},
  serviceHint: undefined,
  movesBeforeService: false,
  /** { text, answers: { method: label } }: what only the user knows. Each answer is this method or one of its `variants`. */
  question: undefined,
  variants: {},
};

const plain = { id: 'plain', name: 'Plain', hint: 'Counts as told, and only flags a day on which the court is closed.', weekend: undefined };

/** Those that the user chooses from. */
export const CHOICES = [plain, usFederal, california, englandWales, germany, france, italy].map((method) => ({ ...USUAL, ...method }));

/** Those and their variants, by id. */
export const METHODS = Object.fromEntries(
  CHOICES.flatMap((method) => [[method.id, method], ...Object.entries(method.variants).map(([id, changes]) => [id, { ...method, ...changes, id }])])
);

export const SERVICES = [...new Set(['none', 'personal', ...CHOICES.flatMap(({ services }) => Object.keys(services))])];
