import Toast from 'react-native-toast-message';
import {
  createTestPhone,
  flushPromises,
  startSignedInStore,
  startStoreOn,
} from '../../../dev/jest/testPhone';

let phone;
let notifier;
let pushGateway;

beforeEach(() => {
  phone = createTestPhone();
  ({notifier, pushGateway} = phone.device);
});

const pushNotification = async fields => {
  const notification = pushGateway.emitNotification(fields);
  await flushPromises();
  return notification;
};

test('sends the push token to the server', async () => {
  await startSignedInStore(phone);

  expect(phone.server.getRequests('PUT /me/push-token')).toMatchObject([
    {body: {pushToken: 'fake-push-token'}},
  ]);
});

test('asks for the permission after sign-in', async () => {
  notifier.getPermission.mockResolvedValue('undetermined');

  await startSignedInStore(phone);

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('displays a notification with its link, and confirms it', async () => {
  await startSignedInStore(phone);

  const {id} = await pushNotification({text: 'New job: Sink', link: 'jobs/1'});

  expect(notifier.display).toHaveBeenCalledWith(
    expect.objectContaining({body: 'New job: Sink', link: 'jobs/1?notice=1'}),
  );
  expect(pushGateway.confirm).toHaveBeenCalledWith([id]);
});

test.each([
  ['granted', 0],
  ['denied', 1],
])(
  'with the permission %s, shows %i toasts',
  async (permission, expectedCount) => {
    const showToast = jest.spyOn(Toast, 'show').mockClear();
    notifier.getPermission.mockResolvedValue(permission);
    await startSignedInStore(phone);

    await pushNotification();

    expect(showToast).toHaveBeenCalledTimes(expectedCount);
  },
);

test('confirms a repeated delivery without displaying it, after a restart too', async () => {
  const app = await startSignedInStore(phone);
  const notification = await pushNotification();
  await app.kill();
  await startStoreOn(phone);

  await pushNotification(notification);

  expect(notifier.display).toHaveBeenCalledTimes(1);
  expect(pushGateway.confirm).toHaveBeenCalledTimes(2);
});

test('catches up from the last sequence after a restart', async () => {
  const app = await startSignedInStore(phone);
  await pushNotification({sequence: 41});
  await app.kill();

  await startStoreOn(phone);

  expect(pushGateway.register.mock.lastCall[0].afterSequence).toBe(41);
});
