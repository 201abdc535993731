import { createTestAccount, openDevice, syncAll } from '../../../../test/cloud';
import { startTestServer } from '../../../../test/server';
import { METHODS } from '../../../rules/counting/methods/index.js';
import { questionsOf } from '../../../rules/deadlines/courts';
import { findPeriods, setsOf } from '../../../rules/deadlines/namedPeriods';
import { applyFormSchema, applyingAsTyped } from '../../../rules/deadlines/sets';
import { describeTie } from '../../../rules/deadlines/ties';
import { wordWorking } from '../../../rules/deadlines/working';
import { describeLine } from '../../../rules/history/words';
import { createFormats } from '../../../rules/words/formats';
import { settleListed } from '../attention';
import { postponeHearing } from '../hearings/hearings';
import { readHistory } from '../history';
import { listChildren } from '../records';
import { keepValue } from '../reviewAnswers';
import { listCasesWithOwnRules, saveClosedDay } from './closedDays';
import { saveDeadline } from './deadlines';
import { applySet, readLinesOfCase } from './sets';
import { answerQuestion, keepDate, listOutOfStep, moveInStep, readTie, snoozeDeadline, valuesOfCount } from './ties';

const today = '2027-03-01';
const formats = createFormats({ tag: 'en-GB', hour12: false });

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const after = (start, amount, unit, more) => ({ from: 'date', start, amount, unit, direction: 'forward', ...more });

const practice = async (countingMethod, countingRegion) => {
  const a = await openDevice(await (await createTestAccount(server.url)).signIn());
  const run = (service, ...args) => a.store.write((draft) => service(draft, ...args));
  const caseId = await a.add('case', { title: 'Smith v. Roe', countingMethod, countingRegion });
  return {
    a,
    run,
    caseId,
    save: (date, count, more) => run(saveDeadline, { caseId }, { description: 'File', date, count, ...more }),
    faults: async () => (await listOutOfStep(a.store)).map(({ proposedDate, reason, working }) => [proposedDate ?? reason, ...questionsOf(working)]),
    dates: async () => (await listChildren(a.store, { parentId: caseId, entity: 'deadline' })).map(({ date }) => date),
    apply: (set, change) => {
      const typed = applyingAsTyped(set, { hearings: [] }, today);
      return run(applySet, { set, caseId, ...applyFormSchema.parse({ ...typed, ...change(typed) }) });
    },
  };
};

test.each([
  ['germany', 'appeal', 'Berufung'],
  ['germany', 'berufung', 'Berufung'],
  ['germany', '517', 'Berufung'],
  ['germany', 'Berufungsfrist notieren', 'Berufung'],
  ['us-federal', 'appeal', 'Notice of appeal'],
  ['spain', 'apelacion', 'Apelación'],
  ['italy', '171-ter', 'Memoria integrativa 1'],
  ['france', 'ring the client', undefined],
])('under %s, "%s" first offers %s', (method, typed, name) => {
  expect(findPeriods(METHODS[method], typed)[0]?.name).toBe(name);
});

test('a set’s appeal and grounds start at the latest five months after pronouncement', async () => {
  const { apply, dates, faults } = await practice('germany');
  await apply(setsOf(METHODS.germany)[0], () => ({ start: '2027-02-26', capStart: '2026-09-10' }));
  expect([await dates(), await faults()]).toEqual([['2027-03-10', '2027-04-12'], []]);
});

test('the grounds are added with an appeal, from the judgment and not from the appeal’s moved end', async () => {
  const { save, dates, faults } = await practice('germany');
  await save('2027-09-06', after('2027-08-05', 1, 'months', { period: 'de-berufung' }), { companions: ['de-berufungsbegruendung'] });
  expect([await dates(), await faults()]).toEqual([['2027-09-06', '2027-10-05'], []]);
});

test('under other rules, a named period is not swapped for one of theirs', async () => {
  const { a, caseId, save, faults } = await practice('us-federal');
  await save('2027-07-01', after('2027-06-01', 30, 'days', { period: 'us-appeal' }));
  await a.edit(caseId, { countingMethod: 'california' });
  expect(await faults()).toEqual([['uncountable']]);
});

test('a saved count of unknown kind is asked about once, and only if its date hangs on the kind', async () => {
  const { a, run, caseId, faults } = await practice('france');
  const add = (start, date) =>
    a.add(
      'deadline',
      { description: 'Sue', date, count: after(start, 5, 'years'), working: { method: 'france', start, date, steps: [] } },
      { parentId: caseId }
    );
  const ids = [await add('2022-06-05', '2027-06-07'), await add('2022-06-12', '2027-06-14')];
  await add('2022-06-19', '2027-06-21');
  await add('2022-06-23', '2027-06-23');
  expect(await faults()).toEqual(['05', '12', '19'].map((day) => [`2027-06-${day}`, 'kind']));
  await run(keepDate, (await listOutOfStep(a.store))[2]);
  await run(answerQuestion, await a.get(ids[0]), { kind: 'civil' });
  await run(answerQuestion, await a.get(ids[1]), { kind: 'limitation' });
  expect(await faults()).toEqual([['2027-06-12']]);
});

