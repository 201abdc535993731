import { t } from '@lingui/core/macro';
import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import { KINDS } from '../../components/records/kinds';
import Text from '../../components/Text';
import { explainTie, whyNoDate } from '../../rules/deadlines/ties';
import { describeEntity } from '../../rules/entities';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useTie } from '../../state/ties';
import Working from '../Counting/Working';
import OutOfStepChoices, { ProposalTags } from './OutOfStepChoices';

const AnchorRow = ({ deadline, anchor }) => {
  const go = useGo();
  const formats = useFormats();
  const { from } = deadline.count;
  const gone = from === 'hearing' ? t`A hearing that is gone` : t`A deadline that is gone`;
  const isThere = !['deleted', 'changed'].includes(whyNoDate(anchor));
  return (
    <Row
      icon={KINDS[from].icon}
      title={isThere ? describeEntity(from).title(anchor) : gone}
      detail={explainTie(deadline, anchor, formats)}
      onPress={isThere ? () => go.open(KINDS[from].screen, { id: anchor.id }) : undefined}
    />
  );
};

/** On a deadline's detail: how it was counted and from what, and what to do when it is out of step. */
const DeadlineTie = ({ deadline }) => {
  const formats = useFormats();
  const { anchor, fault, working = deadline.working } = useTie(deadline.id) ?? {};
  const { from } = deadline.count;
  return (
    <>
      {fault && (
        <Notice
          tone="warning"
          message={t`This deadline is out of step with its count, and stays on ${{ date: formats.date(deadline.date) }} until you decide.`}>
          <ProposalTags outOfStep={fault} />
          <OutOfStepChoices outOfStep={fault} />
        </Notice>
      )}
      {fault?.working && (
        <>
          <Text variant="label">{t`Counted now`}</Text>
          <Working working={fault.working} label={t`New working`} />
          <Text variant="label">{t`Counted before`}</Text>
        </>
      )}
      {working && anchor !== undefined && (
        <Working working={working}>
          {working.date !== deadline.date && (
            <Text variant="detail" tone="warning">
              {t`Overruled: it is due on ${{ date: formats.shortDate(deadline.date) }} instead.`}
            </Text>
          )}
        </Working>
      )}
      {from !== 'date' && anchor !== undefined && <AnchorRow deadline={deadline} anchor={anchor} />}
    </>
  );
};

export default DeadlineTie;
