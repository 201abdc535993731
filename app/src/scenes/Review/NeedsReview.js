import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import { describeEntity } from '../../rules/entities';
import { useLimit } from '../../state/core/records';
import { dismissArrival, replaceDamaged, retryParked, unarchiveFor, useReview } from '../../state/review';
import Asked from './Asked';
import Dispute from './Dispute';
import MatterCard from './MatterCard';

const Arrival = ({ record, related }) => (
  <MatterCard record={record} related={related}>
    <Asked
      about="In an archived case"
      message="One device added or changed this while another archived its case. It cannot be changed until the case is unarchived.">
      <Button compact label="Unarchive case" onPress={() => unarchiveFor(related[record.caseId])} />
      <Button compact kind="plain" label="Leave archived" onPress={() => dismissArrival(record.id)} />
    </Asked>
  </MatterCard>
);

const Parked = ({ record, reason, related }) => (
  <MatterCard record={record} related={related}>
    <Asked about="The server refused this change" message={`${reason} It is safe on this device, and is sent again when you edit it.`}>
      <Button compact label="Try again" onPress={() => retryParked(record.id)} />
    </Asked>
  </MatterCard>
);

const WHY = {
  newer: { about: 'Changed by a newer version of the app', way: 'Update the app on this device to see it.' },
  damaged: { about: 'The cloud’s copy cannot be read', way: 'Replace it from the device that has the latest version, or restore a backup.' },
};

const Unreadable = ({ id, entity, reason, record, related }) => {
  const { about, way } = WHY[reason];
  const here = record ? 'Your edits to it stay on this device until then.' : `This device has no copy of this ${describeEntity(entity).label}.`;
  return (
    <MatterCard record={record} entity={entity} related={related}>
      <Asked about={about} message={`${way} ${here}`}>
        {reason === 'damaged' && <Button compact label={record ? 'Use this device’s copy' : 'Leave it out'} onPress={() => replaceDamaged(id)} />}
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
    <Screen title="Needs review" scroll={false}>
      <List
        tabIndex={0}
        data={review?.matters}
        keyOf={({ kind, id }) => `${kind} ${id}`}
        renderRow={renderRow}
        onMore={review?.matters.length === limit ? showMore : undefined}
        empty={
          <Empty
            icon="check-all"
            title="Nothing to review"
            message="When two devices change the same thing, both versions are kept here until you choose."
          />
        }
      />
    </Screen>
  );
};

export default NeedsReview;
