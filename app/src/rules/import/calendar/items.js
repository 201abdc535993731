// An occurrence of an event as each kind of item.
import { t } from '@lingui/core/macro';
import { addDays, MINUTES_A_DAY } from '../../calendar/dates';
import { LIMITS } from '../../entities/fields';
import { titleOf } from '../../words/fieldWords';
import { numeral } from '../../words/phrases';
import { squash } from '../../words/text';
import { newNote, writtenLine } from '../noteLines';
import { DEADLINE_REMINDER_MIN, fitText } from '../values';
import { withoutCase } from './propose';

const SHORTEST_MIN = 5;
const MOST_DAYS = 365;

const fitsADay = ({ time, minutes }) => Boolean(time) && minutes <= MINUTES_A_DAY;

const hoursOf = ({ time, minutes }) => ({ time, durationMin: Math.max(minutes, SHORTEST_MIN) });

const lastDateOf = ({ date, lastDate }, remark) => {
  if (lastDate === date) return undefined;
  const latest = addDays(date, MOST_DAYS);
  if (lastDate > latest) remark(t`It lasts over a year, and is cut off at ${latest}.`);
  return lastDate > latest ? latest : lastDate;
};

const reminderOf = ({ alarmMin }) => (alarmMin >= 0 ? Math.min(alarmMin, LIMITS.reminderMin) : undefined);

const isAlike = (one, other) => [squash(one).includes(squash(other)), squash(other).includes(squash(one))].some(Boolean);

/**
 * `texts` names the fields for the event's summary and location, and `values(occurrence, remark)` gives the others.
 * `isTwin(item, occurrence)` tells whether an item that the planner has on that day, in the same case, is the same.
 */
export const IMPORTED_KINDS = {
  hearing: {
    texts: { summary: 'purpose', location: 'room' },
    values: (occurrence, remark) =>
      fitsADay(occurrence)
        ? { time: occurrence.time, durationMin: occurrence.minutes >= SHORTEST_MIN ? occurrence.minutes : undefined }
        : { time: occurrence.time, lastDate: lastDateOf(occurrence, remark) },
    isTwin: (item, { time }) => !item.time || !time || item.time === time,
  },
  meeting: {
    texts: { summary: 'subject', location: 'place' },
    fits: fitsADay,
    repeats: true,
    values: (occurrence) => ({ ...hoursOf(occurrence), reminderOffsetMin: reminderOf(occurrence.event) }),
    isTwin: (item, { time }) => item.time === time,
  },
  deadline: {
    texts: { summary: 'description' },
    values: ({ event, date, lastDate, time }, remark) => {
      if (lastDate > date) remark(t`It runs to ${lastDate}. A deadline has one day, so it is due on the first.`);
      return { description: t`Deadline`, time, reminderOffsetMin: Math.max(reminderOf(event) ?? 0, DEADLINE_REMINDER_MIN) };
    },
    isTwin: (item, { event }) => isAlike(item.description, event.summary),
  },
  personalEntry: {
    texts: { summary: 'title', location: 'place' },
    repeats: true,
    // It has hours or whole days, never both.
    whenUnsaid: { time: null, durationMin: null, lastDate: null },
    values: (occurrence, remark) => ({
      ...(fitsADay(occurrence) ? hoursOf(occurrence) : { lastDate: lastDateOf(occurrence, remark), away: occurrence.event.isAway }),
      reminderOffsetMin: reminderOf(occurrence.event),
    }),
    isTwin: (item, occurrence) =>
      squash(titleOf(item)) === squash(occurrence.event.summary) && item.time === (fitsADay(occurrence) ? occurrence.time : undefined),
  },
};

/** The kinds that these occurrences can be in a case. */
export const kindsFor = (occurrences) =>
  Object.keys(IMPORTED_KINDS).filter((kind) => kind !== 'personalEntry' && occurrences.every(IMPORTED_KINDS[kind].fits ?? Boolean));

/** A record as `writeImport` takes it. What has no field goes into its note, which stays off the sheet, or a personal entry's details. */
export const toItem = (occurrence, { kind, legalCase, key, seriesName }, remark) => {
  const { event, date, time, series, isMoved } = occurrence;
  const { texts, values: valuesOf, repeats } = IMPORTED_KINDS[kind];
  const values = { date, ...valuesOf(occurrence, remark), importedAs: [key] };
  const lines = time && !values.time ? [t`From ${time}.`] : [];
  const words = { summary: legalCase ? withoutCase(event.summary, legalCase, kind) : event.summary, location: event.location };
  for (const part of Object.keys(words).filter((name) => words[name])) {
    const { value, maximum } = texts[part] ? fitText(kind, texts[part], words[part]) : {};
    if (value) values[texts[part]] = value;
    if (maximum || !value) lines.push(words[part]);
  }
  const said = [...lines, event.description].filter(Boolean).join('\n');
  const { value: text, maximum } = kind === 'personalEntry' ? fitText(kind, 'details', said) : fitText('note', 'text', said);
  if (maximum) remark(t`Its description is shortened to ${{ most: numeral(maximum) }} characters.`);

  const item = legalCase
    ? { entity: kind, values, parentId: legalCase.id, note: text && { ...newNote([writtenLine(text)]), offSheet: true } }
    : { entity: kind, values: { ...values, details: text } };
  if (!repeats || !series || !seriesName) return item;
  const { strand, ...inSeries } = series;
  return { ...item, values: { ...item.values, ...inSeries, movedAlone: isMoved }, links: { seriesId: `${seriesName} ${strand}` } };
};