test('a French period that follows another runs from its unmoved end', async () => {
  const { a, save } = await practice('france');
  const fromId = await save('2018-10-15', after('2018-07-13', 3, 'months', { period: 'fr-908' }));
  const id = await save('2018-11-13', { from: 'deadline', fromId, amount: 1, unit: 'months', direction: 'forward', kind: 'civil' });
  expect((await a.get(id)).working.date).toBe('2018-11-13');
});

test('the working names the region whose holiday moved the date, and says when a text was not seen', async () => {
  const { a, save } = await practice('germany', 'DE-BE');
  const id = await save('2027-03-09', after('2027-03-01', 1, 'weeks', { period: 'de-einspruch', variant: 'labour' }));
  const cautions = wordWorking((await a.get(id)).working, formats).map(({ caution }) => caution);
  expect(cautions).toEqual([undefined, expect.stringContaining('in Berlin'), expect.stringContaining('has not been seen')]);
});

test('a closed office raises the question that an English count never had to ask', async () => {
  const { a, run, save, faults } = await practice('england-wales');
  const id = await save('2027-06-15', after('2027-06-01', 14, 'days', { kind: 'civil' }));
  await run(saveClosedDay, undefined, { date: '2027-06-15', kind: 'closed', countingMethod: 'england-wales' });
  expect(await faults()).toEqual([['unasked', 'answer']]);
  await run(answerQuestion, await a.get(id), { answer: 'england-wales-court-office' });
  expect(await faults()).toEqual([['2027-06-16']]);
});

test('each line of a set has its own answer about the court office', async () => {
  const { apply, dates } = await practice('england-wales');
  const set = {
    lines: ['File', 'Serve'].map((description, key) => ({ key, description, amount: 14, unit: 'days', direction: 'forward', kind: 'civil' })),
  };
  const answering = (...answers) =>
    apply(set, ({ lines }) => ({ start: '2027-06-05', lines: lines.map((line, index) => ({ ...line, answer: answers[index] })) }));
  await expect(answering('england-wales-court-office')).rejects.toMatchObject({ field: 'lines.1.answer' });
  await answering('england-wales-court-office', 'england-wales');
  expect(await dates()).toEqual(['2027-06-19', '2027-06-21']);
});

test('a set of the rules asks once about the whole matter', async () => {
  const { apply, dates } = await practice('italy');
  const [briefs] = setsOf(METHODS.italy);
  await expect(apply(briefs, () => ({ start: '2025-10-01' }))).rejects.toMatchObject({ field: 'answer' });
  await apply(briefs, () => ({ start: '2025-10-01', answer: 'italy' }));
  expect(await dates()).toEqual(['2025-07-22', '2025-09-11', '2025-09-19']);
});

test('a set made from a case keeps each trigger', async () => {
  const { a, caseId, save, apply, dates } = await practice('us-federal');
  const fromId = await a.add('hearing', { date: '2027-06-24', purpose: 'Trial' }, { parentId: caseId });
  await save('2027-03-22', after('2027-03-01', 21, 'days', { period: 'us-answer' }));
  for (const amount of [14, 7]) await save(`2027-06-${24 - amount}`, { from: 'hearing', fromId, amount, unit: 'days', direction: 'backward' });
  const set = await readLinesOfCase(a.store, { caseId, today });
  expect(set).toMatchObject({ trigger: 'Trial', lines: [{ period: 'us-answer', trigger: 'Served on' }, { amount: 14 }, { amount: 7 }] });
  await apply(set, () => ({ start: '2028-06-22', triggers: ['2028-01-04'] }));
  expect((await dates()).slice(3)).toEqual(['2028-01-25', '2028-06-08', '2028-06-15']);
});

test('a date kept against its count is not described by it, and the working on show is that of today’s rules', async () => {
  const { a, caseId, save } = await practice('germany');
  const id = await save('2027-06-14', after('2027-06-01', 14, 'days', { kind: 'civil' }));
  expect(describeTie(await a.get(id), formats)).toBe('Your own date. The count gave 15 Jun 2027');
  await a.edit(caseId, { countingMethod: 'france' });
  expect((await readTie(a.store, id)).working.method).toBe('france');
});

test('a case with rules of its own is named as left out of a closed day, unless that holds for every court', async () => {
  const { a, run, save, faults } = await practice('california');
  await a.add('case', { title: 'Re Duval' });
  await save('2027-06-15', after('2027-06-01', 14, 'days', { kind: 'civil' }));
  const id = await run(saveClosedDay, undefined, { date: '2027-06-15', kind: 'closed' });
  expect([await listCasesWithOwnRules(a.store), await faults()]).toEqual([['Smith v. Roe'], []]);
  await a.edit(id, { everyCourt: true });
  expect(await faults()).toEqual([['2027-06-16']]);
});

