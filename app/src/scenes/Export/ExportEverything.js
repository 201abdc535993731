import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import Text from '../../components/Text';
import { listNames } from '../../rules/attachments/words';
import { useGo } from '../../state/core/navigation';
import { useExport } from '../../state/transfer';
import LackingNotice from '../Attachments/LackingNotice';

const ExportEverything = () => {
  const go = useGo();
  const { progress, savedAs, lacking, failure, run } = useExport();
  const title = t`Export everything`;

  if (progress !== undefined)
    return (
      <Screen title={title}>
        <Progress icon="file-export-outline" doing={t`Exporting`} share={progress} message={t`Nothing in the planner changes.`} />
      </Screen>
    );

  if (savedAs)
    return (
      <Screen title={title} footer={<Button kind="primary" label={t({ message: 'Done', context: 'closes the screen' })} onPress={go.back} />}>
        <Empty icon="check" title={t`Exported`} message={t`“${savedAs}” is not encrypted. Keep it as you would your paper files.`} />
        {lacking?.length > 0 && <Notice tone="warning" message={t`It lacks these documents:` + listNames(lacking)} />}
      </Screen>
    );

  const footer = (
    <>
      {Boolean(failure) && <Notice tone="danger" message={failure} />}
      <Button kind="primary" icon="file-export-outline" label={t`Export`} onPress={run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Text>{t`One ZIP file with all that the planner holds, in forms that other programs open.`}</Text>
      <Notice tone="warning" message={t`The file is not encrypted. Anyone who has it can read every case, private note and personal entry.`} />
      <Stack>
        <Row icon="file-table-outline" title={t`A workbook`} detail={t`A sheet for each kind of record, for Excel, Numbers or LibreOffice`} />
        <Row icon="file-delimited-outline" title={t`CSV files`} detail={t`The same tables, for another practice system`} />
        <Row icon="calendar-export" title={t`Your diary`} detail={t`An .ics file, for Outlook, Google Calendar or Apple Calendar`} />
        <Row icon="paperclip" title={t`Your documents`} detail={t`The attached files, in a folder for each case`} />
      </Stack>
      <LackingNotice />
      <Text variant="detail" tone="muted">{t`To move to another device, or to keep a safe copy, use a backup file instead.`}</Text>
    </Screen>
  );
};

export default ExportEverything;
