import noop from 'lodash-es/noop';

import {showToast} from '~utils/toast';

import {
  notificationShown,
  notificationsSlice,
  selectWasShown,
} from '../slices/notificationsSlice';

/** Shows a pushed notification once, and confirms every delivery of it. */
export const receiveNotification =
  notification =>
  async (dispatch, getState, {device, persistence}) => {
    const {id, text, link} = notification;
    if (!selectWasShown(getState(), id)) {
      dispatch(notificationShown(notification));
      showToast(text, {type: 'info'});
      await device.notifier
        .display({id, title: 'Crewsquare', body: text, link})
        .catch(device.crashReporter.recordError);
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
