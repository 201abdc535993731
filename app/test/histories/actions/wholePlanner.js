import { backUpNow, listBackups, restoreBackup } from '../../../src/services/backup/cloudBackups';
import { restoreCopy, undoRestore } from '../../../src/services/backup/restore';
import { runImport as importCalendar } from '../../../src/services/transfer/calendarImport';
import { runImport } from '../../../src/services/transfer/caseImport';
import { openBackupFile, saveBackupFile } from '../../planner';

const RESTORES = { restores: true };
const LONDON = { timeZone: 'Europe/London' };

export default {
  backUp: ({ store, device }) => backUpNow(store, device.session).then(() => ({})),
  restore: async ({ store, device: { session }, choice }) => {
    const backups = await listBackups(session);
    return backups.length && restoreBackup(store, session, backups[choice % backups.length].id).then(() => RESTORES);
  },
  undoRestore: ({ store }) => undoRestore(store).then(() => RESTORES),

  // Stretching a passphrase takes as long as a whole history, so few have a file: the first call saves it, and the second restores it.
  useFile: async ({ store, world }) => {
    if (!world.hasFile) return undefined;
    if (!world.file) {
      world.file = await saveBackupFile(store);
      return {};
    }
    world.hasFile = false;
    return restoreCopy(store, await openBackupFile(store, world.file)).then(() => RESTORES);
  },

  importCases: async ({ store, text, date }) => {
    const title = text();
    const bytes = Buffer.from(`Title,Case number,Hearing date\n${title},CV-${title.slice(5)},${date()}\n`);
    return runImport(store, { name: 'cases.csv', bytes }, LONDON).then(() => ({}));
  },
  importCalendar: ({ store, text, date }) => {
    const title = text();
    const event = `BEGIN:VEVENT\nUID:${title}\nSUMMARY:${title}\nDTSTART:${date().replace(/-/g, '')}T100000\nEND:VEVENT`;
    return importCalendar(store, { name: 'diary.ics', bytes: Buffer.from(`BEGIN:VCALENDAR\n${event}\nEND:VCALENDAR`) }, LONDON).then(() => ({}));
  },
};
