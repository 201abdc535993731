import { View } from 'react-native';

export const DateTimePickerAndroid = {
  shown: null,
  open(options) {
    this.shown = options;
  },
};

const DateTimePicker = (props) => <View testID="picker" {...props} />;

export default DateTimePicker;
