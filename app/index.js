// uuid and the store's key need this before anything else loads.
import 'react-native-get-random-values';
// Hermes has no plural rules.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { name } from './app.json';
import App from './src/App';
import { followZone } from './src/rules/calendar/zone';
import { registerNotificationEvents } from './src/services/device/refresh';
import { registerBackgroundSync, scheduleBackgroundSync } from './src/services/sync/timing/background';

followZone(getTimeZone);
AppRegistry.registerComponent(name, () => {
  scheduleBackgroundSync();
  return App;
});
registerBackgroundSync();
registerNotificationEvents();
