import { faultsOf } from '../../scripts/helpers/catalogueFaults';

const message = '{name} has {count, plural, one {# case} other {# cases}}';
const faultsWith = (entry) => faultsOf({ a: { message } }, { a: { message, ...entry } });

test('a translation may order its placeholders and choose its plural forms', () => {
  expect(faultsWith({ translation: '{count, plural, one {# dossier} many {# de dossiers} other {# dossiers}} pour {name}' })).toEqual([]);
});

test.each([
  ['Missing', { translation: '' }],
  ['Stale', { translation: message, extra: { flags: ['fuzzy'] } }],
  ['Other placeholders', { translation: '{nom} a {count, plural, one {# dossier} other {# dossiers}}' }],
  ['Other placeholders', { translation: "{count, plural, one {# dossier} other {# dossiers}} d'{name}'" }],
  ['Not an ICU message', { translation: '{name} a {count, plural, one {# dossier}' }],
])('%s is refused', (fault, entry) => {
  expect(faultsWith(entry)).toEqual([`${fault}: ${message}`]);
});

test('a message that only one side has is refused', () => {
  expect(faultsOf({ a: { message: 'New' } }, { b: { message: 'Old', translation: 'Alt' } })).toEqual(['Stale: Old', 'Missing: New']);
});
