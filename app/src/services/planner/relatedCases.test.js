import { openTestStore } from '../../../test/sqlite';
import { findConflicts } from './relatedCases';

test.each([
  ['ETC Field Services LLC', 'ETC Field Services', 'same'],
  ['ETC Field Services', 'ETC Field Services, L.L.C.', 'same'],
  ['Roe, Jane', 'Jane Roe', 'same'],
  ['Jane Roe and John Doe', 'John Doe', 'same'],
  ['Jane Roe, John Doe, Acme Ltd', 'Ann Poe; John Doe', 'same'],
  ['Okafor / Haddad', 'Samir Haddad', 'inside'],
  ['First National Bank', 'First National Bank, N.A.', 'same'],
  ['The Müller GmbH & Co. KG', 'Muller', 'same'],
  ['Müller', 'Mueller', 'spelling'],
  ['Hans Mueller', 'Hans Muller', 'spelling'],
  ['Bär', 'Baer', 'spelling'],
  ['Søren Åberg', 'Soeren Aaberg', 'spelling'],
  ['Đoković', 'Djokovic', 'spelling'],
  ['Wal Mart', 'Walmart', 'spelling'],
  ['Metro Transit Authority', 'Metro Transit', 'inside'],
  ['Metro Transit', 'Metro Transit Authority', 'inside'],
  ['Jane Q. Roe', 'Jane Roe', 'inside'],
  ['Quill & Sons', 'Harlow & Sons', undefined],
  ['ETC Field Services', 'ETC Marketing', undefined],
  ['Roe, Jane', 'Jane Doe', undefined],
  ['First National Bank of Omaha', 'National Bank', undefined],
  ['Acme Insurance Group', 'Insurance Group', undefined],
  ['The State', 'State', undefined],
])('the client %s against the party %s: %s', async (client, typed, likeness) => {
  const store = await openTestStore();
  await store.write((draft) => draft.create('case', { title: 'Earlier', client }));
  expect((await findConflicts(store, { side: 'opposingParty', typed }))[0]?.likeness).toBe(likeness);
});

test('a contact is a hit, unless it is the case’s own, or a client who comes back', async () => {
  const store = await openTestStore();
  const caseId = await store.write(async (draft) => {
    const caseIds = [await draft.create('case', { title: 'Smith v. Roe', client: 'Anna Smith' })];
    await draft.create('contact', { name: 'Anna Smith', caseIds });
    await draft.create('contact', { name: 'Dr Jürgen Weiß', role: 'Expert', caseIds });
    return caseIds[0];
  });
  const found = (side, typed, exceptId) => findConflicts(store, { side, typed, exceptId });
  expect(await found('client', 'Juergen Weiss')).toMatchObject([{ record: { role: 'Expert' }, legalCase: { id: caseId }, likeness: 'spelling' }]);
  expect(await found('opposingParty', 'Juergen Weiss', caseId)).toEqual([]);
  expect(await found('client', 'Anna Smith')).toEqual([]);
  expect((await found('opposingParty', 'Anna Smith')).map(({ record }) => record.entity)).toEqual(['case', 'contact']);
});

test('an opponent who is named only in a title is found, and the client who is named beside them is not', async () => {
  const store = await openTestStore();
  await store.write((draft) => draft.create('case', { title: 'Okafor v. Brightside Foods', client: 'Ngozi Okafor' }));
  expect(await findConflicts(store, { side: 'client', typed: 'Brightside Foods Ltd' })).toMatchObject([{ name: 'Brightside Foods' }]);
  expect(await findConflicts(store, { side: 'client', typed: 'Ngozi Okafor' })).toEqual([]);
});
