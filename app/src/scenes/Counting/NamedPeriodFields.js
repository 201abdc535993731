import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import MomentField from '../../components/form/MomentField';
import PickField from '../../components/form/PickField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import { labelOfTrigger, otherDatesOf, serviceOptionsOf } from '../../rules/deadlines/namedPeriods';
import { wordsOfMethod } from '../../rules/deadlines/words/methods';
import { askLengthSet, wordLabel } from '../../rules/deadlines/words/periods';
import { AnchorField, kindsOfStart } from './StartFields';

/** What a named period asks beside its dates, with the fields' names after `prefix`. */
export const NamedChoices = ({ period, method, prefix = '' }) => {
  const services = serviceOptionsOf(period, method);
  const variants = period.variants.map(({ id, label }) => ({ value: id, label: wordLabel(label) }));
  return (
    <>
      {period.setByCourt && <TextField name={`${prefix}amount`} label={askLengthSet(period)} inputMode="numeric" />}
      {variants.length > 0 && (
        <PickField name={`${prefix}variant`} label={t`Applies to`} options={[{ value: null, label: wordLabel(period.usual) }, ...variants]} />
      )}
      {services.length > 0 && (
        <PickField
          name={`${prefix}service`}
          label={t({ message: 'Service', context: 'of a legal paper' })}
          options={[{ value: null, label: wordsOfMethod(method.id).noService }, ...services]}
        />
      )}
    </>
  );
};

/** All that a named period asks, in its rule's own words. One that runs back may follow a hearing of the case. */
const NamedPeriodFields = ({ period, method, caseId, hearings, deadlines }) => {
  const [from, service] = useWatch({ name: ['from', 'service'] });
  const kinds = kindsOfStart(from, { hearings: period.direction === 'backward' && !period.staysWithFirstDate ? hearings : [] });
  const otherDates = otherDatesOf(period);
  return (
    <>
      {kinds.length > 1 && <PickField name="from" label={t`Count from`} options={kinds} />}
      <AnchorField folds hearings={hearings} deadlines={deadlines} />
      {(from === 'date' || otherDates.length > 0) && (
        <SideBySide roomy>
          {from === 'date' && <MomentField name="start" label={labelOfTrigger(period, method.services[service])} caseId={caseId} />}
          {otherDates.map(({ name, label }) => (
            <MomentField key={name} name={name} label={label} caseId={caseId} optional />
          ))}
        </SideBySide>
      )}
      <NamedChoices period={period} method={method} />
    </>
  );
};

export default NamedPeriodFields;
