import { WebView } from 'react-native-webview';

// An address outside the whitelist would be opened in the phone's browser, so all are let through to be refused here.
const EVERY_ORIGIN = ['*'];
const isThePageItself = ({ url }) => url === 'about:blank';

/** Shows a page that can neither run a script nor lead anywhere. */
const HtmlPage = ({ name, html }) => (
  <WebView
    aria-label={name}
    source={{ html }}
    javaScriptEnabled={false}
    originWhitelist={EVERY_ORIGIN}
    onShouldStartLoadWithRequest={isThePageItself}
    dataDetectorTypes={['none']}
    allowsLinkPreview={false}
    nestedScrollEnabled
  />
);

export default HtmlPage;
