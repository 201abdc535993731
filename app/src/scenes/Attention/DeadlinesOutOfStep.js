import Button from '../../components/Button';
import { useLimit } from '../../state/records';
import { useOutOfStep } from '../../state/ties';
import OutOfStepRow from '../Deadlines/OutOfStepRow';

const DeadlinesOutOfStep = () => {
  const [limit, showMore] = useLimit(5, 25);
  const all = useOutOfStep({ limit: limit + 1 }) ?? [];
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
