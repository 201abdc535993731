import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import BandButton from '../../components/controls/BandButton';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import CaseLink from '../../components/records/CaseLink';
import Loaded from '../../components/records/Loaded';
import { useGo, useHandBack } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';
import { readLedgerAhead, useCaseTotals, useLedger } from '../../state/ledger';
import EntryRow from './EntryRow';
import PeriodButton from './PeriodButton';
import Totals from './Totals';

/** A case's entries in a period, which is at first the one that Accounts showed, and always that of its statement. */
const Ledger = ({ route }) => {
  const { caseId } = route.params;
  const go = useGo();
  const [period, setPeriod] = useState(route.params.period ?? null);
  const periodToken = useHandBack(setPeriod);
  const totals = useCaseTotals(caseId, period);
  const { entries, count, showMore } = useLedger(caseId, period);
  const others = entries && !showMore && count - entries.length;
  return (
    <Loaded record={useRecord(caseId)}>
      {(legalCase) => (
        <Screen
          title={t`Ledger`}
          actions={
            <BandButton icon="file-document-outline" label={t`Statement`} onPress={() => go.open('Statement', { caseId, period, periodToken })} />
          }
          add={{ name: t`Add entry`, onPress: () => go.open('LedgerEntryForm', { caseId }) }}
          scroll={false}>
          <List
            data={entries}
            startOver={period}
            header={
              <>
                <CaseLink legalCase={legalCase} />
                <PeriodButton period={period} onChange={setPeriod} />
                <Totals totals={totals} />
                {others > 0 && (
                  <Button
                    compact
                    kind="plain"
                    label={plural(others, { one: 'Show # entry outside this period', other: 'Show # entries outside this period' })}
                    onPress={() => setPeriod(null)}
                  />
                )}
              </>
            }
            renderRow={(entry) => <EntryRow entry={entry} />}
            onMore={showMore}
            empty={
              <Empty
                icon="cash-multiple"
                title={period ? t`No entries in this period` : t`No entries yet`}
                message={t`Add a fee or a cost with the + button.`}
              />
            }
          />
        </Screen>
      )}
    </Loaded>
  );
};

Ledger.readAhead = readLedgerAhead;

export default Ledger;
