import { t } from '@lingui/core/macro';
import RecordForm from '../../components/form/RecordForm';
import DeleteButton from '../../components/records/DeleteButton';
import { blankNote } from '../../rules/entities/note';
import Corrections from '../Slips/Corrections';
import NoteFields from './NoteFields';
import NoteParent from './NoteParent';

const NoteForm = ({ route }) => {
  const { id, parentId, parentType } = route.params;
  return (
    <RecordForm entity="note" id={id} parentId={parentId} initial={blankNote(parentType)}>
      {(shown) => (
        <>
          <NoteParent id={shown?.parentId ?? parentId} />
          <NoteFields name="text" label={shown?.isMinutes ? t({ message: 'Minutes', context: 'of a meeting' }) : t`Note`} autoFocus={!shown} />
          {shown && <Corrections record={shown} />}
          {shown && <DeleteButton record={shown} />}
        </>
      )}
    </RecordForm>
  );
};

export default NoteForm;
