import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import App from '../src/App';
import { isLatestBuild } from '../src/services/platform/updates.web';

AppRegistry.registerComponent(name, () => App);
isLatestBuild().then((isLatest) => isLatest && AppRegistry.runApplication(name, { rootTag: document.getElementById('root') }));
