import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import { labelOfService } from '../../rules/deadlines/period';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const UNITS = optionsOf({ days: 'Days', 'court-days': 'Court days', 'clear-days': 'Clear days', weeks: 'Weeks', months: 'Months', years: 'Years' });

const DIRECTIONS = optionsOf({ forward: 'After', backward: 'Before' });

/** The fields of a period, with their names after `prefix`. The manner of service is asked only where `method` gives it an effect. */
const PeriodFields = ({ method, prefix = '' }) => {
  const [direction, service] = useWatch({ name: [`${prefix}direction`, `${prefix}service`] });
  const offered = Object.keys(method.services).filter((id) => direction === 'forward' || !method.services[id].forwardOnly);
  const services = [...new Set(['none', ...offered, service])].map((value) => ({
    value,
    label: value === 'none' ? 'Nothing added' : labelOfService(value, method),
  }));
  return (
    <>
      <Stack row gap={12} style={TOPS_ALIGNED}>
        <Stack fill>
          <TextField name={`${prefix}amount`} label="How many" inputMode="numeric" />
        </Stack>
        <ChoiceField name={`${prefix}direction`} label="After or before" options={DIRECTIONS} />
      </Stack>
      <ChoiceField name={`${prefix}unit`} label="Unit" options={UNITS} />
      {services.length > 1 && <ChoiceField name={`${prefix}service`} label="Service" hint={method.serviceHint} options={services} />}
    </>
  );
};

const TOPS_ALIGNED = { alignItems: 'flex-start' };

export default PeriodFields;
