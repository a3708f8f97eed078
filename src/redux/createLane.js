import {isRetryableError} from '~services/apiError';
import {computeBackoffMs} from '~services/backoff';
import {
  actionFailed,
  actionsRemoved,
  requestAccepted,
  selectOwnActions,
  selectUnsentActions,
  uploadProgressed,
} from './slices/pendingActionsSlice';
import {selectIsSignedIn} from './slices/sessionSlice';
import {refreshTopics} from './thunks/refresh';

/**
 * Creates the sender of one lane of the queue. It sends the signed-in
 * employee's actions in order, one request at a time.
 */
export const createLane = ({name, store, http, onActionFailed}) => {
  const {dispatch, getState} = store;
  // Actions whose write to disk has not finished, and may yet be rolled back.
  const unsavedIds = new Set();
  // `{resolve, reject}` by action id, for forms that await the server's answer.
  const waiters = new Map();
  const staleTopics = new Set();
  let isRunning = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  const getNextAction = () => {
    const action = selectUnsentActions(getState()).find(
      ({lane}) => lane === name,
    );
    return isStopped || unsavedIds.has(action?.id) ? undefined : action;
  };

  const buildRequest = action => {
    const {stampSentAt, deferredData, ...request} =
      action.requests[action.sentRequestCount];
    const extraData = {
      ...(!waiters.has(action.id) && deferredData),
      ...(stampSentAt && {sentAt: new Date().toISOString()}),
    };
    const reportProgress = requestFraction => {
      const fraction =
        (action.sentRequestCount + requestFraction) / action.requests.length;
      dispatch(uploadProgressed({actionId: action.id, fraction}));
    };
    return {
      ...request,
      data: request.data && {...request.data, ...extraData},
      onProgress: reportProgress,
    };
  };

  const takeWaiter = id => {
    const waiter = waiters.get(id);
    waiters.delete(id);
    return waiter;
  };

  const acceptRequest = (action, data) => {
    dispatch(requestAccepted(action.id));
    if (action.sentRequestCount + 1 === action.requests.length) {
      takeWaiter(action.id)?.resolve({isQueued: false, data});
    }
  };

  const refuseAction = (action, error) => {
    const waiter = takeWaiter(action.id);
    if (waiter) {
      dispatch(actionsRemoved([action.id]));
      waiter.reject(error);
    } else {
      dispatch(actionFailed({id: action.id, error}));
      onActionFailed(action);
    }
  };

  /** Returns false when the request must be repeated later. */
  const sendNextRequest = async action => {
    try {
      acceptRequest(action, await http.request(buildRequest(action)));
    } catch (error) {
      if (isRetryableError(error)) {
        return false;
      }
      refuseAction(action, error);
    }
    failureCount = 0;
    action.topics.forEach(topic => staleTopics.add(topic));
    return true;
  };

  const refreshStaleTopics = () => {
    if (staleTopics.size === 0) {
      return;
    }
    // Includes earlier acceptances whose refresh failed.
    const acceptedTopics = selectOwnActions(getState())
      .filter(action => action.isAccepted)
      .flatMap(action => action.topics);
    dispatch(refreshTopics([...new Set([...staleTopics, ...acceptedTopics])]));
    staleTopics.clear();
  };

  const releaseWaiters = () => {
    waiters.forEach(waiter => waiter.resolve({isQueued: true}));
    waiters.clear();
  };

  /** Sends until the lane is empty or a request needs a retry. */
  const sendActions = async () => {
    if (isRunning) {
      return;
    }
    isRunning = true;
    clearTimeout(retryTimer);
    let action = getNextAction();
    while (action && (await sendNextRequest(action))) {
      action = getNextAction();
    }
    isRunning = false;
    if (name === 'uploads') {
      dispatch(uploadProgressed(null));
    }
    releaseWaiters();
    if (!isStopped && selectIsSignedIn(getState())) {
      refreshStaleTopics();
      if (action) {
        failureCount += 1;
        retryTimer = setTimeout(sendActions, computeBackoffMs(failureCount));
      }
    }
  };

  return {
    sendActions,

    /**
     * Sends the action once `saveAction` has put it on disk. With
     * `awaitsAnswer`, settles with the server's answer if that comes without
     * a retry.
     */
    addAction: async ({id, saveAction, awaitsAnswer}) => {
      unsavedIds.add(id);
      try {
        await saveAction();
        return awaitsAnswer
          ? new Promise((resolve, reject) => waiters.set(id, {resolve, reject}))
          : {isQueued: true};
      } finally {
        unsavedIds.delete(id);
        sendActions();
      }
    },

    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
};
