import { SHEET_OPTIONS_SETTING } from '../../rules/sheet/options';
import { dropFiles } from '../attachments/holdings';
import { forgetBackups } from '../backup/status';
import { forgetApprovals } from '../papers/approvals';
import { dropAllForms } from '../planner/unsavedForms';
import { writeSetting } from '../platform/settings';
import { forgetAllRecords } from '../store/rebuild';
import { renewDeviceId } from '../store/stamps';
import { resetSync } from '../sync/ownership';
import { forgetAllImports } from '../transfer/pastImports';

/**
 * Empties this device's planner without telling any other device, and gives the store to `session`, or to nobody. What was
 * written to the device's calendar stays listed, so that it is taken off again. Call it inside `withoutSync`.
 */
export const removeData = async (store, session) => {
  await store.transaction(async (tx) => {
    await forgetAllRecords(tx);
    await tx.all('DELETE FROM deviceContacts');
    await forgetBackups(tx);
    await forgetApprovals(tx);
    await dropAllForms(tx);
    await forgetAllImports(tx);
    await renewDeviceId(tx);
    await resetSync(tx, session);
  });
  // It remembers whom the daily sheet was sent to.
  await writeSetting(SHEET_OPTIONS_SETTING, null);
  await dropFiles(store, 'true');
  await store.compact();
};
