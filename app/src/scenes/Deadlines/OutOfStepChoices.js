import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { METHODS } from '../../rules/counting/methods/index.js';
import { closedOn, questionsOf } from '../../rules/deadlines/courts';
import { sayProposalFallsOn } from '../../rules/deadlines/words/closedDays';
import { describeFault } from '../../rules/deadlines/words/faults';
import { wordQuestion } from '../../rules/deadlines/words/methods';
import { hasCautions } from '../../rules/deadlines/working';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useAnswerQuestion, useKeepDate, useMoveInStep } from '../../state/ties';

/** What to know before taking the proposed date. */
export const ProposalTags = ({ outOfStep: { deadline, reason, proposedDate, working } }) => {
  const today = useToday();
  const court = useCourt(deadline.caseId);
  const closed = proposedDate && court && closedOn(proposedDate, court);
  return [
    reason === 'uncountable' && t`It can no longer be counted`,
    reason === 'circle' && t`These deadlines count from each other in a circle`,
    proposedDate < today && t`Proposed date has passed`,
    closed && sayProposalFallsOn(proposedDate, closed),
    working && hasCautions(working) && t`Read the new working`,
  ]
    .filter(Boolean)
    .map((label) => <Tag key={label} tone="warning" icon="alert" label={label} />);
};

const OpenQuestion = ({ outOfStep: { deadline, working } }) => {
  const answer = useAnswerQuestion();
  const [about] = questionsOf(working);
  if (!about) return null;
  const { text, options } = wordQuestion(about, METHODS[working.method]);
  return (
    <WholeLine role="group" aria-label={text}>
      <Text variant="label">{text}</Text>
      <Stack row>
        {options.map(({ value, label }) => (
          <Button key={value} compact label={label} onPress={() => answer(deadline, { [about]: value })} />
        ))}
      </Stack>
      <Text variant="detail" tone="muted">{t`Or, without answering:`}</Text>
    </WholeLine>
  );
};

const OutOfStepChoices = ({ outOfStep }) => {
  const { deadline, proposedDate, working, error } = outOfStep;
  const go = useGo();
  const formats = useFormats();
  const move = useMoveInStep();
  const keep = useKeepDate();
  return (
    <>
      <OpenQuestion outOfStep={outOfStep} />
      {error && (
        <>
          <WholeLine>
            <Text variant="detail">{describeFault(error)}</Text>
          </WholeLine>
          <Button compact kind="primary" label={t`Count again`} {...go.to('DeadlineForm', { id: deadline.id })} />
        </>
      )}
      {proposedDate && <Button compact kind="primary" label={t`Move to ${{ date: formats.date(proposedDate) }}`} onPress={() => move([outOfStep])} />}
      <Button compact label={working ? t`Keep date` : t`Keep date and untie`} onPress={() => keep(outOfStep)} />
    </>
  );
};

const WholeLine = styled(Stack)`
  width: 100%;
`;

export default OutOfStepChoices;
