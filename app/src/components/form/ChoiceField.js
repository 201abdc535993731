import { useController } from 'react-hook-form';
import Choices from '../controls/Choices';
import Field from './Field';

/** `options` is [{ value, label }]. */
const ChoiceField = ({ name, label, hint, options }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Choices name={label} options={options} value={field.value ?? null} onChange={field.onChange} />
    </Field>
  );
};

export default ChoiceField;
