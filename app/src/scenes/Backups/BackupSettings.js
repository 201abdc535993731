import { useEffect } from 'react';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import Notice from '../../components/Notice';
import { UNDO_DAYS } from '../../rules/documents/restore';
import { ageOf, backupWarning } from '../../rules/words/backupWords';
import { backUpNow, pickBackupFile, tidyCopies, useBackupStatus } from '../../state/backups';
import { useAccount } from '../../state/cloudAccount';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToast } from '../../state/ui/feedback';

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
  const { cloud, fileSavedAt, restores } = status;
  const warning = backupWarning({ signedIn: Boolean(account) && account.refused !== 'account_deleted', status, now });

  const backUp = async () => toast((await backUpNow()).unchanged ? 'Backed up: nothing has changed since the last backup.' : 'Backed up');

  const openFile = async () => {
    const file = await pickBackupFile();
    if (file) go.open('OpenBackupFile', file);
  };

  return (
    <Section label="Backups">
      {warning && <Notice tone="warning" message={warning} />}
      {account && !account.refused && (
        <Row
          icon="cloud-upload-outline"
          title={cloud.lastAt ? `Last backup ${ageOf(cloud.lastAt, now)}` : 'No backup yet'}
          detail="Automatic, once a day. The last 10 are kept."
          footer={
            <>
              <Button compact label="Back up now" onPress={backUp} />
              <Button compact label="Restore from backup" onPress={() => go.open('BackupList')} />
            </>
          }
        />
      )}
      <Row
        icon="content-save-outline"
        title="Backup file"
        detail={fileSavedAt ? `Last saved ${ageOf(fileSavedAt, now)}` : 'Sealed with a passphrase. It needs no account.'}
        footer={
          <>
            <Button compact label="Save backup file" onPress={() => go.open('SaveBackupFile')} />
            <Button compact label="Restore from file" onPress={openFile} />
          </>
        }
      />
      {restores.last && (
        <Row
          icon="history"
          title={`Restored ${formats.instant(restores.last.at)}`}
          detail={`A safety copy is kept for ${UNDO_DAYS} days.`}
          footer={<Button compact label="Undo restore" onPress={() => go.open('RestorePreview', { undo: true })} />}
        />
      )}
      {restores.earlier.map(({ at, copy }) => (
        <Row
          key={copy.name}
          icon="history"
          title={`Before the restore of ${formats.instant(at)}`}
          detail="A safety copy of the planner as it was then."
          footer={
            <Button compact label="Return to it" name={`Return to it: ${formats.instant(at)}`} onPress={() => go.open('RestorePreview', { copy })} />
          }
        />
      ))}
    </Section>
  );
};

export default BackupSettings;
