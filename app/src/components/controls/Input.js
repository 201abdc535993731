import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { typeStyle } from '../Text';

/** The box that every kind of input is drawn in. */
export const inputStyle = (theme, invalid) => ({
  ...typeStyle(theme),
  minHeight: 48,
  paddingTop: 12,
  paddingBottom: 12,
  paddingLeft: 12,
  paddingRight: 12,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: 12,
  borderColor: invalid ? theme.colors.danger : theme.colors.outline,
  backgroundColor: theme.colors.sheet,
  color: theme.colors.text,
});

const TALL = { minHeight: 112, textAlignVertical: 'top' };

const Input = ({ name, invalid, style, ...props }) => {
  const theme = useTheme();
  return (
    <TextInput
      aria-label={name}
      aria-invalid={invalid}
      autoComplete="off"
      placeholderTextColor={theme.colors.muted}
      style={[inputStyle(theme, invalid), props.multiline && TALL, style]}
      {...props}
    />
  );
};

export default Input;
