import {Platform} from 'react-native';
import Config from 'react-native-config';
import {createDevice} from './device';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('./WorkSiteMap', () => 'WorkSiteMap');
jest.mock('./addressBook', () => ({}));
jest.mock('./crashReporter', () => ({createCrashReporter: jest.fn()}));
jest.mock('./documentPicker', () => ({}));
jest.mock('./fileSharer', () => ({}));
jest.mock('./fileStore', () => ({}));
jest.mock('./geolocation', () => ({}));
jest.mock('./keyValueStore');
jest.mock('./networkMonitor', () => ({}));
jest.mock('./notifier', () => ({createNotifier: jest.fn()}));
jest.mock('./photoPicker', () => ({}));
jest.mock('./splashScreen', () => ({}));
jest.mock('./tokenStore', () => ({}));

test.each([
  ['android', '', null],
  ['android', 'maps-key', 'WorkSiteMap'],
  ['ios', '', 'WorkSiteMap'],
])('on %s with Maps key "%s", the map is %s', (platform, apiKey, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = apiKey;
  expect(createDevice({}).WorkSiteMap).toBe(expected);
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, DateTimePicker.isDialog is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createDevice({}).DateTimePicker.isDialog).toBe(expected);
});
