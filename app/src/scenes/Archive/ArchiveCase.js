import { plural, t } from '@lingui/core/macro';
import keyBy from 'lodash/keyBy';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import ItemFlags from '../../components/records/ItemFlags';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { isUndated } from '../../rules/hearings';
import { formatMoney } from '../../rules/money/money';
import { withLabel } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { useArchive, useLooseEnds } from '../../state/archive';
import { useFormats, useLocale } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';

const describeOpen = (count) =>
  [
    plural(count, { one: '# item is still open.', other: '# items are still open.' }),
    t`What stays open is greyed in the agenda and leaves Needs attention and your device’s calendar. An open deadline still goes overdue.`,
  ].join(' ');

const FATES = { done: () => t`Will be marked done`, held: () => t`Will be marked held`, cancelled: () => t`Will be cancelled` };

const ArchiveCase = ({ route }) => {
  const { caseId, caseIds = [caseId] } = route.params;
  const go = useGo();
  const formats = useFormats();
  const archive = useArchive();
  const { tag } = useLocale();
  const { cases = [], items, balances = [] } = useLooseEnds(caseIds) ?? {};
  const casesById = keyBy(cases, 'id');
  const isSeveral = cases.length > 1;
  // By id, so that an item that sync brings after the choice is not closed unseen.
  const [chosen, setChosen] = useState([]);
  const toClose = items?.filter(({ id }) => chosen.includes(id)) ?? [];

  const describeBalance = ({ caseId: id, balance, unpaid, currency }) => {
    const amount = formatMoney(balance, currency, tag);
    if (unpaid) {
      const owed = formatMoney(unpaid, currency, tag);
      return isSeveral
        ? t`${{ title: casesById[id].title }} has a balance of ${amount}, and ${owed} is unpaid.`
        : t`Its ledger has a balance of ${amount}, and ${owed} is unpaid.`;
    }
    return isSeveral ? t`${{ title: casesById[id].title }} has a balance of ${amount}.` : t`Its ledger has a balance of ${amount}.`;
  };

  const describeReview = ({ title, reviewOn }) => t`${title} will not come back for its review on ${{ date: formats.date(reviewOn) }}.`;
  const remarks = [...balances.map(describeBalance), ...cases.filter(({ reviewOn }) => reviewOn).map(describeReview)];

  const renderItem = (item) => {
    const { name: nameOfKind, title } = describeEntity(item.entity);
    const closing = chosen.includes(item.id);
    const waiting = (isUndated(item) && t`waiting for a date`) || (item.closesAs === 'held' && t`no result recorded`);
    const name = joinParts(title(item), isSeveral && casesById[item.caseId].title);
    const choose = (close) => setChosen(close ? [...chosen, item.id] : chosen.filter((id) => id !== item.id));
    return (
      <Row
        lead={item.date && <DateBlock date={item.date} struck={closing} />}
        title={name}
        subtitle={joinParts(
          nameOfKind(),
          waiting || (item.time && formats.time(item.time)),
          item.reviewOn && withLabel(t`Review on`, formats.date(item.reviewOn))
        )}
        detail={closing ? FATES[item.closesAs]() : t`Stays open`}
        trailing={
          <Toggle
            role="checkbox"
            name={t`Close ${name}, ${{ when: item.date ? formats.moment(item) : t`No date` }}`}
            value={closing}
            onChange={choose}
          />
        }>
        <ItemFlags item={item} />
      </Row>
    );
  };

  const header = (
    <>
      {cases.length > 0 && <Text variant="heading">{isSeveral ? describeEntity('case').counted(cases.length) : cases[0].title}</Text>}
      {remarks.length > 0 && <Notice message={remarks.join('\n')} />}
      {items?.length > 0 && (
        <>
          <Notice tone="warning" message={describeOpen(items.length)} />
          <Toggle
            role="checkbox"
            label={t`Close them all`}
            value={toClose.length === items.length}
            onChange={(all) => setChosen(all ? items.map(({ id }) => id) : [])}
          />
        </>
      )}
    </>
  );
  const footer = <Button kind="primary" label={t`Archive`} disabled={!cases.length} onPress={() => archive(cases, { toClose, leave: go.back })} />;
  const render = () => (
    <Screen title={isSeveral ? t`Archive cases` : t`Archive case`} scroll={false} footer={footer}>
      <List
        data={items}
        header={header}
        renderRow={renderItem}
        empty={
          <Empty icon="archive-outline" title={t`Nothing is left open`} message={t`Once a case is archived, only its notes and ledger can change.`} />
        }
      />
    </Screen>
  );

  return <Loaded record={useRecord(cases[0]?.id ?? caseIds[0])}>{render}</Loaded>;
};

export default ArchiveCase;
