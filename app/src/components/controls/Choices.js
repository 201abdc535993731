import Stack from '../layout/Stack';
import Chip from './Chip';

/** One of a few. `options` is [{ value, label }]. */
const Choices = ({ name, options, value, onChange }) => (
  <Stack row role="radiogroup" aria-label={name}>
    {options.map((option) => (
      <Chip key={option.label} role="radio" label={option.label} checked={option.value === value} onPress={() => onChange(option.value)} />
    ))}
  </Stack>
);

export default Choices;
