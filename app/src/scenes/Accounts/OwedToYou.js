import { plural, t } from '@lingui/core/macro';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { daysBetween } from '../../rules/calendar/dates';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useOwed } from '../../state/ledger';
import CaseTags from './CaseTags';
import Figure from './Figure';
import { TotalsCard } from './Totals';

const Unpaid = ({ totals, ...figure }) =>
  totals.map(({ currency, unpaid }) => unpaid && <Figure key={currency} amountMinor={unpaid} currency={currency} {...figure} />);

const Debtor = ({ legalCase: { id, title, client, status }, since, count, totals }) => {
  const go = useGo();
  const date = useFormats().date(since);
  const days = daysBetween(since, useToday());
  const isInSeveralCurrencies = totals.filter(({ unpaid }) => unpaid).length > 1;
  return (
    <Row
      title={title}
      subtitle={days > 0 ? plural(days, { one: `# day, since ${date}`, other: `# days, since ${date}` }) : t`Dated ${date}`}
      detail={joinParts(client, status === 'archived' && t`Archived`)}
      {...go.to('Ledger', { caseId: id })}>
      <Unpaid
        totals={totals}
        label={isInSeveralCurrencies ? t`Unpaid` : plural(count, { one: '# unpaid entry', other: '# unpaid entries' })}
        variant="strong"
      />
      <CaseTags id={id} totals={totals} />
    </Row>
  );
};

const OwedToYou = () => {
  const { totals, cases, showMore } = useOwed();
  return (
    <Screen title={t`Owed to you`} scroll={false}>
      <List
        data={cases}
        header={
          totals?.some(({ unpaid }) => unpaid) ? (
            <TotalsCard>
              <Unpaid totals={totals} label={t`Total owed`} variant="heading" />
            </TotalsCard>
          ) : undefined
        }
        keyOf={({ legalCase }) => legalCase.id}
        renderRow={(owed) => <Debtor {...owed} />}
        onMore={showMore}
        empty={<Empty icon="check" title={t`Nothing is owed`} message={t`When you bill a client, enter it as income and switch on Unpaid.`} />}
      />
    </Screen>
  );
};

OwedToYou.readAhead = () => useOwed.readAhead();

export default OwedToYou;
