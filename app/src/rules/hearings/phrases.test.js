import { withoutPhrases, withPhrase } from './phrases';

const HELD = ['Directions given', 'Evidence heard'];

test.each([
  ['Directions given', ''],
  ['Reply in 14 days. Directions given', 'Reply in 14 days'],
  ['Directions given, reply in 14 days', 'reply in 14 days'],
  ['Directions given by post', 'Directions given by post'],
])('of “%s”, the user’s own words are “%s”', (said, own) => expect(withoutPhrases(said, HELD)).toBe(own));

test('a phrase takes the place of another, after the user’s own words too', () => {
  expect(withPhrase('Ran late. Directions given', 'Evidence heard', HELD)).toBe('Ran late. Evidence heard');
});
