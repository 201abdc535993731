// Files in which a quick reading would lose a date, double one, or put something on the wrong case.
import { listOf, openImporter } from '../../../test/importing';
import { calendarOf } from '../../../test/transfer';

const HEARINGS = 'Title,Case no,Next hearing,Time,Purpose,Hearing status';

const event = (summary, start, ...more) => calendarOf(['UID:e', `SUMMARY:${summary}`, `DTSTART:${start}`, ...more]);

const plannerWith = async (...files) => {
  const planner = await openImporter();
  for (const file of files) await planner.run(file);
  const hearings = async () => (await planner.all('hearing')).map(({ date, time, state }) => `${date.slice(5)} ${time} ${state}`);
  return { ...planner, hearings };
};

const TRIAL = listOf(HEARINGS, 'Ash v. Bell,1,2031-03-20,10:00,Trial,');

test.each([TRIAL, event('Ash v. Bell - trial', '20310320T100000')])(
  '$name offers a hearing that was cancelled and is listed again, once',
  async (file) => {
    const { plan, runTicked, hearings } = await plannerWith(listOf(HEARINGS, 'Ash v. Bell,1,2031-03-20,10:00,Trial,Vacated by consent'));
    expect((await plan(file)).changes).toMatchObject([{ ticked: false, addition: { entity: 'hearing' } }]);
    await runTicked(file);
    await runTicked(file);
    expect(await hearings()).toEqual(['03-20 10:00 cancelled', '03-20 10:00 scheduled']);
  }
);

test('a hearing with another time and purpose is a second one of that day, unless the user moves the first', async () => {
  const { plan, run, hearings } = await plannerWith(TRIAL);
  const newer = listOf(HEARINGS, 'Ash v. Bell,1,2031-03-20,14:00,Bail,');
  expect((await plan(newer)).changes).toMatchObject([{ ticked: true }, { ticked: false, values: { time: '14:00' } }]);
  await run(newer);
  expect(await hearings()).toEqual(['03-20 10:00 scheduled', '03-20 14:00 scheduled']);
});

test('an event that only words a hearing otherwise is that hearing when it later moves', async () => {
  const { plan } = await plannerWith(TRIAL, event('Ash v. Bell - jury trial', '20310320T100000'));
  expect(await plan(event('Ash v. Bell - trial', '20310327T100000'))).toMatchObject({ records: [], changes: [{ values: { date: '2031-03-27' } }] });
});

test('a mediation that the list has as a hearing is not added as a meeting', async () => {
  const { plan } = await plannerWith(listOf(HEARINGS, 'Ash v. Bell,1,2031-03-20,10:00,Mediation,'));
  expect((await plan(event('Ash v. Bell - Mediation', '20310320T100000'))).records).toEqual([]);
});

test.each([
  ['CV_2031_00123', 'CV_2031_00123'],
  ['CV-004567', '2031-CV-004567'],
  ['31-004567', '31/004567'],
])('the case %s is named by %s', async (number, written) => {
  const { hearings } = await plannerWith(listOf('Title,Case no', `Ash v. Bell,${number}`), event(`Hearing ${written}`, '20310320T100000'));
  expect(await hearings()).toHaveLength(1);
});

test('a note that has changed since the last list makes no second case', async () => {
  const { all } = await plannerWith(...['Call client', 'Client called'].map((note) => listOf('Title,Client,Notes', `Ash v. Bell,Ash,${note}`)));
  expect(await all('case')).toHaveLength(1);
});

test('a reference inside a date names no case', async () => {
  const { all } = await plannerWith(
    listOf('Title,Our ref', 'Ash v. Bell,2031/04'),
    event('Scan', '20310320T100000', 'DESCRIPTION:Again on 2031-04-02')
  );
  expect(await all('personalEntry')).toHaveLength(1);
});

test.each([
  ['Ash v. Bell: respond to motion', ['deadline']],
  ['Ash v. Bell - hearing VACATED', []],
  ['Canceled event: Ash v. Bell hearing', []],
  ['Ash v. Bell - status conference (trial vacated)', ['hearing']],
])('“%s” adds %j', async (summary, kinds) => {
  const { plan } = await plannerWith(TRIAL);
  expect((await plan(event(summary, '20310415'))).records.map(({ entity }) => entity)).toEqual(kinds);
});

test.each(['20310414T120000Z', '20310414T220000Z', '20310415T100000Z'])('a whole day that starts at %s is 15 April', async (start) => {
  const { all } = await plannerWith(TRIAL, event('Ash v. Bell bundle due', start, 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'));
  expect((await all('deadline')).map(({ date, time }) => [date, time])).toEqual([['2031-04-15', undefined]]);
});

test.each([
  ['Title,Client,Notes', 'State v. Dunn,Ray Dunn,DUI', 'State v. Dunn,Ray Dunn,Burglary', 1],
  ['Case type,Case no,Title', 'CS,123/2030,Rao v. Shah', 'EX,123/2030,Rao v. Shah', 1],
  ['Case no,Title', 'CS 123/2029,Rao v. Shah', 'CS/0123/2029,Rao v. Shah', 1],
  ['S.No,Title,Client,Balance', '1,Divorce,Linh Nguyen,100', '2,Divorce,Linh Nguyen,250', 0],
])('under %s, “%s” and “%s” raise %i questions', async (headings, one, other, questions) => {
  expect((await (await plannerWith()).plan(listOf(headings, one, other))).questions).toHaveLength(questions);
});

test('a list of tasks gives each its deadline, and a completed one closes no case', async () => {
  const { all } = await plannerWith(listOf('Title,Case no,Task,Due date,Status', 'C v. D,C2,Reply,2031-02-18,Completed', '-do-,-do-,Report,-do-,'));
  expect([await all('case'), await all('deadline')]).toMatchObject([[{ status: 'active' }], [{ description: 'Reply' }, { description: 'Report' }]]);
});

test('a column that is about a hearing, or about somebody near the client, is not taken for either', async () => {
  const { all } = await plannerWith(
    listOf(
      'Title,Client,Client’s insurer phone,Opposing counsel,Counsel phone,Hearing fee paid,Last day to request hearing',
      'Q v. R,Quin Q,555-0134,Oak LLP,555-0178,2031-02-01,2031-04-01'
    )
  );
  expect([await all('contact'), await all('hearing'), await all('deadline')]).toMatchObject([
    [{ name: 'Oak LLP', phone: '555-0178' }],
    [],
    [{ date: '2031-04-01' }],
  ]);
});
