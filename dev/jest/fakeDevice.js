import {View} from 'react-native';
import {createFakePush} from '../fakePush';
import {createEmitter} from './createEmitter';

const resolveWith = value => jest.fn(async () => value);

const CANCELLED = {status: 'cancelled', files: []};

const createTokenStore = () => {
  let token = null;
  return {
    getToken: jest.fn(async () => token),
    setToken: jest.fn(async value => {
      token = value;
    }),
    clearToken: jest.fn(async () => {
      token = null;
    }),
  };
};

const createKeyValueStore = () => {
  const rows = new Map();
  return {
    rows,
    getItem: jest.fn(async key => rows.get(key) ?? null),
    setItem: jest.fn(async (key, value) => rows.set(key, value)),
    removeItem: jest.fn(async key => rows.delete(key)),
  };
};

const createFileStore = server => {
  const files = new Map();
  return {
    files,
    getUri: path => `file:///documents/${path}`,
    hasFile: jest.fn(async path => files.has(path)),
    listFiles: jest.fn(async directory =>
      [...files.keys()].filter(path => path.startsWith(`${directory}/`)),
    ),
    download: jest.fn(async ({url, headers, path}) => {
      files.set(path, await server.downloadFile({url, headers}));
    }),
    writeText: jest.fn(async (path, text) => files.set(path, text)),
    remove: jest.fn(async path =>
      [...files.keys()]
        .filter(key => key === path || key.startsWith(`${path}/`))
        .forEach(key => files.delete(key)),
    ),
    createUploadPart: jest.fn(
      async ({path, name, type}) => new File([files.get(path)], name, {type}),
    ),
  };
};

const FakeWorkSiteMap = props => <View testID="work-site-map" {...props} />;
const FakeDateTimePicker = props => (
  <View testID="date-time-picker" {...props} />
);

/**
 * Creates the `device` for Jest. Every asynchronous method is a `jest.fn`, so a
 * test scripts a result with `mockResolvedValue`; the `emit` methods raise the
 * device's events. What it stores survives an app restart.
 */
export const createFakeDevice = server => {
  const connections = createEmitter();
  const urls = createEmitter();
  const positions = createEmitter();
  const presses = createEmitter();
  return {
    tokenStore: createTokenStore(),
    keyValueStore: createKeyValueStore(),
    fileStore: createFileStore(server),
    pushGateway: createFakePush(),
    networkMonitor: {
      subscribe: listener => {
        listener(!server.isOffline);
        return connections.subscribe(listener);
      },
      refresh: resolveWith(),
      emitConnection: connections.emit,
    },
    systemBrowser: {
      openUrl: resolveWith(),
      openMap: resolveWith(),
      openSettings: resolveWith(),
      getInitialUrl: resolveWith(null),
      onUrl: urls.subscribe,
      emitUrl: urls.emit,
    },
    geolocation: {
      getPermission: resolveWith('granted'),
      requestPermission: resolveWith('granted'),
      getCurrentPosition: resolveWith({lat: 0, lng: 0, accuracy: 10}),
      watchPosition: jest.fn(positions.subscribe),
      emitPosition: positions.emit,
    },
    photoPicker: {
      getPermission: resolveWith('granted'),
      takePhoto: resolveWith(CANCELLED),
      pickPhotos: resolveWith(CANCELLED),
    },
    documentPicker: {pickFiles: resolveWith(CANCELLED)},
    addressBook: {
      getPermission: resolveWith('granted'),
      readContacts: resolveWith({status: 'granted', contacts: []}),
    },
    fileSharer: {shareFile: resolveWith(), openFile: resolveWith()},
    notifier: {
      getPermission: resolveWith('granted'),
      requestPermission: resolveWith('granted'),
      display: resolveWith(),
      replaceReminders: resolveWith(),
      showTimer: resolveWith(),
      hideTimer: resolveWith(),
      clearAll: resolveWith(),
      getInitialLink: resolveWith(null),
      onPress: presses.subscribe,
      emitPress: presses.emit,
    },
    crashReporter: {setEmployeeId: jest.fn(), recordError: jest.fn()},
    splashScreen: {hide: resolveWith()},
    WorkSiteMap: FakeWorkSiteMap,
    DateTimePicker: FakeDateTimePicker,
  };
};

/** Stores a file in the fake outbox, as a picker does, and returns its LocalFile. */
export const addOutboxFile = (device, name, type = 'image/jpeg') => {
  const path = `outbox/${name}`;
  device.fileStore.files.set(path, `content of ${name}`);
  return {path, name, type};
};
