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

const TITLE = 'Export everything';

const ExportEverything = () => {
  const go = useGo();
  const { progress, savedAs, lacking, failure, run } = useExport();

  if (progress !== undefined)
    return (
      <Screen title={TITLE}>
        <Progress icon="file-export-outline" doing="Exporting" share={progress} message="Nothing in the planner changes." />
      </Screen>
    );

  if (savedAs)
    return (
      <Screen title={TITLE} footer={<Button kind="primary" label="Done" onPress={go.back} />}>
        <Empty icon="check" title="Exported" message={`“${savedAs}” is not encrypted. Keep it as you would your paper files.`} />
        {lacking?.length > 0 && <Notice tone="warning" message={`It lacks these documents:${listNames(lacking)}`} />}
      </Screen>
    );

  const footer = (
    <>
      {Boolean(failure) && <Notice tone="danger" message={failure} />}
      <Button kind="primary" icon="file-export-outline" label="Export" onPress={run} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Text>One ZIP file with all that the planner holds, in forms that other programs open.</Text>
      <Notice tone="warning" message="The file is not encrypted. Anyone who has it can read every case, private note and personal entry." />
      <Stack>
        <Row icon="file-table-outline" title="A workbook" detail="A sheet for each kind of record, for Excel, Numbers or LibreOffice" />
        <Row icon="file-delimited-outline" title="CSV files" detail="The same tables, for another practice system" />
        <Row icon="calendar-export" title="Your diary" detail="An .ics file, for Outlook, Google Calendar or Apple Calendar" />
        <Row icon="paperclip" title="Your documents" detail="The attached files, in a folder for each case" />
      </Stack>
      <LackingNotice />
      <Text variant="detail" tone="muted">
        To move to another device, or to keep a safe copy, use a backup file instead.
      </Text>
    </Screen>
  );
};

export default ExportEverything;
