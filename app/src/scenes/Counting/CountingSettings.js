import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import { useCourt } from '../../state/closedDays';
import { useGo } from '../../state/core/navigation';
import { useRulesName } from './Working';

const CountingSettings = () => {
  const go = useGo();
  const court = useCourt();
  const rules = useRulesName(court?.method.id, court?.calendar.region);
  const opening = (route) => ({ opens: route, onPress: () => go.open(route) });
  return (
    <Section label="Deadlines">
      <Row icon="scale-balance" title="Counting rules" detail={court ? (court.problem ?? rules) : ' '} {...opening('CountingRules')} />
      <Row icon="calendar-remove-outline" title="Holidays and closed days" {...opening('ClosedDays')} />
      <Row icon="calendar-range" title="Advance date" {...opening('AdvanceDateSettings')} />
      <Row icon="format-list-checks" title="Deadline sets" {...opening('DeadlineSets')} />
    </Section>
  );
};

export default CountingSettings;
