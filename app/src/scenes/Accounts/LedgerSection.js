import ChildSection from '../../components/records/ChildSection';
import { useGo } from '../../state/core/navigation';
import { useCaseTotals } from '../../state/ledger';
import EntryRow from './EntryRow';
import Totals from './Totals';

const LedgerSection = ({ legalCase: { id: caseId } }) => {
  const go = useGo();
  return (
    <ChildSection
      label="Ledger entries"
      parentId={caseId}
      entity="ledgerEntry"
      add={{ name: 'Add entry', onPress: () => go.open('LedgerEntryForm', { caseId }) }}
      renderRow={(entry) => <EntryRow entry={entry} />}>
      <Totals totals={useCaseTotals(caseId)} />
    </ChildSection>
  );
};

export default LedgerSection;
