import { useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import ChoiceField from '../../components/form/ChoiceField';
import More from '../../components/form/More';
import TextField from '../../components/form/TextField';
import { labelOfService } from '../../rules/deadlines/period';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const UNITS = optionsOf({ days: 'Days', 'court-days': 'Court days', 'clear-days': 'Clear days', weeks: 'Weeks', months: 'Months', years: 'Years' });

const DIRECTIONS = optionsOf({ forward: 'After', backward: 'Before' });

/** The fields of a period, with their names after `prefix`. The manner of service is asked only where `method` gives it an effect. */
const PeriodFields = ({ method, prefix = '', foldsService }) => {
  const [direction, service] = useWatch({ name: [`${prefix}direction`, `${prefix}service`] });
  const offered = Object.keys(method.services).filter((id) => direction === 'forward' || !method.services[id].forwardOnly);
  const services = [...new Set([null, ...offered, service])].map((value) => ({
    value,
    label: value ? labelOfService(value, method) : 'None',
  }));
  const serviceField = <ChoiceField name={`${prefix}service`} label="Service" hint={method.serviceHint} options={services} />;
  return (
    <>
      <Line>
        <Amount>
          <TextField name={`${prefix}amount`} label="How many" inputMode="numeric" />
        </Amount>
        <ChoiceField name={`${prefix}direction`} label="After or before" options={DIRECTIONS} />
      </Line>
      <ChoiceField name={`${prefix}unit`} label="Unit" options={UNITS} />
      {services.length > 1 && (foldsService ? <More fields={[`${prefix}service`]}>{serviceField}</More> : serviceField)}
    </>
  );
};

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 12px;
`;

const Amount = styled.View`
  flex: 1 1 ${({ theme }) => 90 * theme.textScale}px;
`;

export default PeriodFields;
