const fs = require('fs');
const ICAL = require('ical.js');
const { default: PostalMime } = require('postal-mime');
const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, press, text } = require('./steps/common');
const { checkbox, choose, row, showDay } = require('./steps/items');

const now = '2027-03-01T09:00:00Z';

const seedWith = (meeting) => async (draft) => {
  const caseId = await draft.create('case', { title: 'Smith v. Roe' });
  const anna = await draft.create('contact', {
    name: 'Anna Smith',
    role: 'Client',
    phone: '020 7946 0011',
    email: 'anna@example.com',
    caseIds: [caseId],
  });
  await draft.create('contact', { name: 'Stranger Elsewhere', email: 'stranger@example.com' });
  await draft.create('hearing', { date: '2027-03-09', time: '14:30', purpose: 'Directions' }, { parentId: caseId });
  const usual = { subject: 'Conference', date: '2027-03-01', time: '14:00', durationMin: 60, place: 'Chambers', attendeeIds: [anna] };
  if (meeting) await draft.create('meeting', { ...usual, ...meeting }, { parentId: caseId });
};

const send = async (page, label, answer = 'Yes, it was sent') => {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, label)]);
  await press(page, answer);
  const mail = await PostalMime.parse(fs.readFileSync(await download.path()));
  const calendar = new ICAL.Component(ICAL.parse(Buffer.from(mail.attachments[0].content).toString()));
  return { mail, event: new ICAL.Event(calendar.getFirstSubcomponent('vevent')) };
};

test('a meeting is booked with a contact added on the spot, and a clash warns but does not block', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith() });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add meeting');
  await fill(page, { Duration: '4' });
  await press(page, 'Save');
  await expect(text(page, 'Choose a time.')).toBeVisible();
  await expect(text(page, 'Enter from 5 to 1,440 minutes.')).toBeVisible();
  await auditScreen(page, 'meeting-form-empty');

  await fill(page, { Subject: 'Conference', Date: '2027-03-09', Time: '14:00', Duration: '90', Place: 'Chambers', Notes: 'Bring the lease' });
  await expect(text(page, 'Overlaps Directions')).toBeVisible();
  await expect(checkbox(page, 'Stranger Elsewhere')).toHaveCount(0);
  await checkbox(page, 'Anna Smith').click();
  await press(page, 'Add contact');
  await fill(page, { Name: 'Owen Expert' });
  await press(page, 'Save');
  await expect(checkbox(page, 'Owen Expert')).toBeChecked();
  await expect(field(page, 'Subject')).toHaveValue('Conference');
  await choose(page, '1 hour before');
  await expect(text(page, 'No reminder will come in the browser')).toBeVisible();
  await auditScreen(page, 'meeting-form');
  await press(page, 'Save');

  await row(page, 'Conference').click();
  for (const words of ['14:00 – 15:30', '1 hour before', 'Attendees (2)', 'Bring the lease', 'No e-mail address for Owen Expert']) {
    await expect(text(page, words).last()).toBeVisible();
  }
  await expect(button(page, 'Call Anna Smith')).toBeVisible();
  await expect(button(page, 'E-mail Anna Smith')).toBeVisible();
  await auditScreen(page, 'meeting-detail');
  await showDay(page, '2027-03-09');
  await expect(row(page, 'Overlaps Directions')).toContainText(/Conference.*Smith v. Roe/);
});

test('an invitation follows its meeting through a move and a cancellation', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({}) });
  await row(page, 'Conference').click();
  await expect(text(page, 'Europe/London time (UTC+0)')).toBeVisible();
  await send(page, 'Send invitation', 'Not sent');
  const first = await send(page, 'Send invitation');
  expect(first.mail.subject).toBe('Invitation: Conference');
  expect(first.mail.to.map(({ address }) => address)).toEqual(['anna@example.com']);
  expect(String(first.event.startDate)).toBe('2027-03-01T14:00:00Z');

  await press(page, 'Move');
  await fill(page, { Date: '2027-03-28', Time: '01:30' });
  await auditScreen(page, 'meeting-move');
  await press(page, 'Save');
  await expect(text(page, 'has changed since its last invitation')).toBeVisible();
  await expect(text(page, 'skip 01:30, so the invitation says 02:30')).toBeVisible();
  const second = await send(page, 'Send invitation');
  expect([second.event.uid, String(second.event.startDate)]).toEqual([first.event.uid, '2027-03-28T01:30:00Z']);
  expect(second.event.sequence).toBeGreaterThan(first.event.sequence);
  await expect(text(page, 'since its last invitation')).toHaveCount(0);

  await press(page, 'Cancel meeting');
  await expect(text(page, 'has been cancelled since')).toBeVisible();
  await press(page, 'Dismiss');
  const third = await send(page, 'Send cancellation');
  expect([third.event.uid, third.event.component.getFirstPropertyValue('status')]).toEqual([first.event.uid, 'CANCELLED']);
  await expect(text(page, 'Cancellation sent to: Anna Smith.')).toBeVisible();
  await press(page, 'Reopen');
  await expect(button(page, 'Mark held')).toBeVisible();
  await press(page, 'Delete meeting');
  await expect(text(page, 'Meeting deleted: Conference · Smith v. Roe')).toBeVisible();
  await expect(text(page, 'Tell the attendees?')).toHaveCount(0);
});

