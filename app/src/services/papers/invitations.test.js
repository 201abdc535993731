import fc from 'fast-check';
import ICAL from 'ical.js';
import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { edit, remove } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { openTestStore } from '../../../test/sqlite';
import { travelTo } from '../../../test/travel';
import { newsOf, removedFrom } from '../../rules/calendar/invitation';
import { HEADER_ID } from '../../rules/entities/header';
import { oneLine } from '../../rules/sheet/outgoing';
import { leaveUntold, listUntold, prepareInvitation, recordInvitation } from './invitations';
import { archiveCase } from '../planner/archive';
import { listAttendees, markHeld, saveMeeting, setMeetingState } from '../planner/diary/meetings';
import { addNote } from '../planner/notes';
import { getRecord } from '../planner/records';

const locale = { tag: 'en-GB', hour12: false };
const SENDER = { name: 'Imogen Hale', email: 'hale@example.org' };

const book = (store, values, { sender = SENDER, attendee = 'Anna Smith' } = {}) =>
  store.write(async (draft) => {
    const caseId = await draft.create('case', { title: 'Smith v. Roe' });
    if (sender) await draft.create('header', sender, { id: HEADER_ID });
    const attendeeIds = [
      await draft.create('contact', { name: attendee, email: 'anna@example.com', caseIds: [caseId] }),
      await draft.create('contact', { name: 'Tom Unlisted', caseIds: [caseId] }),
    ];
    const usual = { subject: 'Conference', date: '2027-07-06', time: '14:00', durationMin: 90, place: 'Chambers', attendeeIds };
    return draft.create('meeting', { ...usual, ...values }, { parentId: caseId });
  });

const send = async (store, id, deviceZone = 'Europe/London', options) => {
  travelTo(deviceZone);
  const [meeting] = await store.records('SELECT data FROM records WHERE id = ?', [id]);
  const { message, sent } = await prepareInvitation(store, meeting, { locale, deviceZone, ...options });
  await store.write((draft) => recordInvitation(draft, id, sent));
  const file = message.attachments[0].text;
  const calendar = new ICAL.Component(ICAL.parse(file));
  const events = calendar.getAllSubcomponents();
  expect(events).toHaveLength(1);
  const event = new ICAL.Event(events[0]);
  const [start, end] = [event.startDate, event.endDate].map(String);
  return { message, file, event, start, end, method: calendar.getFirstPropertyValue('method'), status: events[0].getFirstPropertyValue('status') };
};

const change = (store, id, work) => store.write(async (draft) => work(draft, await getRecord(draft, id)));

test('an invitation goes to the attendees with an address, and holds no note, minutes or case title', async () => {
  const store = await openTestStore();
  const id = await book(store);
  await change(store, id, (draft, meeting) => addNote(draft, meeting, 'Secret floor'));
  await change(store, id, (draft, meeting) => markHeld(draft, meeting, { minutes: 'Secret advice' }));
  const { message, event, method } = await send(store, id);
  expect(message).toMatchObject({ to: ['anna@example.com'], subject: 'Invitation: Conference' });
  expect(message.text).toContain('6 July 2027, 14:00 – 15:30, Europe/London time (UTC+1)');
  expect([method, event.uid, event.summary, event.location, event.organizer]).toEqual([
    'REQUEST',
    id,
    'Conference',
    'Chambers',
    'mailto:hale@example.org',
  ]);
  expect(event.attendees.map((attendee) => attendee.getParameter('cn'))).toEqual(['Anna Smith']);
  expect(JSON.stringify(message)).not.toMatch(/Secret|Roe/);
});

test.each([
  ['Europe/London', '2027-07-06', '14:00', '2027-07-06T13:00:00Z', '2027-07-06T14:30:00Z', '14:00 – 15:30, Europe/London time (UTC+1)'],
  ['Asia/Kathmandu', '2027-01-01', '00:15', '2026-12-31T18:30:00Z', '2026-12-31T20:00:00Z', '00:15 – 01:45, Asia/Kathmandu time (UTC+5:45)'],
  [
    'America/Los_Angeles',
    '2027-03-01',
    '23:00',
    '2027-03-02T07:00:00Z',
    '2027-03-02T08:30:00Z',
    '00:30 the next day, America/Los Angeles time (UTC−8)',
  ],
  // A time that the clocks skip, a meeting across the change, and a time that occurs twice.
  ['Europe/London', '2027-03-28', '01:30', '2027-03-28T01:30:00Z', '2027-03-28T03:00:00Z', '02:30 – 04:00, Europe/London time (UTC+1)'],
  ['Europe/London', '2027-03-28', '00:30', '2027-03-28T00:30:00Z', '2027-03-28T02:00:00Z', '00:30 – 03:00, Europe/London time (UTC+0)'],
  ['America/New_York', '2027-11-07', '01:45', '2027-11-07T05:45:00Z', '2027-11-07T07:15:00Z', '01:45 – 02:15, America/New York time (UTC−4)'],
])('in %s, %s at %s is a real instant, and the mail says which', async (zone, date, time, start, end, words) => {
  const store = await openTestStore();
  const sent = await send(store, await book(store, { date, time }), zone);
  expect(sent).toMatchObject({ start, end, message: { text: expect.stringContaining(words) } });
});

