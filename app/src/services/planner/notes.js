import { IN_CHAIN } from './hearings/chains';
import { saveRecord } from './records';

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

const NOTES = `FROM live WHERE parentId ${IN_CHAIN} AND entity = 'note'`;

/**
 * The notes of a record, or of a hearing's whole chain, latest first; one made for another date has that as `forDate`.
 * Only the start of each text leaves the database.
 */
export const listNotePreviews = async (db, { parentId, limit }) => {
  const previews = db.records(
    `SELECT json_set(data, '$.text', substr(data ->> 'text', 1, ${PREVIEW_LENGTH}),
       '$.forDate', (SELECT other.data ->> 'date' FROM records other WHERE other.id = live.parentId AND other.id != ?)) AS data
     ${NOTES} ORDER BY sortKey DESC, key DESC LIMIT ?`,
    [parentId, parentId, limit]
  );
  const [items, { count }] = await Promise.all([previews, db.get(`SELECT count(*) AS count ${NOTES}`, [parentId])]);
  return { items, count };
};

const IN_CASE = `item.entity = 'note' AND item.parentId IN (SELECT ? UNION ALL SELECT id FROM live WHERE parentId = ?)`;

/** The same for a case and all its items. A note on an item has that item as `on`. */
export const listCaseNotePreviews = async (db, { parentId, limit }) => {
  const previews = db.records(
    `SELECT json_set(item.data, '$.text', substr(item.data ->> 'text', 1, ${PREVIEW_LENGTH}),
       '$.on', json((SELECT data FROM records WHERE id = item.parentId AND entity != 'case'))) AS data
     FROM (SELECT key, sortKey FROM live item WHERE ${IN_CASE} ORDER BY sortKey DESC, key DESC LIMIT ?) page JOIN records item USING (key)
     ORDER BY page.sortKey DESC, key DESC`,
    [parentId, parentId, limit]
  );
  const [items, { count }] = await Promise.all([previews, db.get(`SELECT count(*) AS count FROM live item WHERE ${IN_CASE}`, [parentId, parentId])]);
  return { items, count };
};
