import { listOf, openImporter, TODAY } from '../../../test/importing';
import { shownIn } from '../../../test/planner';
import { calendarOf, outsideFile, testWithOutsideFiles } from '../../../test/transfer';
import { momentKey } from '../../rules/calendar/dates';
import { matchColumns } from '../../rules/import/columns';
import { countAttention } from '../planner/attention';
import { listDeleted } from '../planner/trash';
import { previewImport } from './caseImport';

const acceptAll = ({ proposals }) => ({
  answers: Object.fromEntries(proposals.filter(({ offer }) => offer).map(({ index, offer }) => [index, offer])),
});

test.each([
  ['Case,File no.', 'title,number'],
  ['File no.,Case,Case no.,Ref', 'reference,title,number,'],
  ['Case,File no.,Case no.,Our ref', 'title,,number,reference'],
  ['Client,Mobile,E-mail address,Opposing counsel,Tel. no.,Court,Phone', 'client,clientPhone,clientEmail,counsel,counselPhone,court,'],
  ['Client,Property address,Client’s address,Opposing counsel email', 'client,,clientAddress,counselEmail'],
  ['Trial date,Prev. date,Next hearing,Last hearing on,Pretrial conference', 'furtherDate,previousDate,date,previousDate,furtherDate'],
  ['Last date,Next date,Trial date,Trial time,Status conference,Discovery cut-off', 'previousDate,date,furtherDate,furtherTime,furtherDate,deadline'],
  ['Last date,Trial date,Trial time,Hearing status', ',date,time,hearingStatus'],
  ['Client,Address,City,Postcode,Court,City', 'client,clientAddress,clientAddress,clientAddress,court,'],
])('the columns %s are read as %s', (headings, fields) => expect(matchColumns(headings.split(','), () => true).join()).toBe(fields));

describe('contacts', () => {
  const HEADINGS = 'Case,Client,Client phone,Client e-mail,Opposing counsel';

  test('are one for each person across cases, and two clients who only share a name are two', async () => {
    const { run, all } = await openImporter();
    await run(
      listOf(HEADINGS, 'A,Jo Ash,,,Elm & Oak', 'B,Jo Ash,555-0101,,Elm and Oak', 'C,Sam Fir,555-0102,,', 'D,Sam Fir,555-0103,ask him,', 'E,Al Yew,,,')
    );
    const [cases, contacts] = [await all('case'), await all('contact')];
    const titlesOf = ({ caseIds }) => cases.filter(({ id }) => caseIds.includes(id)).map(({ title }) => title);
    expect(contacts.map((each) => [each.name, each.role, ...titlesOf(each)].join())).toEqual([
      'Jo Ash,Client,A,B',
      'Sam Fir,Client,C',
      'Sam Fir,Client,D',
      'Elm & Oak,Opposing counsel,A,B',
    ]);
    expect(cases.map(({ clientContactId }) => clientContactId)).toEqual([0, 0, 1, 2, 9].map((at) => contacts[at]?.id));
    expect(await all('note')).toMatchObject([{ text: 'Client e-mail: ask him' }]);
  });

  test('that the planner has are linked and filled in, but a namesake in another role is left alone', async () => {
    const { run, all, add } = await openImporter();
    const known = await add('contact', { name: 'Jo Ash', phone: '555 0101' });
    await add('contact', { name: 'Sam Fir', role: 'Expert' });
    await run(listOf(HEADINGS, 'A,Jo Ash,555-0101,jo@example.org,', 'B,Sam Fir,555-0102,,'));
    const [first] = await all('case');
    expect(first.clientContactId).toBe(known);
    expect(await all('contact')).toMatchObject([
      { phone: '555 0101', email: 'jo@example.org', caseIds: [first.id] },
      { caseIds: [] },
      { role: 'Client' },
    ]);
  });

  test('are known with the surname first and by one of two numbers, and none is made for nobody', async () => {
    const { run, all } = await openImporter();
    await run(listOf(HEADINGS, 'A,"Ash, Jo",555-0101/555-0102,,Pro se', 'B,Jo Ash,555 0102,,TBC'));
    expect(await all('contact')).toMatchObject([{ name: 'Ash, Jo', caseIds: { length: 2 } }]);
    expect(await all('note')).toMatchObject([{ text: 'Opposing counsel: Pro se' }, { text: 'Opposing counsel: TBC' }]);
  });

  test('do not become, unasked, the contact of a client who has another name', async () => {
    const { run, add } = await openImporter();
    await add('case', { title: 'A', number: '1', reference: 'F1', client: 'Jo Ash' });
    const naming = (client) => listOf('Case,Case no.,Our ref,Client,Client e-mail', `A,1,F1,${client},someone@example.org`);
    expect([await run(naming('Sam Fir')), await run(naming('Jo Ash'))]).toEqual([{}, { contact: 1 }]);
  });

  test('with more cases than one can hold do not stop the import', async () => {
    const { plan } = await openImporter();
    const { records } = await plan(listOf(HEADINGS, ...Array.from({ length: 1001 }, (_, at) => `Case ${at},,,,Public Prosecutor`)));
    expect(records.filter(({ entity }) => entity === 'contact').map(({ links }) => links.caseIds.length)).toEqual([1000, 1]);
  });
});

