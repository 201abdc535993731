import { t } from '@lingui/core/macro';
import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import NewDateFields, { ChosenDate } from './NewDateFields';
import StepForm from './StepForm';
import { relist } from './steps';

const schema = describeEntity('hearing').schema.pick({ date: true, time: true });

const SetNewDate = ({ route }) => {
  const formats = useFormats();
  const today = useToday();
  return (
    <StepForm
      id={route.params.id}
      title={t`Set new date`}
      schema={schema}
      initial={({ time }) => ({ date: '', time })}
      onSave={(hearing, values) => relist(hearing, values, formats)}
      OverSave={ChosenDate}>
      {({ hearing }) => <NewDateFields hearing={hearing} startAt={today} />}
    </StepForm>
  );
};

export default SetNewDate;
