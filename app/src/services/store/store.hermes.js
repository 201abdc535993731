import { getRecord } from '../planner/records';
import { openStore } from './openStore';

export const writeAndRead = async ({ connect, now }) => {
  const store = await openStore(connect(), { now });
  return store.write(async (draft) => {
    const caseId = await draft.create('case', { title: 'Müller v. O’Brien', client: '山田 太郎' });
    const id = await draft.create('hearing', { date: '2027-03-03', time: '09:30' }, { parentId: caseId });
    await draft.update(await getRecord(draft, id), { room: 'Court 4' });
    return [(await draft.slot(caseId)).document, (await draft.slot(id)).document];
  });
};
