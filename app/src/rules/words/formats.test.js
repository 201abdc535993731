import { createFormats } from './formats';

test('French gives the first of a month its ordinal, and no other number', () => {
  const formats = createFormats({ tag: 'fr-CA', hour12: true });
  expect(['2031-05-01', '2031-05-11', '2031-08-01'].map(formats.longDate)).toEqual([
    'jeudi 1er mai 2031',
    'dimanche 11 mai 2031',
    'vendredi 1er août 2031',
  ]);
  expect(formats.time('13:05')).toMatch(/^1\sh\s05/);
});
