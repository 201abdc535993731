import Button from '../../components/controls/Button';
import { describeEntity } from '../../rules/entities';
import { putOffUntil } from '../../state/attention';
import { useGo } from '../../state/core/navigation';

/** Puts a record off, or brings back one that is `putOff`. */
const PutOffButton = ({ record, putOff }) => {
  const go = useGo();
  const { id, entity } = record;
  if (putOff) return <Button compact kind="plain" label="Bring back" onPress={() => putOffUntil(id, null)} />;
  const title = describeEntity(entity).title(record);
  return <Button compact kind="plain" icon="clock-outline" label="Put off" onPress={() => go.open('PutOff', { id, title })} />;
};

export default PutOffButton;
