// The one engine that reads every method's description. Each stage below takes the day reached so far, notes what it did as a
// step of the working, and gives the next. A step is data: rules/deadlines/working.js puts it into words.
import { requireInRange } from './checkCount.js';
import { monthsOn, toDate, toDay, weekdayOf, yearOf } from './days.js';
import { ANY_CLOSED, DAYS_OFF } from './methods/kinds.js';

const DAYS_IN = { days: 1, 'clear-days': 1, weeks: 7 };
const MONTHS_IN = { months: 1, years: 12 };
const MOST_NAMED = 12;

class Count {
  constructor(input, method, calendar, closesDoubtful) {
    Object.assign(this, input, { method, calendar, closesDoubtful, steps: [], doubts: new Map(), unknownYears: new Set() });
    this.sign = input.direction === 'forward' ? 1 : -1;
    this.side = method[input.direction];
    this.isSending = this.sign < 0 || input.served === 'own';
    const manner = method.services[input.service];
    const applies = manner && (this.sign > 0 || !manner.forwardOnly);
    this.manner = applies ? { ...manner, ...(this.sign < 0 && input.unit === 'court-days' && manner.forMotions) } : undefined;
  }

  note(step, day, details = {}) {
    const given = Object.entries(details).filter(([, value]) => value !== undefined && value !== false);
    this.steps.push({ step, date: toDate(day), ...Object.fromEntries(given) });
    return day;
  }

  /** Why the method takes a day as closed: { kind, name, local }, or undefined. The law's weekend comes before the court's own week. */
  whyClosed(day) {
    const { open, name, holiday, local, perhaps, closure, weekend } = this.calendar.on(day);
    if (this.calendar.region && !this.calendar.covers(day)) this.unknownYears.add(yearOf(day));
    if (open) return undefined;
    if (holiday && !(local && this.side.nationalOnly)) return { kind: 'holiday', name, local };
    if (this.method.weekend ? this.method.weekend(day).includes(weekdayOf(day)) : weekend) return { kind: 'weekend' };
    const recess = this.method.recess?.(toDate(day));
    if (recess) return { kind: 'holiday', name: recess };
    const doubt = !this.side.nationalOnly && (perhaps ?? this.calendar.inPartOn(day));
    if (doubt) this.doubts.set(day, doubt);
    if (doubt && this.closesDoubtful) return { kind: 'holiday', name: doubt };
    return closure || (weekend && this.method.ownWeekCloses) ? { kind: 'closed', name } : undefined;
  }

  /** [first, last] of the suspension in a year. */
  suspensionIn(year) {
    return this.method.suspension.days(year).map((monthAndDay) => toDay(`${year}-${monthAndDay}`));
  }

  isSuspended(day) {
    if (!this.method.suspension) return false;
    const [first, last] = this.suspensionIn(yearOf(day));
    return day >= first && day <= last;
  }

  isOff(day, kinds) {
    return kinds.includes(this.whyClosed(day)?.kind);
  }

  /** The day itself, or the next in the direction `sign` that `isOff` does not rule out. */
  firstOpen(day, sign, isOff) {
    let open = day;
    while (isOff(open)) open += sign;
    return open;
  }

  /** `amount` days on, counting only those that are neither suspended nor closed for one of `kinds`. */
  openDaysOn(from, amount, kinds, sign = this.sign) {
    let day = from;
    for (let left = amount; left > 0; left--) day = this.firstOpen(day + sign, sign, (each) => this.isOff(each, kinds) || this.isSuspended(each));
    return day;
  }

  /** The day on which something sent on `day` counts as served. */
  servedOn(day) {
    const { days = 0, openDays = 0, onAnyDay } = this.manner.served;
    if (onAnyDay) return day + days;
    const { daysOff } = this.method;
    return this.firstOpen(this.openDaysOn(day + days, openDays, daysOff, 1), 1, (each) => this.isOff(each, daysOff));
  }

  startFromService(day) {
    if (this.isSending || !this.manner?.served || this.servedOn(day) === day) return day;
    return this.note('served', this.servedOn(day), { from: toDate(day), rule: this.manner.served.rule });
  }

