import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import { describeParked } from '../../rules/words/failures';
import { useLimit } from '../../state/core/records';
import { dismissArrival, replaceDamaged, retryParked, unarchiveFor, useReview } from '../../state/review';
import Asked from './Asked';
import Dispute from './Dispute';
import MatterCard from './MatterCard';

const Arrival = ({ record, related }) => (
  <MatterCard record={record} related={related}>
    <Asked
      about={t`In an archived case`}
      message={t`One device added or changed this while another archived its case. It cannot be changed until the case is unarchived.`}>
      <Button compact label={t`Unarchive case`} onPress={() => unarchiveFor(related[record.caseId])} />
      <Button compact kind="plain" label={t`Leave archived`} onPress={() => dismissArrival(record.id)} />
    </Asked>
  </MatterCard>
);

const Parked = ({ record, reason, related }) => (
  <MatterCard record={record} related={related}>
    <Asked
      about={t`The server refused this change`}
      message={[describeParked(reason), t`It is safe on this device, and is sent again when you edit it.`].join(' ')}>
      <Button compact label={t`Try again`} onPress={() => retryParked(record.id)} />
    </Asked>
  </MatterCard>
);

const WHY = {
  newer: () => ({ about: t`Changed by a newer version of the app`, way: t`Update the app on this device to see it.` }),
  damaged: () => ({
    about: t`The cloud’s copy cannot be read`,
    way: t`Replace it from the device that has the latest version, or restore a backup.`,
  }),
};

const Unreadable = ({ id, entity, reason, record, related }) => {
  const { about, way } = WHY[reason]();
  const here = record ? t`Your edits to it stay on this device until then.` : t`This device has no copy of it.`;
  return (
    <MatterCard record={record} entity={entity} related={related}>
      <Asked about={about} message={`${way} ${here}`}>
        {reason === 'damaged' && <Button compact label={record ? t`Use this device’s copy` : t`Leave it out`} onPress={() => replaceDamaged(id)} />}
      </Asked>
    </MatterCard>
  );
};

const MATTERS = { disputed: Dispute, arrival: Arrival, parked: Parked, unreadable: Unreadable };

const NeedsReview = () => {
  const [limit, showMore] = useLimit(30);
  const review = useReview(limit);
  const renderRow = (matter) => {
    const Matter = MATTERS[matter.kind];
    return <Matter key={matter.id} {...matter} related={review.related} deviceId={review.deviceId} />;
  };
  return (
    <Screen title={t`Needs review`} scroll={false}>
      <List
        tabIndex={0}
        data={review?.matters}
        keyOf={({ kind, id }) => `${kind} ${id}`}
        renderRow={renderRow}
        onMore={review?.matters.length === limit ? showMore : undefined}
        empty={
          <Empty
            icon="check-all"
            title={t`Nothing to review`}
            message={t`When two devices change the same thing, both versions are kept here until you choose.`}
          />
        }
      />
    </Screen>
  );
};

export default NeedsReview;
