import Segments from '../../components/controls/Segments';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import SyncDot from '../../components/SyncDot';
import Tag from '../../components/Tag';
import { isSample } from '../../rules/sample';
import { joinParts } from '../../rules/words/text';
import { useGo } from '../../state/core/navigation';
import { useAccounts } from '../../state/ledger';
import { useLastingState } from '../../state/ui/useLastingState';
import DisputedTag from './DisputedTag';
import Figure from './Figure';
import PeriodButton from './PeriodButton';
import Totals from './Totals';

const FILTERS = { all: 'All', active: 'Active', archived: 'Archive' };
const NONE = { all: 'No entries yet', active: 'No entries in active cases', archived: 'No entries in archived cases' };

const Accounts = () => {
  const go = useGo();
  const [filter, setFilter] = useLastingState('accounts filter', 'all');
  const [period, setPeriod] = useLastingState('accounts period', null);
  const { totals, cases, showMore } = useAccounts(filter, period);

  const renderCase = ({ legalCase: { id, title, number, status }, totals: ofCase }) => (
    <Row
      title={title}
      detail={joinParts(number, status === 'archived' && 'Archived')}
      opens={id}
      onPress={() => go.open('Ledger', { caseId: id, period })}>
      {ofCase.map(({ currency, balance }) => (
        <Figure key={currency} label="Case balance" amountMinor={balance} currency={currency} variant="strong" />
      ))}
      {ofCase.some(({ disputed }) => disputed) && <DisputedTag />}
      {isSample({ id }) && <Tag tone="warning" icon="flask-outline" label="Sample, not counted" />}
    </Row>
  );

  return (
    <Screen
      title="Accounts"
      actions={<SyncDot />}
      band={<Segments name="Cases counted" options={FILTERS} value={filter} onChange={setFilter} />}
      scroll={false}>
      <List
        data={cases}
        startOver={JSON.stringify([filter, period])}
        header={
          <>
            <PeriodButton period={period} onChange={setPeriod} />
            <Totals totals={totals} />
          </>
        }
        keyOf={({ legalCase }) => legalCase.id}
        renderRow={renderCase}
        onMore={showMore}
        empty={
          <Empty
            icon="cash-multiple"
            title={period ? 'No entries in this period' : NONE[filter]}
            message="Open a case and add its fees and costs under Ledger entries. They are totalled here."
          />
        }
      />
    </Screen>
  );
};

export default Accounts;
