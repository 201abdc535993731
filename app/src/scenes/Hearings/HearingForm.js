import pick from 'lodash/pick';
import { z } from 'zod';
import Button from '../../components/controls/Button';
import CaseTitle from '../../components/form/CaseTitle';
import NotesField from '../../components/form/NotesField';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import { describeEntity } from '../../rules/entities';
import { USUAL_MINUTES } from '../../rules/items/hearing';
import { withNotes } from '../../rules/notes';
import { useGo } from '../../state/core/navigation';
import { editHearing, scheduleHearing, useLastSitting, useLeaveMovedHearing } from '../../state/hearings';
import WhenFields from './WhenFields';

const EDITABLE = ['date', 'time', 'durationMin', 'room', 'purpose', 'outcome', 'postponeReason', 'cancelReason'];
const schema = withNotes(z.object(pick(describeEntity('hearing').fields, EDITABLE)));

const Fields = ({ shown, caseId }) => {
  const go = useGo();
  return (
    <>
      <CaseTitle caseId={caseId} />
      <WhenFields exceptId={shown?.id} />
      {shown?.state === 'scheduled' && (
        <Button icon="calendar-arrow-right" label="Postpone" onPress={() => go.replace('PostponeHearing', { id: shown.id })} />
      )}
      {shown?.state === 'postponed' && <TextField name="postponeReason" label="Reason" />}
      {shown?.state === 'cancelled' && <TextField name="cancelReason" label="Reason" />}
      <TextField name="room" label="Court room" suggest />
      <TextField name="purpose" label="Purpose" suggest />
      <TextField name="durationMin" label="Duration" inputMode="numeric" hint={`In minutes. Left empty, it counts as ${USUAL_MINUTES}.`} />
      <TextField name="outcome" label="Outcome" multiline />
      <NotesField />
    </>
  );
};

const NewHearing = ({ caseId, date }) => {
  const last = useLastSitting(caseId);
  if (!last) return <Screen title="New hearing" />;
  return (
    <RecordForm entity="hearing" schema={schema} initial={{ date, ...last }} onSave={(values) => scheduleHearing(caseId, values)}>
      <Fields caseId={caseId} />
    </RecordForm>
  );
};

const EditHearing = ({ id }) => {
  const go = useGo();
  const leaveMoved = useLeaveMovedHearing(id);
  const save = async (values, shown) => {
    await editHearing(shown, values);
    return { moved: values.date !== shown.date };
  };
  return (
    <RecordForm entity="hearing" id={id} schema={schema} onSave={save} onSaved={({ moved }) => (moved ? leaveMoved() : go.back())}>
      {(shown) => <Fields shown={shown} caseId={shown.caseId} />}
    </RecordForm>
  );
};

/** `{ id }` edits a hearing, and `{ caseId, date? }` adds one. */
const HearingForm = ({ route: { params } }) => (params.id ? <EditHearing {...params} /> : <NewHearing {...params} />);

export default HearingForm;