  sendInTime(day) {
    if (!this.isSending || !this.manner?.served) return day;
    const sent = this.firstOpen(day, -1, (each) => this.servedOn(each) > day);
    return sent === day ? day : this.note('sent', sent, { from: toDate(day), rule: this.manner.served.rule });
  }

  /** A start inside the suspension waits for its end. Whether months run from its last day or the next is unsettled: this is the earlier. */
  startAfterSuspension(day) {
    if (!this.isSuspended(day) || !this.amount) return day;
    const edge = this.suspensionIn(yearOf(day))[this.sign > 0 ? 1 : 0];
    const inMonths = this.unit in MONTHS_IN;
    return this.note('deferred', inMonths && this.sign < 0 ? edge - 1 : edge, {
      from: toDate(day),
      rule: this.method.suspension.rule,
      unsettled: inMonths && this.sign > 0,
    });
  }

  startAtYearEnd(day) {
    const rule = this.method.yearEndRule;
    return rule ? this.note('yearEnd', toDay(`${yearOf(day)}-12-31`), { rule }) : day;
  }

  countMonths(from, months, told) {
    const { day, isShort } = monthsOn(from, this.sign * months);
    return this.note('counted', day, { ...told, from: toDate(from), isShort, unsettled: isShort && this.method.shortMonthIsUnsettled });
  }

  /** The names of the days between these two that are closed for one of `kinds`. */
  namesBetween(from, to, kinds) {
    const names = new Set();
    for (let day = from + this.sign; (to - day) * this.sign > 0; day += this.sign) {
      const { kind, name } = this.whyClosed(day) ?? {};
      if (name && kinds.includes(kind)) names.add(name);
    }
    return names.size ? [...names].slice(0, MOST_NAMED) : undefined;
  }

  countOpenDays(from, kinds, told) {
    const day = this.openDaysOn(from, this.amount, kinds);
    return this.note('counted', day, { ...told, past: this.namesBetween(from, day, kinds) });
  }

  countPeriod(from) {
    const { amount, unit, direction, sign, method } = this;
    const told = { amount, unit, direction };
    const distance = this.manner?.months ?? 0;
    if (distance) this.note('lengthened', from, { amount: distance, unit: 'months', rule: this.manner.rule });
    if (unit in MONTHS_IN) {
      const months = amount * MONTHS_IN[unit] + distance;
      return this.countMonths(from, months, distance ? { ...told, amount: months, unit: 'months' } : told);
    }
    const start = distance ? this.countMonths(from, distance, { ...told, amount: distance, unit: 'months' }) : from;
    const counted = { ...told, from: toDate(start), rule: this.side.daysRule };
    if (unit === 'court-days') return this.countOpenDays(start, this.side.courtDaysSkip ?? ANY_CLOSED, counted);
    if (this.isShortPeriod()) return this.countOpenDays(start, method.daysOff, { ...counted, skipsDaysOff: true, rule: method.shortPeriod.rule });
    return this.note('counted', start + sign * amount * DAYS_IN[unit], counted);
  }

  isShortPeriod() {
    return DAYS_IN[this.unit] === 1 && this.amount <= this.method.shortPeriod?.upTo;
  }

  leaveClear(day) {
    const byRule = this.side.clear?.units.includes(this.unit);
    if (!this.amount || !(byRule || this.unit === 'clear-days')) return day;
    const beyond = this.isShortPeriod() || this.unit === 'court-days' ? this.openDaysOn(day, 1, this.method.daysOff) : day + this.sign;
    return this.note('clear', beyond, { rule: byRule && this.side.clear.rule });
  }

  /** Each suspension that the period runs into lengthens it, which may carry it into the next. */
  addSuspensions(from, end) {
    if (!this.method.suspension || this.unit === 'court-days') return end;
    let day = end;
    for (let year = yearOf(from); ; year += this.sign) {
      const [first, last] = this.suspensionIn(year);
      const near = this.sign > 0 ? first : last;
      if ((near - day) * this.sign > 0) return day;
      if ((near - from) * this.sign > 0) {
        const amount = last - first + 1;
        day = this.note('suspended', day + this.sign * amount, { amount, from: toDate(first), to: toDate(last), rule: this.method.suspension.rule });
      }
    }
  }

