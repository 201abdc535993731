import Section from '../../components/layout/Section';
import { useFormats } from '../../state/core/locale';
import { useNotePreviews } from '../../state/notes';
import NoteRow from '../Notes/NoteRow';

const MOST_SHOWN = 5;

/** What was noted for an earlier date of the chain, as it usually still applies on the new one. */
const EarlierNotes = ({ hearing }) => {
  const formats = useFormats();
  const { items, count } = useNotePreviews({ parentId: hearing.id, limit: MOST_SHOWN }) ?? {};
  if (!count) return null;
  return (
    <Section label={`Notes for ${formats.date(hearing.date)}`} count={count}>
      {items.map((note) => (
        <NoteRow key={note.id} note={note} />
      ))}
    </Section>
  );
};

export default EarlierNotes;
