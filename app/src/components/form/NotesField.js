import TextField from './TextField';

/** For a schema made by `withNotes`. */
const NotesField = () => <TextField name="notes" label="Notes" hint="Saved as a new note on this item." multiline />;

export default NotesField;
