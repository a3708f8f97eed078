import Toast from 'react-native-toast-message';
import {getErrorMessage} from './errorMessages';

const ERROR_VISIBILITY_MS = 6000;

/** `type` is "success", "info" or "error"; `detail` is a second line. */
export const showToast = (message, {type = 'success', detail} = {}) =>
  Toast.show({type, text1: message, text2: detail});

export const showErrorToast = error =>
  Toast.show({
    type: 'error',
    text1: getErrorMessage(error),
    visibilityTime: ERROR_VISIBILITY_MS,
  });

export const hideToast = () => Toast.hide();
