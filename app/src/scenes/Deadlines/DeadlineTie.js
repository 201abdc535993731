import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import { KINDS } from '../../components/records/kinds';
import { checkTie, explainTie, whyNoDate } from '../../rules/counting/ties';
import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useTiedHearing } from '../../state/ties';
import OutOfStepChoices from './OutOfStepChoices';
import ProposalWarning from './ProposalWarning';

/** On a deadline's detail: the hearing that it counts from, and what to do when the two are out of step. */
const DeadlineTie = ({ deadline, canChange }) => {
  const go = useGo();
  const formats = useFormats();
  const hearing = useTiedHearing(deadline.tiedHearingId);
  if (hearing === undefined) return null;
  const fault = canChange && !deadline.done && checkTie(deadline, hearing);
  const isThere = whyNoDate(hearing) !== 'deleted';
  return (
    <>
      <Row
        icon={KINDS.hearing.icon}
        title={isThere ? describeEntity('hearing').title(hearing) : 'Hearing'}
        detail={explainTie(deadline.tiedDays, hearing, formats)}
        onPress={isThere ? () => go.open('HearingDetail', { id: hearing.id }) : undefined}
      />
      {fault && (
        <Notice
          tone="warning"
          message={`This deadline is out of step with its hearing, and stays on ${formats.date(deadline.date)} until you decide.`}>
          <ProposalWarning date={fault.proposedDate} />
          <OutOfStepChoices outOfStep={{ deadline, hearing, ...fault }} />
        </Notice>
      )}
    </>
  );
};

export default DeadlineTie;
