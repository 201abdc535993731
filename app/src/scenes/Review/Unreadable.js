import Button from '../../components/controls/Button';
import { describeEntity } from '../../rules/entities';
import { replaceDamaged } from '../../state/review';
import Asked from './Asked';
import MatterCard from './MatterCard';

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
        {reason === 'damaged' && <Button compact label={record ? 'Use this device’s copy' : 'Dismiss'} onPress={() => replaceDamaged(id)} />}
      </Asked>
    </MatterCard>
  );
};

export default Unreadable;
