import { useState } from 'react';
import { useController } from 'react-hook-form';
import Input from '../controls/Input';
import Field from './Field';
import Suggestions from './Suggestions';

/** With `suggest`, it offers what was typed before in fields of this name. Other props go to the TextInput. */
const TextField = ({ name, label, hint, suggest, ...props }) => {
  const { field, fieldState } = useController({ name });
  // Suggestions stay when focus leaves: pressing one takes the focus, and the form must not shift under a finger.
  const [visited, setVisited] = useState(false);
  const typed = String(field.value ?? '');
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Input
        ref={field.ref}
        name={label}
        invalid={fieldState.invalid}
        value={typed}
        onChangeText={field.onChange}
        onFocus={() => setVisited(true)}
        onBlur={field.onBlur}
        {...props}
      />
      {suggest && visited && <Suggestions field={name} typed={typed} onChoose={field.onChange} />}
    </Field>
  );
};

export default TextField;
