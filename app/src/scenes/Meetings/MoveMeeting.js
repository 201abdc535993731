import RecordForm from '../../components/form/RecordForm';
import { whenSchema } from '../../rules/meetings';
import WhenFields from './WhenFields';

const MoveMeeting = ({ route }) => (
  <RecordForm entity="meeting" id={route.params.id} title="Move meeting" schema={whenSchema}>
    <WhenFields id={route.params.id} />
  </RecordForm>
);

export default MoveMeeting;
