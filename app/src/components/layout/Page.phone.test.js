import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import Page from './Page';

const shrink = () => fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height: 400 } } });
const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });

test.each([
  ['iOS, which shrinks the page first', [shrink, showKeyboard]],
  ['Android, which reports the keyboard first', [showKeyboard, shrink]],
])('a field that the keyboard would cover is scrolled into view on %s', (_, steps) => {
  DeviceEventEmitter.emit('keyboardDidHide');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout: (content, found) => found(0, 700) });
  render(<Page />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  scrollTo.mockClear();
  steps.forEach((step) => step());
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 660 });
});
