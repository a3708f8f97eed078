import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const NOTIFICATION = {
  id: 'notification',
  sequence: 1,
  type: 'assignment_created',
  text: 'New job: Fit units, Jan 12 8:00 AM',
  link: 'me',
  createdAt: '2027-01-11T15:00:00Z',
};

const openMe = async notifications => {
  const phone = createTestPhone();
  phone.server.db.notifications.push(...notifications);
  await renderApp(phone, {signInAs: 'field', link: 'me'});
  return phone;
};

test('the bell opens the list, where an unread notice is marked New', async () => {
  await openMe([{...NOTIFICATION}]);

  await pressButton('Notices, 1 unread');

  expect(screen.getByText(NOTIFICATION.text)).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('seeing the list clears the bell', async () => {
  await openMe([{...NOTIFICATION}]);
  await pressButton('Notices, 1 unread');

  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Notices'})).toBeOnTheScreen();
});

test('a notice opens its link', async () => {
  await openMe([{...NOTIFICATION}]);
  await pressButton('Notices, 1 unread');

  await pressButton(/New job/);

  expect(screen.getByText('Appearance')).toBeOnTheScreen();
});

test('a tap on the system banner marks only that notice read', async () => {
  const latest = {...NOTIFICATION, id: 'latest', sequence: 2};
  const {device} = await openMe([{...NOTIFICATION}, latest]);
  device.pushGateway.emitNotification(latest);
  await advanceTime(1000);
  const [{link}] = device.notifier.display.mock.lastCall;

  await act(async () => device.notifier.emitPress(link));

  expect(
    await screen.findByRole('button', {name: 'Notices, 1 unread'}),
  ).toBeOnTheScreen();
});

test('an empty list says what will show', async () => {
  await openMe([]);

  await pressButton('Notices');

  expect(screen.getByText('No notices yet')).toBeOnTheScreen();
});

test('refused notifications are explained', async () => {
  const {device} = await openMe([]);
  device.notifier.getPermission.mockResolvedValue('denied');

  await pressButton('Notices');

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});
