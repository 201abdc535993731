import { Fragment } from 'react';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import Segments from '../../components/controls/Segments';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import SyncDot from '../../components/SyncDot';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useAccounts } from '../../state/ledger';
import { useLastingState } from '../../state/ui/useLastingState';
import CaseTags from './CaseTags';
import Figure from './Figure';
import PeriodButton from './PeriodButton';
import Totals, { Figures } from './Totals';

const FILTERS = { all: 'All', active: 'Active', archived: 'Archive' };
const NONE = { all: 'No entries yet', active: 'No entries in active cases', archived: 'No entries in archived cases' };

const SPLITS = [
  { value: 'case', label: 'By case' },
  { value: 'month', label: 'By month' },
  { value: 'category', label: 'By category' },
];

const CaseTotals = ({ legalCase: { id, title, number, status }, totals, period }) => {
  const go = useGo();
  return (
    <Row
      title={title}
      detail={joinParts(number, status === 'archived' && 'Archived')}
      opens={id}
      onPress={() => go.open('Ledger', { caseId: id, period })}>
      {totals.map(({ currency, balance, unpaid }) => (
        <Fragment key={currency}>
          <Figure label="Case balance" amountMinor={balance} currency={currency} variant="strong" />
          {unpaid && <Figure label="Unpaid in this case" amountMinor={unpaid} currency={currency} />}
        </Fragment>
      ))}
      <CaseTags id={id} totals={totals} />
    </Row>
  );
};

const PartTotals = ({ by, part, totals }) => {
  const formats = useFormats();
  return (
    <Row title={by === 'month' ? formats.monthAndYear(`${part}-01`) : part || 'No category'}>
      {totals.map((figures) => (
        <Figures key={figures.currency} {...figures} namesCurrency={totals.length > 1} variant="strong" />
      ))}
    </Row>
  );
};

const Accounts = () => {
  const go = useGo();
  const [filter, setFilter] = useLastingState('accounts filter', 'all');
  const [period, setPeriod] = useLastingState('accounts period', null);
  const [split, setSplit] = useLastingState('accounts split', 'case');
  const { totals, rows, by, showMore } = useAccounts({ filter, period, by: split });

  return (
    <Screen
      title="Accounts"
      actions={<SyncDot />}
      band={<Segments name="Cases counted" options={FILTERS} value={filter} onChange={setFilter} />}
      scroll={false}>
      <List
        data={rows}
        startOver={JSON.stringify([filter, period, by])}
        header={
          <>
            <Stack row>
              <PeriodButton period={period} onChange={setPeriod} />
              <Button compact icon="cash-multiple" label="Owed to you" onPress={() => go.open('OwedToYou')} />
            </Stack>
            <Totals totals={totals} />
            {(rows?.length > 0 || split !== 'case') && <Choices name="Split the totals" options={SPLITS} value={split} onChange={setSplit} />}
          </>
        }
        keyOf={({ legalCase, part }) => legalCase?.id ?? `${by} ${part}`}
        renderRow={(row) => (row.legalCase ? <CaseTotals {...row} period={period} /> : <PartTotals {...row} by={by} />)}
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
