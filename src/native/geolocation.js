import Geolocation from '@react-native-community/geolocation';
import noop from 'lodash-es/noop';
import {Platform} from 'react-native';
import {PERMISSIONS, check, requestMultiple} from 'react-native-permissions';
import {createPermission} from './permission';

// The library's defaults are a 10-minute timeout and an unlimited age.
const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 20000,
  maximumAge: 30000,
};
const WATCH_OPTIONS = {...POSITION_OPTIONS, distanceFilter: 10};
// On Android, high accuracy is GPS alone, which has no fix inside a building.
// These options select the provider that uses Wi-Fi and cell towers.
const NETWORK_OPTIONS = {
  ...POSITION_OPTIONS,
  enableHighAccuracy: false,
  timeout: 5000,
};

Geolocation.setRNConfiguration({
  // The library's own iOS request never settles when it is repeated.
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

// The first entry decides the state. Android requires that both are requested
// together, and approximate location alone cannot resolve a 150 m radius.
const getRequiredPermissions = () =>
  Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

const locationPermission = createPermission({
  name: 'location',
  checkStatus: () => check(getRequiredPermissions()[0]),
  requestStatus: async () => {
    const permissions = getRequiredPermissions();
    const results = await requestMultiple(permissions);
    return results[permissions[0]];
  },
});

const toPosition = ({coords}) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
});

const requestPosition = options =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      response => resolve(toPosition(response)),
      ({code, message}) =>
        reject(
          new Error(`getCurrentPosition failed with code ${code}: ${message}`),
        ),
      options,
    );
  });

const getCurrentPosition = () =>
  Platform.OS === 'android'
    ? requestPosition(POSITION_OPTIONS).catch(() =>
        requestPosition(NETWORK_OPTIONS),
      )
    : requestPosition(POSITION_OPTIONS);

// Listeners share one native watch: the library derives a watch ID from the
// number of active watches, so the IDs of overlapping watches can collide.
const listeners = new Set();
let watchId = null;
let lastPosition = null;

const publishPosition = position => {
  lastPosition = position;
  listeners.forEach(listener => listener(lastPosition));
};

// A lost signal is routine indoors, and the next fix replaces the position.
const discardPosition = () => {
  lastPosition = null;
};

const publishNetworkPosition = async () => {
  const position = await requestPosition(NETWORK_OPTIONS);
  if (listeners.size > 0 && !lastPosition) {
    publishPosition(position);
  }
};

const startWatch = () => {
  if (Platform.OS === 'android') {
    // Without a network fix, the watch still waits for GPS.
    publishNetworkPosition().catch(noop);
  }
  return Geolocation.watchPosition(
    response => publishPosition(toPosition(response)),
    discardPosition,
    WATCH_OPTIONS,
  );
};

const watchPosition = listener => {
  listeners.add(listener);
  watchId ??= startWatch();
  if (lastPosition) {
    listener(lastPosition);
  }

  return () => {
    if (listeners.delete(listener) && listeners.size === 0) {
      Geolocation.clearWatch(watchId);
      watchId = null;
      discardPosition();
    }
  };
};

export const geolocation = {
  ...locationPermission,
  getCurrentPosition,
  watchPosition,
};
