import { useController, useFormContext, useWatch } from 'react-hook-form';
import Chip from '../../components/controls/Chip';
import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import NotesField from '../../components/form/NotesField';
import ReminderField from '../../components/form/ReminderField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { MINUTES_A_DAY } from '../../rules/calendar/dates';
import { WARNINGS_IN_WORDS } from '../../rules/deadlines/critical';
import { deadlineFormSchema, startingValues } from '../../rules/deadlines/form';
import { date as dateRule } from '../../rules/entities/fields';
import { useFormats } from '../../state/core/locale';
import { nameRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { saveDeadline } from '../../state/deadlines';
import { useReviewAfter, useStarts } from '../../state/ties';
import { useToast } from '../../state/ui/feedback';
import { useResumedForm } from '../../state/ui/unsavedForms';
import CountFields from '../Counting/CountFields';
import DueDateNotices from './DueDateNotices';

const REMINDERS = [0, 1, 3, 7, 14].map((days) => days * MINUTES_A_DAY);

const DateNotices = ({ caseId }) => {
  const { setValue } = useFormContext();
  const [date, done] = useWatch({ name: ['date', 'done'] });
  if (done || !dateRule.safeParse(date).success) return null;
  return <DueDateNotices date={date} caseId={caseId} onChoose={(day) => setValue('date', day, { shouldDirty: true })} />;
};

const Switch = ({ name, label }) => {
  const { field } = useController({ name });
  return <Chip role="switch" label={label} checked={Boolean(field.value)} onPress={() => field.onChange(!field.value)} />;
};

const Switches = () => (
  <Stack>
    <Stack row>
      <Switch name="isCounted" label="Count" />
      <Switch name="critical" label="Critical" />
      <Switch name="done" label="Done" />
    </Stack>
    {useWatch({ name: 'critical' }) && (
      <Text variant="detail" tone="muted">
        It also warns {WARNINGS_IN_WORDS}.
      </Text>
    )}
  </Stack>
);

const Form = ({ starts, date, ...params }) => {
  const toast = useToast();
  const formats = useFormats();
  const today = useToday();
  const shown = useResumedForm()?.shown ?? starts.shown;
  const caseId = shown?.caseId ?? params.caseId;
  const saving = useReviewAfter(async (values) => {
    const id = await saveDeadline({ shown, caseId }, values);
    // The screen that the form returns to may not show it.
    if (!shown) toast(`Deadline added for ${formats.moment(values)}: ${await nameRecord(id)}`);
  });
  return (
    <FormScreen
      title={shown ? 'Edit deadline' : 'New deadline'}
      schema={deadlineFormSchema}
      shown={shown}
      initial={startingValues(starts, { date, today })}
      {...saving}>
      <CaseTitle caseId={caseId} />
      <TextField name="description" label="Description" />
      <SideBySide>
        <MomentField name="date" label="Due date" caseId={caseId} exceptId={shown?.id} />
        <MomentField name="time" label="Time" mode="time" optional />
      </SideBySide>
      <Switches />
      <CountFields caseId={caseId} starts={{ ...starts, shown }} />
      <DateNotices caseId={caseId} />
      <ReminderField choices={REMINDERS} mayBeUntimed />
      <NotesField />
    </FormScreen>
  );
};

/** `{ id }` edits a deadline; `{ caseId, date?, hearingId? }` adds one. */
const DeadlineForm = ({ route }) => {
  const { id, caseId, date, hearingId } = route.params;
  return <Loaded record={useStarts({ id, caseId, hearingId })}>{(starts) => <Form starts={starts} caseId={caseId} date={date} />}</Loaded>;
};

export default DeadlineForm;
