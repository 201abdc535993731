import Button from '../../components/Button';
import { useDeadlinesOutOfStep } from '../../state/attention';
import { useLimit } from '../../state/records';
import { useToday } from '../../state/today';
import OutOfStepRow from '../Deadlines/OutOfStepRow';

const DeadlinesOutOfStep = () => {
  const [limit, showMore] = useLimit(5, 25);
  const all = useDeadlinesOutOfStep({ today: useToday() }) ?? [];
  return (
    <>
      {all.slice(0, limit).map((outOfStep) => (
        <OutOfStepRow key={outOfStep.deadline.id} outOfStep={outOfStep} />
      ))}
      {all.length > limit && <Button kind="plain" label="Show more" onPress={showMore} />}
    </>
  );
};

export default DeadlinesOutOfStep;
