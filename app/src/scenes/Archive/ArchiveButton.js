import Button from '../../components/controls/Button';
import { listStillOpen, unarchiveCase, useArchive } from '../../state/archive';
import { useGo } from '../../state/core/navigation';

/** A case with nothing open is archived at once; any other goes through the step that lists what is. */
const ArchiveButton = ({ legalCase }) => {
  const go = useGo();
  const archive = useArchive();
  if (legalCase.status === 'archived')
    return <Button compact kind="primary" icon="archive-arrow-up-outline" label="Unarchive" onPress={() => unarchiveCase(legalCase)} />;
  const begin = async () => ((await listStillOpen(legalCase.id)).length ? go.open('ArchiveCase', { caseId: legalCase.id }) : archive(legalCase));
  return <Button icon="archive-outline" label="Archive" onPress={begin} />;
};

export default ArchiveButton;
