// The kinds of item that the agenda holds. Each is described once, in this folder, and all else asks its description.
import mapValues from 'lodash/mapValues';
import { dueDateOf } from '../entities/deadline';
import { daysOf } from './days';
import deadline from './deadline';
import hearing from './hearing';
import meeting from './meeting';
import personalEntry from './personalEntry';

/**
 * A listing is an item on one day: { item, legalCase, date, time, continues, dayNumber, dayCount, overlaps }. `legalCase` is
 * undefined for a kind that has no case. `view` is { formats, today, inDay, inCase }.
 */
const USUAL = {
  /** Whether it is still to happen, or to be done. */
  isOpen: ({ state }) => state === 'scheduled',
  /** Whether it will not take place on its date. */
  isCalledOff: ({ state }) => state === 'cancelled',
  /** Whether it is heard in a court: several make a court list, those in one room do not clash, and it sits on open days only. */
  inCourt: false,
  /** Whether it is a thing to be done by its date, and so is still pending once that has passed. */
  staysDue: false,
  /** [{ date, time, continues }], the days that it is shown on. */
  daysOf,
  /** The minutes that it keeps its lawyer busy for, from its time. */
  minutesTaken: ({ durationMin }) => durationMin,
  /** `(listing, view)` gives the words of its row: { title, subtitle, detail, untimed, tone }. */
  row: undefined,
  /** `(item, view)` gives [{ label, tone, icon }] for its own state. */
  tags: () => [],
  /** `(listing, day, formats)` gives its line on a sheet. */
  sheetLine: undefined,
  /** While it is open, how many minutes before its start each reminder comes. */
  reminderOffsets: ({ reminderOffsetMin }) => (reminderOffsetMin === undefined ? [] : [reminderOffsetMin]),
  /** `({ item, legalCase })` gives what the device's calendar says of it, or nothing to keep it out of there. */
  event: undefined,
};

export const ITEM_KINDS = mapValues({ hearing, meeting, deadline, personalEntry }, (description) => ({ ...USUAL, ...description }));

export const DUE_KINDS = Object.keys(ITEM_KINDS).filter((entity) => ITEM_KINDS[entity].staysDue);

/** Undefined for a record that is no item of the agenda. */
export const kindOf = (record) => ITEM_KINDS[record.entity];

export const isOpen = (item) => kindOf(item).isOpen(item);

export const isCalledOff = (item) => kindOf(item).isCalledOff(item);

/** The date that an item goes by in a list of many days. */
export const headingDateOf = (item) => (kindOf(item)?.staysDue ? dueDateOf(item) : item.date);
