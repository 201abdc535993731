import { t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useToday } from '../../state/core/today';
import { useCoverNotes } from '../../state/cover';
import PaperScreen from './PaperScreen';
import { NoteTicks } from './Ticks';

const Notes = ({ contactId, ...ticks }) => {
  const notes = uniqBy(useCoverNotes({ contactId, today: useToday() }), 'note.id');
  return <NoteTicks offered={notes.map(({ note, legalCase }) => ({ id: note.id, label: note.text, hint: legalCase.title }))} {...ticks} />;
};

const CoverSheet = ({ route }) => {
  const { contactId } = route.params;
  const [noteIds, setNoteIds] = useState([]);
  return (
    <PaperScreen
      title={t`Cover sheet`}
      asked={{ kind: 'cover', contactId, noteIds }}
      renderOptions={() => <Notes contactId={contactId} ids={noteIds} onChange={setNoteIds} />}
    />
  );
};

export default CoverSheet;
