import {hideBanner, showBanner} from './banner';
import {getPermission, requestPermission} from './permissions';

const APP_TITLE = document.title;
// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export function createNotifier() {
  const pressListeners = new Set();
  let reminderTimeouts = [];

  async function display({title, body, link}) {
    if (getPermission('notifications') === 'granted') {
      const onPress = () =>
        link && pressListeners.forEach(listener => listener(link));
      showBanner({title, body, onPress});
    }
  }

  async function replaceReminders(reminders) {
    reminderTimeouts.forEach(timeout => clearTimeout(timeout));
    reminderTimeouts = reminders
      .map(reminder => ({reminder, delayMs: reminder.at - Date.now()}))
      .filter(({delayMs}) => delayMs > 0 && delayMs <= MAX_TIMEOUT_MS)
      .map(({reminder, delayMs}) => setTimeout(display, delayMs, reminder));
  }

  // The tab's title stands in for the ongoing notification.
  async function showTimer({title}) {
    document.title = `Timer running: ${title}`;
  }

  async function hideTimer() {
    document.title = APP_TITLE;
  }

  return {
    getPermission: async () => getPermission('notifications'),
    requestPermission: async () => requestPermission('notifications'),
    display,
    replaceReminders,
    showTimer,
    hideTimer,
    async clearAll() {
      hideBanner();
      await Promise.all([replaceReminders([]), hideTimer()]);
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    getInitialLink: async () => null,
  };
}
