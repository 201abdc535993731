import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import { useGo } from '../../state/core/navigation';
import { useMoveInStep, useOutOfStep } from '../../state/ties';
import OutOfStepRow from './OutOfStepRow';

/** Asks what becomes of a hearing's deadlines, once it has moved or will not happen. */
const TiedDeadlines = ({ route }) => {
  const go = useGo();
  const move = useMoveInStep();
  const outOfSteps = useOutOfStep({ hearingId: route.params.hearingId });
  const movable = outOfSteps?.filter(({ proposedDate }) => proposedDate) ?? [];
  const isSettled = outOfSteps?.length === 0;

  const header = (
    <>
      <Text variant="detail" tone="muted">
        Nothing moves unless you say so. Proposed dates count calendar days only, so check them against the court’s rules.
      </Text>
      {movable.length > 1 && <Button label={`Move all ${movable.length}`} onPress={() => move(movable)} />}
    </>
  );
  const footer = <Button kind={isSettled ? 'primary' : 'plain'} label={isSettled ? 'Done' : 'Decide later'} onPress={go.back} />;
  return (
    <Screen title="Tied deadlines" footer={footer} scroll={false}>
      <List
        data={outOfSteps}
        header={isSettled ? null : header}
        keyOf={({ deadline }) => deadline.id}
        renderRow={(outOfStep) => <OutOfStepRow outOfStep={outOfStep} />}
        empty={<Empty icon="check" title="All settled" message="No deadline is out of step with this hearing." />}
      />
    </Screen>
  );
};

export default TiedDeadlines;
