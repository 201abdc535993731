import { i18n } from '@lingui/core';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import mapKeys from 'lodash/mapKeys';
import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { DAY, fullCase } from '../../../test/courtDay';
import { edit } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { openTestStore } from '../../../test/sqlite';
import { newsOf } from '../../rules/calendar/invitation';
import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { PLANNERS_WORDING, wordingSchema } from '../../rules/hearings/clientWording';
import { describeDailySheet } from '../../rules/sheet/daily';
import { writeMessage } from '../../rules/sheet/message';
import { sheetOptions } from '../../rules/sheet/options';
import { writePage } from '../../rules/sheet/page';
import { describeStatement } from '../../rules/sheet/statement';
import { LANGUAGES, loadLanguage } from '../../rules/words/languages';
import { writeIn } from '../../rules/words/readers';
import { listAttendees } from '../planner/diary/meetings';
import { cancelHearing } from '../planner/hearings/hearings';
import { getRecord } from '../planner/records';
import { readClientNews, saveClientWording, wordClientNews } from './clients';
import { readDailySheet } from './dailySheet';
import { prepareInvitation, recordInvitation } from './invitations';
import { rememberLanguage } from './readers';
import { readStatement } from './statement';

const FRENCH = {
  'Daily sheet': 'Feuille du jour',
  'Daily sheet for {day}': 'Feuille du {day}',
  'Next date': 'Renvoi <à> & suite',
  'Page {page} of {pages}': "Page {page} d'un </style> de {pages}",
  'Hearing: {caption}': 'Audience : {caption}',
  'The hearing is on {dayAndTime}.': 'L’audience aura lieu le {dayAndTime}.',
  '{day} at {time}': '{day} à {time}',
  'Invitation: {summary}': 'Invitation : {summary}',
  'Cancelled: {summary}': 'Annulation : {summary}',
  Meeting: 'Rendez-vous',
};

const locale = { tag: 'en-US', region: 'US', hour12: false };

let store;
let ids;

const smallCase = async (draft) => {
  const caseId = await draft.create('case', { title: 'Dupont {date} $& Fils' });
  const addContact = (name, role) => draft.create('contact', { name, role, email: `${name}@example.com`, caseIds: [caseId] });
  const [anne, tom] = [await addContact('Anne', 'Cliente'), await addContact('Tom')];
  const when = { date: DAY, time: '09:30', durationMin: 60 };
  const hearing = await draft.create('hearing', when, { parentId: caseId });
  return { anne, tom, hearing, meeting: await draft.create('meeting', { ...when, attendeeIds: [anne] }, { parentId: caseId }) };
};

beforeAll(() => {
  jest.spyOn(LANGUAGES.fr, 'load').mockResolvedValue({ default: { messages: mapKeys(FRENCH, (_, english) => generateMessageId(english)) } });
});

beforeEach(async () => {
  store = await openTestStore();
  ids = await store.write(smallCase);
});

afterEach(() => store.close());

const remember = (contactIds, language, on = store) => on.write((draft) => rememberLanguage(draft, contactIds, language));

const keepWording = (language, wording, on = store) =>
  on.write(async (draft) => saveClientWording(draft, await getRecord(draft, PREFERENCES_ID), { language, wording }));

const tell = async ({ on = store, hearing = ids.hearing, language } = {}) => {
  const news = await readClientNews(on, hearing, DAY);
  return wordClientNews(on, news, { locale, recipient: news.clientContact, language });
};

const invite = async (options) => {
  const { message, sent } = await prepareInvitation(store, await getRecord(store, ids.meeting), { locale, deviceZone: 'UTC', ...options });
  await store.write((draft) => recordInvitation(draft, ids.meeting, sent));
  return message;
};

const inFrench = async (describe, read) => {
  await loadLanguage('fr');
  return writeIn('fr', locale, (formats) => {
    const paper = describe(read, sheetOptions({}, locale.region), formats);
    return { page: writePage(paper), mail: writeMessage(paper) };
  });
};

test('a sheet in French has its name, subject and dates in French, on the region’s paper, and the planner stays English', async () => {
  const { page, mail } = await inFrench(describeDailySheet, await readDailySheet(store, { date: DAY, today: DAY }));
  expect(page).toMatchObject({ name: `Feuille du jour ${DAY}`, paper: 'Letter' });
  expect(page.html).toContain('<html lang="fr"');
  expect(mail.html).toContain('<div lang="fr"');
  expect(mail.subject).toBe('Feuille du mardi 18 mars 2031');
  expect(mail.text).toContain('Overlaps Rendez-vous');
  expect(i18n.locale).toBe('en');
});

