import Button from '../../components/controls/Button';
import { retryParked } from '../../state/review';
import Asked from './Asked';
import MatterCard from './MatterCard';

const Parked = ({ record, reason, related }) => (
  <MatterCard record={record} related={related}>
    <Asked about="The server refused this change" message={`${reason} It is safe on this device, and is sent again when you edit it.`}>
      <Button compact label="Try again" onPress={() => retryParked(record.id)} />
    </Asked>
  </MatterCard>
);

export default Parked;
