import { DAY, fullCase, openCase } from '../../../test/courtDay';
import { edit, remove } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { yearPeriod } from '../../rules/calendar/periods';
import { writeToClient } from '../../rules/hearings/clientMessage';
import { describeCaseHistory } from '../../rules/sheet/history';
import { writeMessage } from '../../rules/sheet/message';
import { sheetOptions } from '../../rules/sheet/options';
import { plainFileName } from '../../rules/sheet/outgoing';
import { writePage } from '../../rules/sheet/page';
import { describeStatement } from '../../rules/sheet/statement';
import { createFormats } from '../../rules/words/formats';
import { cancelHearing, markHeld, postponeHearing } from '../planner/hearings/hearings';
import { getRecord, listChildren } from '../planner/records';
import { listHistoryExtras, listHistoryNotes, readCaseHistory } from './casePapers';
import { findClientContact, readClientNews } from './clients';
import { readStatement } from './statement';

const formats = createFormats({ tag: 'en-GB', hour12: false });
const options = sheetOptions({ recipients: ['clerk@example.com'] }, 'GB');

let store;
let ids;

beforeEach(async () => {
  store = await openTestStore();
  ids = await store.write(fullCase);
});

afterEach(() => store.close());

const asked = (more) => ({ caseId: ids.caseId, today: DAY, localeTag: 'en-GB', ...more });
const historyOf = async (more) => {
  const itemIds = (await listHistoryExtras(store, ids.caseId)).map(({ id }) => id);
  return describeCaseHistory(await readCaseHistory(store, asked({ itemIds, ...more })), options, formats);
};
const statementOf = async (more) => describeStatement(await readStatement(store, asked(more)), options, formats);
const cells = ({ sections }, ...names) => sections.map(({ rows }) => rows.map((row) => names.flatMap((name) => row[name] || []).join(' | ')));

test('a history has the parties, what is ahead, and every hearing with its outcome or reason', async () => {
  const history = await historyOf();
  expect(history.facts.map(({ text }) => text)).toEqual(['CV-31-0114', 'Central County Court', 'HHJ Okafor', 'Zoë Smith', 'Daniel Roe']);
  expect(history.sections.map(({ heading }) => heading)).toEqual(['Ahead', 'Hearings', 'Meetings', 'Deadlines']);
  const [ahead, ...past] = cells(history, 'from', 'title', 'state', 'said');
  expect(ahead).toHaveLength(6);
  expect(past).toEqual([
    [
      '12 Nov 2030 | First hearing | Held | Defence to be filed in 28 days',
      '17 Dec 2030 | Application to strike out | Cancelled | Withdrawn by consent',
      '4 Feb 2031 | Hearing | Postponed to 18 Mar 2031, 09:30 | Judge ill',
    ],
    ['2 Oct 2030 | First interview | Held'],
    ['12 Mar 2031 | Pay the hearing fee | Overdue'],
  ]);
  expect(cells(await historyOf({ today: '2031-03-19' }), 'title', 'state')[1]).toContain('Directions | No result recorded');
});

test('a history has the hearings, and only what else is ticked', async () => {
  const entitiesOf = async (more) => [...new Set((await readCaseHistory(store, asked(more))).items.map(({ entity }) => entity))];
  expect(await entitiesOf()).toEqual(['hearing']);
  const fee = (await listHistoryExtras(store, ids.caseId)).find(({ description }) => description === 'Pay the hearing fee');
  const { text } = writeMessage(await historyOf({ itemIds: [fee.id] }));
  expect(text).toContain('Pay the hearing fee');
  expect(text).not.toMatch(/First interview|Whitlock|expert’s report/);
});

test('a history names no other case and no phone of a contact, and is addressed to nobody', async () => {
  const { to, text } = writeMessage(await historyOf());
  expect(to).toEqual([]);
  expect(text).toContain('Dr Ada Whitlock');
  expect(text).not.toMatch(/Harbour|07700/);
});

test('a history has only the notes that are ticked, and never a private one', async () => {
  const printed = async (noteIds) => {
    const history = await historyOf({ noteIds });
    return JSON.stringify([writePage(history), writeMessage(history)]);
  };
  expect(await printed([])).not.toMatch(/lease|40,000|slow to pay/);
  const offered = await listHistoryNotes(store, ids.caseId);
  expect(offered).toHaveLength(2);
  const ofCase = await printed([offered.find(({ item }) => !item).note.id]);
  expect([ofCase.includes('assigned in 2027'), ofCase.includes('original lease')]).toEqual([true, false]);
  const everyNote = await printed((await store.all(`SELECT id FROM live WHERE entity = 'note'`)).map(({ id }) => id));
  expect(everyNote).toContain('original lease');
  expect(everyNote).not.toMatch(/40,000|slow to pay/);
});

test('a long title leaves the date in a paper’s file name, and a deleted case has no paper', async () => {
  await edit(store, ids.caseId, { title: 'Long '.repeat(39) });
  expect(plainFileName(`${(await historyOf()).name}.pdf`)).toMatch(/^Case-history-2031-03-18-Long.*\.pdf$/);
  await remove(store, ids.caseId);
  expect([await readCaseHistory(store, asked()), await readStatement(store, asked()), await readClientNews(store, ids.hearing)]).toEqual([
    null,
    null,
    null,
  ]);
});

