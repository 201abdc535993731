import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Choices from '../controls/Choices';
import { Reveal } from '../layout/Page';
import Field from './Field';

/** `options` is [{ value, label }]. `onChoose(value)` hears of the user's choice. */
const ChoiceField = ({ name, label, hint, options, onChoose }) => {
  const { field, fieldState } = useController({ name });
  const reveal = useContext(Reveal);
  const view = useRef();
  // A form focuses its first field in error. Chips have no caret, so they scroll into sight.
  useImperativeHandle(field.ref, () => ({ focus: () => reveal?.(view.current) }));
  const choose = (value) => {
    field.onChange(value);
    return onChoose?.(value);
  };
  return (
    <View ref={view} collapsable={false}>
      <Field label={label} hint={hint} error={fieldState.error}>
        <Choices name={label} options={options} value={field.value ?? null} onChange={choose} />
      </Field>
    </View>
  );
};

export default ChoiceField;
