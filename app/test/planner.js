// For the tests of backups: a small planner to damage, and ways to compare and carry one.
import omit from 'lodash/omit';
import mapValues from 'lodash/mapValues';
import { v5 as uuidFrom } from 'uuid';
import { HEADER_ID } from '../src/rules/entities/header';
import { PREFERENCES_ID } from '../src/rules/entities/preferences';
import { toPlainCount } from '../src/rules/upgrade/ties';
import { fetchBackupFile, unlockBackupFile, writeBackupFile } from '../src/services/backup/backupFile';
import { getRecord } from '../src/services/planner/records';

export const PASSPHRASE = 'seven green ledgers';

/** A case with its items, note, contact and money, a postponement, and the practice's details. Returns their ids. */
export const fillPlanner = (store) =>
  store.write(async (draft) => {
    const caseId = await draft.create('case', { title: 'Smith v. Roe', number: 'CV-27-0114', client: 'Zoë Smith' });
    const add = (entity, values, options) => draft.create(entity, values, { parentId: caseId, ...options });
    const postponed = await add('hearing', {
      date: '2031-03-03',
      time: '09:30',
      purpose: 'Directions',
      state: 'postponed',
      postponeReason: 'Judge ill',
    });
    const hearing = await add('hearing', { date: '2031-04-10', purpose: 'Directions', previousId: postponed }, { id: uuidFrom('next', postponed) });
    const contact = await draft.create('contact', { name: 'Ada Whitlock', role: 'Expert', caseIds: [caseId] });
    await draft.create('header', { name: 'Imogen Hale', practiceName: 'Hale Chambers' }, { id: HEADER_ID });
    await draft.create('preferences', { currency: 'EUR' }, { id: PREFERENCES_ID });
    return {
      caseId,
      postponed,
      hearing,
      contact,
      meeting: await add('meeting', { subject: 'Conference', date: '2031-04-08', time: '14:00', durationMin: 60, attendeeIds: [contact] }),
      deadline: await add('deadline', { date: '2031-04-01', description: 'File the bundle' }),
      note: await add('note', { parentType: 'hearing', text: 'Bring the 山田 exhibits ⚖️' }, { parentId: hearing }),
      ledgerEntry: await add('ledgerEntry', { date: '2031-01-15', type: 'income', amountMinor: 150000, currency: 'EUR' }),
    };
  });

/** Enough text for a snapshot of several parts. */
export const addLongNotes = (store, caseId, count = 12) =>
  store.write(async (draft) => {
    for (let index = 0; index < count; index++) {
      await draft.create('note', { parentType: 'case', text: `Transcript ${index}. `.repeat(5000) }, { parentId: caseId });
    }
  });

/** The count that a tie of format 1 becomes: `days` calendar days after that hearing, or before it when negative. */
export const plainTie = (fromId, days) => toPlainCount([fromId, days]);

export const edit = (store, id, changes) => store.write(async (draft) => draft.update(await getRecord(draft, id), changes));

export const remove = (store, id) => store.write((draft) => draft.remove(id));

/** What the screens would show of every live record, without who wrote it or when. */
export const shownIn = async (db) =>
  (await db.records(`SELECT data FROM live WHERE entity != 'device' ORDER BY id`)).map((record) => ({
    ...omit(record, 'seen', 'updatedAt'),
    contested: record.contested && true,
    conflicts: record.conflicts && mapValues(record.conflicts, (rivals) => rivals.map(({ value }) => value)),
  }));

export const saveBackupFile = async (store) => {
  const pieces = [];
  await writeBackupFile(store, { passphrase: PASSPHRASE, device: 'iPad' }, (piece) => pieces.push(piece));
  return Buffer.concat(pieces);
};

/** The copy that a file's bytes give, ready to preview or restore. */
export const openBackupFile = async (store, bytes, passphrase = PASSPHRASE) => {
  const file = { name: 'planner.lcpbackup', size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
  return unlockBackupFile(await fetchBackupFile(store, file), passphrase);
};

/** One record of each entity that `fillPlanner` leaves out. */
export const fillDiary = (store, caseId) =>
  store.write(async (draft) => {
    await draft.create('personalEntry', { title: 'Lisbon', date: '2031-08-04', lastDate: '2031-08-15', away: true });
    await draft.create('todo', { description: 'Ring the clerk' }, { parentId: caseId });
    await draft.create('closedDay', { date: '2031-05-02', name: 'Court moves', kind: 'closed' });
    await draft.create('deadlineSet', { name: 'Trial', lines: [{ key: 1, description: 'Bundle', amount: 7, unit: 'days', direction: 'backward' }] });
  });
