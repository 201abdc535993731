import { speaking } from '../../../test/speaking';
import { newPhone, notificationCentre, PLATFORMS, setClock, travelTo } from '../../../test/device';
import { addDays, momentKey, wallClockAt } from '../../rules/calendar/dates';
import { writeSetting } from '../platform/settings';
import { followSetting, refreshDevice } from './refresh';

const DEADLINE = { date: '2027-03-01', description: 'File the reply', reminderOffsetMin: 1440 };

const ringTimes = () => notificationCentre.pending.map(({ trigger }) => momentKey(wallClockAt(trigger.timestamp))).sort();

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone;
  const add = (entity, values) => phone.add(entity, values, phone.caseId);

  const set = async (name, value) => {
    await writeSetting(name, value);
    await followSetting(phone.store, name);
  };

  beforeEach(async () => {
    phone = await newPhone(platform);
    notificationCentre.allowed = true;
  });

  test('a reminder follows its deadline, counted from 09:00 when that has no time', async () => {
    const id = await add('deadline', DEADLINE);
    expect(ringTimes()).toEqual(['2027-02-28 09:00']);
    await phone.edit(id, { time: '16:00', reminderOffsetMin: 0 });
    expect(ringTimes()).toEqual(['2027-03-01 16:00']);
    await phone.edit(phone.caseId, { title: 'Smith v. Doe' });
    expect(notificationCentre.pending[0].notification).toMatchObject({ title: 'Deadline: File the reply', body: expect.stringContaining('v. Doe') });
    await phone.edit(id, { done: true });
    expect(ringTimes()).toEqual([]);
  });

  test('after a change of language, reminders and their channel are set again in it', async () => {
    await add('deadline', DEADLINE);
    await speaking('de', { Deadline: 'Frist', Reminders: 'Erinnerungen' }, () => refreshDevice(phone.store));
    expect(notificationCentre.pending).toMatchObject([{ notification: { title: 'Frist: File the reply', body: expect.stringContaining('März') } }]);
    expect(notificationCentre.channels).toEqual({ reminders: 'Erinnerungen' });
  });

  test('a meeting reminds until it is cancelled, and a sync moves its reminder', async () => {
    const id = await add('meeting', { date: '2027-03-05', time: '14:00', durationMin: 30, reminderOffsetMin: 15 });
    await phone.editElsewhere(id, { time: '15:00' });
    expect(ringTimes()).toEqual(['2027-03-05 14:45']);
    await phone.edit(id, { state: 'cancelled' });
    expect(ringTimes()).toEqual([]);
  });

  test('no reminder, or one whose time has passed, sets nothing', async () => {
    await add('deadline', { ...DEADLINE, reminderOffsetMin: null });
    await add('deadline', { ...DEADLINE, date: '2027-02-01' });
    expect([notificationCentre.pending, notificationCentre.shown]).toEqual([[], []]);
  });

  test('a conflicting date reminds on both days, even when the winner has passed', async () => {
    const id = await add('deadline', DEADLINE);
    await phone.editElsewhere(id, { date: '2027-04-02' }, async () => {
      setClock('2027-02-01T09:00:00Z');
      await phone.edit(id, { date: '2027-02-10' });
    });
    expect(ringTimes()).toEqual(['2027-02-09 09:00', '2027-04-01 09:00']);
    setClock('2027-02-20T09:00:00Z');
    notificationCentre.pending = [];
    await refreshDevice(phone.store);
    expect(ringTimes()).toEqual(['2027-04-01 09:00']);
  });

  test('of 200 open deadlines the nearest are scheduled, and topped up as they pass', async () => {
    const days = Array.from({ length: 200 }, (_, index) => addDays('2027-02-20', index));
    await phone.write(async (draft) => {
      // Every other one reminds two weeks ahead, so the order of reminders is not that of due dates.
      for (const [index, day] of days.entries()) {
        const ahead = index % 2 ? 14 : 0;
        await draft.create('deadline', { ...DEADLINE, date: addDays(day, ahead), reminderOffsetMin: ahead * 1440 }, { parentId: phone.caseId });
      }
    });
    expect(ringTimes()).toEqual(days.slice(0, 50).map((day) => `${day} 09:00`));

    setClock(`${days[9]}T12:00:00Z`);
    await notificationCentre.deliver();
    await refreshDevice(phone.store);
    expect(notificationCentre.shown).toHaveLength(10);
    expect(ringTimes()).toEqual(days.slice(10, 60).map((day) => `${day} 09:00`));
  });

  test('after a flight it rings by the local clock, and one that the flight jumped over is shown at once', async () => {
    await add('deadline', DEADLINE);
    await add('deadline', { ...DEADLINE, date: '2027-02-02', description: 'Serve notice' });
    travelTo('Pacific/Auckland');
    await refreshDevice(phone.store);
    await refreshDevice(phone.store);
    expect(ringTimes()).toEqual(['2027-02-28 09:00']);
    expect(notificationCentre.shown.map(({ title }) => title)).toEqual(['Deadline: Serve notice']);
  });

  test('reminders are set once notifications are allowed, with or without exact alarms', async () => {
    Object.assign(notificationCentre, { allowed: false, exactAlarms: false });
    await add('deadline', DEADLINE);
    notificationCentre.allowed = true;
    await refreshDevice(phone.store);
    expect(ringTimes()).toEqual(['2027-02-28 09:00']);
  });

  test('a critical deadline warns from 180 days ahead, once on a day that its own reminder shares', async () => {
    await add('deadline', { ...DEADLINE, date: '2027-12-31', critical: true });
    expect(ringTimes()).toEqual([180, 90, 30, 14, 7, 1].map((days) => `${addDays('2027-12-31', -days)} 09:00`));
    expect(notificationCentre.pending[0].notification.body).toMatch(/^Critical · In 180 days/);
  });

  test('a personal entry reminds too', async () => {
    await phone.add('personalEntry', { title: 'Dentist', date: '2027-03-05', time: '14:00', reminderOffsetMin: 60 });
    expect(ringTimes()).toEqual(['2027-03-05 13:00']);
  });

  test('the evening summary is set ahead for each day that holds something, and follows a sync', async () => {
    const id = await add('hearing', { date: '2027-02-04', time: '09:30', purpose: 'Directions' });
    await add('deadline', { ...DEADLINE, date: '2027-02-04', reminderOffsetMin: null });
    await add('deadline', { ...DEADLINE, date: '2027-02-05', done: true });
    expect(ringTimes()).toEqual([]);
    await set('eveningSummary', { time: '18:00' });
    expect(ringTimes()).toEqual(['2027-02-03 18:00']);
    expect(notificationCentre.pending[0].notification).toMatchObject({
      title: expect.stringMatching(/^Tomorrow.*: 1 hearing, 1 deadline$/),
      body: expect.stringMatching(/File the reply.*(\n|<br>).*9:30.*Directions · Smith v. Roe/),
    });
    await phone.editElsewhere(id, { date: '2027-02-12' });
    expect(ringTimes()).toEqual(['2027-02-03 18:00', '2027-02-11 18:00']);
    expect(JSON.stringify(notificationCentre.pending).match(/: 1 \w+"/g)).toEqual(expect.arrayContaining([': 1 deadline"', ': 1 hearing"']));
    await set('eveningSummary', null);
    expect(ringTimes()).toEqual([]);
  });

  test('with App lock on, no notification holds anything that the user typed', async () => {
    await add('meeting', { subject: 'Witnesses', place: 'Chambers', date: '2027-03-05', time: '14:00', durationMin: 30, reminderOffsetMin: 15 });
    await set('eveningSummary', { time: '18:00' });
    const typed = /Smith|Witnesses|Chambers/;
    await set('appLock', { delayMin: 0 });
    expect(ringTimes()).toEqual(['2027-03-04 18:00', '2027-03-05 13:45']);
    expect(JSON.stringify(notificationCentre.pending)).not.toMatch(typed);
    await set('appLock', null);
    expect(JSON.stringify(notificationCentre.pending)).toMatch(typed);
  });

  test('the user’s text stays text', async () => {
    await add('deadline', { ...DEADLINE, description: 'Costs <b> £5' });
    expect(notificationCentre.pending[0].notification.title).toBe(platform === 'ios' ? 'Deadline: Costs <b> £5' : 'Deadline: Costs &lt;b&gt; £5');
  });
});

test('on iOS, only a critical deadline’s reminder passes a Focus', async () => {
  const phone = await newPhone('ios');
  Object.assign(notificationCentre, { allowed: true, inFocus: true });
  await phone.add('deadline', DEADLINE, phone.caseId);
  await phone.add('deadline', { ...DEADLINE, description: 'Lodge the appeal', critical: true }, phone.caseId);
  setClock('2027-02-28T23:00:00Z');
  await notificationCentre.deliver();
  expect(new Set(notificationCentre.shown.map(({ title }) => title))).toEqual(new Set(['Deadline: Lodge the appeal']));
});
