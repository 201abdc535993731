// A named period is data. Its id is stored with each count, so it never changes, and no two methods share one.
const USUAL = {
  /** One of ownPeriod.js's. It decides what closed days and suspensions do. */
  kind: 'civil',
  /** Parts of the method's description that differ for this period. */
  rules: {},
  /** Whether the manner of service has an effect, or the ids of those that have. */
  service: false,
  /** Whether it cannot be extended, or only as its note says. */
  critical: false,
  /** Whether the court sets its length. The one described is then the one that gives the earliest date. */
  setByCourt: false,
  /** Each `variant` changes parts of this description, and `usual` names the case in which none applies. */
  variants: [],
  usual: 'The usual case',
  /** { trigger, length?, startsAfterMonths?, rule? }: a second event, from which it may run out sooner. */
  cap: undefined,
  /** Whether the wait for a certified copy does not count. */
  excludesCopyTime: false,
  /** Whether a postponement of its hearing gives no more time. */
  staysWithFirstDate: false,
  /** { from?, until? }: the starts for which this text holds. `formerly` is what differed before, where that is known. */
  holds: {},
  formerly: undefined,
  /** Whether it was written down without sight of the rule's text. */
  unseen: false,
  note: undefined,
  /** More words to find it by. */
  also: '',
};

export const after = (amount, unit = 'days') => ({ amount, unit, direction: 'forward' });

export const before = (amount, unit = 'days') => ({ amount, unit, direction: 'backward' });

/** `trigger` labels the day that it runs from. */
export const period = (id, name, rule, length, trigger, more) => ({ ...USUAL, id, name, rule, ...length, trigger, ...more });

export const variant = (id, label, length, more) => ({ id, label, changes: { ...length, ...more } });

export const LIMITATION = { kind: 'limitation', critical: true, also: 'statute of limitations' };
