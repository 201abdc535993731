import fc from 'fast-check';
import { findDateOrder, readDate } from './dates';
import { readTime } from './times';

test.each([
  '2031-03-18',
  '2031/3/18',
  '20310318',
  '2031年3月18日',
  '18 March 2031',
  'Tuesday, March 18th, 2031',
  '18-Mar-31',
  '18MAR2031',
  '18. März 2031',
  'mar, 18 de marzo de 2031',
  '2031-Mar-18',
  'Tue 18 March 31',
])('“%s” is 18 March 2031', (written) => expect(readDate(written)).toEqual({ date: '2031-03-18' }));

test('a two-digit year from 69 on is in the last century', () => {
  expect(['18 March 98', '18 March 68'].map(readDate)).toEqual([{ date: '1998-03-18' }, { date: '2068-03-18' }]);
});

test.each([
  '2031-02-30',
  '2031-18-03',
  'March 2031',
  '18/03',
  'before 18 March 2031',
  '18-19 March 2031',
  '47925',
  '18 jui 2031',
  '31/31/2031',
  '1/2/3',
])('“%s” is not a date', (written) => {
  const { date, byOrder } = readDate(written);
  expect([date, ...Object.values(byOrder ?? {})]).toEqual([undefined]);
});

test.each([
  ['2031-03-18T13:00:00', '13:00'],
  ['2031-03-18 13:00:00.000+01:00', '13:00'],
  ['March 18, 2031 at 1:00 PM', '13:00'],
  ['18 mars 2031 à 9h30', '09:30'],
  ['18 March 2031, 2pm', '14:00'],
  ['18 March 2031 10.30', '10:30'],
  ['18. März 2031, 9 Uhr', '09:00'],
])('“%s” holds its time', (written, time) => {
  const { date, timeText } = readDate(written);
  expect([date, readTime(timeText).time]).toEqual(['2031-03-18', time]);
});

test.each(
  Object.entries({
    '09:30': ['9:30', '09:30:00', '9.30', '0930', '930', '9h30', '9:30 a.m.', '9:30\u202fAM', '9.30 Uhr', '1899-12-30 09:30:00'],
    '14:00': ['2pm', '2:00 PM', '14h', '1400 hrs'],
    '12:00': ['noon', '12 pm'],
    '00:15': ['12:15 am'],
  })
)('%s is read from %j', (time, spellings) => expect(spellings.map(readTime)).toEqual(spellings.map(() => ({ time }))));

test.each([
  ['2:30', 'halfOfDay'],
  ['13:00Z', 'utc'],
  ['25:00', 'notTime'],
  ['9.3', 'notTime'],
  ['0.25', 'notTime'],
  ['13:00 pm', 'notTime'],
  ['09:30-10:30', 'notTime'],
])('“%s” is refused: %s', (written, problem) => expect(readTime(written)).toEqual({ problem }));

const orderOf = (...cells) => findDateOrder(cells.map((written) => ({ written, ...readDate(written) })));

test('the order of day and month is settled only by the file', () => {
  expect(orderOf('2031-03-04', '4 March 2031')).toBeUndefined();
  expect(orderOf('03/04/2031', '18/03/2031')).toMatchObject({ settled: 'dayFirst', example: { written: '03/04/2031' } });
  expect(orderOf('03/04/31', '3/18/31')).toMatchObject({ settled: 'monthFirst' });
  expect(orderOf('05/05/2031')).toMatchObject({ settled: 'dayFirst', example: undefined });
  expect(orderOf('03/04/2031', '05/05/2031')).toMatchObject({ settled: undefined, orders: ['dayFirst', 'monthFirst'] });
  expect(orderOf('18/03/2031', '03/19/2031')).toMatchObject({ settled: undefined });
  expect(orderOf('27-03-18')).toMatchObject({ settled: undefined, orders: ['dayFirst', 'yearFirst'] });
});

test('dates as any locale writes them are read rightly or asked about, never misread', () => {
  const days = fc.array(fc.date({ min: new Date('2020-01-01'), max: new Date('2045-01-01'), noInvalidDate: true }), { minLength: 1, maxLength: 4 });
  const tags = fc.constantFrom('en-US', 'en-GB', 'en-CA', 'de-DE', 'fr-FR', 'es-ES', 'it-IT', 'nl-NL', 'pt-BR', 'ja-JP');
  const holds = (dates, tag, dateStyle) => {
    const written = dates.map(new Intl.DateTimeFormat(tag, { dateStyle, timeZone: 'UTC' }).format);
    const order = orderOf(...written);
    const fits = (each) => written.map(readDate).every(({ date, byOrder }, at) => (date ?? byOrder[each]) === dates[at].toISOString().slice(0, 10));
    return order && !order.settled ? order.orders.some(fits) : fits(order?.settled);
  };
  fc.assert(fc.property(days, tags, fc.constantFrom('short', 'medium', 'long'), holds), { seed: 2, numRuns: 600 });
});
