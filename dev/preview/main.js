import {AppRegistry} from 'react-native';
import {name as appName, version as appVersion} from '../../app.json';
import App from '../../src/App';
import logoUrl from '../../src/assets/logo.svg';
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
  // Vite's dev server resolves no path in index.html that leaves this directory.
  document.querySelector('link[rel=icon]').href = logoUrl;
  const [device] = await Promise.all([createDevice(config), loadFonts()]);
  applyFontScale();
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: {device, config},
    rootTag: document.getElementById('root'),
  });
}

startPreview();
