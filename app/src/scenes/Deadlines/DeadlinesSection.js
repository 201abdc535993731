import ChildSection from '../../components/records/ChildSection';
import { useCaseDeadlines } from '../../state/deadlines';
import { useGo } from '../../state/core/navigation';
import DeadlineRow from './DeadlineRow';

const DeadlinesSection = ({ legalCase }) => {
  const go = useGo();
  return (
    <ChildSection
      label="Deadlines"
      parentId={legalCase.id}
      entity="deadline"
      usePage={useCaseDeadlines}
      add={legalCase.status === 'active' && { name: 'Add deadline', onPress: () => go.open('DeadlineForm', { caseId: legalCase.id }) }}
      renderRow={(item) => <DeadlineRow item={item} legalCase={legalCase} inCase />}
    />
  );
};

export default DeadlinesSection;
