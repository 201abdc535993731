import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useMoveInStep, useOutOfStep } from '../../state/ties';
import OutOfStepRow from './OutOfStepRow';

const PAGE = 100;

/** Asks what becomes of the deadlines that are out of step: those of `hearingId` once it has moved, or with none, all. */
const TiedDeadlines = ({ route }) => {
  const { hearingId } = route.params;
  const go = useGo();
  const move = useMoveInStep();
  const [limit, showMore] = useLimit(PAGE);
  const outOfSteps = useOutOfStep({ hearingId, limit });
  const movable = outOfSteps?.filter(({ proposedDate }) => proposedDate) ?? [];
  const count = movable.length;
  const isSettled = outOfSteps?.length === 0;
  const mayBeMore = outOfSteps?.length === limit;

  const header = (
    <>
      <Text variant="detail" tone="muted">{t`Nothing moves unless you say so. Open a deadline to see how its new date was counted.`}</Text>
      {count > 1 && <Button label={mayBeMore ? t`Move the first ${count}` : t`Move all ${count}`} onPress={() => move(movable)} />}
    </>
  );
  const footer = (
    <Button
      kind={isSettled ? 'primary' : 'plain'}
      label={isSettled ? t({ message: 'Done', context: 'closes the screen' }) : t`Decide later`}
      onPress={go.back}
    />
  );
  return (
    <Screen title={hearingId ? t`Tied deadlines` : t`Out of step`} footer={footer} scroll={false}>
      <List
        data={outOfSteps}
        header={isSettled ? null : header}
        keyOf={({ deadline }) => deadline.id}
        renderRow={(outOfStep) => <OutOfStepRow outOfStep={outOfStep} />}
        onMore={mayBeMore ? showMore : undefined}
        empty={
          <Empty
            icon="check"
            title={t`All settled`}
            message={hearingId ? t`No deadline is out of step with this hearing.` : t`No deadline is out of step.`}
          />
        }
      />
    </Screen>
  );
};

export default TiedDeadlines;
