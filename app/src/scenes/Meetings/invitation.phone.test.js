import { screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';
import { Platform } from 'react-native';
import { mailApp } from 'react-native-mail';
import { shareSheet } from 'react-native-share';
import { launchPhone, pick, press, type } from '../../../test/phone';
import { travelTo } from '../../../test/travel';
import { wallClockAt } from '../../rules/calendar/dates';
import { HEADER_ID } from '../../rules/entities/header';

// As on Hermes, where react-native-get-random-values gives all of crypto that there is.
const { webcrypto } = require('crypto');
Object.defineProperty(global, 'crypto', { value: { getRandomValues: (bytes) => webcrypto.getRandomValues(bytes) } });

const seed = async (draft) => {
  const caseId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('contact', { name: 'Anna Smith', email: 'anna@example.com', caseIds: [caseId] });
};

const sendInvitation = async () => {
  mailApp.composed.length = 0;
  await press('Send invitation');
  await waitFor(() => expect(mailApp.composed).toHaveLength(1));
  if (Platform.OS === 'android') await press('Yes, it was sent');
  const [mail] = mailApp.composed;
  const file = String(mail.attachments[0].read());
  return { mail, file, event: new ICAL.Event(new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent('vevent')) };
};

test.each(['ios', 'android'])('on %s a meeting is booked, its invitation sent, and sent again after a move', async (os) => {
  travelTo('Pacific/Auckland');
  await launchPhone({ os, seed });
  await press('Cases', 'tab');
  await press(/Smith v. Roe/);
  await press('Add meeting');
  await type('Subject', 'Conference');
  await pick('Date', '2031-07-08');
  await pick('Time', '09:00');
  await press('Anna Smith', 'checkbox');
  await type('Notes', 'Secret floor');
  await press('Save');
  await press(/^(?!.*(Next|On):).*Conference/);

  const first = await sendInvitation();
  expect(first.mail).toMatchObject({ recipients: ['anna@example.com'], subject: 'Invitation: Conference' });
  expect(first.mail.attachments[0].name).toMatch(/\.ics$/);
  expect(first.mail.body).toContain('09:00 – 10:00, Pacific/Auckland time (UTC+12)');
  expect(String(first.event.startDate)).toBe('2031-07-07T21:00:00Z');
  expect(first.mail.body + first.file).not.toContain('Secret');

  await press('Move');
  await pick('Time', '15:00');
  await press('Save');
  await screen.findByText(/changed since its last invitation/);
  const second = await sendInvitation();
  expect([second.mail.subject, second.event.uid, String(second.event.startDate)]).toEqual([
    'Updated invitation: Conference',
    first.event.uid,
    '2031-07-08T03:00:00Z',
  ]);
  expect(second.event.sequence).toBeGreaterThan(first.event.sequence);
  await waitFor(() => expect(screen.queryByText(/changed since its last invitation/)).toBeNull());
});

const book = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  const attendeeIds = [await draft.create('contact', { name: 'Anna Smith', email: 'anna@example.com' })];
  await draft.create('header', { name: 'Imogen Hale', email: 'hale@example.org' }, { id: HEADER_ID });
  await draft.create('meeting', { subject: 'Conference', ...wallClockAt(), durationMin: 5, attendeeIds }, { parentId });
};
const invited = /Invited: Anna Smith/;

test('on Android, an invitation counts as sent only once the user says so', async () => {
  await launchPhone({ os: 'android', seed: book });
  await press(/Conference/);
  await press('Send invitation');
  await press('Not sent');
  await press('Send invitation');
  await screen.findByText('Did you send it?');
  expect(screen.queryByText(invited, { includeHiddenElements: true })).toBeNull();
  await press('Yes, it was sent');
  await screen.findByText(invited);
});

test('an invitation that the user gives up in the composer or the share sheet does not count as sent', async () => {
  await launchPhone({ os: 'ios', seed: book });
  await press(/Conference/);
  mailApp.closesWith = 'cancelled';
  const { mail } = await sendInvitation();
  expect(mail.attachments[0].mimeType).toBe('text/calendar; method=REQUEST');

  mailApp.hasAccount = false;
  shareSheet.cancels = true;
  await press('Send invitation');
  await press('Share');
  await press('Send invitation');
  await screen.findByRole('button', { name: 'Share' });
  expect(screen.queryByText(invited)).toBeNull();

  shareSheet.cancels = false;
  await press('Share');
  await press('Yes, it was sent');
  await screen.findByText(invited);
});
