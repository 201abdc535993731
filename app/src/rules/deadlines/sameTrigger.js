// Deadlines that count from one event, or under one answer about their case, each keep their own copy of it. So a correction to one
// is offered to the others.
import isUndefined from 'lodash/isUndefined';
import map from 'lodash/map';
import omitBy from 'lodash/omitBy';
import { METHODS } from '../counting/methods/index.js';
import { otherDatesOf } from './namedPeriods';
import { namedIn } from './period';

const triggerOf = (count) => namedIn(count)?.trigger;

const mayShareTrigger = (one, other) => !triggerOf(one) || !triggerOf(other) || triggerOf(one) === triggerOf(other);

const sharedFacts = ({ count, working }, was, is) => {
  const isOneEvent = is.start && count.start && count.start === was.start && triggerOf(was) === triggerOf(is) && mayShareTrigger(count, was);
  const isOfTheCase = is.answer && count.answer && !METHODS[working?.method]?.question?.isOfEachDeadline;
  const ofEvent = ['start', ...map(otherDatesOf(namedIn(count) ?? {}), 'name'), ...(count.service ? ['service'] : [])];
  return [...(isOneEvent ? ofEvent : []), ...(isOfTheCase ? ['answer'] : [])];
};

/** The count of an `other` deadline, with the facts that it shared with `was` as they are in `is`. Undefined if none was corrected. */
export const correctedLike = (other, was, is) => {
  const corrected = was && is ? sharedFacts(other, was, is).filter((name) => other.count[name] === was[name] && is[name] !== was[name]) : [];
  return corrected.length ? omitBy({ ...other.count, ...Object.fromEntries(corrected.map((name) => [name, is[name]])) }, isUndefined) : undefined;
};
