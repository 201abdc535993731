import ItemFlags from '../../components/records/ItemFlags';
import Tag from '../../components/Tag';

const STATES = { held: { label: 'Held', icon: 'check' }, cancelled: { label: 'Cancelled', tone: 'muted' } };

const MeetingFlags = ({ meeting, ...props }) => (
  <ItemFlags item={meeting} {...props}>
    {STATES[meeting.state] && <Tag {...STATES[meeting.state]} />}
  </ItemFlags>
);

export default MeetingFlags;
