import truncate from 'lodash/truncate';
import xor from 'lodash/xor';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useLimit } from '../../state/core/records';
import { useHistoryNotes } from '../../state/papers';
import PaperScreen from './PaperScreen';

const NoteChoices = ({ caseId, noteIds, onChange }) => {
  const formats = useFormats();
  const notes = useHistoryNotes(caseId);
  const [limit, showMore] = useLimit(20);
  return (
    <Field
      label="Notes"
      hint={`${notes?.length === 0 ? 'There are none to add.' : 'Only those that you tick are added.'} A note that is kept off the sheet never is.`}>
      {notes?.slice(0, limit).map(({ note, item }) => (
        <Toggle
          key={note.id}
          role="checkbox"
          label={truncate(note.text.replace(/\s+/g, ' '), { length: 100, omission: '…' })}
          hint={item ? joinParts(titleOf(item), formats.date(item.date)) : joinParts('On the case', formats.instant(note.createdAt))}
          value={noteIds.includes(note.id)}
          onChange={() => onChange(xor(noteIds, [note.id]))}
        />
      ))}
      {notes?.length > limit && <Button kind="plain" label="Show more notes" onPress={showMore} />}
    </Field>
  );
};

/** The ticks are not remembered, as the next copy may be for other eyes. */
const CaseHistory = ({ route }) => {
  const { caseId } = route.params;
  const [noteIds, setNoteIds] = useState([]);
  return (
    <PaperScreen
      title="Case history"
      asked={{ kind: 'history', caseId, noteIds }}
      renderOptions={() => <NoteChoices caseId={caseId} noteIds={noteIds} onChange={setNoteIds} />}
    />
  );
};

export default CaseHistory;
