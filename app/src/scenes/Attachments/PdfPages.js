import { WebView } from 'react-native-webview';

// An address outside the whitelist would be opened in the phone's browser, so all are let through to be refused here.
const EVERY_ORIGIN = ['*'];
const isLocal = ({ url }) => url.startsWith('file://');

const PdfPages = ({ name, uri }) => (
  <WebView
    aria-label={name}
    source={{ uri }}
    javaScriptEnabled={false}
    originWhitelist={EVERY_ORIGIN}
    onShouldStartLoadWithRequest={isLocal}
    allowsLinkPreview={false}
  />
);

export default PdfPages;
