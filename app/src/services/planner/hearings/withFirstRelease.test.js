// Release 1.0.0 settles a hearing one field at a time, and stores no link to a next hearing.
import { join } from 'path';
import { v4 as uuid } from 'uuid';
import { createTestAccount, openDevice, syncAll } from '../../../../test/cloud';
import { release100 } from '../../../../test/releases';
import { startTestServer } from '../../../../test/server';
import { describeQuestion } from '../../../rules/review';
import * as today from './hearings';
import { listChildren } from '../records';
import { countReview, listReview } from '../review';
import { keepValue } from '../reviewAnswers';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const formats = { moment: ({ date }) => date.slice(5) };

// Each step is given the services of the device's own release, and the latest scheduled hearing that it shows.
const postpone = (day) => (app, draft, shown) => app.postponeHearing(draft, shown, { date: `2027-${day}` });
const move = (day) => (app, draft, shown) => app.editHearing(draft, shown, { date: `2027-${day}` });
const hold = (day) => (app, draft, shown) => app.markHeld(draft, shown, { next: day && { date: `2027-${day}` } });
const cancel = (app, draft, shown) => app.cancelHearing(draft, shown);

/** `old` and `other` run 1.0.0. They share one hearing on 5 March. */
const account = async () => {
  const { signIn } = await createTestAccount(server.url);
  let ticks = 0;
  const now = () => Date.now() + ++ticks;
  const open = async (file = join(server.dataDir, `../${uuid()}.sqlite`)) => ({
    ...(await release100.openDevice(await signIn(), { file, now })),
    file,
  });
  const [old, other] = [await open(), await open()];
  const caseId = await old.add('case', { title: 'Smith v. Roe' });
  await old.add('hearing', { date: '2027-03-05' }, { parentId: caseId });
  await syncAll(old, other);

  const hearingsOn = ({ store }) => listChildren(store, { parentId: caseId, entity: 'hearing' });
  const play = async (device, steps) => {
    for (const step of steps) {
      const shown = (await hearingsOn(device)).findLast(({ state }) => state === 'scheduled');
      await device.store.write((draft) => step(release100.code(), draft, shown));
    }
  };
  const diaryOn = async (device) => (await hearingsOn(device)).map(({ date, state }) => `${date.slice(5)} ${state}`).join(', ');
  const upgrade = async ({ store, session, file }) => {
    await store.close();
    return openDevice(session, { file, now });
  };
  return { old, other, hearingsOn, play, diaryOn, upgrade };
};

/** Checks the one question, and gives its last answer. */
const answer = async ({ store }, headlines) => {
  const { matters } = await listReview(store, 9);
  expect(matters).toHaveLength(1);
  const { answers } = describeQuestion(matters[0].record, 'fate', { formats });
  expect(answers.map(({ headline }) => headline).sort()).toEqual([...headlines].sort());
  await keepValue(store, matters[0].record, 'fate', answers.find(({ headline }) => headline === headlines.at(-1)).value);
};

const CASES = [
  { steps: [[postpone('04-07')], [move('04-21')]], kept: '04-21', asked: ['Postponed to 04-07', 'Moved to 04-21'], diary: '04-21 scheduled' },
  { steps: [[postpone('04-07')], [cancel]], kept: 'cancelled', asked: ['Postponed to 04-07', 'Cancelled on 03-05'], diary: '03-05 cancelled' },
  { steps: [[postpone('04-07')], [hold()]], kept: 'held', asked: ['Postponed to 04-07', 'Held on 03-05'], diary: '03-05 held' },
  {
    steps: [[postpone('04-08'), postpone('04-15')], [postpone('04-22')]],
    kept: '04-22|postponed',
    asked: ['Postponed to 04-08, then to 04-15', 'Postponed to 04-22'],
    askedOnceKept: ['Postponed to 04-22, then to 04-15', 'Postponed to 04-22'],
    diary: '03-05 postponed, 04-22 scheduled',
  },
  {
    steps: [[hold('05-10')], [hold('05-17')]],
    asked: ['Held on 03-05, next hearing 05-10', 'Held on 03-05, next hearing 05-17'],
    diary: '03-05 held, 05-17 scheduled',
  },
  {
    steps: [[postpone('05-10')], [hold('05-17')]],
    asked: ['Postponed to 05-10', 'Held on 03-05, next hearing 05-17'],
    diary: '03-05 held, 05-17 scheduled',
  },
];

describe.each(CASES)('$asked', ({ steps: [first, second], kept, asked, askedOnceKept = asked, diary }) => {
  release100.test('is asked in a store that 1.0.0 left broken', async () => {
    const { old, other, hearingsOn, play, diaryOn, upgrade } = await account();
    await play(old, first);
    await play(other, second);
    await syncAll(old, other);
    for (const hearing of kept ? await hearingsOn(old) : []) {
      for (const [field, rivals] of Object.entries(hearing.conflicts ?? {})) {
        await release100.code().keepValue(old.store, hearing, field, rivals.find(({ value }) => String(value).match(kept)).value);
      }
    }
    const before = await diaryOn(old);
    const upgraded = await upgrade(old);
    expect(await diaryOn(upgraded)).toBe(before);

    await answer(upgraded, askedOnceKept);
    const later = await upgrade(other);
    await syncAll(upgraded, later);
    expect([await diaryOn(upgraded), await diaryOn(later), await countReview(later.store)]).toEqual([diary, diary, 0]);
    for (const { store } of [upgraded, later]) await store.close();
  });
});

release100.test('a next hearing that 1.0.0 recorded is known as that, and moves when the hearing is reopened and held again', async () => {
  const { old, hearingsOn, play, diaryOn, upgrade } = await account();
  await play(old, [hold('05-10')]);
  const other = await upgrade(old);
  const [held] = await hearingsOn(other);
  expect(held.nextHearing).toMatchObject({ date: '2027-05-10' });
  await other.store.write((draft) => today.reopenHearing(draft, held.id));
  const reopened = await other.get(held.id);
  await other.store.write((draft) => today.markHeld(draft, reopened, { next: { date: '2027-05-17' } }));
  expect([await diaryOn(other), await countReview(other.store)]).toEqual(['03-05 held, 05-17 scheduled', 0]);
  await other.store.close();
});
