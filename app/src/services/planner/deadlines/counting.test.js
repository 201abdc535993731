import fc from 'fast-check';
import { createTestAccount, openDevice, syncAll } from '../../../../test/cloud';
import { plainTie } from '../../../../test/planner';
import { startTestServer } from '../../../../test/server';
import { addDays } from '../../../rules/calendar/dates';
import { deadlineFormSchema, startingValues } from '../../../rules/deadlines/form';
import { setFormSchema, lineAsTyped } from '../../../rules/deadlines/sets';
import { explainTie } from '../../../rules/deadlines/ties';
import { wordWorking } from '../../../rules/deadlines/working';
import { PREFERENCES_ID } from '../../../rules/entities/preferences';
import { createFormats } from '../../../rules/words/formats';
import { describeHolidayGap, findRegions, readClosedDays, readYear, saveClosedDay } from './closedDays';
import { saveDeadline, setDone, setDueDate } from './deadlines';
import { applySet, readLinesOfCase, removeApplied } from './sets';
import { forgetSlots } from '../../store/slots';
import { postponeHearing, setNewDate } from '../hearings/hearings';
import { savePreferences } from '../preferences';
import { listChildren, listWithCases } from '../records';
import { findOutOfStep } from '../../counts/anchors';
import { countOutOfStep, keepDate, listOutOfStep, listStarts, moveInStep, readTie, snoozeDeadline } from './ties';

const today = '2027-03-01';
const formats = createFormats({ tag: 'en-GB', hour12: false });

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const practice = async (countingMethod, countingRegion) => {
  const account = await createTestAccount(server.url);
  const a = await openDevice(await account.signIn());
  const run = (service, ...args) => a.store.write((draft) => service(draft, ...args));
  const choose = async (values) => run(savePreferences, await a.get(PREFERENCES_ID), values);
  if (countingMethod) await choose({ countingMethod, countingRegion });
  const caseId = await a.add('case', { title: 'Smith v. Roe' });
  const hearingId = await a.add('hearing', { date: '2027-06-24' }, { parentId: caseId });
  /** Saves the form of the deadline `id`, or of a new one, with these fields changed. */
  const saveForm = async (changes, id) => {
    const shown = id && (await a.get(id));
    const starts = await listStarts(a.store, { caseId, anchorId: shown?.count?.fromId, today });
    const typed = {
      ...startingValues({ shown, ...starts }, { today }),
      ...(!id && { description: 'File', isCounted: true, kind: 'civil' }),
      ...changes,
    };
    return run(saveDeadline, { shown, caseId }, deadlineFormSchema.parse(typed));
  };
  const proposals = async () =>
    (await listOutOfStep(a.store)).map(({ deadline, proposedDate, reason }) => `${deadline.date} ${proposedDate ?? reason}`);
  const settle = async (how) => run(how, (await listOutOfStep(a.store))[0]);
  return { account, a, run, choose, caseId, hearingId, saveForm, proposals, settle };
};

const ANSWER = { start: '2027-06-03', amount: '21', service: 'mail', date: '2027-06-28' };
const BUNDLE = { from: 'hearing', amount: '14', direction: 'backward', date: '2027-06-10' };

test('the working is kept with the deadline, and reads line by line', async () => {
  const { a, saveForm } = await practice('us-federal');
  const { working } = await a.get(await saveForm(ANSWER));
  expect(wordWorking(working, formats).map(({ text }) => text)).toEqual([
    '21 days from Thu, 3 Jun 2027 is Thu, 24 Jun 2027.',
    'Mail adds 3 days: Sun, 27 Jun 2027 (Rule 6(d)).',
    'That is a Sunday, so Mon, 28 Jun 2027 (Rule 6(a)).',
  ]);
});

test('a closed day, the rules or the hearing put a count out of step, and nothing moves unasked', async () => {
  const { a, run, choose, hearingId, saveForm, proposals, settle } = await practice('us-federal');
  const id = await saveForm(ANSWER);
  await saveForm(BUNDLE);
  const closedId = await run(saveClosedDay, undefined, { date: '2027-06-28', lastDate: '2027-06-29', kind: 'closed' });
  expect(await proposals()).toEqual(['2027-06-28 2027-06-30']);
  await a.remove(closedId);
  expect(await proposals()).toEqual([]);
  await choose({ countingMethod: 'germany' });
  expect(await proposals()).toEqual(['2027-06-10 2027-06-09', '2027-06-28 2027-06-24']);
  await choose({ countingMethod: 'us-federal' });
  await run(postponeHearing, await a.get(hearingId), { date: '2027-07-19' });
  await saveForm({ description: 'Answer' }, id);
  expect(await proposals()).toEqual(['2027-06-10 2027-07-02']);
  await settle(moveInStep);
  expect([await proposals(), (await a.get(id)).date]).toEqual([[], '2027-06-28']);
});

