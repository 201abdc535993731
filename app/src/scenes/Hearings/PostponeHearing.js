import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import { postponeHearing, undoPostponement } from '../../state/hearings';
import StepForm from './StepForm';
import WhenFields from './WhenFields';

const { date, time, postponeReason: reason } = describeEntity('hearing').fields;
const schema = z.discriminatedUnion('undated', [
  z.object({ undated: z.literal(false), date, time, reason }),
  z.object({ undated: z.literal(true), reason }),
]);

const Fields = ({ hearing }) => (
  <>
    {!useWatch({ name: 'undated' }) && <WhenFields exceptId={hearing.id} weeksFrom={hearing.date} />}
    <TextField name="reason" label="Reason" />
    <ToggleField name="undated" label="No date yet" hint="It waits in Needs attention until you set one." />
  </>
);

const PostponeHearing = ({ route }) => {
  const { id, undated = false } = route.params;
  const formats = useFormats();
  const save = async (hearing, values) => {
    await postponeHearing(hearing, values);
    return { message: values.undated ? 'Hearing put in Needs attention' : `Moved to ${formats.moment(values)}`, undo: () => undoPostponement(id) };
  };
  return (
    <StepForm
      id={id}
      title="Postpone"
      schema={schema}
      initial={(hearing) => ({ undated, date: '', time: hearing.time, durationMin: hearing.durationMin })}
      onSave={save}>
      {(hearing) => <Fields hearing={hearing} />}
    </StepForm>
  );
};

export default PostponeHearing;
