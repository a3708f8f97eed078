import {Platform} from 'react-native';
import {RESULTS} from 'react-native-permissions';
import {keyValueStore} from './keyValueStore';

const isGranted = result =>
  result === RESULTS.GRANTED || result === RESULTS.LIMITED;

/**
 * Maps react-native-permissions results to 'granted', 'denied' or
 * 'undetermined'. `RESULTS.DENIED` means "not requested yet" on iOS. Android
 * also returns it after a refusal, so refusals are stored under `name`.
 */
export const createPermission = ({name, checkStatus, requestStatus}) => {
  const refusalKey = `native:permissionRefused:${name}`;

  const getPermission = async () => {
    const result = await checkStatus();
    if (isGranted(result)) {
      return 'granted';
    }
    const isRefused =
      result !== RESULTS.DENIED ||
      (Platform.OS === 'android' &&
        (await keyValueStore.getItem(refusalKey)) === 'true');
    return isRefused ? 'denied' : 'undetermined';
  };

  const requestPermission = async () => {
    const isRefused = !isGranted(await requestStatus());
    await keyValueStore.setItem(refusalKey, String(isRefused));
    return isRefused ? 'denied' : 'granted';
  };

  return {getPermission, requestPermission};
};
