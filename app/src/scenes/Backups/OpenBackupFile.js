import FormScreen from '../../components/form/FormScreen';
import SecretField from '../../components/form/SecretField';
import Text from '../../components/Text';
import { openFileForm } from '../../rules/credentials';
import { unlockBackupFile } from '../../state/backups';
import { useGo } from '../../state/core/navigation';

const OpenBackupFile = ({ route }) => {
  const { name, header } = route.params;
  const go = useGo();
  return (
    <FormScreen
      title="Restore from file"
      saveLabel="Continue"
      askOnLeave={false}
      schema={openFileForm}
      initial={{ passphrase: '' }}
      onSave={({ passphrase }) => unlockBackupFile(header, passphrase)}
      onSaved={(copy) => go.replace('RestorePreview', { copy })}>
      <Text tone="muted">Enter the passphrase that “{name}” was saved with. Nothing changes until you confirm.</Text>
      <SecretField name="passphrase" label="Passphrase" />
    </FormScreen>
  );
};

export default OpenBackupFile;
