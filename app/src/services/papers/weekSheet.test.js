import { threeItems } from '../../../test/courtDay';
import { plannerWith, weekOf } from '../../../test/sheets';
import { periodSchema } from '../../rules/calendar/periods';

test('a week has every day, with its holidays and no notes, and a range stops at 31 days', async () => {
  const store = await plannerWith(threeItems);
  await store.write((draft) => draft.create('closedDay', { date: '2031-03-20', name: 'Founders’ Day', kind: 'holiday' }));
  const week = await weekOf(store);
  expect(week.sections.map(({ rows }) => rows.map(({ text, from }) => text ?? from))).toEqual([
    ['No items'],
    ['All day', '09:30', '16:30'],
    ['09:00'],
    ['Court closed · Founders’ Day'],
    ...Array(3).fill(['No items']),
  ]);
  expect(JSON.stringify(week)).not.toMatch(/original lease|40,000/);
  const faultOf = (to) => periodSchema(31).safeParse({ from: '2031-03-01', to }).error?.issues[0].message;
  expect(['2031-03-31', '2031-04-01', '2031-02-28'].map(faultOf)).toEqual([
    undefined,
    'Choose up to 31 days.',
    'The last day cannot be before the first.',
  ]);
});
