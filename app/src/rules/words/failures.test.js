import { speaking } from '../../../test/speaking';
import { readFileSync } from 'node:fs';
import { REFUSALS } from '../../../../api/src/errors';
import { CloudError } from '../../services/cloud/http';
import { describeFailure, describeParked, failureOf } from './failures';

const kept = (error) => JSON.parse(JSON.stringify(failureOf(error)));

test.each(Object.entries(REFUSALS))('the app words the server’s %s as the server does', (code, [, message]) => {
  expect(describeFailure({ code })).toBe(message);
});

test('each reason for which the server rejects a row has words', () => {
  const source = readFileSync(require.resolve('../../../../api/src/controllers/pushedRows'), 'utf8');
  const codes = [...source.matchAll(/reject\('(\w+)'/g)].map(([, code]) => code);
  expect(codes).toContain('row_too_large');
  expect(codes.filter((code) => describeParked(code) === code)).toEqual([]);
});

test('a failure that was kept in one language is told in the next', async () => {
  const failures = [kept(new CloudError('files_full', { data: { limit: 2.5e6 } })), kept(new Error('EIO'))];
  const german = {
    "This account's {size} for documents has no room for this one.": 'Die {size} sind voll.',
    'Something went wrong: {cause}': 'Fehler: {cause}',
  };
  expect(await speaking('de', german, () => failures.map(describeFailure))).toEqual(['Die 2,5 MB sind voll.', 'Fehler: EIO']);
});

test('a newer server’s code, and what an earlier release kept, are told in their own words', () => {
  expect(describeFailure(kept(new CloudError('unpaid', { text: 'Pay first.' })))).toBe('Pay first.');
  expect([describeFailure('The disk is full.'), describeParked('The record is over 2 MB.')]).toEqual([
    'The disk is full.',
    'The record is over 2 MB.',
  ]);
});
