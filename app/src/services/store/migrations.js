import { t } from '@lingui/core/macro';
import { Refusal } from '../../rules/refusal';
import attachments from './schema/attachments';
import backup from './schema/backup';
import device from './schema/device';
import records, { recordsStep2 } from './schema/records';
import sync, { syncStep2, syncStep3 } from './schema/sync';

// Step n takes a store from version n - 1 to n. A released step never changes: add another.
const STEPS = [
  [...records, ...sync, ...backup, ...device],
  [...recordsStep2, ...syncStep2],
  [...attachments, ...syncStep3],
];

/** The tables that hold what cannot be derived. */
export const KEPT_TABLES = STEPS.flat().flatMap((statement) => statement.match(/^CREATE TABLE (\w+)/)?.[1] ?? []);

export const migrate = async (store) => {
  const { user_version: version } = await store.get('PRAGMA user_version');
  if (version > STEPS.length) throw new Refusal(t`This planner was saved by a newer version of the app. Update the app to open it.`);
  if (version === STEPS.length) return;
  await store.transaction(async (tx) => {
    for (const statement of STEPS.slice(version).flat()) await tx.all(statement);
    await tx.all(`PRAGMA user_version = ${STEPS.length}`);
  });
};
