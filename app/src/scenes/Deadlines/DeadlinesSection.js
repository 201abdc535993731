import { t } from '@lingui/core/macro';
import ChildSection from '../../components/records/ChildSection';
import ItemRow from '../../components/records/ItemRow';
import { useGo } from '../../state/core/navigation';
import { useCaseDeadlines } from '../../state/deadlines';

const DeadlinesSection = ({ legalCase }) => {
  const go = useGo();
  return (
    <ChildSection
      label={t`Deadlines`}
      parentId={legalCase.id}
      entity="deadline"
      usePage={useCaseDeadlines}
      add={legalCase.status === 'active' && { name: t`Add deadline`, ...go.to('DeadlineForm', { caseId: legalCase.id }) }}
      renderRow={(item) => <ItemRow item={item} legalCase={legalCase} inCase />}
    />
  );
};

export default DeadlinesSection;
