import { useEffect } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { ageOf, backupWarning } from '../../rules/backupWords';
import { useAccount } from '../../state/account';
import { backUpNow, pickBackupFile, tidyCopies, useBackupStatus } from '../../state/backups';
import { useToast } from '../../state/feedback';
import { useFormats } from '../../state/locale';
import { useGo } from '../../state/navigation';

const BackupSettings = () => {
  const account = useAccount();
  const status = useBackupStatus(account?.userId);
  const formats = useFormats();
  const go = useGo();
  const toast = useToast();
  useEffect(() => {
    tidyCopies();
  }, []);
  if (!status || account === undefined) return <Section label="Backups" />;

  const now = Date.now();
  const { cloud, fileSavedAt, restoredAt } = status;
  const warning = backupWarning({ signedIn: Boolean(account) && account.refused !== 'account_deleted', status, now });

  const backUp = async () => toast((await backUpNow()).unchanged ? 'Backed up: nothing has changed since the last backup.' : 'Backed up');

  const openFile = async () => {
    const file = await pickBackupFile();
    if (file) go.open('OpenBackupFile', file);
  };

  const row = (icon, title, detail, onPress) => <Row icon={icon} name={title} title={title} detail={detail} onPress={onPress} />;
  return (
    <Section label="Backups">
      {warning && <Notice tone="warning" message={warning} />}
      {account && !account.refused && (
        <>
          <Row
            icon="cloud-upload-outline"
            title={cloud.lastAt ? `Last backup ${ageOf(cloud.lastAt, now)}` : 'No backup yet'}
            detail="Automatic, once a day. The last 10 are kept."
            footer={<Button compact label="Back up now" onPress={backUp} />}
          />
          {row('cloud-download-outline', 'Restore from backup', 'Choose one, and see first what would change', () => go.open('BackupList'))}
        </>
      )}
      {row('content-save-outline', 'Save backup file', fileSavedAt ? `Last saved ${ageOf(fileSavedAt, now)}` : 'Sealed with a passphrase', () =>
        go.open('SaveBackupFile')
      )}
      {row('file-restore-outline', 'Restore from file', 'See first what would change', openFile)}
      {restoredAt && row('undo', 'Undo restore', `Restored ${formats.instant(restoredAt)}`, () => go.open('RestorePreview', { undo: true }))}
    </Section>
  );
};

export default BackupSettings;
