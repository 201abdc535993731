import Button from '../../components/controls/Button';
import { useLimit } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { useOutOfStep } from '../../state/ties';
import OutOfStepRow from '../Deadlines/OutOfStepRow';
import PutOffButton from './PutOffButton';
import PutOffTag from './PutOffTag';

const DeadlinesOutOfStep = ({ putOff }) => {
  const [limit, showMore] = useLimit(5, 25);
  const all = useOutOfStep({ today: useToday(), putOff, limit: limit + 1 }) ?? [];
  return (
    <>
      {all.slice(0, limit).map((outOfStep) => (
        <OutOfStepRow key={outOfStep.deadline.id} outOfStep={outOfStep} action={<PutOffButton record={outOfStep.deadline} putOff={putOff} />}>
          {putOff && <PutOffTag record={outOfStep.deadline} />}
        </OutOfStepRow>
      ))}
      {all.length > limit && <Button kind="plain" label="Show more" onPress={showMore} />}
    </>
  );
};

export default DeadlinesOutOfStep;
