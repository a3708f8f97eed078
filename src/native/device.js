import {Platform} from 'react-native';
import Config from 'react-native-config';
import {addressBook} from './addressBook';
import {createCrashReporter} from './crashReporter';
import DialogDateTimePicker from './DialogDateTimePicker';
import {documentPicker} from './documentPicker';
import {fileSharer} from './fileSharer';
import {fileStore} from './fileStore';
import {geolocation} from './geolocation';
import InlineDateTimePicker from './InlineDateTimePicker';
import {keyValueStore} from './keyValueStore';
import {networkMonitor} from './networkMonitor';
import {createNotifier} from './notifier';
import {photoPicker} from './photoPicker';
import {splashScreen} from './splashScreen';
import {systemBrowser} from './systemBrowser';
import {tokenStore} from './tokenStore';
import WorkSiteMap from './WorkSiteMap';

export const createDevice = ({pushGateway}) => {
  const isAndroid = Platform.OS === 'android';
  // Mounting a map without an API key crashes Android. Apple Maps needs none.
  const isMapAvailable = !isAndroid || Boolean(Config.GOOGLE_MAPS_API_KEY);

  return {
    crashReporter: createCrashReporter(),
    tokenStore,
    keyValueStore,
    networkMonitor,
    systemBrowser,
    geolocation,
    photoPicker,
    documentPicker,
    addressBook,
    fileStore,
    fileSharer,
    notifier: createNotifier(),
    pushGateway,
    splashScreen,
    WorkSiteMap: isMapAvailable ? WorkSiteMap : null,
    DateTimePicker: isAndroid ? DialogDateTimePicker : InlineDateTimePicker,
  };
};
