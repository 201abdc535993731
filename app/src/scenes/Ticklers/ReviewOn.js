import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import WeeksLater from '../../components/form/WeeksLater';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { useShownRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { useReviewOn } from '../../state/ticklers';

const schema = describeEntity('case').schema.pick({ reviewOn: true });

/** Sets the day on which the case `{ id }` comes back. */
const ReviewOn = ({ route }) => {
  const today = useToday();
  const reviewOn = useReviewOn();
  return (
    <Loaded record={useShownRecord(route.params.id)}>
      {(legalCase) => (
        <FormScreen
          title={t`Review on`}
          schema={schema}
          initial={{ reviewOn: legalCase.reviewOn ?? '' }}
          askOnLeave={false}
          onSave={(values) => (values.reviewOn || legalCase.reviewOn) && reviewOn(legalCase, values.reviewOn)}>
          <Text variant="strong">{legalCase.title}</Text>
          <MomentField name="reviewOn" label={t`Review on`} hint={t`The case is on the Agenda from that day until you have reviewed it.`} optional />
          <WeeksLater name="reviewOn" from={today} />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default ReviewOn;
