import { mailAddress, phoneAddress } from './reach';

test.each([
  ['(212) 555-0142', 'tel:2125550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['212.555.0142 ext. 12', 'tel:2125550142,12'],
  ['030/555 0142', 'tel:0305550142'],
  ['020 7946 0958 / 07700 900123', 'tel:02079460958'],
  ['Office 555-0142, mobile 555-0199', 'tel:5550142'],
  ['ask the clerk', undefined],
])('“%s” is dialled as %s', (phone, address) => expect(phoneAddress(phone)).toBe(address));

test('an e-mail address cannot add a subject or a recipient', () =>
  expect(mailAddress('a?bcc=b&x@example.com')).toBe('mailto:a%3Fbcc%3Db%26x@example.com'));
