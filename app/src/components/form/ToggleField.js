import { useController } from 'react-hook-form';
import Toggle from '../controls/Toggle';

const ToggleField = ({ name, ...props }) => {
  const { field } = useController({ name });
  return <Toggle value={field.value} onChange={field.onChange} {...props} />;
};

export default ToggleField;
