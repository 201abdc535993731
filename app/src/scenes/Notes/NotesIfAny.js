import { useNotePreviews } from '../../state/notes';
import NotesSection from './NotesSection';

/** For a record that gets notes only by a merge or a change of kind. */
const NotesIfAny = ({ parent }) => useNotePreviews({ parentId: parent.id, limit: 0 })?.count > 0 && <NotesSection parent={parent} />;

export default NotesIfAny;
