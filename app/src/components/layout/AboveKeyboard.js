import { KeyboardAvoidingView, Platform } from 'react-native';

/** Android and browsers shrink the window for the keyboard themselves. */
const AboveKeyboard = (props) => <KeyboardAvoidingView behavior={Platform.OS === 'ios' ? 'padding' : undefined} {...props} />;

export default AboveKeyboard;
