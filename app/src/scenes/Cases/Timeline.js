import { select, t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import DoneBox from '../../components/records/DoneBox';
import { KINDS } from '../../components/records/kinds';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { kindOf } from '../../rules/items';
import { joinParts } from '../../rules/words/text';
import { useTimeline } from '../../state/cases';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';

const stateOf = ({ entity, done, state, type }) => {
  if (done) return t({ message: 'done', context: 'of a deadline' });
  if (entity === 'ledgerEntry') return select(type, { income: 'income', other: 'expense' });
  if (!state || state === 'scheduled') return undefined;
  return select(state, { held: 'held', postponed: 'postponed', cancelled: 'cancelled', other: 'withdrawn' });
};

const Timeline = ({ legalCase }) => {
  const go = useGo();
  const formats = useFormats();
  const [limit, showMore] = useLimit(15, 30);
  const lines = useTimeline({ caseId: legalCase.id, limit });
  if (!lines) return null;
  if (!lines.length) return <Text tone="muted">{t`All that happens in this case will be listed here, latest first.`}</Text>;
  return (
    <>
      {lines.map(({ record, date, time }) => {
        const { name, title } = describeEntity(record.entity);
        const struck = kindOf(record)?.isCalledOff(record);
        return (
          <Row
            key={record.id}
            lead={<DateBlock date={date} struck={struck} />}
            title={title(record)}
            struck={struck}
            subtitle={joinParts(name(), time && formats.time(time), stateOf(record))}
            detail={joinParts(record.outcome, record.postponeReason, record.cancelReason)}
            trailing={record.entity === 'deadline' && legalCase.status === 'active' && <DoneBox item={record} />}
            {...go.to(KINDS[record.entity].screen, { id: record.id })}
          />
        );
      })}
      {lines.length === limit && <Button kind="plain" label={t`Show earlier`} onPress={showMore} />}
    </>
  );
};

export default Timeline;
