import RecordForm from '../../components/form/RecordForm';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { whenSchema } from '../../rules/meetings';
import WhenFields from './WhenFields';

const MoveMeeting = ({ route }) => (
  <RecordForm entity="meeting" id={route.params.id} title="Move meeting" schema={whenSchema}>
    {(shown) => (
      <>
        <Text variant="strong">{describeEntity('meeting').title(shown)}</Text>
        <WhenFields id={shown.id} />
      </>
    )}
  </RecordForm>
);

export default MoveMeeting;
