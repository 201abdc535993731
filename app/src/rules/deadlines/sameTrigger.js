// Deadlines that count from one day each keep their own copy of it, so a correction to one is offered to the others.
import isUndefined from 'lodash/isUndefined';
import map from 'lodash/map';
import omitBy from 'lodash/omitBy';
import { otherDatesOf } from './namedPeriods';
import { namedIn } from './period';

/** Whether two counts that start on one day are known to start from one event. */
export const haveOneTrigger = (one, other) => Boolean(namedIn(one)) && namedIn(one).trigger === namedIn(other)?.trigger;

/** The count `other`, with those of the facts that it shared with `was` as they are in `is`. Undefined if none was corrected. */
export const correctedLike = (other, was, is) => {
  if (is?.from !== 'date' || is.period !== was.period || other.start !== was.start) return undefined;
  const facts = ['start', ...map(otherDatesOf(namedIn(other) ?? {}), 'name'), ...(other.service ? ['service'] : [])];
  const corrected = facts.filter((name) => other[name] === was[name] && is[name] !== was[name]).map((name) => [name, is[name]]);
  return corrected.length ? omitBy({ ...other, ...Object.fromEntries(corrected) }, isUndefined) : undefined;
};
