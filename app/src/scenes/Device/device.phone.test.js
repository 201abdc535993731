import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import {
  calendarApp,
  contactsApp,
  DEADLINES,
  EVENTS,
  notificationCentre,
  PLATFORMS,
  remindersApp,
  resetDeviceApps,
  setClock,
} from '../../../test/device';
import { launchPhone, openApp, pick, press, returnToForeground, type } from '../../../test/phone';
import { addDays } from '../../rules/calendar/dates';
import { registerNotificationEvents } from '../../services/device/refresh';

const aCase = (draft) => draft.create('case', { title: 'Smith v. Roe' });
const aDeadline = async (draft) =>
  draft.create('deadline', { date: '2127-03-01', description: 'File the reply', reminderOffsetMin: 60 }, { parentId: await aCase(draft) });

const isChecked = (name, checked) => screen.findByRole('switch', { name, checked });

const flip = async (name) => {
  await press('Settings', 'tab');
  await press(name, 'switch');
};

const openCase = async () => {
  await press('Cases', 'tab');
  await press(/Smith v\. Roe/);
};

// The case's next item is also shown at its head.
const openItem = async (title) => fireEvent.press((await screen.findAllByText(title)).at(-1));

beforeAll(registerNotificationEvents);

beforeEach(() => {
  resetDeviceApps();
  Linking.openSettings.mockClear();
  AppState.currentState = 'active';
});

describe.each(PLATFORMS)('on %s', (os) => {
  test('Acceptance 7: Calendar sync', async () => {
    await launchPhone({ os, seed: aCase });
    await flip('Calendar sync');
    await isChecked('Calendar sync', true);
    await screen.findByText(/calendar account, such as iCloud, may upload/);

    await openCase();
    await press('Add meeting');
    await type('Subject', 'Witnesses');
    await pick('Date', '2127-03-05');
    await pick('Time', '14:00');
    await press('Save');
    await waitFor(() => expect(calendarApp.eventsIn(EVENTS)).toMatchObject([{ title: 'Meeting: Witnesses · Smith v. Roe' }]));
    expect(calendarApp.events).toMatchObject([{ startDate: new Date(2127, 2, 5, 14).toISOString() }]);

    await openItem('Witnesses');
    await press(/^Delete/);
    await waitFor(() => expect(calendarApp.events).toEqual([]));
  });

  test('Acceptance 8: Denied permission', async () => {
    calendarApp.answer = 'denied';
    await launchPhone({ os, seed: aCase });
    await flip('Calendar sync');

    await screen.findByText(/Calendar sync is off, because the planner has no access to your calendar/);
    await isChecked('Calendar sync', false);
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(calendarApp.calendars).toHaveLength(1);

    calendarApp.permission = 'authorized';
    await press('Calendar sync', 'switch');
    await isChecked('Calendar sync', true);
    expect(screen.queryByText(/has no access/)).toBeNull();
  });

  test('Reminders sync copies the open deadlines', async () => {
    await launchPhone({ os, seed: aDeadline });
    await flip('Reminders sync');
    const copies = () => (os === 'ios' ? remindersApp.remindersIn(DEADLINES) : calendarApp.eventsIn(DEADLINES));
    await waitFor(() => expect(copies()).toMatchObject([{ title: 'Deadline: File the reply · Smith v. Roe' }]));
  });

  test.each(['starts the app', 'brings it to the front'])('a tapped reminder that %s opens its deadline', async (how) => {
    notificationCentre.allowed = true;
    await launchPhone({ os, seed: aDeadline });
    await waitFor(() => expect(notificationCentre.pending).toHaveLength(1));
    const [{ notification }] = notificationCentre.pending;

    AppState.currentState = 'background';
    if (how === 'starts the app') {
      screen.unmount();
      notificationCentre.launchedBy = notification;
      await openApp();
    } else {
      await act(() => notificationCentre.tap(notification));
    }
    await screen.findByRole('button', { name: 'Delete deadline' });
    await press('Back');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Delete deadline' })).toBeNull());
  });

  test('the evening summary is switched on in Settings, and a tap on it opens that day’s sheet', async () => {
    const seed = async (draft) => draft.create('hearing', { date: '2127-03-04' }, { parentId: await aCase(draft) });
    await launchPhone({ os, seed });
    await press('Settings', 'tab');
    await press('Evening summary', 'switch');
    await waitFor(() => expect(notificationCentre.pending).toHaveLength(1));
    await act(() => notificationCentre.tap(notificationCentre.pending[0].notification));
    await screen.findByText('Daily sheet');
    await waitFor(() => expect(JSON.stringify(screen.toJSON())).toMatch(/March.{1,4}2127/));
  });

  test('a reminder that is shown makes room for the next', async () => {
    notificationCentre.allowed = true;
    const seed = async (draft) => {
      const parentId = await aCase(draft);
      for (let day = 0; day <= 50; day++) {
        await draft.create('deadline', { date: addDays('2127-03-01', day), description: `Day ${day}`, reminderOffsetMin: 0 }, { parentId });
      }
    };
    await launchPhone({ os, seed });
    await waitFor(() => expect(notificationCentre.pending).toHaveLength(50));

    setClock(new Date(2127, 2, 1, 9).toISOString());
    await act(() => notificationCentre.deliver());
    expect(notificationCentre.shown.map(({ title }) => title)).toEqual(['Deadline: Day 0']);
    expect(notificationCentre.pending.at(-1).notification.title).toBe('Deadline: Day 50');
  });

  test('the form says that no reminder will come, until notifications are allowed', async () => {
    notificationCentre.answer = false;
    await launchPhone({ os, seed: aDeadline });
    await openCase();
    await openItem('File the reply');
    await press(/^Edit/);
    await screen.findByText(/no reminder will come/);
    await press('Turn on notifications');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    notificationCentre.allowed = true;
    await returnToForeground();
    await waitFor(() => expect(screen.queryByText(/no reminder will come/)).toBeNull());
    await waitFor(() => expect(notificationCentre.pending).toHaveLength(1));
  });

  test('a device contact is linked, kept in step both ways, and unlinked', async () => {
    contactsApp.add({ givenName: 'Bo', familyName: 'Roe' });
    const card = contactsApp.add({ givenName: 'Ana', familyName: 'Núñez', emailAddresses: [{ label: 'home', email: 'ana@example.com' }] });
    await launchPhone({ os });
    await flip('Contacts sync');
    await press('Contacts', 'tab');
    await press('Link device contact');
    await screen.findByText('Bo Roe');
    await type('Search address book', 'nunez');
    expect(screen.queryByText('Bo Roe')).toBeNull();
    await press(/Ana Núñez/);
    await screen.findByText(/Changes go both ways/);

    await press(/^Edit/);
    await type('E-mail', 'ana@example.org');
    await press('Save');
    await waitFor(() => expect(card.emailAddresses).toEqual([{ label: 'home', email: 'ana@example.org' }]));

    card.phoneNumbers.push({ label: 'mobile', number: '0113 496 0001' });
    await returnToForeground();
    await screen.findAllByText('0113 496 0001');
    await press('Unlink device contact');
    await waitFor(() => expect(screen.queryByText(/Linked to your address book/)).toBeNull());
  });

  test('with no access to contacts, linking says how to allow it', async () => {
    contactsApp.answer = 'denied';
    await launchPhone({ os });
    await press('Contacts', 'tab');
    await press('Link device contact');
    await screen.findByText('No access to your contacts');

    Object.assign(contactsApp, { permission: 'authorized' }).add({ givenName: 'Bo' });
    await returnToForeground();
    expect(await screen.findByText('Bo')).toBeOnTheScreen();
  });
});
