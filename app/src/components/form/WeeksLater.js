import { plural } from '@lingui/core/macro';
import { useFormContext } from 'react-hook-form';
import { addDays } from '../../rules/calendar/dates';
import Chip from '../controls/Chip';
import Stack from '../layout/Stack';

const WEEKS = [1, 2, 4];

/** Sets the date field `name` to some weeks after `from`, in one tap. */
const WeeksLater = ({ name, from }) => {
  const { setValue } = useFormContext();
  const choose = (weeks) => setValue(name, addDays(from, weeks * 7), { shouldDirty: true, shouldValidate: true });
  return (
    <Stack row gap={6}>
      {WEEKS.map((weeks) => (
        <Chip key={weeks} label={plural(weeks, { one: '+# week', other: '+# weeks' })} onPress={() => choose(weeks)} />
      ))}
    </Stack>
  );
};

export default WeeksLater;
