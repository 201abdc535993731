import { KeyboardAvoidingView, Platform } from 'react-native';

/** Browsers shrink the window for the keyboard themselves, and on Android Keyboard.kt does, for popups too. */
const AboveKeyboard = (props) => <KeyboardAvoidingView behavior={Platform.OS === 'ios' ? 'padding' : undefined} {...props} />;

export default AboveKeyboard;