  addCopyTime(end) {
    return this.copyDays ? this.note('copyTime', end + this.copyDays, { amount: this.copyDays, unit: 'days', rule: this.method.copyTimeRule }) : end;
  }

  addForService(end) {
    const { manner, service } = this;
    if (!manner && !['none', 'personal'].includes(service)) this.note('nothingAdded', end);
    if (!manner?.adds) return end;
    const day = this.side.movesBeforeService ? this.moveOffClosedDay(end) : end;
    const [amount, unit] = manner.adds;
    const added = unit === 'court-days' ? this.openDaysOn(day, amount, ANY_CLOSED) : day + this.sign * amount;
    // Were the end moved off its closed day first, the date could be later.
    const unsettled = this.sign > 0 && this.isOff(day, ANY_CLOSED);
    return this.note('service', added, {
      service,
      amount,
      unit,
      past: unit === 'court-days' && this.namesBetween(day, added, ANY_CLOSED),
      rule: manner.rule,
      unsettled,
    });
  }

  moveOffClosedDay(day) {
    const { movesPast = [], movesLater, rule, unsettled } = this.side;
    const sign = movesLater ? 1 : this.sign;
    // Time that runs back cannot end inside a suspension. Whether time that runs on may is unconfirmed, so it is not moved through.
    const isOff = (each) => this.isOff(each, movesPast) || (this.sign < 0 && each !== day && this.isSuspended(each));
    const open = this.firstOpen(day, sign, isOff);
    if (open === day) return day;
    const passed = Array.from({ length: Math.abs(open - day) }, (_, index) => this.whyClosed(day + index * sign));
    const local = passed.some((why) => why?.local);
    return this.note('moved', open, {
      from: toDate(day),
      ...passed[0],
      past: this.namesBetween(day, open, movesPast),
      local,
      region: local && this.calendar.region,
      place: local && this.calendar.place,
      rule,
      unsettled: unsettled || (this.sign > 0 && this.isSuspended(open)),
    });
  }

  /** Under some rules, a closed office gives more time for a filing even when the period runs back. */
  waitForOffice(day) {
    if (!this.side.closedOfficeRule || !this.isOff(day, ['closed'])) return day;
    const open = this.firstOpen(day, 1, (each) => this.isOff(each, ANY_CLOSED));
    return this.note('officeClosed', open, { from: toDate(day), rule: this.side.closedOfficeRule });
  }

  run() {
    const from = this.startAfterSuspension(this.startFromService(this.startAtYearEnd(toDay(this.start))));
    const end = this.addCopyTime(this.addSuspensions(from, this.leaveClear(this.countPeriod(from))));
    const last = this.sendInTime(this.addForService(end));
    // The last day to send something must not move on, or it would be served late.
    const day = this.sign > 0 && this.isSending ? last : this.waitForOffice(this.moveOffClosedDay(last));
    const why = this.whyClosed(day);
    if (why) this.note('staysClosed', day, why);
    if (this.side.graceRule) this.note('grace', day, { until: toDate(this.openDaysOn(day, 1, DAYS_OFF)), rule: this.side.graceRule });
    if (this.unknownYears.size) this.note('unknownYears', day, { years: [...this.unknownYears].sort() });
    if (!this.calendar.region && this.unit === 'court-days') this.note('noRegion', day);
    requireInRange(toDate(day), 'amount');
    return { date: toDate(day), steps: this.steps };
  }
}

/**
 * { date, steps } for a checked count, by a method's description and a court's calendar. Where it meets days that may or may not be
 * holidays, it is made both ways, and the earlier is given.
 */
export const runCount = (input, method, calendar) => {
  const asOpen = new Count(input, method, calendar, false);
  const open = asOpen.run();
  if (!asOpen.doubts.size) return open;
  const closed = new Count(input, method, calendar, true).run();
  if (closed.date === open.date) return open;
  const [{ date, steps }, later] = closed.date < open.date ? [closed, open] : [open, closed];
  const days = [...asOpen.doubts].slice(0, MOST_NAMED).map(([day, name]) => ({ date: toDate(day), name }));
  return { date, steps: [...steps, { step: 'doubtfulDay', date, days, otherwise: later.date }] };
};
