import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import CaseLink from '../../components/records/CaseLink';
import Loaded from '../../components/records/Loaded';
import { useGo } from '../../state/core/navigation';
import { useChildren, useLimit, useRecord } from '../../state/core/records';
import { useCaseTotals } from '../../state/ledger';
import EntryRow from './EntryRow';
import Totals from './Totals';

/** All of a case's entries. Its statement starts on the `period` that Accounts showed. */
const Ledger = ({ route }) => {
  const { caseId, period } = route.params;
  const go = useGo();
  const totals = useCaseTotals(caseId);
  const [limit, showMore] = useLimit(50, 100);
  const { items, count } = useChildren({ parentId: caseId, entity: 'ledgerEntry', limit, newestFirst: true }) ?? {};
  return (
    <Loaded record={useRecord(caseId)}>
      {(legalCase) => (
        <Screen
          title="Ledger"
          actions={
            <Button compact kind="onBand" icon="file-document-outline" label="Statement" onPress={() => go.open('Statement', { caseId, period })} />
          }
          add={{ name: 'Add entry', onPress: () => go.open('LedgerEntryForm', { caseId }) }}
          scroll={false}>
          <List
            data={items}
            header={
              <>
                <CaseLink legalCase={legalCase} />
                <Totals totals={totals} />
              </>
            }
            renderRow={(entry) => <EntryRow entry={entry} />}
            onMore={count > limit ? showMore : undefined}
            empty={<Empty icon="cash-multiple" title="No entries yet" message="Add a fee or a cost with the + button." />}
          />
        </Screen>
      )}
    </Loaded>
  );
};

export default Ledger;
