import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import ItemRow from '../../components/records/ItemRow';
import { whyNoDate } from '../../rules/deadlines/ties';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useTiedTo } from '../../state/ties';
import SetsButton from './SetsButton';

/** The deadlines that count from a hearing, or from any other date of its chain. */
const HearingDeadlines = ({ hearing, legalCase }) => {
  const go = useGo();
  const tied = useTiedTo(hearing.id);
  const [limit, showMore] = useLimit(5, 25);
  const canAdd = legalCase?.status === 'active' && !whyNoDate(hearing);
  if (!canAdd && !tied?.length) return null;
  const add = () => go.open('DeadlineForm', { caseId: hearing.caseId, hearingId: hearing.id });
  return (
    <Section label={t`Tied deadlines`} count={tied?.length} add={canAdd && { name: t`Add deadline`, onPress: add }}>
      {tied?.slice(0, limit).map(({ deadline }) => (
        <ItemRow key={deadline.id} item={deadline} legalCase={legalCase} inCase />
      ))}
      {tied?.length > limit && <Button kind="plain" label={t`Show more deadlines`} onPress={showMore} />}
      {canAdd && <SetsButton caseId={hearing.caseId} hearingId={hearing.id} />}
    </Section>
  );
};

export default HearingDeadlines;
