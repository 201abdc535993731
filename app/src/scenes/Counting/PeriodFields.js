import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import union from 'lodash/union';
import { useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import ChoiceField from '../../components/form/ChoiceField';
import More from '../../components/form/More';
import TextField from '../../components/form/TextField';
import { servedFor, servicesFor, unitsFor } from '../../rules/counting/ownPeriod.js';
import { labelOfService, wordsOfMethod } from '../../rules/deadlines/words/methods';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const allUnits = () =>
  optionsOf({ days: t`Days`, 'court-days': t`Court days`, 'clear-days': t`Clear days`, weeks: t`Weeks`, months: t`Months`, years: t`Years` });

const directions = () =>
  optionsOf({
    forward: t({ message: 'After', context: 'direction of a count' }),
    backward: t({ message: 'Before', context: 'direction of a count' }),
  });

/** Service is asked only where it has an effect. Forward, that hangs on what was served. */
const ServiceFields = ({ method, prefix, period, folds }) => {
  const words = wordsOfMethod(method.id);
  const served = servedFor(method, period).map(({ id }) => ({ value: id, label: words.served[id] }));
  const manners = compact(union(servicesFor(method, period), [period.service])).map((value) => ({ value, label: labelOfService(value, method) }));
  if (!served.length && !manners.length) return null;
  const fields = (
    <>
      {served.length > 0 && (
        <ChoiceField name={`${prefix}served`} label={t`Does service play a part?`} options={[{ value: null, label: t`No` }, ...served]} />
      )}
      {manners.length > 0 && (
        <ChoiceField
          name={`${prefix}service`}
          label={t({ message: 'Service', context: 'of a legal paper' })}
          hint={words.serviceHint}
          options={[{ value: null, label: t({ message: 'None', context: 'no manner of service' }) }, ...manners]}
        />
      )}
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
  const units = allUnits().filter(({ value }) => value === unit || unitsFor(method, period).includes(value));
  return (
    <>
      <Line>
        <Amount>
          <TextField name={`${prefix}amount`} label={t`How many`} inputMode="numeric" />
        </Amount>
        <ChoiceField name={`${prefix}direction`} label={t`After or before`} options={directions()} />
      </Line>
      <ChoiceField name={`${prefix}unit`} label={t`Unit`} options={units} />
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
