import ChildSection from '../../components/records/ChildSection';
import { useCaseMeetings } from '../../state/meetings';
import { useGo } from '../../state/core/navigation';
import MeetingRow from './MeetingRow';

const MeetingsSection = ({ legalCase }) => {
  const go = useGo();
  return (
    <ChildSection
      label="Meetings"
      parentId={legalCase.id}
      entity="meeting"
      usePage={useCaseMeetings}
      add={legalCase.status === 'active' && { name: 'Add meeting', onPress: () => go.open('MeetingForm', { caseId: legalCase.id }) }}
      renderRow={(item) => <MeetingRow item={item} legalCase={legalCase} inCase />}
    />
  );
};

export default MeetingsSection;
