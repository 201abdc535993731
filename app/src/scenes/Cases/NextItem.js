import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import { KINDS } from '../../components/records/kinds';
import { daysBetween } from '../../rules/calendar/dates';
import { describeEntity } from '../../rules/entities';
import { plural } from '../../rules/words/text';
import { useNextItem } from '../../state/cases';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';

const inDays = (days) =>
  ({ '-1': 'yesterday', 0: 'today', 1: 'tomorrow' })[days] ?? (days < 0 ? `${plural(-days, 'day')} ago` : `in ${plural(days, 'day')}`);

const NextItem = ({ caseId }) => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const next = useNextItem({ caseId, today });
  if (next === undefined) return null;
  if (next === null) return <Notice tone="warning" message="Nothing ahead. Add a hearing, meeting or deadline to keep this case in sight." />;
  const { item } = next;
  const { icon, screen } = KINDS[item.entity];
  const days = daysBetween(today, next.date);
  return (
    <Row
      tone={days < 0 ? 'danger' : 'accent'}
      icon={icon}
      title={`${days < 0 ? 'Overdue' : 'Next'}: ${describeEntity(item.entity).title(item)}`}
      subtitle={`${formats.moment(next)}, ${inDays(days)}`}
      onPress={() => go.open(screen, { id: item.id })}
    />
  );
};

export default NextItem;
