import { letterheadOf } from './letterhead';
import { email } from '../entities/fields';
import { recipientsSchema } from './options';

test.each(['clerk@example..com', '.clerk@example.com', 'clerk@example.com.', 'Clerk <clerk@.example.com>'])(
  '%j is refused wherever it is typed',
  (typed) => {
    expect(email.safeParse(typed).success).toBe(false);
    expect(recipientsSchema.safeParse({ recipients: typed }).error.issues[0].message).toContain('is not an e-mail address');
  }
);

test('any e-mail field takes an address with its name', () => {
  expect(email.parse(' Chambers, Listing <listing@example.org> ')).toBe('listing@example.org');
});

test('a logo that points elsewhere is not shown', () => {
  expect(letterheadOf({ logo: 'https://example.com/logo.png' }).logo).toBeUndefined();
});

test.each([
  ['', []],
  [' a@example.com,b@example.com;\n a@example.com ', ['a@example.com', 'b@example.com']],
  ['a@example.com, Jane Roe <jane@example.com>; "Doe, J." <doe@example.com>', ['a@example.com', 'jane@example.com', 'doe@example.com']],
  ['Chambers, Listing <listing@example.org>', ['listing@example.org']],
  [
    'a@example.com, Chambers, Listing <listing@example.org>, Roe, J <mailto:j@example.org>',
    ['a@example.com', 'listing@example.org', 'j@example.org'],
  ],
])('the recipients %j are understood', (recipients, addresses) => expect(recipientsSchema.parse({ recipients }).recipients).toEqual(addresses));
