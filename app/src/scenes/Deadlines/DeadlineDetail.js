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
import { WARNINGS_IN_WORDS } from '../../rules/deadlines/critical';
import { describeReminder } from '../../rules/words/spans';
import { useFormats } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';
import { useRedate, useTick } from '../../state/deadlines';
import { useIsOutOfStep } from '../../state/ties';
import NotesSection from '../Notes/NotesSection';
import Corrections from '../Slips/Corrections';
import DeadlineTie from './DeadlineTie';
import { ClosedDayNotice } from './DueDateNotices';

const Deadline = ({ deadline }) => {
  const formats = useFormats();
  const tick = useTick();
  const isOutOfStep = useIsOutOfStep(deadline.id);
  const redate = useRedate();
  const legalCase = useRecord(deadline.caseId);
  const canChange = legalCase !== undefined && legalCase?.status !== 'archived';
  const footer = deadline.done ? (
    <Button label="Reopen" onPress={() => tick(deadline, false)} />
  ) : (
    <Button kind="primary" icon="check" label="Mark done" onPress={() => tick(deadline, true)} />
  );
  return (
    <Screen title="Deadline" actions={canChange && <EditButton form="DeadlineForm" record={deadline} />} footer={canChange && footer}>
      <Stack>
        <Text variant="heading" selectable>
          {deadline.description}
        </Text>
        <ItemFlags withState item={deadline} legalCase={legalCase} />
      </Stack>
      <Facts
        facts={{
          'Due date': formats.longDate(deadline.date),
          Time: deadline.time && formats.time(deadline.time),
          Reminder: describeReminder(deadline.reminderOffsetMin),
          Warnings: deadline.critical && WARNINGS_IN_WORDS,
        }}
      />
      {canChange && !deadline.done && isOutOfStep === false && (
        <ClosedDayNotice date={deadline.date} caseId={deadline.caseId} onChoose={(date) => redate(deadline, date)} />
      )}
      {deadline.count && <DeadlineTie deadline={deadline} />}
      <CaseLink legalCase={legalCase} />
      <NotesSection parent={deadline} />
      {canChange && <Corrections record={deadline} />}
      {canChange && <DeleteButton record={deadline} />}
    </Screen>
  );
};

const DeadlineDetail = ({ route }) => <Loaded record={useRecord(route.params.id)}>{(deadline) => <Deadline deadline={deadline} />}</Loaded>;

export default DeadlineDetail;
