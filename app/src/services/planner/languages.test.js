import { i18n } from '@lingui/core';
import { openPair, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { usualPhrases } from '../../rules/hearings/phrases';
import { aspectsOf } from '../../rules/history/aspects';
import { describeLine } from '../../rules/history/words';
import { describeQuestion } from '../../rules/review';
import { cancelHearing, postponeHearing } from './hearings/hearings';
import { readHistory } from './history';
import { countReview } from './review';
import { makeCase } from './slips/changeKind';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const context = { formats: { date: String, moment: ({ date }) => date }, related: {} };

/** What `act` gives in a language that puts every message in brackets. */
const abroad = async (act) => {
  const inEnglish = i18n._.bind(i18n);
  const spy = jest.spyOn(i18n, '_').mockImplementation((...message) => `⟦${inEnglish(...message)}⟧`);
  try {
    return await act();
  } finally {
    spy.mockRestore();
  }
};

const tablesWithWords = async ({ store }) => {
  const tables = await store.all(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  const rows = await Promise.all(tables.map(({ name }) => store.all(`SELECT * FROM "${name}"`)));
  return tables.filter((_, index) => JSON.stringify(rows[index]).includes('⟦')).map(({ name }) => name);
};

const step = async (device, action, id, values) => {
  const shown = await device.get(id);
  return device.store.write((draft) => action(draft, shown, values));
};

const headlines = async ({ store }, id) => (await readHistory(store, id)).lines.map((line) => describeLine(line, context).headline);

test('devices in two languages that take the same steps agree, and store no words', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  const when = { date: '2031-05-05', time: '10:00', durationMin: 60 };
  const entryId = await a.add('personalEntry', { title: 'Enquiry', ...when });
  await syncAll(a, b);
  const work = async (device) => {
    await step(device, postponeHearing, hearingId, { date: '2031-04-07' });
    await step(device, makeCase, entryId, { title: 'Doe', ...when });
  };
  await work(a);
  await abroad(() => work(b));
  await syncAll(a);
  await abroad(() => syncAll(b));
  await syncAll(a);

  for (const device of [a, b]) expect([await countReview(device.store), await tablesWithWords(device)]).toEqual([0, []]);
  const english = await headlines(a, hearingId);
  expect(english.filter((headline) => headline === 'Postponed')).toHaveLength(2);
  expect(await abroad(() => headlines(b, hearingId))).toEqual(english.map((headline) => `⟦${headline}⟧`));
});

test('each device asks in its own language, and a tapped phrase stays as it was tapped', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  await step(a, postponeHearing, hearingId, { date: '2031-04-07' });
  await abroad(() => step(b, cancelHearing, hearingId, { reason: usualPhrases('cancelled', [])[0] }));
  await syncAll(a, b);

  const ask = async (device) => describeQuestion(await device.get(hearingId), 'fate', context);
  const [here, there] = [await ask(a), await abroad(() => ask(b))];
  expect([here.label, there.label]).toEqual(['What became of it', '⟦What became of it⟧']);
  expect(here.answers).toContainEqual(expect.objectContaining({ headline: expect.stringMatching(/^Cancelled on/), detail: '⟦Not called⟧' }));
  expect(there.answers.map(({ headline }) => headline)).toContain('⟦postponed to 2031-04-07⟧');
  expect(await tablesWithWords(a)).toContain('records');
});

test('History names every aspect that it follows', async () => {
  const count = { from: 'date', start: '2031-04-07', amount: 3, unit: 'days', direction: 'forward' };
  const withEveryValue = new Proxy({ count, entity: 'deadline' }, { get: (values, name) => values[name] ?? '2031-04-07' });
  const aspects = Object.entries(aspectsOf(withEveryValue));
  const line = { event: 'changed', changes: Object.fromEntries(aspects.map(([name, value]) => [name, [value]])) };
  const { changes } = await abroad(() => describeLine(line, context));
  expect(changes.map(({ label }) => label[0])).toEqual(aspects.map(() => '⟦'));
});
