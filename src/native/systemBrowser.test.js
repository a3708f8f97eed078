import {Linking, Platform} from 'react-native';
import {systemBrowser} from './systemBrowser';

const address = 'Unit #4 & 5';

test.each([
  [
    'ios',
    {address, lat: 51.5, lng: 0},
    'https://maps.apple.com/?ll=51.5,0&q=Unit%20%234%20%26%205',
  ],
  ['ios', {address}, 'https://maps.apple.com/?q=Unit%20%234%20%26%205'],
  ['android', {address, lat: 51.5, lng: 0}, 'geo:0,0?q=51.5,0'],
  ['android', {address}, 'geo:0,0?q=Unit%20%234%20%26%205'],
])('opens the %s maps app for %j', async (platform, site, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await systemBrowser.openMap(site);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(systemBrowser.openUrl('tel:5550100')).rejects.toThrow(
    'No Activity found',
  );
});

test('passes an incoming URL to the listener', () => {
  const listener = jest.fn();
  systemBrowser.onUrl(listener);

  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({url: 'crewsquare://jobs/1'});

  expect(listener).toHaveBeenCalledWith('crewsquare://jobs/1');
});

test('removes the URL subscription', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({remove});
  systemBrowser.onUrl(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
