import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import MoreActions from '../../components/controls/MoreActions';
import CasePicker from '../../components/records/CasePicker';
import DeleteButton from '../../components/records/DeleteButton';
import EditButton from '../../components/records/EditButton';
import { useGo } from '../../state/core/navigation';
import { useOfferToTell } from '../../state/invitations';
import ArchiveButton from '../Archive/ArchiveButton';
import LinkDeviceContact from '../Device/LinkDeviceContact';
import { useMerge } from '../Slips/useMerge';

const CaseActions = ({ legalCase }) => {
  const go = useGo();
  const offerToTell = useOfferToTell();
  const caseId = legalCase.id;
  const merge = useMerge(caseId, CasePicker);
  const isActive = legalCase.status === 'active';
  return (
    <>
      {isActive && <EditButton form="CaseForm" record={legalCase} />}
      <MoreActions>
        {isActive && <Button icon="calendar-range" label={t`Review on`} onPress={() => go.open('ReviewOn', { id: caseId })} />}
        <Button icon="file-document-outline" label={t`Case history`} onPress={() => go.open('CaseHistory', { caseId })} />
        <Button icon="history" label={t`Changes`} onPress={() => go.open('Changes', { caseId })} />
        {isActive && <Button icon="format-list-checks" label={t`Apply set`} onPress={() => go.open('DeadlineSets', { caseId })} />}
        {isActive && <LinkDeviceContact caseId={caseId} />}
        {isActive && merge.button}
        {isActive && <ArchiveButton legalCase={legalCase} />}
        <DeleteButton
          record={legalCase}
          onDeleted={() => offerToTell([caseId])}
          warning={t`Its hearings, meetings, deadlines, to-dos, notes, documents and ledger go with it; its contacts stay. It can be brought back for 90 days.`}
        />
      </MoreActions>
      {merge.picker}
    </>
  );
};

export default CaseActions;