test('an overruled date stands until the count changes, and keeping it goes on watching', async () => {
  const { a, hearingId, saveForm, proposals, settle } = await practice();
  await saveForm({ ...BUNDLE, date: '2027-06-08' });
  expect(await proposals()).toEqual([]);
  await a.edit(hearingId, { date: '2027-06-25' });
  expect(await proposals()).toEqual(['2027-06-08 2027-06-11']);
  await settle(keepDate);
  expect(await proposals()).toEqual([]);
  await a.remove(hearingId);
  expect(await proposals()).toEqual(['2027-06-08 deleted']);
});

test('a snooze covers only the fault that was seen', async () => {
  const { a, run, hearingId, saveForm } = await practice();
  const id = await saveForm(BUNDLE);
  await a.edit(hearingId, { date: '2027-06-25' });
  await run(snoozeDeadline, await a.get(id), '2027-03-08');
  const counts = () => Promise.all([countOutOfStep(a.store, { today }), countOutOfStep(a.store, { today, snoozed: true })]);
  expect(await counts()).toEqual([0, 1]);
  await a.edit(hearingId, { date: '2027-06-29' });
  expect(await counts()).toEqual([1, 0]);
});

test('a deadline counts from another, follows it by asking, and is refused a circle', async () => {
  const { a, hearingId, saveForm, proposals, settle } = await practice();
  const first = await saveForm(BUNDLE);
  const second = await saveForm({ from: 'deadline', deadlineId: first, amount: '7', date: '2027-06-17' });
  await expect(saveForm({ from: 'deadline', deadlineId: second }, first)).rejects.toMatchObject({
    field: 'deadlineId',
    message: expect.stringContaining('circle'),
  });
  await a.edit(hearingId, { date: '2027-06-25' });
  await settle(moveInStep);
  expect(await proposals()).toEqual(['2027-06-17 2027-06-18']);
  expect(await listOutOfStep(a.store, { hearingId })).toHaveLength(1);
});

test('what only the user knows is asked when the date hangs on it, and until then the earlier date is proposed', async () => {
  const { a, hearingId, saveForm } = await practice('italy');
  const july = { start: '2027-07-15', amount: '30', date: '2027-09-14' };
  await expect(saveForm(july)).rejects.toMatchObject({ field: 'answer' });
  expect((await a.get(await saveForm({ ...july, answer: 'italy' }))).working.date).toBe('2027-09-14');
  await saveForm(BUNDLE);
  await a.edit(hearingId, { date: '2027-09-09' });
  const [{ proposedDate, working }] = await listOutOfStep(a.store);
  expect([proposedDate, working.steps.pop().step]).toEqual(['2027-07-26', 'unasked']);
});

test('a case with rules of its own has its own holidays and closed days', async () => {
  const { a, run, choose, caseId } = await practice('germany', 'DE-BY');
  await choose({ weekend: [0] });
  await run(saveClosedDay, undefined, { date: '2027-05-28', name: 'Works outing', kind: 'closed' });
  await run(saveClosedDay, undefined, { date: '2027-05-26', kind: 'closed', countingMethod: 'california' });
  await a.edit(caseId, { countingMethod: 'california' });
  const range = { from: '2027-05-26', to: '2027-05-31' };
  const names = async (options) =>
    Object.entries(await readClosedDays(a.store, { ...range, ...options })).map(([date, { name }]) => `${date.slice(8)} ${name ?? ''}`.trim());
  expect(await names()).toEqual(['27 Corpus Christi', '28 Works outing', '30']);
  expect(await names({ caseId })).toEqual(['26', '29', '30', '31 Memorial Day']);
});

test('a holiday can be removed, a year with no data says so, and a range has its limits', async () => {
  const { a, run } = await practice('germany');
  await run(saveClosedDay, undefined, { date: '2027-03-26', kind: 'open' });
  const { holidays, added } = await readYear(a.store, 2027);
  expect([holidays[1].name, added.length]).toEqual(['Easter Monday', 1]);
  expect(await describeHolidayGap(a.store, { from: '2075-12-30', to: '2076-01-05' })).toBe('Holidays for 2076 are not known');
  for (const lastDate of ['2027-03-25', '2028-03-26']) {
    await expect(run(saveClosedDay, undefined, { date: '2027-03-26', lastDate, kind: 'closed' })).rejects.toMatchObject({ field: 'lastDate' });
  }
  expect(await findRegions(a.store, { method: 'germany', search: 'thurin' })).toContainEqual({ code: 'DE-TH', name: 'Thüringen, Germany' });
});