test.each([
  [SENDER, 'CANCEL'],
  [null, null],
])('a cancellation from %j ends the same event', async (sender, method) => {
  const store = await openTestStore();
  const id = await book(store, {}, { sender });
  const first = await send(store, id);
  await change(store, id, (draft, meeting) => setMeetingState(draft, meeting, 'cancelled'));
  const second = await send(store, id);
  expect(second).toMatchObject({ method, status: 'CANCELLED', message: { subject: 'Cancelled: Conference' } });
  expect(second.event.uid).toBe(first.event.uid);
  expect(second.event.sequence).toBeGreaterThan(first.event.sequence);
});

test('with nobody to invite the file has no method, and otherwise its type repeats the method', async () => {
  const store = await openTestStore();
  const alone = await send(store, await book(store, { attendeeIds: [] }));
  expect([alone.method, alone.message.attachments[0].method]).toEqual([null, undefined]);
  expect((await send(store, await book(store))).message.attachments[0].method).toBe('REQUEST');
});

test('sent again from another zone it keeps its instant, and a move is read in the first zone, unless the user says not', async () => {
  const store = await openTestStore();
  const id = await book(store);
  const { start } = await send(store, id);
  expect(await send(store, id, 'America/New_York')).toMatchObject({
    start,
    message: { text: expect.stringContaining('14:00 – 15:30, Europe/London') },
  });
  await edit(store, id, { time: '15:00' });
  expect((await send(store, id, 'Asia/Tokyo')).start).toBe('2027-07-06T14:00:00Z');
  expect((await send(store, id, 'Asia/Tokyo', { timeZone: 'Asia/Tokyo' })).start).toBe('2027-07-06T06:00:00Z');
  expect((await send(store, id)).start).toBe('2027-07-06T06:00:00Z');
});

describe('once it has been sent', () => {
  let store, id, caseId, anna, owen;
  const standing = async () => {
    const meeting = await getRecord(store, id);
    const attendees = await listAttendees(store, meeting.attendeeIds);
    return [...newsOf(meeting, attendees), ...removedFrom(meeting, attendees).map(({ name }) => `Removed: ${name}`)];
  };
  const untold = async (ids) => (await listUntold(store, ids)).map(({ meeting }) => meeting.id);

  beforeEach(async () => {
    store = await openTestStore({ now: () => Date.parse('2027-07-01T12:00:00Z') });
    id = await book(store);
    owen = await store.write((draft) => draft.create('contact', { name: 'Owen Expert', email: 'owen@example.com' }));
    const meeting = await getRecord(store, id);
    [{ id: anna }] = await listAttendees(store, meeting.attendeeIds);
    caseId = meeting.caseId;
    await send(store, id);
  });

  test.each([
    ['subject', () => edit(store, id, { subject: 'Mediation' }), 'last invitation: subject.'],
    ['place and time', () => edit(store, id, { place: 'Court', time: '09:00' }), 'last invitation: time, place.'],
    ['attendee', () => edit(store, id, { attendeeIds: [anna, owen] }), 'Not invited yet: Owen Expert.'],
    ['address', () => edit(store, anna, { email: 'smith@example.net' }), 'another address: Anna Smith.'],
  ])('a changed %s gives a notice until it is sent again', async (_, makeChange, words) => {
    expect(await standing()).toEqual([]);
    await makeChange();
    expect(await standing()).toEqual([expect.stringContaining(words)]);
    expect((await send(store, id)).message.subject).toMatch(/^Updated invitation/);
    expect(await standing()).toEqual([]);
  });

  test('a removed attendee alone gets a cancellation, which tells nothing that is new', async () => {
    await edit(store, id, { attendeeIds: [owen], place: 'Secret room' });
    const cancellation = await send(store, id, undefined, { toRemoved: true });
    expect(cancellation).toMatchObject({ method: 'CANCEL', status: null, message: { to: ['anna@example.com'], subject: 'Cancelled: Conference' } });
    expect(JSON.stringify(cancellation.message)).not.toMatch(/Secret|owen/);
    expect(await standing()).toEqual([expect.stringContaining('place'), expect.stringContaining('Owen')]);
  });

  test('an invited contact who is deleted is still offered the cancellation, even after a new invitation', async () => {
    await remove(store, anna);
    await send(store, id);
    expect(await standing()).toEqual(['Removed: Anna Smith']);
    await change(store, id, (draft, meeting) => setMeetingState(draft, meeting, 'cancelled'));
    expect(await standing()).toContain('This meeting has been cancelled since its last invitation.');
    expect((await send(store, id)).message).toMatchObject({ to: ['anna@example.com'], subject: 'Cancelled: Conference' });
  });

  test('a removed attendee is remembered through a new invitation, until the user lets it go', async () => {
    await edit(store, id, { attendeeIds: [owen] });
    expect((await send(store, id)).message.to).toEqual(['owen@example.com']);
    expect(await standing()).toEqual(['Removed: Anna Smith']);
    await change(store, id, (draft, meeting) => leaveUntold(draft, meeting, [{ id: anna }]));
    expect(await standing()).toEqual([]);
  });

  test('an invitation that was kept without its people went to those who attended then', async () => {
    await edit(store, id, { invited: null });
    await change(store, id, (draft, shown) => saveMeeting(draft, { shown }, { attendeeIds: [owen] }));
    expect(await standing()).toEqual(['Not invited yet: Owen Expert.', 'Removed: Anna Smith']);
    expect((await getRecord(store, owen)).caseIds).toEqual([caseId]);
  });

  test('a deleted case offers to tell those who were invited, of the time that they know, and stays deleted', async () => {
    await edit(store, id, { attendeeIds: [owen], time: '09:00' });
    expect(await untold([caseId])).toEqual([]);
    await remove(store, caseId);
    expect(await untold([caseId])).toEqual([id]);
    expect(await send(store, id)).toMatchObject({ status: 'CANCELLED', start: '2027-07-06T13:00:00Z', message: { to: ['anna@example.com'] } });
    expect([await untold([caseId]), await getRecord(store, id), await getRecord(store, caseId)]).toEqual([[], null, null]);
    await store.write((draft) => draft.undelete(caseId));
    expect(await standing()).toEqual([expect.stringContaining('were told that this meeting is cancelled')]);
  });

  test('so does a meeting that archiving cancels, but not one that is past', async () => {
    const pastId = await store.write((draft) =>
      draft.create('meeting', { date: '2027-06-30', time: '10:00', durationMin: 30 }, { parentId: caseId })
    );
    await send(store, pastId);
    const meetings = [await getRecord(store, id), await getRecord(store, pastId)];
    await change(store, caseId, (draft, shown) => archiveCase(draft, shown, meetings));
    expect(await untold([caseId])).toEqual([id]);
    await send(store, id);
    expect(await untold([caseId])).toEqual([]);
  });
});

