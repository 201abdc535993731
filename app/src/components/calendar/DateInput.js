import { t } from '@lingui/core/macro';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useFormats } from '../../state/core/locale';
import { inputStyle } from '../controls/Input';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';

/** A date that opens a calendar. It looks like a field, or like its children. In the browser it can be typed too. */
const DateInput = ({ name, value, invalid, onTouch, onOpen, children }) => {
  const theme = useTheme();
  const formats = useFormats();
  const shown = value ? formats.shortDate(value) : t`Choose a date`;
  const open = () => {
    Keyboard.dismiss();
    onOpen();
  };
  return (
    <Touchable
      aria-label={name}
      aria-valuetext={shown}
      style={children ? styles.face : [inputStyle(theme, invalid), styles.field]}
      onPressIn={onTouch}
      onPress={open}>
      {children ?? (
        <>
          <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
          <Icon name="calendar-month-outline" tone="accent" />
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  face: { justifyContent: 'center' },
  field: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
});

export default DateInput;
