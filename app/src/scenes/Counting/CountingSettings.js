import { t } from '@lingui/core/macro';
import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import { describeFault } from '../../rules/deadlines/words/faults';
import { useCourt } from '../../state/closedDays';
import { useGo } from '../../state/core/navigation';
import { useRulesName } from './Working';

const CountingSettings = () => {
  const go = useGo();
  const court = useCourt();
  const rules = useRulesName(court?.method.id, court?.calendar.region);
  const opening = (route) => ({ opens: route, ...go.to(route) });
  return (
    <Section label={t`Deadlines`}>
      <Row
        icon="scale-balance"
        title={t`Counting rules`}
        detail={court ? (describeFault(court.problem) ?? rules) : ' '}
        {...opening('CountingRules')}
      />
      <Row icon="calendar-remove-outline" title={t`Holidays and closed days`} {...opening('ClosedDays')} />
      <Row icon="calendar-range" title={t`Advance date`} {...opening('AdvanceDateSettings')} />
      <Row icon="format-list-checks" title={t`Deadline sets`} {...opening('DeadlineSets')} />
    </Section>
  );
};

export default CountingSettings;
