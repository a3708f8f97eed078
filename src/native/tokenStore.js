import * as Keychain from 'react-native-keychain';
import {keyValueStore} from './keyValueStore';

const service = 'com.crewsquare.app.session';
// iOS keeps keychain items after an uninstall, but erases this key.
const INSTALLATION_MARKER_KEY = 'native:hasStoredToken';

const clearToken = async () => {
  await Keychain.resetGenericPassword({service});
};

const getToken = async () => {
  if (!(await keyValueStore.getItem(INSTALLATION_MARKER_KEY))) {
    await clearToken();
    return null;
  }
  const credentials = await Keychain.getGenericPassword({service});
  return credentials ? credentials.password : null;
};

const setToken = async token => {
  const result = await Keychain.setGenericPassword('session', token, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`setGenericPassword failed for service ${service}`);
  }
  await keyValueStore.setItem(INSTALLATION_MARKER_KEY, 'true');
};

export const tokenStore = {getToken, setToken, clearToken};
