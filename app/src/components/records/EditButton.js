import { t } from '@lingui/core/macro';
import { useGo } from '../../state/core/navigation';
import IconButton from '../controls/IconButton';

/** In a detail screen's band: opens `form` on the record. */
const EditButton = ({ form, record }) => {
  const go = useGo();
  return <IconButton tone="onBand" icon="pencil-outline" name={t`Edit`} onPress={() => go.open(form, { id: record.id })} />;
};

export default EditButton;