test.each([
  ['Settled in principle,,', 'active'],
  ['Dismissed with leave to amend,,', 'active'],
  ['Settled,2031-03-18,', 'active'],
  ['Settled,2031-02-18,2033-01-01', 'archived'],
  ['Closed,2031-03-18,', 'archived'],
])('a case that is %s arrives %s', async (cells, status) => {
  const { records } = await (await openImporter()).plan(listOf('Case,Status,Next hearing,Limitation date', `Ash,${cells}`));
  expect(records).toMatchObject([{ values: { status } }]);
});

test('a trial gets its own time, a vacated hearing is cancelled, and dates ahead that only go into the note are pointed out', async () => {
  const { plan, run, all } = await openImporter();
  const file = listOf(
    'Case,Next hearing,Hearing status,Trial date,Trial time,Opened,Mediation',
    'Ash,2031-03-18,Vacated,2031-09-08,10:00,2030-01-01,2031-05-01',
    'Elm,2031-03-19,Provisional,,11:00,,'
  );
  expect((await plan(file)).remarks.filter(({ row }) => row === 1)).toMatchObject([{ message: expect.stringMatching(/^“Mediation” holds dates/) }]);
  await run(file);
  expect((await all('hearing')).map((each) => `${momentKey(each)} ${each.state}`)).toEqual([
    '2031-03-18 cancelled',
    '2031-09-08 10:00 scheduled',
    '2031-03-19 scheduled',
  ]);
  expect((await all('note'))[1].text).toBe('Hearing’s status: Provisional\nTrial time: 11:00');
});

test('a row with one cell is asked about, and a heading goes into the notes under it', async () => {
  const { store, run, all } = await openImporter();
  const file = listOf('Case,Court', 'Probate matters', 'Re Ash,', 'Elm,', 'Oak v. Fir,Leeds');
  expect((await previewImport(store, file)).lone).toEqual([
    { row: 2, text: 'Probate matters', isHeading: true },
    { row: 4, text: 'Elm', isHeading: false },
  ]);
  expect(await run(file, { isHeading: { 4: true } })).toEqual({ case: 2, note: 2 });
  expect(await all('note')).toMatchObject([{ text: 'Section: Probate matters' }, { text: 'Section: Elm' }]);
});

test.each([
  [['Ash v. Elm,Jo Ash,,', 'Ash vs Elm,Jo Ash,,'], 2, 1],
  [['R v Ash,Jo Ash,,Theft', 'R v Ash,Jo Ash,,Fraud'], 2, 1],
  [['R v Ash,Jo Ash,C/1,Theft', 'R v Ash,Jo Ash,C/2,Theft'], 2, 0],
  [['R v Ash,Jo Ash,C/1,Theft', 'R vs Ash,Jo Ash,C/1,Fraud'], 1, 0],
  [['R v Ash,Jo Ash,ASH/A,Theft', 'R v Ash,Jo Ash,ASH/B,Theft'], 2, 1],
])('%j are %d cases, with %d questions', async (rows, cases, questions) => {
  const plan = await (await openImporter()).plan(listOf('Case,Client,Our ref,Charge', ...rows));
  expect([plan.counts.case, plan.questions.length]).toEqual([cases, questions]);
});

