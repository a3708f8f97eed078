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

test('opens a second dialog only after the first has closed', async () => {
  const events = [];
  const requestNamed = name =>
    createPermission({
      name,
      requestStatus: async () => {
        events.push(`open ${name}`);
        await new Promise(setImmediate);
        events.push(`close ${name}`);
        return 'granted';
      },
    }).requestPermission();

  await Promise.all([requestNamed('camera'), requestNamed('contacts')]);

  expect(events).toEqual([
    'open camera',
    'close camera',
    'open contacts',
    'close contacts',
  ]);
});

test('runs a request after another has failed', async () => {
  const failing = createPermission({
    name: 'camera',
    requestStatus: () => Promise.reject(new Error('No activity')),
  });
  await expect(failing.requestPermission()).rejects.toThrow('No activity');

  expect(
    await buildPermission({requested: 'granted'}).requestPermission(),
  ).toBe('granted');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('reports a stored refusal as denied', async () => {
    await buildPermission({requested: 'denied'}).requestPermission();
    expect(await buildPermission({}).getPermission()).toBe('denied');
  });

  test('reports a refusal that is still being stored as denied', async () => {
    const permission = createPermission({
      name: 'notifications',
      checkStatus: async () => 'denied',
      requestStatus: () =>
        new Promise(resolve => setImmediate(resolve, 'denied')),
    });
    permission.requestPermission();
    expect(await permission.getPermission()).toBe('denied');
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
