import { KeyboardAvoidingView, Platform, View } from 'react-native';

/** Browsers shrink the window for the keyboard themselves, and on Android Keyboard.kt does, for popups too. */
const AboveKeyboard = (props) => (Platform.OS === 'ios' ? <KeyboardAvoidingView behavior="padding" {...props} /> : <View {...props} />);

export default AboveKeyboard;
