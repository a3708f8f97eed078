import Config from 'react-native-config';
import {loadConfig} from './config';

jest.mock('react-native-config', () => ({}));

const loadWith = ({apiUrl, isDebug}) => {
  Config.API_URL = apiUrl;
  global.__DEV__ = isDebug;
  return loadConfig();
};

afterEach(() => {
  global.__DEV__ = true;
});

test('strips a trailing slash from API_URL', () => {
  const config = loadWith({apiUrl: 'https://example.com/', isDebug: false});
  expect(config.apiUrl).toBe('https://example.com');
});

test('accepts HTTP in a debug build', () => {
  const config = loadWith({apiUrl: 'http://localhost:8080', isDebug: true});
  expect(config.apiUrl).toBe('http://localhost:8080');
});

test('rejects HTTP in a release build', () => {
  expect(() =>
    loadWith({apiUrl: 'http://example.com', isDebug: false}),
  ).toThrow('must start with https://');
});

test('rejects a missing API_URL', () => {
  expect(() => loadWith({isDebug: true})).toThrow('API_URL in .env.mobile');
});
