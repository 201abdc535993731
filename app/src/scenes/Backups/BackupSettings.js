import { t } from '@lingui/core/macro';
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
  if (!status || account === undefined) return <Section label={t`Backups`} />;

  const now = Date.now();
  const { cloud, fileSavedAt, restores } = status;
  const warning = backupWarning({ signedIn: Boolean(account) && account.refused !== 'account_deleted', status, now });

  const backUp = async () => toast((await backUpNow()).unchanged ? t`Backed up: nothing has changed since the last backup.` : t`Backed up`);

  const openFile = async () => {
    const file = await pickBackupFile();
    if (file) go.open('OpenBackupFile', file);
  };

  return (
    <Section label={t`Backups`}>
      {warning && <Notice tone="warning" message={warning} />}
      {account && !account.refused && (
        <Row
          icon="cloud-upload-outline"
          title={cloud.lastAt ? t`Last backup ${{ ago: ageOf(cloud.lastAt, now) }}` : t`No backup yet`}
          detail={t`Automatic, once a day. The last 10 are kept.`}
          footer={
            <>
              <Button compact label={t`Back up now`} onPress={backUp} />
              <Button compact label={t`Restore from backup`} onPress={() => go.open('BackupList')} />
            </>
          }
        />
      )}
      <Row
        icon="content-save-outline"
        title={t`Backup file`}
        detail={fileSavedAt ? t`Last saved ${{ ago: ageOf(fileSavedAt, now) }}` : t`Sealed with a passphrase. It needs no account.`}
        footer={
          <>
            <Button compact label={t`Save backup file`} onPress={() => go.open('SaveBackupFile')} />
            <Button compact label={t`Restore from file`} onPress={openFile} />
          </>
        }
      />
      {restores.last && (
        <Row
          icon="history"
          title={t`Restored ${{ when: formats.instant(restores.last.at) }}`}
          detail={t`A safety copy is kept for ${{ days: UNDO_DAYS }} days.`}
          footer={<Button compact label={t`Undo restore`} onPress={() => go.open('RestorePreview', { undo: true })} />}
        />
      )}
      {restores.earlier.map(({ at, copy }) => (
        <Row
          key={copy.name}
          icon="history"
          title={t`Before the restore of ${{ when: formats.instant(at) }}`}
          detail={t`A safety copy of the planner as it was then.`}
          footer={
            <Button
              compact
              label={t`Return to it`}
              name={t`Return to it: ${{ when: formats.instant(at) }}`}
              onPress={() => go.open('RestorePreview', { copy })}
            />
          }
        />
      ))}
    </Section>
  );
};

export default BackupSettings;
