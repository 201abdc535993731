import { t } from '@lingui/core/macro';
import Empty from '../../components/Empty';
import Fetched from '../../components/Fetched';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import { describeCounts } from '../../rules/words/backupWords';
import { listBackups } from '../../state/backups';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useFetched } from '../../state/core/useFetched';

const BackupList = () => {
  const backups = useFetched(listBackups);
  const formats = useFormats();
  const go = useGo();

  const renderBackup = ({ id, createdAt, device, counts, error }) => (
    <Row
      key={id}
      icon="cloud-outline"
      title={formats.instant(createdAt)}
      subtitle={device}
      detail={error ?? describeCounts(counts)}
      tone={error && 'warning'}
      onPress={() => go.open('RestorePreview', { backupId: id })}
    />
  );

  return (
    <Screen title={t`Restore from backup`}>
      <Fetched {...backups} waiting={t`Asking the server…`}>
        {(list) =>
          list.length ? (
            <Stack>{list.map(renderBackup)}</Stack>
          ) : (
            <Empty
              icon="cloud-outline"
              title={t`No backups yet`}
              message={t`The first is made at the next sync, or when you choose “Back up now”.`}
            />
          )
        }
      </Fetched>
    </Screen>
  );
};

export default BackupList;
