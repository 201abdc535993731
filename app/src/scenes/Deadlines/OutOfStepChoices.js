import Button from '../../components/controls/Button';
import { useFormats } from '../../state/core/locale';
import { useKeepDate, useMoveInStep } from '../../state/ties';

const OutOfStepChoices = ({ outOfStep }) => {
  const { deadline, proposedDate } = outOfStep;
  const formats = useFormats();
  const move = useMoveInStep();
  const keep = useKeepDate();
  return (
    <>
      {proposedDate && <Button compact kind="primary" label={`Move to ${formats.date(proposedDate)}`} onPress={() => move([outOfStep])} />}
      <Button compact label="Keep date and untie" onPress={() => keep(deadline)} />
    </>
  );
};

export default OutOfStepChoices;
