import upperFirst from 'lodash/upperFirst';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import ItemFlags from '../../components/records/ItemFlags';
import { describeEntity } from '../../rules/entities';
import { signedAmount } from '../../rules/money/money';
import { useGo } from '../../state/core/navigation';
import Figure from './Figure';

const EntryRow = ({ entry }) => {
  const go = useGo();
  return (
    <Row
      lead={<DateBlock date={entry.date} />}
      title={describeEntity(entry.entity).title(entry)}
      subtitle={entry.description && entry.category}
      onPress={() => go.open('LedgerEntryForm', { id: entry.id })}>
      <Figure label={upperFirst(entry.type)} amountMinor={signedAmount(entry)} currency={entry.currency} variant="strong" />
      <ItemFlags item={entry} />
    </Row>
  );
};

export default EntryRow;
