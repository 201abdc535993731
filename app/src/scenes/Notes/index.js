import NoteForm from './NoteForm';

export default { NoteForm };