test('a translation stays text, in the page and in its style', async () => {
  const { page } = await inFrench(describeDailySheet, await readDailySheet(store, { date: DAY, today: DAY }));
  expect(page.html).toContain('Renvoi &lt;à&gt; &amp; suite');
  expect(page.html).toContain("'Page ' counter(page) ' d\\27 un \\3c /style> de ' counter(pages)");
});

test('a statement in French writes money as the region does', async () => {
  const { caseId } = await store.write(fullCase);
  const { mail } = await inFrench(describeStatement, await readStatement(store, { caseId, today: DAY, localeTag: locale.tag }));
  expect(mail.text).toMatch(/18 mars 2031.*£3,406\.60/s);
});

test('the client is told in the language kept for them, or in the planner’s when this release does not speak it', async () => {
  await remember([ids.anne], 'fr');
  expect(await tell()).toMatchObject({
    subject: 'Audience : Dupont {date} $& Fils',
    text: 'Dupont {date} $& Fils\n\nL’audience aura lieu le mardi 18 mars 2031 à 09:30.',
  });
  await remember([ids.anne], 'la');
  expect(await tell()).toMatchObject({ language: 'en', subject: 'Hearing: Dupont {date} $& Fils' });
});

test('an invitation in French is not taken for a change of subject, and one who is removed hears so in French', async () => {
  await remember([ids.anne], 'fr');
  const { subject, text, attachments } = await invite();
  expect(subject).toBe('Invitation : Rendez-vous');
  expect(text).toContain('mardi 18 mars 2031');
  expect(attachments[0].text).toContain('SUMMARY:Rendez-vous');
  expect(newsOf(await getRecord(store, ids.meeting), await listAttendees(store, [ids.anne]))).toEqual([]);

  await edit(store, ids.meeting, { attendeeIds: [ids.tom] });
  expect((await invite({ toRemoved: true })).subject).toBe('Annulation : Rendez-vous');
});

test('attendees of two languages are invited in the planner’s, and a choice for both replaces nobody’s own', async () => {
  await edit(store, ids.meeting, { attendeeIds: [ids.anne, ids.tom] });
  await remember([ids.anne], 'de');
  expect((await invite()).subject).toBe('Invitation: Meeting');
  await remember([ids.anne, ids.tom], 'fr');
  expect((await invite({ language: 'fr' })).text).toContain('mardi');
  expect(await listAttendees(store, [ids.anne, ids.tom])).toMatchObject([{ language: 'de' }, { language: 'fr' }]);
});

test('a wording serves its own language, loses a line that has no value, and can be given up', async () => {
  const planners = await tell();
  await keepWording('en', 'Dear {recipient},\n\nRoom {room}.\n\nCome at {time} on {date}.');
  await keepWording('fr', 'Le {date}.');
  expect((await tell()).text).toBe('Dear Anne,\n\nCome at 09:30 on Tuesday, March 18, 2031.');
  await keepWording('en', PLANNERS_WORDING);
  expect(await tell()).toEqual(planners);
  expect((await tell({ language: 'fr' })).text).toBe('Le mardi 18 mars 2031.');
});

test('a wording that would lose the date, or call the client to a cancelled hearing, gives way to the planner’s', async () => {
  await keepWording('en', 'Hello.\nCome to room {room} on {date}.');
  expect(await tell()).toMatchObject({ isWordingUnfit: true, text: expect.stringContaining('The hearing is on Tuesday') });
  await keepWording('en', 'Come on {date}.');
  await store.write(async (draft) => cancelHearing(draft, await getRecord(draft, ids.hearing), {}));
  expect(await tell()).toMatchObject({ isWordingUnfit: true, text: expect.stringContaining('has been cancelled.') });
});

test.each([
  ['{news} {judge}', '“{judge}” is not a placeholder. These are: {recipient}, {case}, {news}, {date}, {time}, {court}, {room}, {signature}.'],
  ['{news} on {date', '“{date” is not a placeholder.'],
  ['{news} {constructor}', '“{constructor}” is not a placeholder.'],
  ['Dear {recipient}', 'Put in {news} or {date}, or the client is told nothing.'],
])('the wording %j is refused', (wording, message) => {
  expect(wordingSchema.safeParse({ wording }).error.issues[0].message).toContain(message);
});

test('a contact’s language and the wording reach another device', async () => {
  const server = await startTestServer();
  try {
    const account = await createTestAccount(server.url);
    const [a, b] = [await openDevice(await account.signIn()), await openDevice(await account.signIn())];
    const { anne, hearing } = await a.store.write(smallCase);
    await remember([anne], 'fr', a.store);
    await keepWording('fr', 'Chère {recipient}, à {date}.', a.store);
    await syncAll(a, b);
    expect((await tell({ on: b.store, hearing })).text).toBe('Chère Anne, à mardi 18 mars 2031.');
  } finally {
    await server.close();
  }
});
