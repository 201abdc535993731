// From an .ics file to its events, as it states them. A moment is { wall, isDate, zone }, where `wall` is ms whose UTC reading is
// what is written, and `zone` a TZID, 'UTC', or nothing for a time that holds wherever one is.
import { t } from '@lingui/core/macro';
import ICAL from 'ical.js';
import { DAY_MS, HOUR_MS } from '../../calendar/milliseconds';
import { OWN_ITEM, readOwnItem } from '../../export/ownItem';
import { Refusal } from '../../refusal';
import { numeral } from '../../words/phrases';
import { readText } from '../text';
import { oneLine } from '../values';

export const MOST_EVENTS = 50000;

/** `reason` is a sentence. */
export const tooLarge = (reason) => new Refusal([reason, t`Export a shorter period, or one calendar at a time.`].join(' '));

const LONGEST_EVENT = 3e6;
const LONGEST_PARAMETERS = 10000;
const MOMENT = /^(\d{4}-\d\d-\d\d)(?:T(?:(\d\d:\d\d):(?:\d\d)?(Z)?|::))?$/;
// Outlook says so only in the title, and so do people.
const OFF = '(cancell?ed|vacated|abgesagt|aufgehoben|annulée?|annullat[oa]|cancelad[oa])';
const CALLED_OFF = new RegExp(`^[[(]?${OFF}( event)? ?([:\\])]|[-–—] )|([[(]|[-–—:] ((hearing|trial) )?)${OFF}[\\])]?$`, 'i');
const [RETURN, NEWLINE, SPACE, TAB] = [13, 10, 32, 9];

/** Some programs fold a long line in the middle of a character, so lines are joined before they are read as text. */
function* unfold(bytes) {
  const joined = new Uint8Array(bytes.length);
  let [length, from, lines] = [0, 0, 0];
  const keep = (end) => {
    joined.set(bytes.subarray(from, end), length);
    length += end - from;
  };
  for (let at = bytes.indexOf(NEWLINE); at >= 0; at = bytes.indexOf(NEWLINE, at + 1)) {
    if (bytes[at + 1] === SPACE || bytes[at + 1] === TAB) {
      keep(bytes[at - 1] === RETURN ? at - 1 : at);
      from = at + 2;
    }
    if (++lines % 100 === 0) yield;
  }
  keep(bytes.length);
  return joined.subarray(0, length);
}

export const readMoment = (written, zone) => {
  const [, date, time, utc] = MOMENT.exec(written);
  const wall = Date.parse(`${date}T${time ?? '00:00'}:00Z`);
  if (new Date(wall).getUTCDate() !== Number(date.slice(8))) throw new Error('No such day');
  return { wall, isDate: !time, zone: time && (utc ? 'UTC' : zone) };
};

/** The properties of a parsed component, each of which is [name, parameters, type, ...values]. */
export const propertiesOf = ([, properties]) => {
  const all = (name) => properties.filter((property) => property[0] === name);
  const value = (name) => properties.find((property) => property[0] === name)?.[3];
  return {
    all,
    value,
    text: (name) => String(value(name) ?? '').trim(),
    // A period is [start, end].
    moments: (name) => all(name).flatMap(([, { tzid }, , ...values]) => values.filter(Boolean).map((each) => readMoment([each].flat()[0], tzid))),
  };
};

const lengthOf = (duration) => ICAL.Duration.fromString(duration).toSeconds() * 1000;

const minutesOfAlarm = ([, , alarms]) => {
  const [, parameters, type, trigger] = (alarms[0] && propertiesOf(alarms[0]).all('trigger')[0]) ?? [];
  return type === 'duration' && parameters.related !== 'END' ? Math.round(-lengthOf(trigger.trim()) / 60000) : undefined;
};

/** In UTC, a whole day starts at the nearest midnight. But 11:00 is one on both sides of the date line, and is left to the user's zone. */
const asDay = (moment) => {
  if (moment.zone !== 'UTC') return { wall: moment.wall, isDate: true };
  return moment.wall % DAY_MS === 11 * HOUR_MS ? moment : { wall: Math.round(moment.wall / DAY_MS) * DAY_MS, isDate: true };
};

const toEvent = (component) => {
  const { all, value, text, moments } = propertiesOf(component);
  const isTask = component[0] === 'vtodo';
  const isWholeDays = text('x-microsoft-cdo-alldayevent') === 'TRUE';
  const isCalledOff = !value(OWN_ITEM) && CALLED_OFF.test(text('summary'));
  const asMeant = (moment) => (moment && isWholeDays ? asDay(moment) : moment);
  return {
    uid: text('uid'),
    sequence: Number(value('sequence') ?? 0),
    summary: oneLine(text('summary')),
    location: oneLine(text('location')),
    description: text('description'),
    categories: all('categories').flatMap((property) => property.slice(3)),
    own: value(OWN_ITEM) ? readOwnItem(text(OWN_ITEM)) : undefined,
    isTask,
    isCancelled: /^(cancell?ed|completed)$/i.test(text('status')) || isCalledOff,
    isCalledOff,
    isPrivate: /^(private|confidential)$/i.test(text('class')),
    isAway: text('x-microsoft-cdo-busystatus') === 'OOF',
    alarmMin: minutesOfAlarm(component),
    start: asMeant(moments(isTask ? 'due' : 'dtstart')[0]),
    end: asMeant(moments('dtend')[0]),
    length: !isTask && text('duration') ? lengthOf(text('duration')) : undefined,
    rules: all('rrule').map((property) => property[3]),
    extraDates: moments('rdate'),
    exceptions: moments('exdate'),
    replaces: moments('recurrence-id')[0],
    andLater: all('recurrence-id')[0]?.[1].range === 'THISANDFUTURE',
  };
};

