import lowerFirst from 'lodash/lowerFirst';
import { useWatch } from 'react-hook-form';
import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import NotesField from '../../components/form/NotesField';
import ReminderField from '../../components/form/ReminderField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Notice from '../../components/Notice';
import Loaded from '../../components/records/Loaded';
import { MINUTES_A_DAY } from '../../rules/calendar/dates';
import { countAndSide, deadlineFormSchema } from '../../rules/counting/ties';
import { dateWarning } from '../../rules/deadlines';
import { date as dateRule } from '../../rules/entities/fields';
import { useToday } from '../../state/core/today';
import { saveDeadline } from '../../state/deadlines';
import { useDeadlineFormStart } from '../../state/ties';
import { useConfirmAdded } from '../../state/ui/useConfirmAdded';
import TieFields from './TieFields';

const REMINDERS = [0, 1, 3, 7, 14].map((days) => days * MINUTES_A_DAY);

const DateWarning = () => {
  const today = useToday();
  const [date, done] = useWatch({ name: ['date', 'done'] });
  if (done || !dateRule.safeParse(date).success) return null;
  const warning = dateWarning(date, today);
  return warning ? <Notice tone="warning" message={`This date ${lowerFirst(warning)}.`} /> : null;
};

const startingValues = ({ shown, current, hearings }, date = '') => ({
  ...(shown ?? { date, description: '', reminderOffsetMin: MINUTES_A_DAY, done: false }),
  isTied: Boolean(current ?? shown?.tiedHearingId),
  tiedHearingId: current?.id ?? shown?.tiedHearingId ?? (hearings.length === 1 ? hearings[0].id : null),
  ...(shown?.tiedHearingId ? countAndSide(shown.tiedDays) : { tieCount: '', tieSide: 'before' }),
});

/** `{ id }` edits a deadline; `{ caseId, date?, hearingId? }` adds one. */
const DeadlineForm = ({ route }) => {
  const { id, caseId, date, hearingId } = route.params;
  const confirmAdded = useConfirmAdded('Deadline');
  const save = async (values, shown) => {
    await saveDeadline({ shown, caseId }, values);
    if (!shown) confirmAdded(values);
  };
  return (
    <Loaded record={useDeadlineFormStart({ id, caseId, hearingId })}>
      {(start) => (
        <FormScreen
          title={id ? 'Edit deadline' : 'New deadline'}
          schema={deadlineFormSchema}
          initial={startingValues(start, date)}
          onSave={(values) => save(values, start.shown)}>
          <CaseTitle caseId={start.shown?.caseId ?? caseId} />
          <TextField name="description" label="Description" />
          <SideBySide>
            <MomentField name="date" label="Due date" />
            <MomentField name="time" label="Time" mode="time" optional />
          </SideBySide>
          <DateWarning />
          <TieFields hearings={start.hearings} />
          <ReminderField choices={REMINDERS} mayBeUntimed />
          <ToggleField name="done" label="Done" />
          <NotesField />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default DeadlineForm;
