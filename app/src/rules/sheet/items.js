// What a paper says of one item: its kind's `sheetLine`, with what all kinds share. A line gives its `kind` and `title`, and any of
// `subtitle`, `position` in a list, `place`, `where` and `facts` (both `labelled`), `ticked`, its `state` and what was `said` of that.
import { t } from '@lingui/core/macro';
import { addMinutes } from '../calendar/dates';
import { headingDateOf, isCalledOff, isOpen, kindOf } from '../items';
import { momentsOf } from '../items/days';
import { flagsOf } from '../items/flags';
import { isolate } from './direction';

const describeTimes = ({ item, date, time, continues }, untimed, formats) => {
  if (continues) {
    const ends = momentsOf(item).map((start) => start.time && addMinutes(start, item.durationMin));
    return { from: t`Continues`, to: t`until ${{ time: formats.time(ends.find((end) => end?.date === date).time) }}` };
  }
  if (!time) return { from: untimed };
  const end = item.durationMin && addMinutes({ date, time }, item.durationMin);
  if (!end) return { from: formats.time(time) };
  const endTime = formats.time(end.time);
  return { from: formats.time(time), to: end.date === date ? t`to ${endTime}` : t`to ${endTime} next day` };
};

/** While devices disagree on "Keep off the sheet", the note stays off. */
export const mayBePrinted = (note) => !note.offSheet && !note.conflicts?.offSheet;

/** A note that was made for an earlier date of its item is labelled with that. */
export const describeNotes = (notes = [], formats) =>
  notes.filter(mayBePrinted).map(({ text, forDate }) => ({ text, label: forDate && t`Note for ${{ date: formats.date(forDate) }}` }));

/** A row of the form 'block'. `around` is { previous, contacts, notes }, each by id. */
export const describeItem = (listing, around, formats) => {
  const { item, legalCase } = listing;
  const {
    untimed = t`No time`,
    where = [],
    facts = [],
    ...line
  } = kindOf(item).sheetLine(listing, { previous: {}, contacts: {}, ...around }, formats);
  return {
    form: 'block',
    entity: item.entity,
    inCourt: kindOf(item).inCourt,
    ...line,
    where,
    facts,
    ...describeTimes(listing, untimed, formats),
    caseNumber: isolate(legalCase?.number),
    isOff: isCalledOff(item),
    awaitsResult: kindOf(item).inCourt && isOpen(item),
    flags: flagsOf(listing, formats).map(({ label }) => label),
    notes: item.entity === 'personalEntry' ? [] : describeNotes(around.notes?.[item.id], formats),
  };
};

/** The same in a line or two. What it overlaps lies just above or below, and needs no naming. */
export const describeBriefly = ({ overlaps, ...listing }, around, formats) => {
  const row = describeItem(listing, around, formats);
  return { ...row, form: 'line', facts: row.facts.filter(({ isMinor }) => !isMinor), flags: [...row.flags, ...(overlaps ? [t`Overlaps`] : [])] };
};

/** An item as a listing of its own first day. */
export const listingOf = ({ item, legalCase }) => ({ item, legalCase, date: item.date, time: item.time });

/** The `from` and `to` of a row in a list of many days. */
export const dateAndTimeOf = (item, formats) => ({
  from: formats.date(headingDateOf(item)),
  to: item.time && formats.time(item.time),
  isDated: true,
});
