import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import ChildSection from '../../components/records/ChildSection';
import { useGo } from '../../state/core/navigation';
import { useCaseTotals } from '../../state/ledger';
import EntryRow from './EntryRow';
import Totals from './Totals';

const LedgerSection = ({ legalCase: { id: caseId } }) => {
  const go = useGo();
  const totals = useCaseTotals(caseId);
  return (
    <ChildSection
      label={t`Ledger entries`}
      parentId={caseId}
      entity="ledgerEntry"
      add={{ name: t`Add entry`, ...go.to('LedgerEntryForm', { caseId }) }}
      renderRow={(entry) => <EntryRow entry={entry} />}>
      <Totals totals={totals} />
      {totals?.length > 0 && <Button compact icon="file-document-outline" label={t`Statement`} onPress={() => go.open('Statement', { caseId })} />}
    </ChildSection>
  );
};

export default LedgerSection;
