import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Notice from '../../components/Notice';
import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { markHeld, undoConclusion } from '../../state/hearings';
import StepForm from './StepForm';
import WhenFields from './WhenFields';

const { fields } = describeEntity('hearing');
const schema = z.discriminatedUnion('hasNext', [
  z.object({ hasNext: z.literal(false), outcome: fields.outcome }),
  z.object({ hasNext: z.literal(true), outcome: fields.outcome, date: fields.date, time: fields.time, purpose: fields.purpose }),
]);

const Fields = ({ hearing }) => (
  <>
    {hearing.date > useToday() && <Notice tone="warning" message="This hearing’s day has not come yet. Check that it is the one you mean." />}
    <TextField name="outcome" label="Outcome" multiline />
    <ToggleField name="hasNext" label="Add the next hearing" />
    {useWatch({ name: 'hasNext' }) && (
      <>
        <WhenFields exceptId={hearing.id} weeksFrom={hearing.date} />
        <TextField name="purpose" label="Purpose" suggest />
      </>
    )}
  </>
);

const HearingHeld = ({ route }) => {
  const formats = useFormats();
  const save = async (hearing, { outcome, hasNext, ...next }) => {
    const nextId = await markHeld(hearing, { outcome, next: hasNext ? next : undefined });
    return { message: hasNext ? `Recorded. Next hearing ${formats.moment(next)}` : 'Outcome recorded', undo: () => undoConclusion(hearing, nextId) };
  };
  return (
    <StepForm
      id={route.params.id}
      title="Hearing held"
      schema={schema}
      initial={({ outcome, time }) => ({ outcome, time, date: '', hasNext: false })}
      onSave={save}>
      {(hearing) => <Fields hearing={hearing} />}
    </StepForm>
  );
};

export default HearingHeld;
