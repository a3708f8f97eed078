import {api} from '~services/api';
import {isRetryableError} from '~services/apiError';
import {
  actionsRemoved,
  listFilePaths,
  pendingActionsSlice,
  selectOwnActions,
} from '../slices/pendingActionsSlice';
import {selectIsSignedIn} from '../slices/sessionSlice';
import {topicsRefreshed} from '../slices/topicsSlice';
import {syncedSlices} from '../syncedSlices';

/** Removes actions from the queue, and then their files from the outbox. */
export const removeActions =
  actions =>
  async (dispatch, _getState, {device, persistence}) => {
    dispatch(actionsRemoved(actions.map(action => action.id)));
    await persistence.saveSlices([pendingActionsSlice.name]);
    await Promise.allSettled(
      listFilePaths(actions).map(path => device.fileStore.remove(path)),
    );
  };

// A query that is invalidated while it runs starts again when it settles.
const waitForQueries = async dispatch => {
  const runningQueries = dispatch(api.util.getRunningQueriesThunk());
  if (runningQueries.length > 0) {
    await Promise.all(runningQueries);
    await waitForQueries(dispatch);
  }
};

const hasStaleQuery = (state, topics) =>
  api.util
    .selectInvalidatedBy(state, topics)
    .map(({endpointName, originalArgs}) =>
      api.endpoints[endpointName].select(originalArgs)(state),
    )
    .some(({error}) => error && isRetryableError(error));

/**
 * Refetches the subscribed queries of `topics`. Actions that the server
 * accepted beforehand leave the queue once the new data is on disk.
 */
export const refreshTopics =
  topics =>
  async (dispatch, getState, {persistence}) => {
    const acceptedActions = selectOwnActions(getState()).filter(
      action =>
        action.isAccepted &&
        action.topics.every(topic => topics.includes(topic)),
    );
    dispatch(topicsRefreshed({topics, time: Date.now()}));
    dispatch(api.util.invalidateTags(topics));
    await waitForQueries(dispatch);
    if (
      acceptedActions.length === 0 ||
      !selectIsSignedIn(getState()) ||
      hasStaleQuery(getState(), topics)
    ) {
      return;
    }
    try {
      await persistence.saveSlices(syncedSlices.map(slice => slice.name));
      await dispatch(removeActions(acceptedActions));
    } catch {
      // The write failure is already recorded, and the next refresh repeats this.
    }
  };
