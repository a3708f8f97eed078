import {getApps} from '@react-native-firebase/app';
import {recordError, setUserId} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(async () => null),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockImplementation(() => [{name: '[DEFAULT]'}]);
});

test.each([
  ['employee-1', 'employee-1'],
  [null, ''],
])('sets employee id %s as user id "%s"', (employeeId, expected) => {
  createCrashReporter().setEmployeeId(employeeId);
  expect(setUserId).toHaveBeenCalledWith('crashlytics', expected);
});

test.each([new Error('failed'), {message: 'failed'}, 'failed'])(
  'records %p as an Error',
  value => {
    createCrashReporter().recordError(value);
    expect(recordError).toHaveBeenCalledWith(
      'crashlytics',
      new Error('failed'),
    );
  },
);

test.each([
  ['not configured', () => []],
  [
    'not linked',
    () => {
      throw new Error('Native module not found');
    },
  ],
])('does nothing when Firebase is %s', (description, getAppsImplementation) => {
  getApps.mockImplementation(getAppsImplementation);
  const crashReporter = createCrashReporter();
  crashReporter.setEmployeeId('employee-1');
  crashReporter.recordError(new Error('failed'));

  expect(setUserId).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
