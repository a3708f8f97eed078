import noop from 'lodash-es/noop';
import {Platform} from 'react-native';
import {RESULTS} from 'react-native-permissions';
import {keyValueStore} from './keyValueStore';

const isGranted = result =>
  result === RESULTS.GRANTED || result === RESULTS.LIMITED;

// Requests run one at a time: while a dialog is open, Android refuses any other
// request without asking the user.
let lastRequest = Promise.resolve();

/**
 * Maps react-native-permissions results to 'granted', 'denied' or
 * 'undetermined'. `RESULTS.DENIED` means "not requested yet" on iOS. Android
 * also returns it after a refusal, so refusals are stored under `name`.
 */
export const createPermission = ({name, checkStatus, requestStatus}) => {
  const refusalKey = `native:permissionRefused:${name}`;
  let lastOwnRequest = Promise.resolve();

  const getPermission = async () => {
    // Closing Android's dialog resumes the app before the refusal is stored.
    await lastOwnRequest;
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

  const requestAndStore = async () => {
    const isRefused = !isGranted(await requestStatus());
    await keyValueStore.setItem(refusalKey, String(isRefused));
    return isRefused ? 'denied' : 'granted';
  };

  const requestPermission = () => {
    const request = lastRequest.then(requestAndStore);
    lastRequest = request.catch(noop);
    lastOwnRequest = lastRequest;
    return request;
  };

  return {getPermission, requestPermission};
};
