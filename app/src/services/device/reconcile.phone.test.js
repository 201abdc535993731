import { speaking } from '../../../test/speaking';
import { describeFailure } from '../../rules/words/failures';
import { calendarApp, DEADLINES, EVENTS, newPhone, openPlanner, PLATFORMS, remindersApp, travelTo } from '../../../test/device';
import { addDays, wallClockAt } from '../../rules/calendar/dates';
import { readSetting } from '../platform/settings';
import { setSwitch } from './controls';
import { refreshDevice } from './refresh';

const HEARING = { date: '2027-03-03', time: '09:30', room: 'Court 4', purpose: 'Directions' };
const MEETING = { date: '2027-03-05', time: '14:00', durationMin: 45, subject: 'Witnesses' };

const shownAt = (event) => Object.values(wallClockAt(Date.parse(event.startDate))).join(' ');
const times = () => calendarApp.eventsIn(EVENTS).map(shownAt).sort();

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone;
  const add = (entity, values) => phone.add(entity, values, phone.caseId);
  const turn = async (name, on) => {
    await setSwitch(phone.store, name, on);
    await refreshDevice(phone.store);
  };
  /** The day that the system shows an all-day event on: Android reads it in UTC, iOS in the device's zone. */
  const dayOf = (event) => (platform === 'android' ? event.startDate : shownAt(event)).slice(0, 10);
  const deadlineDays = () =>
    platform === 'ios' && remindersApp.built
      ? remindersApp.remindersIn(DEADLINES).map(({ due }) => due.map((part) => String(part).padStart(2, '0')).join('-'))
      : calendarApp.eventsIn(DEADLINES).map(dayOf);

  beforeEach(async () => {
    phone = await newPhone(platform);
    await turn('calendarSync', true);
  });

  afterEach(() => expect(calendarApp.eventsIn('Personal').filter(({ title }) => title !== 'Dentist')).toEqual([]));

  test('an edit changes the same event, and no private text goes with it', async () => {
    const id = await add('hearing', { ...HEARING, outcome: 'privileged' });
    await phone.add('note', { text: 'privileged', parentType: 'hearing' }, id);
    const [{ id: eventId }] = calendarApp.events;
    await phone.edit(id, { time: '11:00', room: '' });
    await phone.edit(phone.caseId, { title: 'Smith v. Doe' });

    expect(calendarApp.eventsIn(EVENTS)).toMatchObject([
      { id: eventId, title: 'Hearing: Directions · Smith v. Doe', location: 'High Court', endDate: '2027-03-03T12:00:00.000Z' },
    ]);
    expect(JSON.stringify(calendarApp.events)).not.toContain('privileged');
  });

  test('after a change of language, the same calendar and event are kept, even when sync is switched off and on', async () => {
    await add('hearing', HEARING);
    await speaking('de', { Hearing: 'Termin', [EVENTS]: 'Planer – Termine' }, async () => {
      await refreshDevice(phone.store);
      expect(calendarApp.eventsIn(EVENTS)).toMatchObject([{ title: 'Termin: Directions · Smith v. Roe' }]);
      await turn('calendarSync', false);
      await turn('calendarSync', true);
    });
    expect([times(), calendarApp.events.length]).toEqual([['2027-03-03 09:30'], 1]);
  });

  test('postponing, cancelling, deleting and undeleting', async () => {
    const [previousId, meetingId] = [await add('hearing', HEARING), await add('meeting', MEETING)];
    await add('hearing', { ...HEARING, date: '2027-04-10', previousId });
    await phone.edit(meetingId, { state: 'cancelled' });
    expect(times()).toEqual(['2027-04-10 09:30']);
    await phone.remove(phone.caseId);
    expect(times()).toEqual([]);
    await phone.write((draft) => draft.undelete(phone.caseId));
    expect(times()).toEqual(['2027-04-10 09:30']);
  });

  test('a trial is on each day that it sits, and follows its last day', async () => {
    const id = await add('hearing', { ...HEARING, date: '2027-03-04', lastDate: '2027-03-09' });
    expect(times()).toEqual(['04', '05', '08', '09'].map((day) => `2027-03-${day} 09:30`));
    expect(calendarApp.events[2].title).toBe('Hearing: Directions · Smith v. Roe · Day 3 of 4');
    await phone.edit(id, { lastDate: null });
    expect(times()).toEqual(['2027-03-04 09:30']);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s, a week away is one event on exactly its days', async (zone) => {
    travelTo(zone);
    await phone.add('personalEntry', { away: true, date: '2027-03-10', lastDate: '2027-03-16' });
    const [event, ...others] = calendarApp.eventsIn(EVENTS);
    const lastInstant = new Date(Date.parse(event.endDate) - 1).toISOString();
    expect([event.allDay, dayOf(event), dayOf({ startDate: lastInstant }), others]).toEqual([true, '2027-03-10', '2027-03-16', []]);
  });

  test('a personal entry says only “Busy” while it is private', async () => {
    const id = await phone.add('personalEntry', { ...MEETING, title: 'Oncology', place: 'Hospital', details: 'Results', shared: true });
    expect(calendarApp.eventsIn(EVENTS)).toMatchObject([{ title: 'Oncology', location: 'Hospital' }]);
    await phone.edit(id, { shared: false });
    expect(calendarApp.eventsIn(EVENTS)).toMatchObject([{ title: 'Busy', endDate: '2027-03-05T14:45:00.000Z' }]);
    expect(JSON.stringify(calendarApp.events)).not.toMatch(/Oncology|Hospital|Results/);
  });

  test('archiving takes out what is ahead, and unarchiving puts it back', async () => {
    await add('hearing', { ...HEARING, date: '2027-01-20', state: 'held' });
    await add('meeting', MEETING);
    await phone.edit(phone.caseId, { status: 'archived', archivedAt: Date.now() });
    expect(times()).toEqual(['2027-01-20 09:30']);
    await phone.edit(phone.caseId, { status: 'active', archivedAt: null });
    expect(times()).toEqual(['2027-01-20 09:30', '2027-03-05 14:00']);
  });

  test('a conflicting date is on both days until it is settled', async () => {
    const id = await add('hearing', HEARING);
    await phone.editElsewhere(id, { date: '2027-06-01' }, () => phone.edit(id, { date: '2027-03-09' }));
    expect(times()).toEqual(['2027-03-09 09:30', '2027-06-01 09:30']);
    expect(calendarApp.events.map(({ title }) => title)).toEqual(Array(2).fill('(Check the date) Hearing: Directions · Smith v. Roe'));

    const [shown] = await phone.store.records('SELECT data FROM live WHERE id = ?', [id]);
    await phone.write((draft) => draft.settle(shown, 'startsAt', ['2027-03-09', '09:30']));
    expect(times()).toEqual(['2027-03-09 09:30']);
  });

  test.each([true, false])('an untimed deadline is on 1 March in Los Angeles and in Auckland (reminders module built: %s)', async (built) => {
    remindersApp.built = built;
    await turn('remindersSync', true);
    travelTo('America/Los_Angeles');
    const id = await add('deadline', { date: '2027-03-01', description: 'File the reply' });
    await add('hearing', HEARING);
    expect([deadlineDays(), times()]).toEqual([['2027-03-01'], ['2027-03-03 09:30']]);

    travelTo('Pacific/Auckland');
    await refreshDevice(phone.store);
    expect([deadlineDays(), times()]).toEqual([['2027-03-01'], ['2027-03-03 09:30']]);
    await phone.edit(id, { date: '2027-03-02' });
    expect(deadlineDays()).toEqual(['2027-03-02']);
    await phone.edit(id, { done: true });
    expect(deadlineDays()).toEqual([]);
  });

  test('a hearing with no time yet is a whole day, until it gets one', async () => {
    const id = await add('hearing', { date: '2027-07-01' });
    expect(calendarApp.events.map((event) => [event.allDay, dayOf(event)])).toEqual([[true, '2027-07-01']]);
    await phone.edit(id, { time: '10:00' });
    expect(calendarApp.events.map((event) => [event.allDay, shownAt(event)])).toEqual([[false, '2027-07-01 10:00']]);
  });

  test('a calendar deleted outside is made again once, and then the switch goes off', async () => {
    await add('hearing', HEARING);
    calendarApp.deleteCalendar(EVENTS);
    const id = await add('meeting', MEETING);
    expect(times()).toEqual(['2027-03-03 09:30', '2027-03-05 14:00']);

    calendarApp.deleteCalendar(EVENTS);
    await phone.edit(id, { time: '15:00' });
    expect([calendarApp.events, await readSetting('calendarSync')]).toEqual([[], { on: false, reason: 'deleted' }]);
    await turn('calendarSync', true);
    expect(times()).toEqual(['2027-03-03 09:30', '2027-03-05 15:00']);
  });

  test.each([
    ['deleted', () => calendarApp.events.pop()],
    ['doubled', (event) => calendarApp.events.push({ ...event, id: '900' })],
    ['dragged to another hour', (event) => Object.assign(event, { startDate: '2027-03-03T07:00:00.000Z' })],
    ['dragged to another month', (event) => Object.assign(event, { startDate: '2027-09-01T07:00:00.000Z', endDate: '2027-09-01T08:00:00.000Z' })],
    ['moved to another calendar', (event) => Object.assign(event, { calendarId: '1' })],
  ])('an event %s on the device is put right', async (_, meddle) => {
    await add('hearing', HEARING);
    meddle(calendarApp.events[0]);
    await refreshDevice(phone.store);
    expect(times()).toEqual(['2027-03-03 09:30']);
  });

  test('the user’s event is left alone, even under an id that was once the planner’s', async () => {
    const id = await add('hearing', HEARING);
    const dentist = { ...calendarApp.events[0], title: 'Dentist', calendarId: '1', notes: '', description: '' };
    calendarApp.events = [{ ...dentist }];
    await phone.remove(id);
    expect(calendarApp.events).toEqual([dentist]);
  });

  test('a new install takes over the calendar that the old one left', async () => {
    await add('hearing', HEARING);
    const meetingId = await add('meeting', MEETING);
    await phone.store.write(async (draft) => draft.remove(meetingId));
    const left = calendarApp.events.map((event) => ({ ...event }));
    await refreshDevice(phone.store);
    calendarApp.events = left;

    await (await openPlanner()).receiveFrom(phone.store);
    expect([calendarApp.calendars.length, times()]).toEqual([2, ['2027-03-03 09:30']]);
  });

  test('switching off takes the planner’s events away, and only those', async () => {
    await add('hearing', HEARING);
    calendarApp.events.push({ ...calendarApp.events[0], id: '900', title: 'Dentist', notes: '', description: '' });
    await turn('calendarSync', false);
    await add('meeting', MEETING);
    expect(calendarApp.events.map(({ title }) => title)).toEqual(['Dentist']);
  });

  test('a permission taken away later turns the switch off', async () => {
    calendarApp.permission = 'denied';
    await add('hearing', HEARING);
    expect(await readSetting('calendarSync')).toEqual({ on: false, reason: 'denied' });
  });

  test('a failed write is reported, and made up for at the next edit', async () => {
    calendarApp.failure = 'The calendar is busy.';
    await add('hearing', HEARING);
    expect(describeFailure((await readSetting('calendarSync')).failure)).toContain('The calendar is busy.');
    calendarApp.failure = null;
    await phone.add('case', { title: 'Another' });
    expect([times(), await readSetting('calendarSync')]).toEqual([['2027-03-03 09:30'], { on: true }]);
  });

  test('one edit makes the same few calls, however much the calendar holds', async () => {
    const id = await add('hearing', HEARING);
    const callsForEdit = async (time) => {
      calendarApp.calls = [];
      await phone.edit(id, { time });
      return [...calendarApp.calls];
    };
    const few = await callsForEdit('10:00');
    await phone.write(async (draft) => {
      for (let day = 0; day < 1600; day++)
        await draft.create('meeting', { ...MEETING, date: addDays('2027-02-01', day) }, { parentId: phone.caseId });
    });
    await refreshDevice(phone.store);

    expect(calendarApp.events).toHaveLength(1601);
    expect(await callsForEdit('11:00')).toEqual(few);
    expect(few).toEqual(['checkPermissions', 'findCalendars', 'fetchAllEvents', 'saveEvent']);
  });
});
