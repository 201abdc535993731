import { t } from '@lingui/core/macro';
import { z } from 'zod';
import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import Loaded from '../../components/records/Loaded';
import { flag, LIMITS, text } from '../../rules/entities/fields';
import { useShownRecord } from '../../state/core/records';
import { markHeld } from '../../state/meetings';
import { useResumedForm } from '../../state/ui/unsavedForms';
import NoteFields from '../Notes/NoteFields';
import NoteParent from '../Notes/NoteParent';

const schema = z.object({ minutes: text(LIMITS.note), offSheet: flag });

// What was said with a client is privileged, so minutes stay off the sheet unless the user says otherwise.
const INITIAL = { minutes: '', offSheet: true };

const MeetingHeld = ({ route }) => {
  const stored = useShownRecord(route.params.id);
  return (
    <Loaded record={useResumedForm()?.shown ?? stored}>
      {(meeting) => (
        <FormScreen title={t`Meeting held`} schema={schema} shown={meeting} initial={INITIAL} onSave={(values) => markHeld(meeting, values)}>
          <CaseTitle caseId={meeting.caseId} />
          <NoteParent id={meeting.id} />
          <NoteFields name="minutes" label={t({ message: 'Minutes', context: 'of a meeting' })} />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default MeetingHeld;
