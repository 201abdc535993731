import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Facts from '../../components/Facts';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import ItemFlags from '../../components/records/ItemFlags';
import { explainTie } from '../../rules/deadlines/ties';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useTick } from '../../state/deadlines';
import OutOfStepChoices, { ProposalTags } from './OutOfStepChoices';

/** One element of `listOutOfStep`, with the ways to settle it and one more `action`, or a `trailing` control in their place. */
const OutOfStepRow = ({ outOfStep, action, trailing, children }) => {
  const { deadline, legalCase, anchor, proposedDate } = outOfStep;
  const go = useGo();
  const formats = useFormats();
  const tick = useTick();
  const footer = (
    <>
      <OutOfStepChoices outOfStep={outOfStep} />
      {!proposedDate && <Button compact icon="check" label={t`Mark done`} onPress={() => tick(deadline, true)} />}
      {action}
    </>
  );
  return (
    <Row
      lead={<DateBlock date={deadline.date} />}
      title={deadline.description}
      subtitle={joinParts(deadline.critical && t`Critical`, legalCase?.title)}
      detail={explainTie(deadline, anchor, formats)}
      trailing={trailing}
      footer={!trailing && footer}
      onPress={() => go.open('DeadlineDetail', { id: deadline.id })}>
      <Facts
        facts={{
          [t({ message: 'Due now', comment: 'Labels the present due date, beside the proposed one' })]: formats.date(deadline.date),
          [t`Proposed`]: proposedDate && formats.date(proposedDate),
        }}
      />
      <ProposalTags outOfStep={outOfStep} />
      <ItemFlags item={deadline} legalCase={legalCase} />
      {children}
    </Row>
  );
};

export default OutOfStepRow;
