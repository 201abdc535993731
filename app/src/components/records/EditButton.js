import { useGo } from '../../state/core/navigation';
import Button from '../controls/Button';

/** In a detail screen's band: opens `form` on the record. */
const EditButton = ({ form, record }) => {
  const go = useGo();
  return <Button compact kind="onBand" icon="pencil-outline" label="Edit" onPress={() => go.open(form, { id: record.id })} />;
};

export default EditButton;
