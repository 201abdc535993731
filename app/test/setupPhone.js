import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 15000 });

// Node has these, and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale']) delete Intl[name];

// The app reads its store outside React's act(), as it does on a phone, and tests wait for what that puts on screen.
const logError = console.error;
console.error = (message, ...details) => /not wrapped in act|not configured to support act/.test(message) || logError(message, ...details);

// The stack navigator's own use of a deprecated module.
const logWarning = console.warn;
console.warn = (message, ...details) => /^InteractionManager/.test(message) || logWarning(message, ...details);
