import { t } from '@lingui/core/macro';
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
      title={t`Restore from file`}
      saveLabel={t`Continue`}
      askOnLeave={false}
      schema={openFileForm}
      initial={{ passphrase: '' }}
      onSave={({ passphrase }) => unlockBackupFile(header, passphrase)}
      onSaved={(copy) => go.replace('RestorePreview', { copy })}>
      <Text tone="muted">{t`Enter the passphrase that “${name}” was saved with. Nothing changes until you confirm.`}</Text>
      <SecretField name="passphrase" label={t`Passphrase`} />
    </FormScreen>
  );
};

export default OpenBackupFile;
