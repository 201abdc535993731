import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import { useLimit } from '../../state/core/records';
import { useReview } from '../../state/review';
import Arrival from './Arrival';
import Dispute from './Dispute';
import Parked from './Parked';
import Unreadable from './Unreadable';

const MATTERS = { disputed: Dispute, arrival: Arrival, parked: Parked, unreadable: Unreadable };

const NeedsReview = () => {
  const [limit, showMore] = useLimit(30);
  const review = useReview(limit);
  const renderRow = (matter) => {
    const Matter = MATTERS[matter.kind];
    return <Matter key={matter.id} {...matter} related={review.related} ownIds={review.ownIds} />;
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
