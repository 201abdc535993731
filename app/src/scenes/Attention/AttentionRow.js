import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import { KINDS } from '../../components/records/kinds';
import { describeEntity } from '../../rules/entities';
import { isUndated, reasonOf } from '../../rules/hearings';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useAsk } from '../../state/ui/feedback';
import { useWhatHappened } from '../../state/useWhatHappened';
import PutOffButton from './PutOffButton';
import PutOffTag from './PutOffTag';

const CASE_STEPS = [
  { label: 'Add hearing', value: 'HearingForm' },
  { label: 'Add meeting', value: 'MeetingForm' },
  { label: 'Add deadline', value: 'DeadlineForm' },
  { label: 'Archive case', value: 'ArchiveCase' },
];

const useSettleButton = (record) => {
  const go = useGo();
  const ask = useAsk();
  const askWhatHappened = useWhatHappened();
  const askNextStep = async () => {
    const screen = await ask({ title: 'What next?', message: record.title, choices: CASE_STEPS });
    if (screen) go.open(screen, { caseId: record.id });
  };
  if (record.entity === 'case') return { label: 'What next?', onPress: askNextStep };
  if (isUndated(record)) return { label: 'Set new date', onPress: () => go.open('SetNewDate', { id: record.id }) };
  return { label: 'What happened?', onPress: () => askWhatHappened(record) };
};

/** A hearing or a case, with the ways to settle it. */
const AttentionRow = ({ record, legalCase, putOff }) => {
  const go = useGo();
  const formats = useFormats();
  const { id, entity } = record;
  const title = describeEntity(entity).title(record);
  const words =
    entity === 'case'
      ? { icon: KINDS.case.icon, title, subtitle: record.client, detail: joinParts(record.number, record.court) }
      : {
          lead: <DateBlock date={record.date} struck={isUndated(record)} />,
          title: legalCase?.title ?? title,
          subtitle: legalCase && title,
          detail: joinParts(record.time && formats.time(record.time), record.room, reasonOf(record)),
        };
  const footer = (
    <>
      <Button compact {...useSettleButton(record)} />
      <PutOffButton record={record} putOff={putOff} />
    </>
  );
  return (
    <Row {...words} footer={footer} onPress={() => go.open(KINDS[entity].screen, { id })}>
      {putOff && <PutOffTag record={record} />}
    </Row>
  );
};

export default AttentionRow;
