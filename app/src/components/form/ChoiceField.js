import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Choices from '../controls/Choices';
import { Reveal } from '../layout/Page';
import Field from './Field';

/** `options` is [{ value, label }]. */
const ChoiceField = ({ name, label, hint, options }) => {
  const { field, fieldState } = useController({ name });
  const reveal = useContext(Reveal);
  const view = useRef();
  // A form focuses its first field in error. Chips have no caret, so they scroll into sight.
  useImperativeHandle(field.ref, () => ({ focus: () => reveal?.(view.current) }));
  return (
    <View ref={view} collapsable={false}>
      <Field label={label} hint={hint} error={fieldState.error}>
        <Choices name={label} options={options} value={field.value ?? null} onChange={field.onChange} />
      </Field>
    </View>
  );
};

export default ChoiceField;
