// Release 1.0.0 settles a hearing one field at a time, and stores no link to a next hearing.
import { join } from 'path';
import { v4 as uuid } from 'uuid';
import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { openBackupFile } from '../../../test/planner';
import { release100, RELEASES } from '../../../test/releases';
import { startTestServer } from '../../../test/server';
import { isWithdrawn } from '../../rules/hearings';
import { describeQuestion } from '../../rules/review';
import { restoreCopy } from '../backup/restore';
import * as today from '../planner/hearings/hearings';
import { listNotePreviews } from '../planner/notes';
import { listChildren } from '../planner/records';
import { countReview, listReview } from '../planner/review';
import { keepValue } from '../planner/reviewAnswers';
import { listDeleted } from '../planner/trash';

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
const edit = (values) => (app, draft, shown) => app.editHearing(draft, shown, values);
const takeBack = (app, draft, shown) => app.undoPostponement(draft, shown.previousId);

/** Two devices on one `release`, which share a hearing on 5 March. `upgrade()` gives the first one updated, and a new one that has only pulled. */
const account = async (release) => {
  const { signIn } = await createTestAccount(server.url);
  const file = join(server.dataDir, `../${uuid()}.sqlite`);
  let ticks = 0;
  const now = () => Date.now() + ++ticks;
  const [old, other] = [await release.openDevice(await signIn(), { file, now }), await release.openDevice(await signIn(), { now })];
  const caseId = await old.add('case', { title: 'Smith v. Roe' });
  await old.add('hearing', { date: '2027-03-05', room: '4B', purpose: 'Trial' }, { parentId: caseId });
  await syncAll(old, other);

  const hearingsOn = async ({ store }) =>
    (await listChildren(store, { parentId: caseId, entity: 'hearing' })).filter((hearing) => !isWithdrawn(hearing));
  const play = async (device, steps) => {
    for (const step of steps) {
      const shown = (await hearingsOn(device)).findLast(({ state }) => state === 'scheduled');
      await device.store.write((draft) => step(release.code(), draft, shown));
    }
  };
  const diaryOn = async (device) => (await hearingsOn(device)).map(({ date, state }) => `${date.slice(5)} ${state}`).join(', ');
  const upgrade = async () => {
    await old.store.close();
    const [upgraded, fresh] = [await openDevice(old.session, { file, now }), await openDevice(await signIn(), { now })];
    await syncAll(fresh);
    return [upgraded, fresh];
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
    const { old, other, hearingsOn, play, diaryOn, upgrade } = await account(release100);
    await play(old, first);
    await play(other, second);
    await syncAll(old, other);
    for (const hearing of kept ? await hearingsOn(old) : []) {
      for (const [field, rivals] of Object.entries(hearing.conflicts ?? {})) {
        await release100.code().keepValue(old.store, hearing, field, rivals.find(({ value }) => String(value).match(kept)).value);
      }
    }
    const before = await diaryOn(old);
    const [upgraded, fresh] = await upgrade();
    expect(await diaryOn(upgraded)).toBe(before);

    await answer(upgraded, askedOnceKept);
    await syncAll(upgraded, fresh);
    expect([await diaryOn(upgraded), await diaryOn(fresh), await countReview(fresh.store)]).toEqual([diary, diary, 0]);
    await upgraded.store.close();
  });
});

describe.each(RELEASES)('after $version', (release) => {
  release.test('a next hearing is known as that, and moves when the hearing is reopened and held again', async () => {
    const { old, hearingsOn, play, diaryOn, upgrade } = await account(release);
    await play(old, [hold('05-10')]);
    await syncAll(old);
    const [upgraded, fresh] = await upgrade();
    const [held] = await hearingsOn(upgraded);
    expect(held.nextHearing).toMatchObject({ date: '2027-05-10' });
    expect(await hearingsOn(fresh)).toEqual(await hearingsOn(upgraded));

    await upgraded.store.write((draft) => today.reopenHearing(draft, held.id));
    const reopened = await upgraded.get(held.id);
    await upgraded.store.write((draft) => today.markHeld(draft, reopened, { next: { date: '2027-05-17' } }));
    await syncAll(upgraded, fresh);
    expect([await diaryOn(fresh), await countReview(fresh.store)]).toEqual(['03-05 held, 05-17 scheduled', 0]);
    await upgraded.store.close();
  });

  release.test('restoring its backup leaves a next hearing known as that, also one that was deleted since', async () => {
    const { old, hearingsOn, play, upgrade } = await account(release);
    await play(old, [hold('05-10')]);
    const file = await release.code().saveBackupFile(old.store);
    const [upgraded] = await upgrade();
    const restore = async () => restoreCopy(upgraded.store, await openBackupFile(upgraded.store, file));
    expect(await restore()).toBe(0);

    const [held, next] = await hearingsOn(upgraded);
    await upgraded.remove(next.id);
    await restore();
    expect((await upgraded.get(held.id)).nextHearing).toMatchObject({ id: next.id });
    await upgraded.store.close();
  });

  release.test('an emptied room stays empty, and a date that was taken back is not in Recently deleted, so its note shows once', async () => {
    const { old, hearingsOn, play, upgrade } = await account(release);
    await play(old, [postpone('04-07'), edit({ room: '' }), postpone('04-14'), edit({ notes: 'Bring the plan' }), takeBack]);
    await syncAll(old);
    const [upgraded, fresh] = await upgrade();
    for (const { store } of [upgraded, fresh]) expect(await listDeleted(store, 9)).toEqual([]);
    const hearings = await hearingsOn(upgraded);
    expect(hearings.map(({ room, purpose }) => [room, purpose])).toEqual([
      ['4B', 'Trial'],
      [undefined, 'Trial'],
    ]);
    expect((await listNotePreviews(upgraded.store, { parentId: hearings[1].id, limit: 9 })).items).toMatchObject([{ text: 'Bring the plan' }]);
    await upgraded.store.close();
  });

  release.test('a date that the user deleted is in Recently deleted, though an earlier one was taken back', async () => {
    const { old, play, upgrade } = await account(release);
    await play(old, [postpone('04-07'), takeBack, postpone('04-14'), (app, draft, shown) => draft.remove(shown.id)]);
    const [upgraded] = await upgrade();
    expect(await listDeleted(upgraded.store, 9)).toMatchObject([{ record: { date: '2027-04-14' } }]);
    await upgraded.store.close();
  });
});
