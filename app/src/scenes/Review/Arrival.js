import Button from '../../components/controls/Button';
import { dismissArrival, unarchiveFor } from '../../state/review';
import Asked from './Asked';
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

export default Arrival;