test.each([
  ['Hearing on motion to extend the deadline - Ash v. Elm Foods', { kind: 'hearing' }],
  ['Ash v. Elm Foods: leave to file hearing', { kind: 'hearing' }],
  ['Ash v. Elm Foods: due process hearing', { kind: 'hearing' }],
  ['File motion for trial, Ash v. Elm Foods', { kind: 'deadline' }],
  ['Ash v. Elm Foods: motion on costs due', { kind: 'deadline' }],
  ['Call about the deadline in Ash v. Elm Foods', { kind: 'meeting' }],
  ['Ash v. Elm Foods trial preparation hearing', { kind: 'hearing' }],
  ['Ash v. Elm Foods: bundle due before hearing', { kind: 'deadline' }],
  ['Ash v. Elm Foods statute of limitations', { kind: 'deadline' }],
  ['F-201 discovery cut-off', { kind: 'deadline' }],
  ['Deposition of Dr Yew - Ash', { offer: { kind: 'meeting' } }],
  ['Ash - reply DUE', { kind: 'personalEntry', offer: { kind: 'deadline' } }],
  ['Elm Foods mediation', { kind: 'personalEntry', offer: { kind: 'meeting' } }],
  ['Fir hearing', { kind: 'personalEntry', offer: { kind: 'hearing' } }],
  ['Dr Fir', { kind: 'personalEntry', legalCase: undefined, looksLike: undefined }],
  ['Appeal brief due', { kind: 'personalEntry', looksLike: 'deadline' }],
])('“%s” is proposed as %j', async (summary, proposal) => {
  const { run, plan } = await openImporter();
  await run(listOf('Case,Client,Our ref', 'Ash v. Elm Foods,Jo Ash,F-201', 'Fir,Sam Fir,'));
  expect((await plan(calendarOf([`SUMMARY:${summary}`, 'DTSTART:20310401T100000']))).proposals).toMatchObject([proposal]);
});

test('one date of a case’s series that is marked private stays private', async () => {
  const { run, all } = await openImporter();
  await run(listOf('Case', 'Ash v. Elm'));
  const file = calendarOf(
    ['UID:1', 'SUMMARY:Call: Ash v. Elm', 'DTSTART:20310401T100000', 'RRULE:FREQ=WEEKLY;COUNT=3'],
    ['UID:1', 'RECURRENCE-ID:20310408T100000', 'CLASS:PRIVATE']
  );
  expect(await run(file)).toEqual({ meeting: 2, personalEntry: 1 });
  const [entry] = await all('personalEntry');
  expect([entry.date, entry.shared, entry.seriesId]).toEqual(['2031-04-08', false, undefined]);
});

test.each([
  [['RRULE:'], [], ['01']],
  [['RRULE:FREQ=WEEKLY;COUNT=2', 'EXDATE:', 'RDATE;VALUE=DATE:'], [], ['01', '08']],
  [['RRULE:FREQ=WEEKLY;UNTIL=20310409;COUNT=-1;'], [], ['01', '08']],
  [['RRULE:FREQ=WEEKLY;COUNT=0;INTERVAL=0;BYDAY=;UNTIL=20310409'], [], ['01', '08']],
  [['RRULE:FREQ=WEEKLY;COUNT=3;BYDAY=TU, TH'], [], ['01', '03', '08']],
  [['RRULE:FREQ=WEEKLY;COUNT=2', 'EXDATE:20310408T100000', 'SEQUENCE:2'], ['SEQUENCE:1'], ['01']],
  [['RRULE:FREQ=WEEKLY;COUNT=2', 'EXDATE:20310408T100000'], ['SEQUENCE:1'], ['01', '09']],
])('%j, with the override %j, falls on %j', async (rule, override, days) => {
  const moved = override.map((line) => ['UID:1', 'RECURRENCE-ID:20310408T100000', 'DTSTART:20310409T100000', line]);
  const { records } = await (await openImporter()).plan(calendarOf(['UID:1', 'DTSTART:20310401T100000', ...rule], ...moved));
  expect(records.map(({ values }) => values.date)).toEqual(days.map((day) => `2031-04-${day}`));
});

