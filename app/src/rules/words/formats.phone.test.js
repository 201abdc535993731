import { createFormats } from './formats';

test.each([
  ['th-TH', '2027'],
  ['fa-IR', '۲۰۲۷'],
  ['en-SA-u-ca-islamic', '2027'],
])('a phone set to %s shows the court’s Gregorian year', (tag, year) => {
  expect(createFormats({ tag }).date('2027-03-03')).toContain(year);
});
