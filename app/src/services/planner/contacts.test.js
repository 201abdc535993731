import { edit, remove } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { listCaseContacts, listContacts, listLinkedCases, saveContact } from './contacts';
import { getRecord } from './records';

const practice = async () => {
  const store = await openTestStore();
  const ids = await store.write(async (draft) => {
    const caseIds = [await draft.create('case', { title: 'Smith v. Roe' }), await draft.create('case', { title: 'Abbott estate' })];
    await saveContact(draft, null, { name: 'Zoë Adler', role: 'Expert', phone: '020 7946 0958' });
    await saveContact(draft, null, { name: 'Sean O’Brien' });
    return { caseIds, id: await saveContact(draft, null, { name: 'Émile Roux', email: 'roux@example.com', caseIds }) };
  });
  const save = (changes) => store.write(async (draft) => saveContact(draft, await getRecord(draft, ids.id), changes));
  const linked = async () => (await listLinkedCases(store, { ...(await getRecord(store, ids.id)), limit: 9 })).map(({ title }) => title);
  return { store, save, linked, ...ids };
};

test.each([
  ['', ['Émile Roux', 'Sean O’Brien', 'Zoë Adler']],
  ['EMI', ['Émile Roux']],
  ['expert', ['Zoë Adler']],
  ['0207946', ['Zoë Adler']],
  ['79 4609', ['Zoë Adler']],
  ['0958', ['Zoë Adler']],
  ['+44 20 7946-0958', ['Zoë Adler']],
  ['obrien', ['Sean O’Brien']],
  ["o'bri", ['Sean O’Brien']],
  ['roux@example', ['Émile Roux']],
  ['"*', []],
])('a search for “%s” finds %j', async (typed, names) => {
  const { store } = await practice();
  expect((await listContacts(store, { typed, limit: 9 })).map(({ name }) => name)).toEqual(names);
});

test('a link to a deleted case is hidden, survives an edit and returns with the case', async () => {
  const { store, save, linked, caseIds } = await practice();
  await remove(store, caseIds[0]);
  await save({ role: 'Witness', caseIds });
  expect(await linked()).toEqual(['Abbott estate']);
  await store.write((draft) => draft.undelete(caseIds[0]));
  expect(await linked()).toEqual(['Abbott estate', 'Smith v. Roe']);
  expect(await listCaseContacts(store, caseIds[0])).toMatchObject([{ name: 'Émile Roux', role: 'Witness' }]);
});

test('a contact of an archived case can still be edited, and leave its other cases', async () => {
  const { store, save, linked, caseIds } = await practice();
  await edit(store, caseIds[0], { status: 'archived' });
  await save({ phone: '555 0142', caseIds: [caseIds[0]] });
  expect(await linked()).toEqual(['Smith v. Roe']);
});
