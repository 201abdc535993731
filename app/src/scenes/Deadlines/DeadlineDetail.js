import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Facts from '../../components/Facts';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import CaseLink from '../../components/records/CaseLink';
import DeleteButton from '../../components/records/DeleteButton';
import EditButton from '../../components/records/EditButton';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeWarnings } from '../../rules/deadlines/critical';
import { describeReminder } from '../../rules/words/spans';
import { useFormats } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';
import { useRedate, useTick } from '../../state/deadlines';
import { useDoneAt } from '../../state/history';
import { useIsOutOfStep } from '../../state/ties';
import AttachmentsSection from '../Attachments/AttachmentsSection';
import HistorySection from '../History/HistorySection';
import NotesSection from '../Notes/NotesSection';
import Corrections from '../Slips/Corrections';
import { AdvanceDateRow } from '../Ticklers/AdvanceDate';
import DeadlineTie from './DeadlineTie';
import { ClosedDayNotice } from './DueDateNotices';

const stillCritical = () => t`This deadline is critical, and is not done. Once it is deleted, nothing will warn you of it.`;

const Deadline = ({ deadline }) => {
  const formats = useFormats();
  const tick = useTick();
  const doneAt = useDoneAt(deadline);
  const isOutOfStep = useIsOutOfStep(deadline.id);
  const redate = useRedate();
  const legalCase = useRecord(deadline.caseId);
  const canChange = legalCase !== undefined && legalCase?.status !== 'archived';
  const footer = deadline.done ? (
    <Button label={t`Reopen`} onPress={() => tick(deadline, false)} />
  ) : (
    <Button kind="primary" icon="check" label={t`Mark done`} onPress={() => tick(deadline, true)} />
  );
  return (
    <Screen title={t`Deadline`} actions={canChange && <EditButton form="DeadlineForm" record={deadline} />} footer={canChange && footer}>
      <Stack>
        <Text variant="heading" selectable>
          {deadline.description}
        </Text>
        <ItemFlags withState item={deadline} legalCase={legalCase} />
      </Stack>
      <Facts
        facts={{
          [t`Due date`]: formats.longDate(deadline.date),
          [t`Time`]: deadline.time && formats.time(deadline.time),
          [t`Marked done`]: doneAt && formats.instant(doneAt),
          [t`Reminder`]: describeReminder(deadline.reminderOffsetMin),
          [t`Warnings`]: deadline.critical && describeWarnings(),
        }}
      />
      {canChange && !deadline.done && isOutOfStep === false && (
        <ClosedDayNotice date={deadline.date} caseId={deadline.caseId} count={deadline.count} onChoose={(date) => redate(deadline, date)} />
      )}
      {deadline.count && <DeadlineTie deadline={deadline} />}
      {Boolean(deadline.advanceDays) && <AdvanceDateRow deadline={deadline} canChange={canChange} />}
      <CaseLink legalCase={legalCase} />
      <NotesSection parent={deadline} />
      <AttachmentsSection parent={deadline} canAttach={canChange} />
      <HistorySection item={deadline} />
      {canChange && <Corrections record={deadline} />}
      {canChange && <DeleteButton record={deadline} warning={deadline.critical && !deadline.done && stillCritical()} />}
    </Screen>
  );
};

const DeadlineDetail = ({ route }) => <Loaded record={useRecord(route.params.id)}>{(deadline) => <Deadline deadline={deadline} />}</Loaded>;

export default DeadlineDetail;
