import { t } from '@lingui/core/macro';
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
import { readAccountsAhead, useAccounts } from '../../state/ledger';
import { useLastingState } from '../../state/ui/useLastingState';
import CaseTags from './CaseTags';
import Figure from './Figure';
import PeriodButton from './PeriodButton';
import Totals, { Figures } from './Totals';

const filters = () => ({
  all: t`All`,
  active: t({ message: 'Active', context: 'of many cases' }),
  archived: t({ message: 'Archive', context: 'the archived cases' }),
});
const noneIn = (filter) => ({ all: t`No entries yet`, active: t`No entries in active cases`, archived: t`No entries in archived cases` })[filter];

const splits = () => [
  { value: 'case', label: t`By case` },
  { value: 'month', label: t`By month` },
  { value: 'category', label: t`By category` },
];

const AT_FIRST = { filter: 'all', period: null, by: 'case' };

const CaseTotals = ({ legalCase: { id, title, number, status }, totals, period }) => {
  const go = useGo();
  return (
    <Row title={title} detail={joinParts(number, status === 'archived' && t`Archived`)} opens={id} {...go.to('Ledger', { caseId: id, period })}>
      {totals.map(({ currency, balance, unpaid }) => (
        <Fragment key={currency}>
          <Figure label={t`Case balance`} amountMinor={balance} currency={currency} variant="strong" />
          {unpaid && <Figure label={t`Unpaid in this case`} amountMinor={unpaid} currency={currency} />}
        </Fragment>
      ))}
      <CaseTags id={id} totals={totals} />
    </Row>
  );
};

const PartTotals = ({ by, part, totals }) => {
  const formats = useFormats();
  return (
    <Row title={by === 'month' ? formats.monthAndYear(`${part}-01`) : part || t`No category`}>
      {totals.map((figures) => (
        <Figures key={figures.currency} {...figures} namesCurrency={totals.length > 1} variant="strong" />
      ))}
    </Row>
  );
};

const Accounts = () => {
  const go = useGo();
  const [filter, setFilter] = useLastingState('accountsFilter', AT_FIRST.filter);
  const [period, setPeriod] = useLastingState('accountsPeriod', AT_FIRST.period);
  const [split, setSplit] = useLastingState('accountsSplit', AT_FIRST.by);
  const { totals, rows, by, showMore } = useAccounts({ filter, period, by: split });

  return (
    <Screen
      title={t`Accounts`}
      actions={<SyncDot />}
      band={<Segments name={t`Cases counted`} options={filters()} value={filter} onChange={setFilter} />}
      scroll={false}>
      <List
        data={rows}
        startOver={JSON.stringify([filter, period, by])}
        header={
          <>
            <Stack row>
              <PeriodButton period={period} onChange={setPeriod} />
              <Button compact icon="cash-multiple" label={t`Owed to you`} {...go.to('OwedToYou')} />
            </Stack>
            <Totals totals={totals} />
            {(rows?.length > 0 || split !== 'case') && <Choices name={t`Split the totals`} options={splits()} value={split} onChange={setSplit} />}
          </>
        }
        keyOf={({ legalCase, part }) => legalCase?.id ?? `${by} ${part}`}
        renderRow={(row) => (row.legalCase ? <CaseTotals {...row} period={period} /> : <PartTotals {...row} by={by} />)}
        onMore={showMore}
        empty={
          <Empty
            icon="cash-multiple"
            title={period ? t`No entries in this period` : noneIn(filter)}
            message={t`Open a case and add its fees and costs under Ledger entries. They are totalled here.`}
          />
        }
      />
    </Screen>
  );
};

Accounts.readAhead = () => readAccountsAhead(AT_FIRST);

export default Accounts;