test('rules that only a later release knows stop the counting, and nothing else', async () => {
  const { choose, saveForm, proposals } = await practice();
  await saveForm(BUNDLE);
  await choose({ countingMethod: 'ontario', countingRegion: 'CA-ON' });
  expect(await proposals()).toEqual(['2027-06-10 uncountable']);
});

test('a done deadline names the day that it was counted from, not its hearing’s new one', async () => {
  const { a, run, caseId, hearingId, saveForm } = await practice();
  const ids = [
    await saveForm(BUNDLE),
    await a.add('deadline', { description: 'Old', date: '2027-06-10', count: plainTie(hearingId, -14) }, { parentId: caseId }),
  ];
  for (const id of ids) await run(setDone, await a.get(id), true);
  await run(postponeHearing, await a.get(hearingId), { date: '2027-07-19' });
  const words = async (id) => explainTie(await a.get(id), (await readTie(a.store, id)).anchor, formats);
  expect(await Promise.all(ids.map(words))).toEqual([
    '14 days before 24 Jun 2027. Now the hearing is on 19 Jul 2027.',
    '14 calendar days before 24 Jun 2027. Now the hearing is on 19 Jul 2027.',
  ]);
});

describe('a deadline set', () => {
  const lines = [
    { key: 0, description: 'Reply to experts', amount: 2, unit: 'weeks', direction: 'forward', fromKey: 1 },
    { key: 1, description: 'Expert reports', amount: 90, unit: 'days', direction: 'backward', critical: true },
    { key: 2, description: 'Bundle', amount: 7, unit: 'court-days', direction: 'backward' },
  ];

  test('is applied once however often it is asked, taken back whole, and made again from the case', async () => {
    const { a, run, caseId, hearingId } = await practice('california');
    const apply = () => run(applySet, { set: { lines }, caseId, start: { from: 'hearing', fromId: hearingId } });
    const inCase = () => listChildren(a.store, { parentId: caseId, entity: 'deadline' });
    const added = await apply();
    expect(await inCase()).toMatchObject([
      { date: '2027-03-26', critical: true, count: { fromId: hearingId } },
      { date: '2027-04-09', count: { from: 'deadline', fromId: added[0] } },
      { date: '2027-06-14' },
    ]);
    expect([await apply(), await countOutOfStep(a.store)]).toEqual([[], 0]);
    await a.add('deadline', { description: 'Costs', date: '2027-07-01' }, { parentId: caseId });
    expect(await readLinesOfCase(a.store, { caseId, today })).toMatchObject({
      start: '2027-06-24',
      lines: [{ ...lines[1], key: 0 }, { ...lines[0], key: 1, fromKey: 0 }, lines[2], { amount: 7, unit: 'days', direction: 'forward' }],
    });
    await run(removeApplied, added);
    expect(await inCase()).toHaveLength(1);
  });

  test('is refused a circle, beside the lines that make it', () => {
    const typed = lines.map((line) => lineAsTyped({ fromKey: line.key === 1 ? 0 : null, ...line }));
    expect(setFormSchema.safeParse({ name: 'Trial', lines: typed }).error.issues.map(({ path }) => path.join())).toEqual([
      'lines,0,fromKey',
      'lines,1,fromKey',
    ]);
  });
});

test('a tie in calendar days keeps its meaning under any rules, until its count is changed', async () => {
  const { a, run, caseId, hearingId, saveForm, proposals } = await practice('germany');
  const id = await a.add('deadline', { description: 'Old', date: '2027-06-20', count: plainTie(hearingId, -4) }, { parentId: caseId });
  await saveForm({ description: 'Older' }, id);
  await saveForm({ date: '2027-06-19' }, id);
  expect([await a.get(id), await proposals()]).toMatchObject([{ date: '2027-06-19', count: plainTie(hearingId, -4) }, []]);
  await run(setDueDate, await a.get(id), '2027-06-18');
  expect([await a.get(id), await proposals()]).toMatchObject([{ date: '2027-06-18', working: { date: '2027-06-20' } }, []]);
  await saveForm({ amount: '7', date: '2027-06-16' }, id);
  expect(await a.get(id)).toMatchObject({ working: { method: 'germany', date: '2027-06-16' } });
  expect(await a.get(id)).not.toHaveProperty('count.method');
});

