import {AndroidImportance, AndroidStyle} from '@notifee/react-native';
import escape from 'lodash-es/escape';
import {Platform} from 'react-native';

export const TIMER_NOTIFICATION_ID = 'running-timer';

export const CHANNELS = {
  jobs: {
    id: 'jobs',
    name: 'Jobs and updates',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  reminders: {
    id: 'reminders',
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  timer: {
    id: 'timer',
    name: 'Running timer',
    importance: AndroidImportance.LOW,
    badge: false,
  },
};

// Notifee parses Android text as HTML.
const encodeText = text =>
  Platform.OS === 'android' ? escape(text).replace(/\n/g, '<br>') : text;

export const buildNotification = ({id, title, body, link}, channel) => ({
  id,
  title: encodeText(title),
  ...(body && {body: encodeText(body)}),
  data: link ? {link} : {},
  android: {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    // Without a press action, a tap does not open the app.
    pressAction: {id: 'default'},
    ...(body && {style: {type: AndroidStyle.BIGTEXT, text: encodeText(body)}}),
  },
  ios: {sound: 'default'},
});

export const buildTimerNotification = ({title, startedAt, link}) => {
  const notification = buildNotification(
    {id: TIMER_NOTIFICATION_ID, title, body: 'Timer running', link},
    CHANNELS.timer,
  );
  return {
    ...notification,
    android: {
      ...notification.android,
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      timestamp: new Date(startedAt).getTime(),
    },
    // iOS has no ongoing notifications, so this one is listed silently.
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        alert: false,
        badge: false,
        sound: false,
      },
    },
  };
};