const lineOf = (block, name) => new RegExp(`^${name}[^:\\n]*:(.*)`, 'im').exec(block)?.[1].trim() ?? '';

const SAYS_NOTHING = /^(\w+=|(COUNT|INTERVAL)=(0+|-\d+))?$/;

/** A rule without the parts that calendar programs pass over, such as "COUNT=-1". An empty one is no rule. */
const tidyRule = (line) => {
  const parts = line.slice('RRULE:'.length).toUpperCase().replace(/\s/g, '').split(';');
  const rule = parts.filter((part) => !SAYS_NOTHING.test(part)).join(';');
  return rule && `RRULE:${rule}`;
};

const NAME_AND_PARAMETERS = /^(?:[^":]|"[^"]*")*:/;

const tidyLine = (line) => {
  // The library's time grows with the square of a line's parameters.
  if (line.length > LONGEST_PARAMETERS && !NAME_AND_PARAMETERS.test(line.slice(0, LONGEST_PARAMETERS))) throw new Error('No value');
  if (/^(EX|R)DATE[^:]*:\s*$/i.test(line)) return '';
  // Spaces after a line, which an editor may leave, would become part of a date.
  return /^RRULE:/i.test(line) ? tidyRule(line) : line.trimEnd();
};

const parse = (block) => {
  const needed = block.replace(/\n[ \t]/g, '').replace(/\n(ATTACH|X-ALT-DESC)[^\n]*/gi, '');
  if (needed.length > LONGEST_EVENT) throw new Refusal(t`It has over ${{ most: LONGEST_EVENT / 1e6 }} million characters. Add it yourself.`);
  return ICAL.parse(['BEGIN:VCALENDAR', ...needed.split('\n').map(tidyLine), 'END:VCALENDAR'].join('\n'))[2][0];
};

/** Some feeds start with lines of comment. */
const firstLineOf = (text) =>
  text
    .slice(0, 1000)
    .split('\n')
    .find((line) => /^\s*[^\s#]/.test(line)) ?? '';

/** The calendar's own lines, and each of its events, tasks and zones. */
function* cutIntoBlocks(name, text, visit) {
  const damaged = () => new Refusal(t`“${name}” is damaged or cut short, so nothing is imported from it. Export the calendar again.`);
  if (!/^\s*BEGIN:VCALENDAR/i.test(firstLineOf(text)))
    throw new Refusal(t`“${name}” is not a calendar. Choose an .ics file from Outlook, Google Calendar or Apple Calendar.`);
  if (!/END:VCALENDAR/i.test(text.slice(-1000))) throw damaged();
  const edges = /\n(BEGIN|END):(VEVENT|VTODO|VTIMEZONE)/gi;
  for (let begin = edges.exec(text); begin; begin = edges.exec(text)) {
    const end = edges.exec(text);
    if (`${begin[1]} ${end?.[1]} ${end?.[2]}`.toUpperCase() !== `BEGIN END ${begin[2].toUpperCase()}`) throw damaged();
    yield visit(begin[2].toUpperCase(), text.slice(begin.index + 1, edges.lastIndex));
  }
}

/**
 * { events, zones, charset }. `zones` holds the file's own definitions by TZID. An event that cannot be read is
 * { uid, summary, problem }.
 */
export function* readEvents({ name, bytes }, choices) {
  const { text, charset } = yield* readText({ name, bytes: yield* unfold(bytes) }, choices);
  const events = [];
  const zones = new Map();
  const isCancellation = /^METHOD:CANCEL/im.test(text.slice(0, 1000));
  yield* cutIntoBlocks(name, text, (kind, block) => {
    if (events.length >= MOST_EVENTS) throw tooLarge(t`“${name}” has over ${{ most: numeral(MOST_EVENTS) }} events.`);
    try {
      const component = parse(block);
      if (kind === 'VTIMEZONE') zones.set(propertiesOf(component).text('tzid').replace(/\\/g, ''), component);
      else events.push({ ...toEvent(component), ...(isCancellation && { isCancelled: true }) });
    } catch (error) {
      const problem = error instanceof Refusal ? error.message : t`Part of it is damaged in the file.`;
      // A zone that cannot be read is asked about, as one that is not there.
      if (kind !== 'VTIMEZONE') events.push({ uid: lineOf(block, 'UID'), summary: lineOf(block, 'SUMMARY'), problem });
    }
  });
  if (!events.length) throw new Refusal(t`“${name}” has no events.`);
  return { events, zones, charset };
}
