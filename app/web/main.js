import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { name } from '../app.json';
import App from '../src/App';

// As on phones, so that the tabs that are not shown are out of the keyboard's path.
enableScreens();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
