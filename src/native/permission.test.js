import {Platform} from 'react-native';
import {createPermission} from './permission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('./keyValueStore');

const buildPermission = ({checked = 'denied', requested}) =>
  createPermission({
    name: 'location',
    checkStatus: async () => checked,
    requestStatus: async () => requested,
  });

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the check result %s to %s', async (checked, expected) => {
  expect(await buildPermission({checked}).getPermission()).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('maps the request result %s to %s', async (requested, expected) => {
  expect(await buildPermission({requested}).requestPermission()).toBe(expected);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('reports a stored refusal as denied', async () => {
    await buildPermission({requested: 'denied'}).requestPermission();
    expect(await buildPermission({}).getPermission()).toBe('denied');
  });

  test('reports a grant in Settings after a refusal', async () => {
    await buildPermission({requested: 'blocked'}).requestPermission();
    expect(await buildPermission({checked: 'granted'}).getPermission()).toBe(
      'granted',
    );
  });

  test('reports an expired one-time grant as undetermined', async () => {
    await buildPermission({requested: 'granted'}).requestPermission();
    expect(await buildPermission({}).getPermission()).toBe('undetermined');
  });
});
