import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { pdfEngine } from 'react-native-html-to-pdf';
import { mailApp } from 'react-native-mail';
import { printer } from 'react-native-print';
import { shareSheet } from 'react-native-share';
import { DAY, threeItems } from '../../../test/courtDay';
import { launchPhone, press, resetPhone, returnToForeground, type } from '../../../test/phone';
import { instantOf } from '../../rules/calendar/dates';
import { printHtml } from '../../services/platform/outgoing/print';

const HOUR_MS = 3600000;
const MORNING = instantOf({ date: DAY, time: '08:00' });

const first = (list) => waitFor(() => list[0] ?? Promise.reject(new Error('Nothing yet')));

/** Waits until a button has done its work. */
const finish = async (name) => {
  await press(name);
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0));
};

// On a tablet, the Agenda's buttons stay beside the preview's.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING, advanceTimers: true });
  Object.assign(mailApp, { composed: [], hasAccount: true, closesWith: 'sent' });
  Object.assign(pdfEngine, { made: [], hangs: false });
  Object.assign(printer, { jobs: [], cancels: false });
  Object.assign(shareSheet, { shared: [], cancels: false });
  FileSystem.files.clear();
});

afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', (os) => {
  const launch = () => launchPhone({ os, seed: threeItems });

  test('Acceptance 11: E-mail daily sheet', async () => {
    await launch();
    await finish('E-mail');
    const { subject, body, isHTML, attachments } = await first(mailApp.composed);
    expect(subject).toMatch(/^Daily sheet for Tuesday,? 18 March 2031/);
    expect(isHTML).toBe(true);
    expect(body).toMatch(/Imogen Hale.*Lantern Court Chambers.*File the witness statements.*09:30.*Smith v\. Roe.*Conference with the expert/s);
    expect(attachments).toMatchObject([{ name: 'Daily-sheet-2031-03-18.pdf' }]);
    expect(attachments[0].read().toString()).toMatch(/^%PDF-.*Conference with the expert/s);
  });

  test('the preview is the page that is printed and shared, and can run nothing', async () => {
    await launch();
    jest.setSystemTime(MORNING);
    await press('Daily sheet');
    await press('Options');
    await press('Letter', 'radio');
    await press('Done');
    const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = (await screen.findByLabelText('Sheet preview')).props;
    expect([javaScriptEnabled, onShouldStartLoadWithRequest({ url: 'https://example.com' })]).toEqual([false, false]);
    jest.setSystemTime(MORNING);
    await finish('Print');
    await finish('Share PDF');
    for (const output of [await first(printer.jobs), await first(shareSheet.shared)]) expect(output.read().toString()).toBe(`%PDF-${source.html}`);
    expect(pdfEngine.made[0]).toMatchObject({ width: 612, height: 792, bgColor: '#FFFFFF' });
  });

  test('with no mail account it says so, and Share sends the PDF', async () => {
    mailApp.hasAccount = false;
    await launch();
    await press('E-mail');
    await screen.findByText('No mail account configured');
    await press('Share');
    expect((await first(shareSheet.shared)).read().toString()).toContain('Smith v. Roe');
  });

  test('cancelling is no error, and no file is left behind', async () => {
    mailApp.closesWith = 'cancelled';
    printer.cancels = shareSheet.cancels = true;
    await launch();
    await press('Daily sheet');
    await screen.findByLabelText('Sheet preview');
    for (const name of ['Print', 'E-mail', 'Share PDF']) await finish(name);
    expect(pdfEngine.made).toHaveLength(3);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(FileSystem.files.size).toBe(os === 'android' ? 3 : 0);
    jest.setSystemTime(MORNING + 2 * HOUR_MS);
    await returnToForeground();
    await waitFor(() => expect(FileSystem.files.size).toBe(0));
  });

  test('"Tell client" opens a text to the client’s number, and keeps a mail that was given up', async () => {
    mailApp.closesWith = 'cancelled';
    await launch();
    await press(/Directions/);
    await press('Tell client');
    await press('Dr Ada Whitlock', 'radio');
    await type('Message', 'Room 4 & not 5?');
    if (os === 'ios') {
      await press('Open to send');
      await screen.findByText(/The message has not gone/);
    }
    await press('Text message', 'radio');
    Linking.openURL.mockClear().mockResolvedValueOnce();
    await press('Open to send');
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(`sms:07700900461${os === 'ios' ? '&' : '?'}body=Room%204%20%26%20not%205%3F`));
  });

  test('two pages asked for at once are both printed', async () => {
    await resetPhone(os);
    await Promise.all(['One', 'Two'].map((name) => printHtml({ name, html: name })));
    expect(printer.jobs.map((job) => job.read().toString())).toEqual(['%PDF-One', '%PDF-Two']);
  });
});

test('Android’s flattened body reads line by line, for the remembered recipients', async () => {
  await launchPhone({ os: 'android', seed: threeItems });
  await press('Daily sheet');
  await press('Options');
  await press(/^Recipients/);
  await type('E-mail the sheet to', 'clerk@example.com');
  await press('Save');
  await press('Options');
  await screen.findByText('E-mail goes to clerk@example.com');
  await press('Done');
  await finish('E-mail');
  const { body, recipients } = await first(mailApp.composed);
  expect(recipients).toEqual(['clerk@example.com']);
  expect(body).toContain('\n\n09:30 to 11:00 · Hearing\nSmith v. Roe\nCV-31-0114 · Directions\nCentral County Court · Room: 4');
  expect(body).not.toMatch(/[<>{}]/);
});

test('a PDF that never comes times out with a message, and the next try works', async () => {
  pdfEngine.hangs = true;
  await launchPhone({ seed: threeItems });
  await press('Print');
  await screen.findByText('Making the PDF took too long. Try again.', {}, { timeout: 60000, interval: 1000 });
  pdfEngine.hangs = false;
  await finish('Print');
  expect(printer.jobs).toHaveLength(1);
});

test('a mail that iOS could not queue is reported', async () => {
  mailApp.closesWith = 'failed';
  await launchPhone({ seed: threeItems });
  await press('E-mail');
  expect(await screen.findByText(/The mail app could not take the message/)).toBeOnTheScreen();
});
