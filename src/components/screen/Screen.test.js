import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {Screen, Text} from '~components';
import {pressButton, renderScreen} from '../../../dev/jest/renderScreen';

const DATA = {name: 'Loaded name'};

const renderQuery = query =>
  renderScreen(() => (
    <Screen title="Test" query={query} footer={<Text>Footer</Text>}>
      {data => <Text>{data.name}</Text>}
    </Screen>
  ));

test('a query with no answer yet shows a skeleton and no footer', async () => {
  await renderQuery({});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  expect(screen.queryByText('Footer')).toBeNull();
});

test.each([
  ['offline', 'You’re offline'],
  ['timeout', 'You’re offline'],
  ['internal', 'Couldn’t load this'],
  ['forbidden', 'Access denied'],
  ['not_found', 'Not found'],
])('the error %s shows "%s"', async (code, expected) => {
  await renderQuery({error: {code}});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Retry refetches', async () => {
  const refetch = jest.fn();
  await renderQuery({error: {code: 'internal'}, refetch});

  await pressButton('Retry');

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('cached data outlasts a failed refetch', async () => {
  await renderQuery({data: DATA, currentData: DATA, error: {code: 'offline'}});

  expect(screen.getByText('Loaded name')).toBeOnTheScreen();
});

test.each([
  ['access is denied', {currentData: DATA, error: {code: 'forbidden'}}],
  [
    'it is another argument’s',
    {currentData: undefined, error: {code: 'offline'}},
  ],
])('cached data is hidden when %s', async (_, query) => {
  await renderQuery({data: DATA, ...query});

  expect(screen.queryByText('Loaded name')).toBeNull();
});

test('pulling down refetches', async () => {
  const refetch = jest.fn();
  await renderQuery({data: DATA, refetch});

  await act(() =>
    screen.UNSAFE_getAllByType(RefreshControl).pop().props.onRefresh(),
  );

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('the offline banner follows the connection', async () => {
  const phone = await renderQuery({data: DATA});

  await phone.setOffline(true);
  expect(screen.getByText('Offline – changes will sync.')).toBeOnTheScreen();

  await phone.setOffline(false);
  expect(screen.queryByText('Offline – changes will sync.')).toBeNull();
});
