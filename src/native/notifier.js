import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import sortBy from 'lodash-es/sortBy';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import {
  CHANNELS,
  TIMER_NOTIFICATION_ID,
  buildNotification,
  buildTimerNotification,
} from './notificationContent';
import {createPermission} from './permission';

// Android's limit on scheduled notifications; iOS allows 64.
const MAX_REMINDER_COUNT = 50;
// Notifee throws on a timestamp that has passed by the time of the call.
const MIN_REMINDER_DELAY_MS = 5000;

const {getPermission, requestPermission} = createPermission({
  name: 'notifications',
  checkStatus: async () => (await checkNotifications()).status,
  requestStatus: async () =>
    (await requestNotifications(['alert', 'sound'])).status,
});

/** Creates the Android `channel`; resolves false if notifications are denied. */
const prepareChannel = async channel => {
  await notifee.createChannel(channel);
  return (await getPermission()) !== 'denied';
};

const displayNotification = async content => {
  if (await prepareChannel(CHANNELS.jobs)) {
    await notifee.displayNotification(
      buildNotification(content, CHANNELS.jobs),
    );
  }
};

const showTimer = async timer => {
  if (await prepareChannel(CHANNELS.timer)) {
    await notifee.displayNotification(buildTimerNotification(timer));
  }
};

const scheduleReminder = reminder =>
  notifee.createTriggerNotification(
    buildNotification(reminder, CHANNELS.reminders),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      // Exact alarms need a special permission and are dropped without it.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );

const replaceReminders = async reminders => {
  await notifee.cancelTriggerNotifications();
  if (await prepareChannel(CHANNELS.reminders)) {
    const minTimestamp = Date.now() + MIN_REMINDER_DELAY_MS;
    const nextReminders = sortBy(reminders, 'at')
      .filter(reminder => reminder.at > minTimestamp)
      .slice(0, MAX_REMINDER_COUNT);
    await Promise.all(nextReminders.map(scheduleReminder));
  }
};

const getLink = detail => detail?.notification?.data?.link ?? null;

/** Call once, at startup: Notifee accepts one background event handler. */
export const createNotifier = () => {
  // Operations run in call order, so that hideTimer cannot overtake showTimer.
  let lastOperation = Promise.resolve();
  const enqueueOperation = operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  const pressListeners = new Set();
  // On iOS, the press that starts the app is only an event, and can precede the first listener.
  let undeliveredLink = null;
  const handleEvent = async ({type, detail}) => {
    const link = getLink(detail);
    if (type === EventType.PRESS && link) {
      undeliveredLink = pressListeners.size === 0 ? link : null;
      pressListeners.forEach(listener => listener(link));
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  const getInitialLink = async () => {
    const link = undeliveredLink;
    undeliveredLink = null;
    return getLink(await notifee.getInitialNotification()) ?? link;
  };

  return {
    getPermission,
    requestPermission,
    display: content => enqueueOperation(() => displayNotification(content)),
    replaceReminders: reminders =>
      enqueueOperation(() => replaceReminders(reminders)),
    showTimer: timer => enqueueOperation(() => showTimer(timer)),
    hideTimer: () =>
      enqueueOperation(() => notifee.cancelNotification(TIMER_NOTIFICATION_ID)),
    clearAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    getInitialLink,
    onPress: listener => {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
};
