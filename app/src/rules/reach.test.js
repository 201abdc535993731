import { mailAddress, phoneNumbers } from './reach';

test.each([
  ['(212) 555-0142', 'tel:2125550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['212.555.0142 ext. 12', 'tel:2125550142,12'],
  ['030/555 0142', 'tel:0305550142'],
  ['020 7946 0958 / 07700 900123', 'tel:02079460958 tel:07700900123'],
  ['Office 555-0142, mobile 555-0199', 'tel:5550142 tel:5550199'],
  ['555-0134/555-0178', 'tel:5550134 tel:5550178'],
  ['555-0134 555-0178', 'tel:5550134 tel:5550178'],
  ['555-0134/35', 'tel:5550134 tel:5550135'],
  ['(212) 555-0134 (646) 555-0178', 'tel:2125550134 tel:6465550178'],
  ['+1 (212) 555-0134 (ext. 4) or +49 33203/5550178', 'tel:+12125550134,4 tel:+49332035550178'],
  ['01 99 00 12 24', 'tel:0199001224'],
  ['555-0134 (24h)', 'tel:5550134'],
  ['555-0134 (9-5)', 'tel:5550134'],
  ['555-0134 24/7', 'tel:5550134'],
  ['555-0134 9-5pm, fax 555-0178', 'tel:5550134 tel:5550178'],
  ['555-0134 9-5', 'tel:5550134'],
  ['555-0134 2nd floor, room 204', 'tel:5550134'],
  ['ask the clerk', ''],
])('“%s” is dialled as %s', (phone, addresses) =>
  expect(
    phoneNumbers(phone)
      .map(({ address }) => address)
      .join(' ')
  ).toBe(addresses)
);

test('each number is offered as it was written, without its remark', () =>
  expect(phoneNumbers('(212) 555-0134 x12 (office)/555-0178 (24h)').map(({ written }) => written)).toEqual(['(212) 555-0134 ext. 12', '555-0178']));

test('an e-mail address cannot add a subject or a recipient', () =>
  expect(mailAddress('a?bcc=b&x@example.com')).toBe('mailto:a%3Fbcc%3Db%26x@example.com'));
