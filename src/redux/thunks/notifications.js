import noop from 'lodash-es/noop';
import {buildBannerLink} from '~domain/bannerLinks';
import {showToast} from '~utils/toast';
import {
  notificationShown,
  notificationsSlice,
  selectWasShown,
} from '../slices/notificationsSlice';

/** Uses a system notification, or a toast where that is not allowed or fails. */
const showNotification = async (notification, device) => {
  const {id, text} = notification;
  const {notifier, crashReporter} = device;
  try {
    if ((await notifier.getPermission()) === 'granted') {
      const link = buildBannerLink(notification);
      await notifier.display({id, title: 'Crewsquare', body: text, link});
      return;
    }
  } catch (error) {
    crashReporter.recordError(error);
  }
  showToast(text, {type: 'info'});
};

/** Shows a pushed notification once, and confirms every delivery of it. */
export const receiveNotification =
  notification =>
  async (dispatch, getState, {device, persistence}) => {
    const {id} = notification;
    if (!selectWasShown(getState(), id)) {
      dispatch(notificationShown(notification));
      await showNotification(notification, device);
      await persistence.saveSlices([notificationsSlice.name]).catch(noop);
    }
    await device.pushGateway.confirm([id]);
  };

/** Asks for the permission once; jobs still refresh if it is refused. */
export const requestNotificationPermission =
  () =>
  async (_dispatch, _getState, {device: {notifier, crashReporter}}) => {
    try {
      if ((await notifier.getPermission()) === 'undetermined') {
        await notifier.requestPermission();
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  };
