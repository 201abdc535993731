import { flag, LIMITS, text } from './entities/fields';

/** A form's schema with "Notes", which `addNote` stores as a note on the item. */
export const withNotes = (schema) => schema.extend({ notes: text(LIMITS.note), notesOffSheet: flag });
