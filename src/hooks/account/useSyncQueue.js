import {useDispatch, useSelector} from 'react-redux';
import {
  selectFailedActions,
  selectUnsentActions,
} from '~redux/slices/pendingActionsSlice';
import {
  discardAction,
  retryAction,
  sendPendingActions,
} from '~redux/thunks/queue';

/** Returns the signed-in employee's unsent and failed actions. */
const useSyncQueue = () => {
  const dispatch = useDispatch();
  return {
    pendingActions: useSelector(selectUnsentActions),
    failedActions: useSelector(selectFailedActions),
    retryAction: id => dispatch(retryAction(id)),
    discardAction: id => dispatch(discardAction(id)),
    syncNow: () => dispatch(sendPendingActions()),
  };
};

export default useSyncQueue;
