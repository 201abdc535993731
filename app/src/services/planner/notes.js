import { countChildren, saveRecord } from './records';

const PREVIEW_LENGTH = 600;

/** Adds a note to `parent` ({ entity, id }), unless there is no text. */
export const addNote = async (draft, parent, text, flags) => {
  if (text) await draft.create('note', { parentType: parent.entity, text, ...flags }, { parentId: parent.id });
};

/** Adds the item or updates `shown`, with its form's "Notes". Returns its id. */
export const saveWithNotes = async (draft, { entity, shown, caseId, rewrite }, { notes, notesOffSheet, ...values }) => {
  const id = await saveRecord(draft, { entity, shown, parentId: caseId, rewrite }, values);
  await addNote(draft, { entity, id }, notes, { offSheet: notesOffSheet });
  return id;
};

/** A record's notes, latest first. Only the start of each text leaves the database, so a long note costs a list little. */
export const listNotePreviews = async (db, { parentId, limit }) => {
  const previews = db.records(
    `SELECT json_set(data, '$.text', substr(data ->> 'text', 1, ${PREVIEW_LENGTH})) AS data
     FROM live WHERE parentId = ? AND entity = 'note' ORDER BY sortKey DESC, key DESC LIMIT ?`,
    [parentId, limit]
  );
  const [items, count] = await Promise.all([previews, countChildren(db, { parentId, entity: 'note' })]);
  return { items, count };
};
