import CaseTitle from '../../components/form/CaseTitle';
import More from '../../components/form/More';
import NotesField from '../../components/form/NotesField';
import RecordForm from '../../components/form/RecordForm';
import ReminderField from '../../components/form/ReminderField';
import TextField from '../../components/form/TextField';
import { MINUTES_A_DAY } from '../../rules/calendar/dates';
import { withRepeats } from '../../rules/calendar/repeats';
import { describeEntity } from '../../rules/entities';
import { withNotes } from '../../rules/notes';
import { useToday } from '../../state/core/today';
import { saveMeeting } from '../../state/meetings';
import FollowingField from '../Repeats/FollowingField';
import RepeatFields, { REPEAT_FIELDS } from '../Repeats/RepeatFields';
import { useSeriesForm } from '../Repeats/useSeriesForm';
import AttendeesField from './AttendeesField';
import WhenFields from './WhenFields';

const schema = withRepeats(withNotes(describeEntity('meeting').schema));

const REMINDERS = [15, 30, 60, MINUTES_A_DAY];

/** `{ id }` edits a meeting; `{ caseId, date?, start? }` adds one, whose fields begin with the values of `start`. */
const MeetingForm = ({ route }) => {
  const today = useToday();
  const { id, caseId, date = today, start } = route.params;
  const saving = useSeriesForm('meeting', (values, shown) => saveMeeting({ shown, caseId }, values));
  return (
    <RecordForm
      entity="meeting"
      id={id}
      schema={schema}
      initial={{ date, durationMin: 60, attendeeIds: [], reminderOffsetMin: 30, ...start }}
      {...saving}>
      {(shown) => (
        <>
          <CaseTitle caseId={shown?.caseId ?? caseId} />
          {shown && <FollowingField item={shown} />}
          <TextField name="subject" label="Subject" />
          <WhenFields id={id} caseId={shown?.caseId ?? caseId} />
          <TextField name="place" label="Place" suggest />
          <AttendeesField caseId={shown?.caseId ?? caseId} />
          <ReminderField choices={REMINDERS} />
          <NotesField />
          {!shown?.seriesId && (
            <More fields={REPEAT_FIELDS}>
              <RepeatFields item={{ entity: 'meeting' }} />
            </More>
          )}
        </>
      )}
    </RecordForm>
  );
};

export default MeetingForm;
