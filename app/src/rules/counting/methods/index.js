// Each method of counting is a description, which engine.js reads. To add one, write its file and list it here.
import california from './california.js';
import englandWales from './englandWales.js';
import france from './france.js';
import germany from './germany.js';
import india from './india.js';
import italy from './italy.js';
import { ANY_CLOSED, saturdayAndSunday } from './kinds.js';
import spain from './spain.js';
import usFederal from './usFederal.js';

const USUAL = {
  /** What to know when choosing it. */
  hint: undefined,
  /** Those whose holidays it may count with, the first unless another is given. */
  regions: undefined,
  /** A region whose holidays hold beside those of the one given. */
  nationalHolidays: undefined,
  /** Whether the holidays of places within the region are in doubt, as the court may sit in one. */
  hasLocalHolidays: false,
  /** `(day)` gives the weekdays that the law takes as the weekend. Without it, the user's working week decides. */
  weekend: saturdayAndSunday,
  /** Whether a day outside the user's working week is one on which the office is closed. */
  ownWeekCloses: true,
  /** `(date)` names the recess that a day lies in, which makes it a holiday. */
  recess: undefined,
  /** Those that have a meaning under these rules. The first is what they mean by a day. */
  units: ['days', 'weeks', 'months', 'years'],
  /** By kind of period other than civil: those parts of this description that the law is known to give it. */
  kinds: {},
  /**
   * For each direction: `movesPast`, the kinds of closed day that an end moves off, with its `rule`, or `unsettled` where that is only
   * the cautious reading; `clear: { units, rule }` where the whole period must lie between the two days; `nationalOnly`;
   * `movesBeforeService`; `movesLater` on a count back; `courtDaysSkip`; `daysRule`; `closedOfficeRule`; and `graceRule`.
   */
  forward: {},
  backward: {},
  /** { upTo, rule }: so few days are counted without the `daysOff`. */
  shortPeriod: undefined,
  daysOff: ANY_CLOSED,
  /** { days(year), rule }: the first and last day on which time does not run, as MM-DD. */
  suspension: undefined,
  /** Whether no authority was found for a month that lacks the day. */
  shortMonthIsUnsettled: false,
  /** Whether it is settled that a period which follows another runs from the day to which the first was moved. */
  chainsFromMovedDay: false,
  /**
   * By manner of service: its `label` and `rule`, and what it does. It `adds: [amount, unit]` to the end, adds `months` to the period,
   * or is `served: { days, openDays, onAnyDay, rule }` later than it was sent, or than its own `trigger`.
   * It may be `forwardOnly`, or differ `forMotions`. A named period offers it by its `namedLabel`, if it has one.
   */
  services: {},
  serviceHint: undefined,
  /** What a named period calls the lack of any of those. */
  noService: undefined,
  /** [{ id, label, units?, addsNothing? }]: what may be served, which a count forward asks before the manner. */
  served: [],
  /** The rules by which time starts at the end of the year, and by which the wait for a certified copy does not count. */
  yearEndRule: undefined,
  copyTimeRule: undefined,
  /** Its named periods, as periods/describe.js explains them, and [{ id, name, periods }] for those that share a trigger. */
  periods: [],
  sets: [],
  /** { text, answers: { method: label }, isOfEachDeadline? }: what only the user knows. Each answer is this method or one of its `variants`. */
  question: undefined,
  variants: {},
};

const plain = {
  id: 'plain',
  name: 'Plain',
  hint: 'Counts as told, and only flags a day on which the court is closed.',
  weekend: undefined,
  units: ['days', 'court-days', 'clear-days', 'weeks', 'months', 'years'],
};

/** Those that the user chooses from. */
export const CHOICES = [plain, usFederal, california, englandWales, germany, france, italy, spain, india].map((method) => ({ ...USUAL, ...method }));

/** Those and their variants, by id. */
export const METHODS = Object.fromEntries(
  CHOICES.flatMap((method) => [[method.id, method], ...Object.entries(method.variants).map(([id, changes]) => [id, { ...method, ...changes, id }])])
);

export const SERVICES = [...new Set(['none', 'personal', ...CHOICES.flatMap(({ services }) => Object.keys(services))])];
