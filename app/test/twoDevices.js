// For the tests of one hearing on two devices.
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import { isWithdrawn } from '../src/rules/hearings';
import { describeQuestion, questionsOf } from '../src/rules/review';
import { editHearing, markHeld, postponeHearing } from '../src/services/planner/hearings/hearings';
import { listNotePreviews } from '../src/services/planner/notes';
import { listChildren } from '../src/services/planner/records';
import { listReview } from '../src/services/planner/review';
import { keepValue } from '../src/services/planner/reviewAnswers';
import { openPair, syncAll } from './cloud';

export const formats = { moment: ({ date }) => date.slice(5), date: (date) => date.slice(5) };
export const inYear = (day) => `2027-${day}`;

// Each step acts on the latest scheduled hearing that the device shows.
export const postpone = (day, reason) => (draft, shown) => postponeHearing(draft, shown, { date: day && inYear(day), reason });
export const move = (day, values) => (draft, shown) => editHearing(draft, shown, { date: inYear(day), ...values });
export const hold = (day) => (draft, shown) => markHeld(draft, shown, { next: day && { date: inYear(day) } });
export const note = (notes) => (draft, shown) => editHearing(draft, shown, { notes });

/** Two devices with one hearing on 3 March. */
export const twoDevices = async (server) => {
  const { account, a, b, caseId, hearingId } = await openPair(server.url);
  const hearingsOn = async ({ store }) => sortBy(await listChildren(store, { parentId: caseId, entity: 'hearing' }), 'date', 'id');
  const play = async (device, steps) => {
    for (const step of steps) {
      const shown = (await hearingsOn(device)).findLast(({ state }) => state === 'scheduled');
      await device.store.write((draft) => step(draft, shown));
    }
  };
  const settle = async () => {
    await syncAll(a, b);
    expect(await hearingsOn(b)).toEqual(await hearingsOn(a));
  };
  const diary = async () => {
    await settle();
    return reject(await hearingsOn(a), isWithdrawn)
      .map(({ date, state }) => `${date.slice(5)} ${state}`)
      .join(', ');
  };
  const question = async ({ store }) => {
    const { matters } = await listReview(store, 9);
    expect(matters.map(({ record }) => questionsOf(record))).toEqual([{ fields: ['fate'] }]);
    const { record } = matters[0];
    const { answers } = describeQuestion(record, 'fate', { formats });
    const keep = (headline) => keepValue(store, record, 'fate', answers.find((answer) => answer.headline === headline).value);
    return { headlines: answers.map(({ headline }) => headline).sort(), keep };
  };
  /** The notes that the latest date that stands shows. */
  const notes = async () => {
    const { id, date } = reject(await hearingsOn(a), isWithdrawn).at(-1);
    return (await listNotePreviews(a.store, { parentId: id, limit: 9 })).items.map(({ text }) => `${date.slice(5)} ${text}`);
  };
  return { account, a, b, hearingId, hearingsOn, play, settle, diary, question, notes };
};
