// Installs crypto.getRandomValues, which sign-in needs, before any other module.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {loadConfig} from '~native/config';
import {createDevice} from '~native/device';
import {createPushGateway} from '~services/pushGateway';
import {name as appName} from './app.json';
import App from './src/App';

const config = loadConfig();
const device = createDevice({
  pushGateway: createPushGateway({apiUrl: config.apiUrl}),
});

const Root = () => <App device={device} config={config} />;

AppRegistry.registerComponent(appName, () => Root);
