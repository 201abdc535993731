import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import { KINDS } from '../../components/records/kinds';
import Tag from '../../components/Tag';
import { isUndated } from '../../rules/hearings';
import { useSnooze } from '../../state/attention';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { nameRecord } from '../../state/core/records';
import { useAsk } from '../../state/ui/feedback';
import { useWhatHappened } from '../../state/useWhatHappened';
import OutOfStepRow from '../Deadlines/OutOfStepRow';
import { wordsOfRow } from './lists';

const nextSteps = () => [
  { label: t`Add hearing`, value: 'HearingForm' },
  { label: t`Add meeting`, value: 'MeetingForm' },
  { label: t`Add deadline`, value: 'DeadlineForm' },
  { label: t`Archive case`, value: 'ArchiveCase' },
];

const WhatNext = ({ legalCase }) => {
  const go = useGo();
  const ask = useAsk();
  const askNextStep = async () => {
    const screen = await ask({ title: t`What next?`, message: legalCase.title, choices: nextSteps() });
    if (screen) go.open(screen, { caseId: legalCase.id });
  };
  return <Button compact label={t`What next?`} onPress={askNextStep} />;
};

const SettleButton = ({ record }) => {
  const go = useGo();
  const toWhatHappened = useWhatHappened();
  if (record.entity === 'case') return <WhatNext legalCase={record} />;
  if (isUndated(record)) return <Button compact label={t`Set new date`} {...go.to('SetNewDate', { id: record.id })} />;
  return <Button compact label={t`What happened?`} {...toWhatHappened(record)} />;
};

const SnoozeButton = ({ id, snoozed }) => {
  const go = useGo();
  const snoozeUntil = useSnooze();
  if (snoozed) return <Button compact kind="plain" label={t`Bring back`} onPress={() => snoozeUntil([id], null)} />;
  const open = async () => go.open('Snooze', { ids: [id], subject: await nameRecord(id) });
  return <Button compact kind="plain" icon="clock-outline" label={t`Put off`} onPress={open} />;
};

/** A row of `listAttention`, with the ways to settle it. */
const AttentionRow = ({ row, snoozed }) => {
  const go = useGo();
  const formats = useFormats();
  const { record, outOfStep } = row;
  const { icon, screen } = KINDS[record.entity];
  const snooze = <SnoozeButton id={record.id} snoozed={snoozed} />;
  const until = snoozed && <Tag tone="muted" label={t`Put off until ${{ date: formats.date(record.snoozedUntil) }}`} />;
  if (outOfStep) {
    return (
      <OutOfStepRow outOfStep={outOfStep} action={snooze}>
        {until}
      </OutOfStepRow>
    );
  }
  return (
    <Row
      {...wordsOfRow(row, formats)}
      {...(record.date ? { lead: <DateBlock date={record.date} struck={isUndated(record)} /> } : { icon })}
      {...go.to(screen, { id: record.id })}
      footer={
        <>
          <SettleButton record={record} />
          {snooze}
        </>
      }>
      {until}
    </Row>
  );
};

export default AttentionRow;