test('a set of one’s own does not take the day of its event to be today', () => {
  const lines = [{ key: 0, amount: 30, unit: 'days', direction: 'forward' }];
  expect(applyingAsTyped({ trigger: 'Judgment entered on', lines }, { hearings: [] }, today).start).toBe('');
});

test.each([
  ['ca-outer-appeal', undefined, '2027-02-01'],
  ['ca-outer-appeal', 'limited', '2026-11-02'],
  ['ca-outer-new-trial', undefined, '2027-02-01'],
])('%s with no notice of entry (%s) runs from the judgment', async (period, variant, due) => {
  const { a, save } = await practice('california');
  const id = await save(due, after('2026-08-03', 1, 'days', { period, variant }));
  expect((await a.get(id)).working.date).toBe(due);
});

test('a period that stays with the first date follows its hearing only to an earlier day, and cannot be put off beyond that', async () => {
  const { a, run, caseId, save, faults } = await practice('italy');
  const hearingId = await a.add('hearing', { date: '2027-06-21' }, { parentId: caseId });
  const id = await save('2027-04-12', after('2027-06-21', 70, 'days', { direction: 'backward', period: 'it-comparsa' }));
  await a.edit(hearingId, { date: '2027-05-21' });
  expect(await faults()).toEqual([['2027-03-12']]);
  const other = after('2027-06-21', 20, 'days', { direction: 'backward', period: 'it-incidentale' });
  expect((await valuesOfCount(a.store, { shown: await a.get(id) }, { count: other })).working.start).toBe('2027-05-21');
  await expect(run(snoozeDeadline, await a.get(id), '2027-03-12')).rejects.toThrow('is due by then');
  await run(moveInStep, (await listOutOfStep(a.store))[0]);
  await run(postponeHearing, await a.get(hearingId), { date: '2027-07-05' });
  expect(await faults()).toEqual([]);
});

test('a count that wins a conflict does not pass the loser’s date off as the user’s own', async () => {
  const { a, save, faults } = await practice('germany');
  const served = (start, more) => after(start, 1, 'months', { period: 'de-berufung', ...more });
  const [id, b] = [await save('2027-01-22', served('2026-12-22')), await openDevice(a.session)];
  const edit = async (device, values) => device.get(id).then((shown) => device.store.write((draft) => saveDeadline(draft, { shown }, values)));
  await syncAll(a, b);
  await edit(a, { date: '2027-02-05', count: served('2027-01-05') });
  await edit(b, { date: '2027-01-22', count: served('2026-12-22', { capStart: '2026-12-01' }) });
  await syncAll(a, b);
  const shown = await a.get(id);
  await keepValue(a.store, shown, 'counting', shown.conflicts.counting.find(({ value: [count] }) => count.capStart).value);
  expect(await faults()).toEqual([['2027-01-22']]);
});

test('a corrected answer about the whole matter reaches its other deadlines', async () => {
  const { a, run, save, faults } = await practice('italy');
  const [usual, exempt] = Object.keys(METHODS.italy.question.answers);
  const month = (start, answer) => after(start, 30, 'days', { kind: 'civil', answer });
  const [id, otherId] = [await save('2027-09-20', month('2027-07-20', usual)), await save('2027-09-21', month('2027-07-22', usual))];
  await run(saveDeadline, { shown: await a.get(id) }, { date: '2027-08-19', count: month('2027-07-20', exempt), alsoCorrected: [otherId] });
  expect(await faults()).toEqual([['2027-08-23']]);
});

test('History names the day that a count ran from, wherever its hearing stood before or since', async () => {
  const { a, run, caseId, save } = await practice();
  const postpone = async (id, date) => run(postponeHearing, await a.get(id), { date });
  const fromId = await postpone(await a.add('hearing', { date: '2027-09-01' }, { parentId: caseId }), '2027-10-20');
  const id = await save('2027-10-13', { from: 'hearing', fromId, amount: 7, unit: 'days', direction: 'backward' });
  await postpone(fromId, '2027-11-17');
  const { lines, related } = await readHistory(a.store, id);
  expect(describeLine(lines[0], { formats, related }).changes.at(-1).value).toBe('7 days before the hearing of 20 Oct 2027');
});

test('counts of unknown kind can be answered together', async () => {
  const { a, run, caseId, faults } = await practice('germany');
  const add = () => a.add('deadline', { description: 'File', date: '2027-09-06', count: after('2027-08-05', 1, 'months') }, { parentId: caseId });
  const ids = [await add(), await add()];
  expect(await faults()).toHaveLength(2);
  await run(settleListed, { list: 'outOfStep', today, ids, as: 'civil' });
  expect(await faults()).toEqual([]);
});
