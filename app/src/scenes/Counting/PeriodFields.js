import compact from 'lodash/compact';
import union from 'lodash/union';
import { useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import ChoiceField from '../../components/form/ChoiceField';
import More from '../../components/form/More';
import TextField from '../../components/form/TextField';
import { servedFor, servicesFor, unitsFor } from '../../rules/counting/ownPeriod.js';
import { labelOfService } from '../../rules/deadlines/period';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const UNITS = optionsOf({ days: 'Days', 'court-days': 'Court days', 'clear-days': 'Clear days', weeks: 'Weeks', months: 'Months', years: 'Years' });

const DIRECTIONS = optionsOf({ forward: 'After', backward: 'Before' });

const NONE = { value: null, label: 'None' };

/** Service is asked only where it has an effect. Forward, that hangs on what was served. */
const ServiceFields = ({ method, prefix, period, folds }) => {
  const served = servedFor(method, period).map(({ id, label }) => ({ value: id, label }));
  const manners = compact(union(servicesFor(method, period), [period.service])).map((value) => ({ value, label: labelOfService(value, method) }));
  if (!served.length && !manners.length) return null;
  const fields = (
    <>
      {served.length > 0 && (
        <ChoiceField name={`${prefix}served`} label="Does service play a part?" options={[{ ...NONE, label: 'No' }, ...served]} />
      )}
      {manners.length > 0 && <ChoiceField name={`${prefix}service`} label="Service" hint={method.serviceHint} options={[NONE, ...manners]} />}
    </>
  );
  return folds ? <More fields={[`${prefix}service`]}>{fields}</More> : fields;
};

/** The fields of a period of one's own, with their names after `prefix`. A choice made under other rules stays on show until it is changed. */
const PeriodFields = ({ method, prefix = '', foldsService }) => {
  const [kind, direction, unit, served, service] = useWatch({
    name: ['kind', 'direction', 'unit', 'served', 'service'].map((name) => `${prefix}${name}`),
  });
  const period = { kind, direction, unit, served, service };
  const units = UNITS.filter(({ value }) => value === unit || unitsFor(method, period).includes(value));
  return (
    <>
      <Line>
        <Amount>
          <TextField name={`${prefix}amount`} label="How many" inputMode="numeric" />
        </Amount>
        <ChoiceField name={`${prefix}direction`} label="After or before" options={DIRECTIONS} />
      </Line>
      <ChoiceField name={`${prefix}unit`} label="Unit" options={units} />
      <ServiceFields method={method} prefix={prefix} period={period} folds={foldsService} />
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
