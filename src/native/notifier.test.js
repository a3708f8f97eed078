import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {checkNotifications} from 'react-native-permissions';
import {createNotifier} from './notifier';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('./keyValueStore');
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MINUTE_MS = 60000;
const content = {id: 'n1', title: 'New job', body: 'Fit doors', link: 'jobs/1'};
const timer = {
  title: 'Fit doors',
  startedAt: '2027-01-11T08:00:00Z',
  link: 'jobs/1',
};
const pressDetail = {notification: {data: {link: 'jobs/1'}}};

const buildReminder = minutes => ({
  ...content,
  id: `r${minutes}`,
  at: Date.now() + minutes * MINUTE_MS,
});
const getDisplayedNotification = () =>
  notifee.displayNotification.mock.lastCall[0];
const getScheduledIds = () =>
  notifee.createTriggerNotification.mock.calls.map(([{id}]) => id);

let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  checkNotifications.mockResolvedValue({status: 'granted'});
  notifier = createNotifier();
});

describe('display', () => {
  test('shows a pressable notification with its link', async () => {
    await notifier.display(content);
    expect(getDisplayedNotification()).toMatchObject({
      id: 'n1',
      title: 'New job',
      body: 'Fit doors',
      data: {link: 'jobs/1'},
      android: {channelId: 'jobs', pressAction: {id: 'default'}},
    });
  });

  test('omits a null link from the data', async () => {
    await notifier.display({...content, link: null});
    expect(getDisplayedNotification().data).toEqual({});
  });

  test.each([
    ['android', 'Gap &lt;5 mm &amp; &lt;b&gt;<br>Door'],
    ['ios', 'Gap <5 mm & <b>\nDoor'],
  ])('keeps markup characters as text on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await notifier.display({...content, body: 'Gap <5 mm & <b>\nDoor'});
    expect(getDisplayedNotification().body).toBe(expected);
  });

  test('shows nothing when notifications are denied', async () => {
    checkNotifications.mockResolvedValue({status: 'blocked'});
    await notifier.display(content);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('works after a failed operation', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('failed'));
    await expect(notifier.display(content)).rejects.toThrow('failed');
    await expect(notifier.display(content)).resolves.toBeUndefined();
  });
});

describe('replaceReminders', () => {
  test('cancels the previous reminders', async () => {
    await notifier.replaceReminders([]);
    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  });

  test('skips reminders in the past', async () => {
    await notifier.replaceReminders([-1, 0, 30].map(buildReminder));
    expect(getScheduledIds()).toEqual(['r30']);
  });

  test('schedules only the 50 earliest', async () => {
    const descendingMinutes = Array.from(
      {length: 60},
      (_, index) => 60 - index,
    );
    await notifier.replaceReminders(descendingMinutes.map(buildReminder));

    expect(getScheduledIds()).toHaveLength(50);
    expect(getScheduledIds().at(-1)).toBe('r50');
  });
});

describe('timer', () => {
  test('shows an ongoing chronometer from startedAt', async () => {
    await notifier.showTimer(timer);
    expect(getDisplayedNotification().android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      timestamp: Date.UTC(2027, 0, 11, 8),
    });
  });

  test('hides the notification after a showTimer still in progress', async () => {
    await Promise.all([notifier.showTimer(timer), notifier.hideTimer()]);

    const [displayOrder] = notifee.displayNotification.mock.invocationCallOrder;
    const [cancelOrder] = notifee.cancelNotification.mock.invocationCallOrder;
    expect(cancelOrder).toBeGreaterThan(displayOrder);
  });
});

describe('presses', () => {
  const emitEvent = (method, type) =>
    notifee[method].mock.lastCall[0]({type, detail: pressDetail});

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'passes the link of a press from %s',
    async method => {
      const listener = jest.fn();
      notifier.onPress(listener);
      await emitEvent(method, EventType.PRESS);
      expect(listener).toHaveBeenCalledWith('jobs/1');
    },
  );

  test('returns a press before the first listener as the initial link', async () => {
    await emitEvent('onForegroundEvent', EventType.PRESS);
    expect(await notifier.getInitialLink()).toBe('jobs/1');
  });

  test('does not repeat a delivered press as the initial link', async () => {
    notifier.onPress(jest.fn());
    await emitEvent('onForegroundEvent', EventType.PRESS);
    expect(await notifier.getInitialLink()).toBeNull();
  });

  test('ignores a dismissal', async () => {
    const listener = jest.fn();
    notifier.onPress(listener);
    await emitEvent('onForegroundEvent', EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not call an unsubscribed listener', async () => {
    const listener = jest.fn();
    notifier.onPress(listener)();
    await emitEvent('onForegroundEvent', EventType.PRESS);
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    [pressDetail, 'jobs/1'],
    [null, null],
  ])('maps the initial notification %j to %s', async (initial, expected) => {
    notifee.getInitialNotification.mockResolvedValueOnce(initial);
    expect(await notifier.getInitialLink()).toBe(expected);
  });
});
