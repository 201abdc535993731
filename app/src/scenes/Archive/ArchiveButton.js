import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import { unarchiveCase, useBeginArchiving } from '../../state/archive';

const ArchiveButton = ({ legalCase }) => {
  const begin = useBeginArchiving();
  if (legalCase.status === 'archived')
    return <Button compact kind="primary" icon="archive-arrow-up-outline" label={t`Unarchive`} onPress={() => unarchiveCase(legalCase)} />;
  return <Button icon="archive-outline" label={t`Archive`} onPress={() => begin([legalCase.id])} />;
};

export default ArchiveButton;
