import uuid from 'react-native-uuid';
import {createLocalError} from '~services/apiError';
import {selectIsOffline} from '../slices/networkSlice';
import {
  actionAdded,
  actionRetried,
  actionsRemoved,
  pendingActionsSlice,
  selectFailedActions,
} from '../slices/pendingActionsSlice';
import {selectEmployeeId} from '../slices/sessionSlice';
import {removeActions} from './refresh';

const addAction =
  (input, {awaitsAnswer}) =>
  async (dispatch, getState, {lanes, persistence}) => {
    const ownerId = selectEmployeeId(getState());
    if (!ownerId) {
      throw createLocalError('unauthenticated');
    }
    const action = {
      lane: input.requests.some(request => request.file) ? 'uploads' : 'main',
      ...input,
      id: uuid.v4(),
      ownerId,
      createdAt: new Date().toISOString(),
      sentRequestCount: 0,
      isAccepted: false,
    };
    const saveAction = async () => {
      if (persistence.isLocked(pendingActionsSlice.name)) {
        await persistence.retryRestore(pendingActionsSlice.name);
      }
      dispatch(actionAdded(action));
      try {
        await persistence.saveSlices([pendingActionsSlice.name]);
      } catch (error) {
        dispatch(actionsRemoved([action.id]));
        throw error;
      }
    };
    return lanes[action.lane].addAction({
      id: action.id,
      saveAction,
      awaitsAnswer: awaitsAnswer && !selectIsOffline(getState()),
    });
  };

/**
 * Queues an action. It is in the store on return, and on disk when the promise
 * resolves. If the write fails, it is withdrawn and the promise rejects with
 * `storage_failed`.
 *
 * @param {import('../slices/pendingActionsSlice').ActionInput} input
 */
export const enqueueAction = input => addAction(input, {awaitsAnswer: false});

/**
 * Queues an action and, while online, waits for the server. Resolves with
 * `{isQueued: false, data}` or, if no answer came, `{isQueued: true}`. A
 * refusal rejects with its ApiError and does not reach the failed list.
 *
 * @param {import('../slices/pendingActionsSlice').ActionInput} input
 */
export const submitAction = input => addAction(input, {awaitsAnswer: true});

/** Sends the unsent actions now, without waiting for the backoff. */
export const sendPendingActions =
  () =>
  async (_dispatch, _getState, {lanes, persistence}) => {
    await persistence.retryRestore(pendingActionsSlice.name);
    await Promise.all(Object.values(lanes).map(lane => lane.sendActions()));
  };

export const retryAction = id => dispatch => {
  dispatch(actionRetried(id));
  return dispatch(sendPendingActions());
};

export const discardAction = id => (dispatch, getState) =>
  dispatch(
    removeActions(
      selectFailedActions(getState()).filter(action => action.id === id),
    ),
  );
