import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useFormats, useLocale } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import Popup from '../layout/Popup';
import Text from '../Text';
import Button from './Button';
import { inputStyle } from './Input';
import Touchable from './Touchable';

// The picker works in UTC, so that no zone or clock change comes between what is tapped and what is stored.
const MODES = {
  date: { toPicker: (date) => new Date(`${date}T12:00:00Z`), fromPicker: (picked) => picked.toISOString().slice(0, 10), iosDisplay: 'inline' },
  time: { toPicker: (time) => new Date(`2000-01-01T${time}:00Z`), fromPicker: (picked) => picked.toISOString().slice(11, 16), iosDisplay: 'spinner' },
};

/** A 'date' or a 'time', as 'YYYY-MM-DD' or 'HH:mm', through the system's picker. */
const MomentInput = ({ mode, name, value, onChange, invalid }) => {
  const theme = useTheme();
  const formats = useFormats();
  const { hour12, firstWeekday } = useLocale();
  const today = useToday();
  const [picking, setPicking] = useState(null);
  const { toPicker, fromPicker, iosDisplay } = MODES[mode];

  const close = () => setPicking(null);
  const choose = (picked) => {
    close();
    onChange(fromPicker(picked));
  };
  const picker = { mode, timeZoneName: 'UTC' };
  const open = () => {
    Keyboard.dismiss();
    const start = toPicker(value || (mode === 'date' ? today : '09:00'));
    if (Platform.OS === 'ios') return setPicking(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      is24Hour: !hour12,
      firstDayOfWeek: firstWeekday + 1,
      onValueChange: (_, picked) => choose(picked),
    });
  };

  const prompt = mode === 'date' ? t`Choose a date` : t`Choose a time`;
  const shown = value ? formats[mode](value) : prompt;
  return (
    <>
      <Touchable aria-label={name} aria-valuetext={shown} style={inputStyle(theme, invalid)} onPress={open}>
        <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      {picking && (
        <Popup title={name} onClose={close}>
          <DateTimePicker
            {...picker}
            value={picking}
            display={iosDisplay}
            accentColor={theme.colors.accent}
            onValueChange={(_, picked) => setPicking(picked)}
          />
          <Button kind="primary" label={t({ message: 'Done', context: 'button that ends a step' })} onPress={() => choose(picking)} />
        </Popup>
      )}
    </>
  );
};

export default MomentInput;
