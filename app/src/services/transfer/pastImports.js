// The imports that this device can take back. Their journals stay on it: they are neither synced nor backed up.
import { readMeta, writeMeta } from '../store/meta';

export const IMPORTS_TOPIC = 'imports';

const MOST_KEPT = 10;

const journalName = (id) => `${IMPORTS_TOPIC} ${id}`;

/** [{ id, name, at, counts }], latest first. */
export const listImports = async (db) => (await readMeta(db, IMPORTS_TOPIC)) ?? [];

export const readJournal = (db, id) => readMeta(db, journalName(id));

export const forgetImport = async (tx, id) => {
  await writeMeta(tx, journalName(id), undefined);
  await writeMeta(
    tx,
    IMPORTS_TOPIC,
    (await listImports(tx)).filter((each) => each.id !== id)
  );
  tx.announce(IMPORTS_TOPIC);
};

export const keepImport = async (tx, summary, journal) => {
  const imports = [summary, ...(await listImports(tx))];
  await writeMeta(tx, journalName(summary.id), journal);
  await writeMeta(tx, IMPORTS_TOPIC, imports);
  for (const { id } of imports.slice(MOST_KEPT)) await forgetImport(tx, id);
  tx.announce(IMPORTS_TOPIC);
};

export const forgetAllImports = async (tx) => {
  await tx.all(`DELETE FROM meta WHERE name GLOB '${IMPORTS_TOPIC}*'`);
  tx.announce(IMPORTS_TOPIC);
};