test('a contact of another case is found, and a removed attendee and a deleted meeting each get a cancellation', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({}) });
  await row(page, 'Conference').click();
  await send(page, 'Send invitation');
  await press(page, 'Edit');
  await checkbox(page, 'Anna Smith').click();
  await press(page, 'Find a contact');
  await row(page, 'Stranger Elsewhere').click();
  await expect(checkbox(page, 'Stranger Elsewhere')).toBeChecked();
  await press(page, 'Save');
  await expect(text(page, 'Not invited yet: Stranger Elsewhere')).toBeVisible();
  await text(page, 'still invited: Anna Smith').scrollIntoViewIfNeeded();
  await auditScreen(page, 'meeting-untold');
  const toAnna = await send(page, 'Send cancellation');
  expect(toAnna.mail.to.map(({ address }) => address)).toEqual(['anna@example.com']);
  await expect(text(page, 'still invited')).toHaveCount(0);
  await send(page, 'Send invitation');
  await expect(text(page, 'Invited: Stranger Elsewhere.')).toBeVisible();

  await press(page, 'Delete meeting');
  await expect(text(page, 'Tell the attendees?')).toBeVisible();
  const { mail } = await send(page, 'Send cancellation');
  expect([mail.subject, ...mail.to.map(({ address }) => address)]).toEqual(['Cancelled: Conference', 'stranger@example.com']);
});

test('a meeting repeats, and is moved, cancelled and deleted alone or with those that follow', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({}) });
  await row(page, 'Conference').click();
  await press(page, 'Edit');
  await press(page, 'More');
  await choose(page, 'Every week');
  await fill(page, { Until: '2027-03-22' });
  await expect(text(page, 'Adds 3 later dates, up to 22 Mar 2027.')).toBeVisible();
  await auditScreen(page, 'meeting-repeat');
  await press(page, 'Save');
  await expect(row(page, 'Every week')).toContainText('1 of 4, until 22 Mar 2027');

  await showDay(page, '2027-03-08');
  await row(page, 'Conference').click();
  await press(page, 'Move');
  await page.getByRole('switch', { name: 'Change those that follow too' }).click();
  await fill(page, { Date: '2027-03-09' });
  await press(page, 'Save');
  await expect(row(page, 'Every week')).toContainText('2 of 4, until 23 Mar 2027');
  await expect(row(page, 'Overlaps Directions')).toBeVisible();

  await press(page, 'Cancel meeting');
  await press(page, 'This and those that follow');
  await expect(text(page, 'Meeting cancelled, with 2 later dates: Conference · Smith v. Roe')).toBeVisible();
  await press(page, 'Undo');
  await row(page, 'Every week').click();
  await choose(page, 'Every two weeks');
  await expect(text(page, 'Deletes 1 later date: 16 Mar 2027.')).toBeVisible();
  await auditScreen(page, 'meeting-change-repeat');
  await press(page, 'Save');
  await press(page, 'Undo');
  await expect(row(page, 'Every week')).toContainText('2 of 4, until 23 Mar 2027');
  await press(page, 'Delete meeting');
  await press(page, 'Only this one');
  await openCase(page, 'Smith v. Roe');
  await expect(row(page, 'Conference')).toHaveText([/MON1MAR/, /TUE16MAR/, /TUE23MAR/]);
});

test('a meeting is marked held with its minutes, and leads to a follow-up and a deadline', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({}) });
  await row(page, 'Conference').click();
  await press(page, 'Mark held');
  await fill(page, { Minutes: 'Client will settle at 40,000.\nOffer to go by Friday.' });
  await auditScreen(page, 'meeting-held-form');
  await press(page, 'Save');
  await expect(row(page, 'Client will settle')).toContainText(/Minutes.*Off the sheet/);
  await auditScreen(page, 'meeting-held');

  await press(page, 'Book follow-up');
  await expect(field(page, 'Date')).toHaveValue('2027-03-08');
  await expect(checkbox(page, 'Anna Smith')).toBeChecked();
  await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
  await press(page, 'Save');
  await expect(text(page, 'Meeting added: Follow-up: Conference · Smith v. Roe · 8 Mar 2027, 14:00')).toBeVisible();
  await press(page, 'Add deadline');
  await fill(page, { Description: 'Send the offer', 'Due date': '2027-03-05' });
  await press(page, 'Save');
  await expect(button(page, 'Book follow-up')).toBeVisible();
  await openCase(page, 'Smith v. Roe');
  await expect(row(page, 'Conference')).toHaveText([/Follow-up: Conference.*Chambers/, /Held/]);
  await expect(row(page, 'Send the offer')).toBeVisible();
});

test('a meeting at 23:00 for 120 minutes is on both days, on the second as continuing until 01:00', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedWith({ time: '23:00', durationMin: 120 }) });
  await expect(row(page, 'Conference')).toContainText('23:00 – 01:00 the next day');
  await press(page, 'Next day');
  await expect(row(page, 'Conference')).toContainText('Continues until 01:00');
  await auditScreen(page, 'meeting-overnight');
  await row(page, 'Conference').click();
  await press(page, 'Delete meeting');
  await expect(text(page, 'Nothing scheduled')).toBeVisible();
  await press(page, 'Undo');
  await expect(row(page, 'Conference')).toBeVisible();
});
