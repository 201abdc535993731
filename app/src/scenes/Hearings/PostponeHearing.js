import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import ToggleField from '../../components/form/ToggleField';
import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import NewDateFields from './NewDateFields';
import ReasonField from './ReasonField';
import StepForm from './StepForm';
import { postpone } from './steps';

const { date, time, postponeReason: reason } = describeEntity('hearing').fields;
const schema = z.discriminatedUnion('undated', [
  z.object({ undated: z.literal(false), date, time, reason }),
  z.object({ undated: z.literal(true), reason }),
]);

const Fields = ({ hearing, phrases }) => {
  const undated = useWatch({ name: 'undated' });
  return (
    <>
      {!undated && <NewDateFields moves hearing={hearing} />}
      <ReasonField phrases={phrases.postponed} />
      <ToggleField name="undated" label="No date yet" hint="It waits in Needs attention until you set one." />
    </>
  );
};

const PostponeHearing = ({ route }) => {
  const formats = useFormats();
  return (
    <StepForm
      id={route.params.id}
      title="Postpone"
      schema={schema}
      initial={(hearing) => ({ undated: false, date: '', time: hearing.time, reason: '' })}
      onSave={(hearing, values) => postpone(hearing, values, formats)}>
      {(hearing, phrases) => <Fields hearing={hearing} phrases={phrases} />}
    </StepForm>
  );
};

export default PostponeHearing;
