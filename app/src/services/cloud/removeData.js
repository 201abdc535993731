import { SHEET_OPTIONS_SETTING } from '../../rules/sheet/options';
import { forgetBackups } from '../backup/status';
import { SEARCH_TABLES } from '../derived/search';
import { dropAllForms } from '../planner/unsavedForms';
import { letOthersRun } from '../platform/letOthersRun';
import { writeSetting } from '../platform/settings';
import { forgetSlots, forSlots } from '../store/slots';
import { renewDeviceId } from '../store/stamps';
import { resetSync } from '../sync/ownership';

/**
 * Empties this device's planner without telling any other device, and gives the store to `session`, or to nobody. What was
 * written to the device's calendar stays listed, so that it is taken off again. Call it inside `withoutSync`.
 */
export const removeData = async (store, session) => {
  await store.transaction(async (tx) => {
    await forSlots(tx, 'true', [], (slots) => forgetSlots(tx, slots).then(letOthersRun));
    // A search index keeps the words of removed rows until it is told to start again.
    for (const { name: table } of SEARCH_TABLES) await tx.all(`INSERT INTO ${table} (${table}) VALUES ('delete-all')`);
    for (const table of ['deviceContacts', 'arrivals']) await tx.all(`DELETE FROM ${table}`);
    // Under its old id, an edit would claim to have seen all this device's earlier ones, and replace them unasked.
    await renewDeviceId(tx);
    await forgetBackups(tx);
    await dropAllForms(tx);
    await resetSync(tx, session);
  });
  // It remembers whom the daily sheet was sent to.
  await writeSetting(SHEET_OPTIONS_SETTING, null);
  await store.compact();
};
