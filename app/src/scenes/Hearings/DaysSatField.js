import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import ChoiceField from '../../components/form/ChoiceField';
import { daysSatChoices } from '../../rules/hearings/trials';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';

export const satUntilRule = z.string().nullish();

/** The field `satUntil`, for a trial of these sitting `days` that has begun and is to be given `state`. */
const DaysSatField = ({ days, state }) => {
  const { setValue } = useFormContext();
  const value = useWatch({ name: 'satUntil' });
  const { options, usual } = daysSatChoices(days, state, { today: useToday(), formats: useFormats() });
  const isAnswered = options.some((option) => option.value === value);
  useEffect(() => {
    if (!isAnswered) setValue('satUntil', usual);
  }, [isAnswered, usual, setValue]);
  return options.length > 0 && <ChoiceField name="satUntil" label={state === 'held' ? t`The trial` : t`Last day sat`} options={options} />;
};

export default DaysSatField;
