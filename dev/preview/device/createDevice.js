import {createPushGateway} from '~services/pushGateway';
import DateTimePicker from '../components/DateTimePicker';
import WorkSiteMap from '../components/WorkSiteMap';
import {addressBook} from './addressBook';
import {createFileSharer} from './fileSharer';
import {createFileStore} from './fileStore';
import {geolocation} from './geolocation';
import {networkMonitor} from './networkMonitor';
import {createNotifier} from './notifier';
import {createDocumentPicker, createPhotoPicker} from './pickers';
import {keyValueStore, tokenStore} from './storage';
import {createSystemBrowser} from './systemBrowser';

/** The browser's counterpart of the adapters in src/native. */
export async function createDevice(config) {
  const {fileStore, writeBlob} = await createFileStore();
  return {
    tokenStore,
    keyValueStore,
    networkMonitor,
    systemBrowser: createSystemBrowser(config),
    geolocation,
    photoPicker: createPhotoPicker(writeBlob),
    documentPicker: createDocumentPicker(writeBlob),
    addressBook,
    fileStore,
    fileSharer: createFileSharer(fileStore),
    notifier: createNotifier(),
    crashReporter: {
      setEmployeeId: () => {},
      recordError: error => console.error(error),
    },
    pushGateway: createPushGateway({apiUrl: config.apiUrl}),
    splashScreen: {
      hide: async () => document.getElementById('splash-screen')?.remove(),
    },
    WorkSiteMap,
    DateTimePicker,
  };
}
