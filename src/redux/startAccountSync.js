import noop from 'lodash-es/noop';
import {api, TOPICS} from '~services/api';
import {savePushToken} from '~services/notificationService';
import {limitRefreshRate} from './limitRefreshRate';
import {selectIsOffline} from './slices/networkSlice';
import {selectLastSequence} from './slices/notificationsSlice';
import {selectOwnActions} from './slices/pendingActionsSlice';
import {selectEmployeeId} from './slices/sessionSlice';
import {syncedEndpoints} from './syncedSlices';
import {
  receiveNotification,
  requestNotificationPermission,
} from './thunks/notifications';
import {sendPendingActions} from './thunks/queue';
import {refreshTopics} from './thunks/refresh';

/**
 * Keeps a signed-in account's data current: the synced queries, the queue and
 * the push gateway. Returns `{resume, stop}`; `resume` catches up after a time
 * in the background or offline.
 */
export const startAccountSync = ({dispatch, getState}, {device, http}) => {
  const {crashReporter, pushGateway} = device;
  const changedTopics = new Set();
  let savedPushToken = null;
  // No subscribed query was requested before this time.
  let refreshedAt = Date.now();

  const refreshChangedTopics = limitRefreshRate(() => {
    dispatch(refreshTopics([...changedTopics]));
    changedTopics.clear();
  });

  const markChanged = topics => {
    // A newer server may name topics that this version does not know.
    topics
      .filter(topic => TOPICS.includes(topic))
      .forEach(topic => changedTopics.add(topic));
    refreshChangedTopics();
  };

  /** Lists the topics to refresh when the socket opens, since earlier changes were not announced. */
  const listMissedTopics = ({unchangedMs}) => {
    const state = getState();
    const elapsedMs = Date.now() - refreshedAt;
    // `elapsedMs` is negative after the device clock was set back.
    if (selectIsOffline(state) || elapsedMs < 0) {
      return TOPICS;
    }
    // An action accepted before a restart leaves the queue only with a refresh.
    const acceptedTopics = selectOwnActions(state)
      .filter(action => action.isAccepted)
      .flatMap(action => action.topics);
    return TOPICS.filter(
      topic =>
        (unchangedMs?.[topic] ?? 0) <= elapsedMs ||
        acceptedTopics.includes(topic),
    );
  };

  const registerGateway = async () => {
    const pushToken = await pushGateway.register({
      token: http.getToken(),
      afterSequence: selectLastSequence(getState()) ?? undefined,
    });
    if (pushToken !== savedPushToken) {
      await savePushToken(http, pushToken);
      savedPushToken = pushToken;
    }
  };

  const connect = () => {
    dispatch(sendPendingActions());
    // Without push, data still refreshes, and the next `resume` tries again.
    registerGateway().catch(noop);
  };

  const unsubscribe = pushGateway.onMessage(message => {
    if (message.type === 'ready') {
      markChanged(listMissedTopics(message));
      dispatch(sendPendingActions());
    } else if (message.type === 'change') {
      markChanged(message.topics);
    } else if (message.type === 'notification') {
      dispatch(receiveNotification(message.notification));
      markChanged(['notifications', 'jobs']);
    } else if (message.type === 'unauthenticated') {
      // The socket's token may predate a renewal, so `/me` decides.
      markChanged(['employees']);
    }
  });

  crashReporter.setEmployeeId(selectEmployeeId(getState()));
  // After a 401, the screens still hold the previous session's queries.
  dispatch(api.util.invalidateTags(TOPICS));
  const subscriptions = syncedEndpoints.map(endpoint =>
    dispatch(endpoint.initiate()),
  );
  connect();
  dispatch(requestNotificationPermission());

  return {
    resume: () => {
      connect();
      refreshedAt = Date.now();
      dispatch(refreshTopics(TOPICS));
    },
    stop: () => {
      unsubscribe();
      refreshChangedTopics.cancel();
      pushGateway.unregister();
      crashReporter.setEmployeeId(null);
      subscriptions.forEach(subscription => subscription.unsubscribe());
    },
  };
};
