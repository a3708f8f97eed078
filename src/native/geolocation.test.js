import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple} from 'react-native-permissions';
import {geolocation} from './geolocation';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('./keyValueStore');
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const response = {coords: {latitude: 51.5, longitude: -0.1, accuracy: 12}};
const position = {lat: 51.5, lng: -0.1, accuracy: 12};
const networkResponse = {coords: {...response.coords, accuracy: 40}};
const networkPosition = {...position, accuracy: 40};

const simulateAndroidIndoors = () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, {enableHighAccuracy}) =>
      enableHighAccuracy
        ? onError({code: 3, message: 'Location request timed out'})
        : onSuccess(networkResponse),
  );
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
])('on Android, precise location %s gives %s', async (result, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: result,
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });
  expect(await geolocation.requestPermission()).toBe(expected);
});

test('returns the current position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(response),
  );
  expect(await geolocation.getCurrentPosition()).toEqual(position);
});

test('rejects when the position request times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({code: 3, message: 'Location request timed out'}),
  );
  await expect(geolocation.getCurrentPosition()).rejects.toThrow('code 3');
});

test('on Android, returns the network position when GPS has no fix', async () => {
  simulateAndroidIndoors();
  expect(await geolocation.getCurrentPosition()).toEqual(networkPosition);
});

describe('watchPosition', () => {
  const WATCH_ID = 1000;
  let unsubscribeFunctions;

  const addListener = () => {
    const listener = jest.fn();
    unsubscribeFunctions.push(geolocation.watchPosition(listener));
    return listener;
  };
  const emitPosition = () =>
    Geolocation.watchPosition.mock.lastCall[0](response);

  beforeEach(() => {
    unsubscribeFunctions = [];
    Geolocation.watchPosition.mockReset().mockReturnValue(WATCH_ID);
    Geolocation.clearWatch.mockReset();
  });
  afterEach(() => unsubscribeFunctions.forEach(unsubscribe => unsubscribe()));

  test('keeps the watch while a listener remains', () => {
    const firstListener = addListener();
    const secondListener = addListener();
    unsubscribeFunctions[0]();
    emitPosition();

    expect(firstListener).not.toHaveBeenCalled();
    expect(secondListener).toHaveBeenCalledWith(position);
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('on Android, gives the network position until GPS has a fix', async () => {
    simulateAndroidIndoors();
    const listener = addListener();
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual([[networkPosition]]);
  });

  test('on Android, ignores a network position that follows a GPS fix', async () => {
    simulateAndroidIndoors();
    const listener = addListener();
    emitPosition();
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual([[position]]);
  });

  test('gives a later listener the last position', () => {
    addListener();
    emitPosition();
    expect(addListener()).toHaveBeenCalledWith(position);
  });

  test('clears the watch with the last listener', () => {
    addListener();
    unsubscribeFunctions[0]();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  test('does not replay a position from a cleared watch', () => {
    addListener();
    emitPosition();
    unsubscribeFunctions[0]();
    expect(addListener()).not.toHaveBeenCalled();
  });
});
