// What is typed in a form, kept in case the system ends the app. It lies in the store, which is encrypted, and is never synced.
import { writeMeta } from '../store/meta';

export const UNSAVED_FORMS_TOPIC = 'unsavedForms';

const PREFIX = 'unsavedForm ';

/** `form` is { key, title, route, values, shown }. */
export const keepForm = (store, form) => store.transaction((tx) => writeMeta(tx, PREFIX + form.key, form));

export const dropForm = (store, key) =>
  store.transaction(async (tx) => {
    await writeMeta(tx, PREFIX + key, undefined);
    tx.announce(UNSAVED_FORMS_TOPIC);
  });

export const dropAllForms = async (tx) => {
  await tx.all(`DELETE FROM meta WHERE name GLOB '${PREFIX}*'`);
  tx.announce(UNSAVED_FORMS_TOPIC);
};

/** Oldest first. */
export const listForms = (db) => db.records(`SELECT value AS data FROM meta WHERE name GLOB '${PREFIX}*' ORDER BY name`);