test('any text stays text: it comes back whole, on short lines, and adds no property', async () => {
  const tricky = fc.constantFrom(
    '\r\nEND:VEVENT\r\nBEGIN:VEVENT\r\n',
    '";ROLE=CHAIR:mailto:x@example.com',
    '\\n;,:',
    '山田⚖️'.repeat(12),
    '\0\u2028'
  );
  const anyText = fc.array(fc.oneof(tricky, fc.string({ unit: 'grapheme', maxLength: 5 })), { maxLength: 3 }).map((parts) => `a${parts.join('')}z`);
  const store = await openTestStore();
  await fc.assert(
    fc.asyncProperty(anyText, anyText, anyText, async (subject, place, name) => {
      const { event, file } = await send(store, await book(store, { subject, place }, { attendee: name, sender: { ...SENDER, name } }));
      expect([event.summary, event.location]).toEqual([oneLine(subject), oneLine(place)]);
      expect(event.organizer).toBe('mailto:hale@example.org');
      expect(event.attendees.map((one) => [one.getFirstValue().toLowerCase(), one.getParameter('role')])).toEqual([
        ['mailto:anna@example.com', 'REQ-PARTICIPANT'],
      ]);
      expect(event.component.getAllProperties()).toHaveLength(10);
      expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || /\p{Cc}/u.test(line))).toEqual([]);
    }),
    { seed: 3, numRuns: 60 }
  );
});

describe('on two devices', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  const practice = async (aheadMs) => {
    const account = await createTestAccount(server.url);
    const a = await openDevice(await account.signIn());
    const b = await openDevice(await account.signIn(), { now: () => Date.now() + aheadMs });
    const id = await book(a.store);
    await syncAll(a, b);
    return { a, b, id };
  };

  test.each([
    ['has not heard of the first invitation', 60000, false],
    ['has a clock that is a day slow', -86400000, true],
  ])('a move raises the sequence, from a device that %s', async (_, aheadMs, syncs) => {
    const { a, b, id } = await practice(aheadMs);
    const first = await send(a.store, id);
    if (syncs) await syncAll(a, b);
    await b.edit(id, { time: '16:00' });
    const second = await send(b.store, id);
    expect([second.event.uid, second.start]).toEqual([first.event.uid, '2027-07-06T15:00:00Z']);
    expect(second.event.sequence).toBeGreaterThan(first.event.sequence);
    await syncAll(a, b);
    expect((await a.get(id)).conflicts).toBeUndefined();
  });

  test('nobody is invited to a time that is in dispute', async () => {
    const { a, b, id } = await practice(0);
    await a.edit(id, { time: '10:00' });
    await b.edit(id, { time: '16:00' });
    await syncAll(a, b);
    await expect(send(a.store, id)).rejects.toThrow('disagree on when');
  });
});
