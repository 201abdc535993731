import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import SecretField from '../../components/form/SecretField';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { listNames } from '../../rules/attachments/words';
import { saveFileForm, secretHint } from '../../rules/credentials';
import { listLacking } from '../../state/attachments';
import { saveBackupFile } from '../../state/backups';
import { useGo } from '../../state/core/navigation';
import { useToast } from '../../state/ui/feedback';
import LackingNotice from '../Attachments/LackingNotice';

const SaveBackupFile = () => {
  const go = useGo();
  const toast = useToast();
  const leave = async (saved) => {
    go.back();
    const lacking = saved ? await listLacking() : [];
    if (lacking.length) toast(t`The backup file was saved without these documents:` + listNames(lacking));
    else toast(saved ? t`Backup file saved. Keep it somewhere other than this device.` : t`The backup file was not saved.`);
  };
  return (
    <FormScreen
      title={t`Save backup file`}
      askOnLeave={false}
      schema={saveFileForm}
      initial={{ passphrase: '', repeated: '' }}
      onSave={saveBackupFile}
      onSaved={leave}>
      <Text tone="muted">{t`The file holds your whole planner with its documents, sealed with a passphrase. It can be restored on any device, with no account.`}</Text>
      <SecretField name="passphrase" label={t`Passphrase`} autoComplete="new-password" hint={secretHint()} />
      <SecretField name="repeated" label={t`Type it again`} autoComplete="new-password" />
      <Notice tone="warning" message={t`Without the passphrase, nobody can open the file: not even you.`} />
      <LackingNotice />
    </FormScreen>
  );
};

export default SaveBackupFile;
