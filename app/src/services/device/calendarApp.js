// The device's calendars. The library puts an event for a missing calendar into the user's own, and Android reports success for
// an update of a deleted event, so callers pass only ids that they have just found.
import uniqBy from 'lodash/uniqBy';
import { Platform } from 'react-native';
import Calendars from 'react-native-calendar-events';
import { addDays, instantOf } from '../../rules/calendar/dates';
import { markIn, notesFor, spansCovering } from '../../rules/calendar/deviceEvents';
import { MINUTE_MS } from '../../rules/calendar/milliseconds';

const ACCOUNT = 'Legal Case Planner';

const iso = (instant) => new Date(instant).toISOString();
const utcMidnight = (date) => `${date}T00:00:00.000Z`;

const timesOf = ({ date, lastDate = date, startsAt, minutes }) => {
  if (startsAt) return { allDay: false, startDate: iso(startsAt), endDate: iso(startsAt + minutes * MINUTE_MS) };
  // Android keeps a whole day as UTC midnight to midnight; iOS takes the day that the local times fall in.
  if (Platform.OS === 'android') return { allDay: true, startDate: utcMidnight(date), endDate: utcMidnight(addDays(lastDate, 1)), timeZone: 'UTC' };
  return { allDay: true, startDate: iso(instantOf({ date, time: '00:00' })), endDate: iso(instantOf({ date: lastDate, time: '23:59' })) };
};

const describe = (event) => ({
  id: event.id,
  mark: markIn(event.notes ?? event.description),
  day: event.startDate.slice(0, 10),
  sectionId: event.calendar?.id,
  allDay: event.allDay,
  startDate: event.startDate,
});

export default {
  isAllowed: async () => (await Calendars.checkPermissions()) === 'authorized',
  requestAccess: async () => (await Calendars.requestPermissions()) === 'authorized',

  // Android numbers its calendars, and starts again when its storage is cleared: an id alone may come to mean someone else's.
  listSections: async () =>
    (await Calendars.findCalendars()).filter(({ allowsModifications, source }) =>
      Platform.OS === 'android' ? source === ACCOUNT : allowsModifications
    ),

  createSection: ({ title, color }) =>
    Calendars.saveCalendar({
      title,
      color,
      name: title,
      entityType: 'event',
      accessLevel: 'owner',
      ownerAccount: ACCOUNT,
      source: { name: ACCOUNT, isLocalAccount: true },
    }),

  /** The section's events on and around these days. */
  listEvents: async (sectionId, days) => {
    const found = [];
    for (const [first, last] of spansCovering(days)) found.push(await Calendars.fetchAllEvents(utcMidnight(first), utcMidnight(last), [sectionId]));
    return uniqBy(found.flat().map(describe), 'id').filter((event) => event.sectionId === sectionId);
  },

  /** Finds an event that the user has dragged to another day or calendar. */
  findEvent: async (id) => {
    const event = await Calendars.findEventById(id);
    return event && describe(event);
  },

  wasMoved: (sectionId, event, found) => found.sectionId !== sectionId || Date.parse(found.startDate) !== Date.parse(timesOf(event).startDate),

  /** Returns the id of the saved event, which is `found`'s when that could be changed in place. */
  saveEvent: (sectionId, event, found) => {
    const times = timesOf(event);
    const notes = notesFor(event.mark);
    // On iOS the library sets the times before `allDay`, so an event that was all-day could lose them.
    const inPlace = found?.sectionId === sectionId && found.allDay === times.allDay;
    const target = inPlace ? { id: found.id } : { calendarId: sectionId };
    return Calendars.saveEvent(event.title, { ...target, ...times, location: event.location, notes, description: notes });
  },

  removeEvent: (id) => Calendars.removeEvent(id),
};
