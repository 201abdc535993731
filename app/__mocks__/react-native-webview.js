// Draws nothing. Tests read its props, whose defaults are the real ones.
import { View } from 'react-native';

export const WebView = (props) => <View javaScriptEnabled originWhitelist={['http://*', 'https://*']} {...props} />;