/** Imports the files in turn, each twice, lets `check` see the planner, and takes them back. */
const testFiles = (names, check) =>
  testWithOutsideFiles(`${names.join(', then ')}: right, not doubled, and taken back`, async () => {
    const planner = await openImporter();
    const states = [];
    for (const file of names.map((name) => outsideFile(`imports/${name}`))) {
      states.unshift(await shownIn(planner.store));
      const plan = await planner.plan(file);
      expect(plan.problems).toEqual([]);
      await (plan.proposals?.some(({ offer }) => offer) ? planner.run(file, acceptAll(plan)) : planner.runTicked(file));
      expect(await planner.plan(file)).toMatchObject({ records: [], changes: [], edits: [] });
    }
    await check(planner);
    for (const before of states) {
      expect((await planner.undo()).kept).toEqual([]);
      expect(await shownIn(planner.store)).toEqual(before);
    }
    expect(await listDeleted(planner.store, 50)).toEqual([]);
  });

testFiles(['two-matters.csv'], async ({ all }) => {
  const cases = await all('case');
  expect(cases).toMatchObject([{ reference: 'C/101' }, { reference: 'C/117' }]);
  expect(await all('hearing')).toMatchObject(cases.map(({ id }) => ({ caseId: id })));
  expect(await all('note')).toMatchObject([{ text: 'Charge: Theft' }, { text: 'Charge: Careless driving' }]);
});

testFiles(['stages-and-sections.csv'], async ({ all }) =>
  expect(await all('case')).toMatchObject([{ status: 'active', stage: 'Completed discovery' }, { status: 'archived' }, { status: 'active' }])
);

testFiles(['practice.csv', 'diary.ics'], async ({ store, all }) => {
  const [cases, contacts] = [await all('case'), await all('contact')];
  expect(cases[0]).toMatchObject({
    reference: 'F-201',
    number: '30-1144',
    ourSide: 'Plaintiff',
    stage: 'Discovery',
    clientContactId: contacts[0].id,
  });
  expect(contacts.map(({ caseIds }) => caseIds.length)).toEqual([1, 1, 1, 2]);
  expect((await all('hearing')).map((each) => [momentKey(each), each.state, each.room, each.purpose].join()).sort()).toEqual([
    '2031-01-14,held,,',
    '2031-02-04,held,,',
    '2031-03-18 09:30,scheduled,Room 12,',
    '2031-03-20 14:00,scheduled,Room 3,',
    '2031-04-08 10:00,scheduled,,Hearing on motion for leave to file',
    '2031-08-12 09:00,scheduled,,Okafor vs Brightside Foods pretrial hearing',
    '2031-09-08,scheduled,,Trial',
  ]);
  expect(await countAttention(store, TODAY)).toMatchObject({ unreported: 0 });
  expect(await all('note')).toMatchObject([{ text: 'Bring the exhibits', parentType: 'hearing' }]);
  expect(await all('deadline')).toMatchObject([{ date: '2031-04-02', caseId: cases[1].id }]);
  expect(await all('meeting')).toEqual([]);
  expect(await all('personalEntry')).toMatchObject([{ shared: false }, { shared: false }, { date: '2031-05-05', lastDate: '2031-05-07' }]);
});

testFiles(['split-before.ics', 'split-after.ics'], async ({ all }) =>
  expect((await all('personalEntry')).map(({ time }) => time)).toEqual(['12:00', '12:00', '12:00', '13:00', '13:00', '13:00'])
);
