// react-native-calendar-events over a calendar in memory. It keeps the faults that the patch mends, so the app must not lean on the patch.
import { Platform } from 'react-native';

const isAndroid = () => Platform.OS === 'android';
const FOUR_YEARS = 4 * 365 * 24 * 3600 * 1000;
const ISO = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const calendarApp = {
  reset() {
    Object.assign(this, { permission: 'undetermined', answer: 'authorized', events: [], calls: [], lastId: 1, failure: null });
    this.calendars = [{ id: '1', title: 'Personal', source: 'me@example.com', allowsModifications: true }];
  },
  eventsIn(title) {
    const ids = this.calendars.filter((calendar) => calendar.title === title).map(({ id }) => id);
    return this.events.filter(({ calendarId }) => ids.includes(calendarId));
  },
  deleteCalendar(title) {
    const gone = this.eventsIn(title);
    this.events = this.events.filter((event) => !gone.includes(event));
    this.calendars = this.calendars.filter((calendar) => calendar.title !== title);
  },
};
calendarApp.reset();

const newId = () => String(++calendarApp.lastId);
const find = (id) => calendarApp.events.find((event) => event.id === id);
const serialise = ({ calendarId, ...event }) => ({ ...event, calendar: calendarApp.calendars.find(({ id }) => id === calendarId) });

const crashOnAndroid = (details) => {
  const fatal = ('id' in details && !/^\d+$/.test(details.id)) || !ISO.test(details.startDate) || !ISO.test(details.endDate);
  const badAllDay = details.allDay && (details.timeZone !== 'UTC' || !details.startDate.endsWith('T00:00:00.000Z'));
  if (fatal || badAllDay || Object.values(details).includes(null)) throw new Error(`Android cannot store ${JSON.stringify(details)}`);
};

const guarded = {
  findCalendars: () => calendarApp.calendars.map((calendar) => ({ ...calendar })),

  saveCalendar: (options) => {
    const required = isAndroid() ? ['source', 'name', 'title', 'color', 'accessLevel', 'ownerAccount'] : ['entityType'];
    const missing = required.find((key) => !options[key]);
    if (missing) throw new Error(`new calendars require \`${missing}\``);
    const id = newId();
    calendarApp.calendars.push({ id, title: options.title, source: isAndroid() ? options.source.name : 'iCloud', allowsModifications: true });
    return id;
  },

  fetchAllEvents: (start, end, calendarIds) => {
    const until = isAndroid() ? Date.parse(end) : Math.min(Date.parse(end), Date.parse(start) + FOUR_YEARS);
    const everyCalendar = !isAndroid() && !calendarApp.calendars.some(({ id }) => calendarIds.includes(id));
    return calendarApp.events
      .filter((event) => (everyCalendar || calendarIds.includes(event.calendarId)) && Date.parse(event.startDate) < until && event.endDate >= start)
      .map(serialise);
  },

  findEventById: (id) => (find(id) ? serialise(find(id)) : null),

  saveEvent: (title, details) => {
    if (calendarApp.failure) throw new Error(calendarApp.failure);
    if (isAndroid()) crashOnAndroid(details);
    const { id, calendarId, notes, description, ...rest } = details;
    const values = { ...rest, title, ...(isAndroid() ? { description } : { notes }) };
    if (!id) {
      const target = calendarApp.calendars.find((calendar) => calendar.id === calendarId)?.id ?? '1';
      calendarApp.events.push({ ...values, id: newId(), calendarId: target });
      return calendarApp.events.at(-1).id;
    }
    if (find(id)) Object.assign(find(id), values);
    else if (!isAndroid()) throw new Error('saveEvent error');
    return id;
  },

  removeEvent: (id) => {
    const event = find(id);
    if (!event && !isAndroid()) throw new Error('No event has been set.');
    calendarApp.events = calendarApp.events.filter((other) => other !== event);
    return Boolean(event);
  },
};

const open = {
  checkPermissions: () => calendarApp.permission,
  requestPermissions: () => {
    if (calendarApp.permission === 'undetermined') calendarApp.permission = calendarApp.answer;
    return calendarApp.permission === 'authorized' ? 'authorized' : 'denied';
  },
};

export default Object.fromEntries(
  Object.entries({ ...open, ...guarded }).map(([name, method]) => [
    name,
    async (...args) => {
      calendarApp.calls.push(name);
      if (name in guarded && calendarApp.permission !== 'authorized') throw new Error('unauthorized to access calendar');
      return method(...args);
    },
  ])
);
