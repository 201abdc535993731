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

const inDays = (days) => ['today', 'tomorrow'][days] ?? `in ${plural(days, 'day')}`;

const NextItem = ({ caseId }) => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const next = useNextItem({ caseId, today });
  if (next === undefined) return null;
  if (next === null) return <Notice tone="warning" message="Nothing ahead. Add a hearing, meeting or deadline to keep this case in sight." />;
  const { item } = next;
  const { icon, screen } = KINDS[item.entity];
  return (
    <Row
      tone="accent"
      icon={icon}
      title={`Next: ${describeEntity(item.entity).title(item)}`}
      subtitle={`${formats.moment(next)}, ${inDays(daysBetween(today, next.date))}`}
      onPress={() => go.open(screen, { id: item.id })}
    />
  );
};

export default NextItem;