test('a statement runs its balance, from what is brought forward into its period', async () => {
  expect(cells(await statementOf(), 'balance')).toEqual([['£1,500.00', '£1,045.00', '£3,445.00', '£3,406.60', '£3,406.60']]);
  const statement = await statementOf({ period: yearPeriod(2031) });
  expect(cells(statement, 'date', 'income', 'expense', 'balance')).toEqual([
    ['1 Jan 2031 | £1,045.00', '15 Jan 2031 | £2,400.00 | £3,445.00', '4 Feb 2031 | £38.40 | £3,406.60', '£2,400.00 | £38.40 | £3,406.60'],
  ]);
  expect(writeMessage(statement).to).toEqual(['zoe@example.com']);
  expect(cells(await statementOf({ period: yearPeriod(2029) }), 'text')).toEqual([['No entries']]);
});

test('a statement keeps currencies apart, and marks a disputed amount and each total that holds it', async () => {
  await store.write((draft) =>
    draft.create('ledgerEntry', { date: DAY, type: 'expense', amountMinor: 800, currency: 'JPY' }, { parentId: ids.caseId })
  );
  const [shown] = await listChildren(store, { parentId: ids.caseId, entity: 'ledgerEntry' });
  for (const amountMinor of [100, 200]) await store.write((draft) => draft.update(shown, { amountMinor }));
  expect(cells(await statementOf(), 'flags')).toEqual([
    ['Disputed amount', '', '', '', 'Holds a disputed amount'],
    ['', ''],
  ]);
  expect(cells(await statementOf({ period: yearPeriod(2031) }), 'flags')[0]).toEqual(['Holds a disputed amount', '', '', 'Holds a disputed amount']);
});

describe('telling the client', () => {
  const told = async (id = ids.hearing) => writeToClient(await readClientNews(store, id, DAY), formats).text.replace(/day,/g, 'day');
  const act = (step, values) => store.write(async (draft) => step(draft, await getRecord(draft, ids.hearing), values));

  test('a hearing that is past and has no result is not announced', async () => {
    const { text } = writeToClient(await readClientNews(store, ids.hearing, '2031-03-19'), formats);
    expect(text).toMatch(/\n\nThe hearing was listed for Tuesday,? 18 March 2031\.\n\n/);
  });

  test('the message has the case, date, time and court, and none of the lawyer’s own words', async () => {
    expect(await told()).toBe(`Smith v. Roe (CV-31-0114)

The hearing of Tuesday 4 February 2031 has been postponed to Tuesday 18 March 2031 at 09:30.
Court: Central County Court
Room: 4

Imogen Hale
Lantern Court Chambers`);
  });

  test('an earlier hearing that is still ahead is named as the next', async () => {
    await act(markHeld, { next: { date: '2031-05-12', time: '10:30' } });
    expect(await told()).toContain('The next hearing is on Wednesday 19 March 2031 at 09:00.\n\nThere is a further hearing on Monday 12 May 2031');
  });

  test.each([
    [markHeld, { outcome: 'Went badly', next: { date: '2031-03-19', time: '08:30' } }, 'The next hearing is on Wednesday 19 March 2031 at 08:30.'],
    [markHeld, { outcome: 'Went badly' }, 'The hearing of Tuesday 18 March 2031 has taken place.\n\n'],
    [postponeHearing, { reason: 'Went badly' }, 'has been postponed. There is no new date yet.\n\n'],
    [cancelHearing, { reason: 'Went badly' }, 'The hearing of Tuesday 18 March 2031 has been cancelled.\n\n'],
  ])('it says what became of the hearing in the end (%#)', async (step, values, news) => {
    await act(step, values);
    const text = await told((await getRecord(store, ids.hearing)).previousId);
    expect(text).toContain(news);
    expect(text).not.toContain('Went badly');
  });

  test('the client is the contact that was chosen, else the one of its name, and never one that has left the case', async () => {
    const clientName = async () => (await findClientContact(store, ids.caseId))?.name;
    expect(await clientName()).toBe('Zoë Smith');
    const clientContactId = await store.write((draft) => draft.create('contact', { name: 'Her agent', caseIds: [ids.caseId] }));
    await edit(store, ids.caseId, { clientContactId });
    expect(await clientName()).toBe('Her agent');
    await edit(store, clientContactId, { caseIds: [] });
    expect(await clientName()).toBeUndefined();
    const { caseId } = await store.write((draft) => openCase(draft, { title: 'Another', client: 'Zoë Smith' }));
    expect(await findClientContact(store, caseId)).toBeNull();
  });

  test('with no contact of its name, the client is the only one whose role says so', async () => {
    const { caseId } = await store.write((draft) => openCase(draft, { title: 'Another', client: 'Acme Ltd' }));
    const clientAfter = async (contact) => {
      await store.write((draft) => draft.create('contact', { ...contact, caseIds: [caseId] }));
      return (await findClientContact(store, caseId))?.name;
    };
    expect(await clientAfter({ name: 'Wanda Price', role: 'Client’s neighbour' })).toBeUndefined();
    expect(await clientAfter({ name: 'Carla Diaz', role: 'Client' })).toBe('Carla Diaz');
    expect(await clientAfter({ name: 'Owen Hale', role: 'client' })).toBeUndefined();
  });
});
