import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 15000 });

// Node has these, and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale']) delete Intl[name];
for (const name of ['TextDecoder', 'structuredClone']) delete global[name];
delete Array.prototype.toSorted;
delete Intl.NumberFormat.prototype.formatToParts;
require('intl-pluralrules');

// On iOS, Hermes hands the `calendar` option to the system under a name that it does not know. Only the tag can choose one.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, { construct: (Format, [tag, options]) => new Format(tag, { ...options, calendar: undefined }) });

// The app reads its store outside React's act(), as it does on a phone, and tests wait for what that puts on screen.
const logError = console.error;
console.error = (message, ...details) => /not wrapped in act|not configured to support act/.test(message) || logError(message, ...details);

const logWarning = console.warn;
console.warn = (message, ...details) => {
  // A declaration that a browser understands and a phone would drop.
  if (/^\[styled-components/.test(message)) throw new Error(message);
  // The stack navigator's own use of a deprecated module.
  if (!/^InteractionManager/.test(message)) logWarning(message, ...details);
};
