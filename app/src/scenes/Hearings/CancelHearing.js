import { z } from 'zod';
import ChoiceField from '../../components/form/ChoiceField';
import TextField from '../../components/form/TextField';
import { describeEntity } from '../../rules/entities';
import { cancelHearing, undoConclusion } from '../../state/hearings';
import StepForm from './StepForm';

const schema = z.object({ reason: describeEntity('hearing').fields.cancelReason });

const USUAL_REASONS = ['Not called', 'Taken on the papers', 'Settled'].map((label) => ({ label, value: label }));

const save = async (hearing, values) => {
  await cancelHearing(hearing, values);
  return { message: 'Cancellation recorded', undo: () => undoConclusion(hearing) };
};

const CancelHearing = ({ route }) => (
  <StepForm id={route.params.id} title="Hearing cancelled" schema={schema} initial={() => ({ reason: '' })} onSave={save}>
    {() => (
      <>
        <ChoiceField name="reason" label="Why?" options={USUAL_REASONS} />
        <TextField name="reason" label="Reason" hint="Choose one above, or write your own." />
      </>
    )}
  </StepForm>
);

export default CancelHearing;
