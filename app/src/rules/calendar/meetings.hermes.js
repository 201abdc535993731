import { createFormats } from '../words/formats';
import { writeInvitation } from './ics';
import { invitationOf } from './invitation';
import { summaryOf } from './reminders';
import { planRepeat, REPEATS } from './repeats';

const formats = createFormats({ tag: 'en-GB', hour12: false });

const ANNA = { id: 'anna', name: 'Anna Smith', email: 'anna@example.com' };
const MEETING = {
  id: 'first',
  entity: 'meeting',
  subject: 'Conférence',
  date: '2027-10-31',
  time: '01:30',
  durationMin: 90,
  state: 'scheduled',
  attendeeIds: [ANNA.id],
};

export const repeats = () =>
  Object.keys(REPEATS).map((repeat) => planRepeat(MEETING, {}, { repeat, repeatUntil: '2028-03-31' }).add.map(({ values }) => values.date));

export const invitations = () =>
  ['Europe/London', 'Asia/Kathmandu'].map((timeZone) =>
    invitationOf({ meeting: MEETING, attendees: [ANNA], sender: ANNA, timeZone, formats, now: 0 })
  );

export const invitationFiles = () => invitations().map(writeInvitation);

export const eveningSummary = () => summaryOf({ date: MEETING.date, listings: [{ item: MEETING, time: MEETING.time }], time: '18:00' }, { formats });
