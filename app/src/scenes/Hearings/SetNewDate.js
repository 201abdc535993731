import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import { setNewDate, withdrawNewDate } from '../../state/hearings';
import StepForm from './StepForm';
import WhenFields from './WhenFields';

const schema = describeEntity('hearing').schema.pick({ date: true, time: true });

const SetNewDate = ({ route }) => {
  const { id } = route.params;
  const formats = useFormats();
  const save = async (hearing, values) => {
    await setNewDate(hearing, values);
    return { message: `Moved to ${formats.moment(values)}`, undo: () => withdrawNewDate(id) };
  };
  return (
    <StepForm id={id} title="Set new date" schema={schema} initial={({ time, durationMin }) => ({ date: '', time, durationMin })} onSave={save}>
      {() => <WhenFields exceptId={id} />}
    </StepForm>
  );
};

export default SetNewDate;
