import {AppRegistry} from 'react-native';
import {name as appName, version as appVersion} from '../../app.json';
import App from '../../src/App';
import {applyFontScale} from './applyFontScale';
import {createDevice} from './device/createDevice';
import {loadFonts} from './loadFonts';
import './preview.css';

const config = {
  apiUrl: `${location.origin}/api`,
  authRedirectUri: `${location.origin}/auth/callback`,
  appVersion,
};

async function startPreview() {
  const [device] = await Promise.all([createDevice(config), loadFonts()]);
  applyFontScale();
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: {device, config},
    rootTag: document.getElementById('root'),
  });
}

startPreview();