test('after any changes on two devices, the table holds exactly the deadlines that the rules find out of step', async () => {
  const { account, a, run, choose, caseId, hearingId, saveForm } = await practice('us-federal');
  const b = await openDevice(await account.signIn());
  const first = await saveForm(BUNDLE);
  const ids = [
    first,
    await saveForm(ANSWER),
    await saveForm({ from: 'deadline', deadlineId: first, amount: '3', unit: 'court-days', date: '2027-06-15' }),
  ];
  const on = (days) => addDays('2027-06-05', days);
  const flip = async (id) => ((await a.get(id)) ? a.remove(id) : a.store.write((draft) => draft.undelete(id)));
  const STEPS = [
    (days) => a.edit(hearingId, { date: on(days + 10) }),
    (days) => a.edit(ids[days % 3], { date: on(days) }),
    (days) => a.edit(ids[days % 3], { done: days % 2 === 0 }),
    (days) => run(saveClosedDay, undefined, { date: on(days), kind: ['holiday', 'closed', 'open'][days % 3] }),
    (days) => choose({ countingMethod: ['plain', 'california', 'france'][days % 3], weekend: days % 2 ? [5, 6] : null }),
    (days) => a.edit(caseId, { countingMethod: days % 2 ? 'germany' : null }),
    async () => Promise.all((await listOutOfStep(a.store)).filter(({ proposedDate }) => proposedDate).map((each) => run(moveInStep, each))),
  ];
  const TWICE = [
    () => flip(hearingId),
    () => flip(first),
    async () => a.edit(caseId, { status: (await a.get(caseId)).status === 'active' ? 'archived' : 'active' }),
  ];
  const sizes = new Set();
  const expectTrue = async ({ store }) => {
    const all = await findOutOfStep(store, await listWithCases(store, `WHERE item.entity = 'deadline' ORDER BY item.sortKey, item.key`));
    expect([await countOutOfStep(store), await listOutOfStep(store)]).toEqual([all.length, all]);
    sizes.add(all.length);
  };
  for (const [index, [which, days]] of fc.sample(fc.tuple(fc.nat(9), fc.nat(25)), { seed: 3, numRuns: 120, unbiased: true }).entries()) {
    for (const step of STEPS[which] ? [STEPS[which]] : Array(2).fill(TWICE[which - STEPS.length])) {
      await step(days);
      await expectTrue(a);
    }
    if (index % 10 === 9) await syncAll(a, b).then(() => expectTrue(b));
  }
  expect(sizes.size).toBeGreaterThan(2);
});

test('a circle that two devices close between them proposes no date, and ends when any of it is untied', async () => {
  const { account, a, saveForm, proposals, settle } = await practice();
  const after = (deadlineId, date) => ({ isCounted: true, from: 'deadline', deadlineId, amount: '7', date });
  const first = await saveForm({ isCounted: false, date: '2027-06-01' });
  const second = await saveForm(after(first, '2027-06-08'));
  const third = await saveForm({ isCounted: false, date: '2027-06-15' });
  const b = await openDevice(await account.signIn());
  await syncAll(a, b);
  await saveForm(after(second, '2027-06-15'), third);
  await b.edit(first, { count: { from: 'deadline', fromId: third, amount: 14, unit: 'days', direction: 'forward' } });
  await syncAll(a, b);
  expect(await proposals()).toEqual(['2027-06-01 circle', '2027-06-08 circle', '2027-06-15 circle']);
  await settle(keepDate);
  expect(await countOutOfStep(a.store)).toBe(0);
});

test('a deadline follows its hearing’s chain after the date that it was counted from is deleted and purged', async () => {
  const { a, run, hearingId, saveForm, proposals } = await practice();
  const mistakenId = await run(postponeHearing, await a.get(hearingId), { date: '2027-07-15' });
  await saveForm({ from: 'hearing', hearingId: mistakenId, amount: '7', unit: 'days', direction: 'backward', date: '2027-07-08' });
  await a.remove(mistakenId);
  await run(setNewDate, await a.get(hearingId), { date: '2027-07-22' });
  await run(async (draft) => forgetSlots(draft, [await draft.slot(mistakenId)]));
  expect(await proposals()).toEqual(['2027-07-08 2027-07-15']);
});
