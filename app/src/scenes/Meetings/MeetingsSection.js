import { t } from '@lingui/core/macro';
import ChildSection from '../../components/records/ChildSection';
import ItemRow from '../../components/records/ItemRow';
import { useGo } from '../../state/core/navigation';
import { useCaseMeetings } from '../../state/meetings';

const MeetingsSection = ({ legalCase }) => {
  const go = useGo();
  return (
    <ChildSection
      label={t`Meetings`}
      parentId={legalCase.id}
      entity="meeting"
      usePage={useCaseMeetings}
      add={legalCase.status === 'active' && { name: t`Add meeting`, onPress: () => go.open('MeetingForm', { caseId: legalCase.id }) }}
      renderRow={(item) => <ItemRow item={item} legalCase={legalCase} inCase />}
    />
  );
};

export default MeetingsSection;
