import {useDispatch, useSelector} from 'react-redux';
import {createActionsSelector} from '~redux/slices/pendingActionsSlice';
import {enqueueAction} from '~redux/thunks/queue';
import {buildUploadAction, UPLOAD_ATTACHMENT} from '~services/workOrderService';

const selectUploadActions = createActionsSelector(UPLOAD_ATTACHMENT);

/** Returns `queueUploads(workOrderId, files)`. Queued uploads outlast the screen and a lost connection. */
export const useQueueUploads = () => {
  const dispatch = useDispatch();
  return (workOrderId, files) =>
    Promise.all(
      files.map(file =>
        dispatch(enqueueAction(buildUploadAction(workOrderId, file))),
      ),
    );
};

/** Returns the queued uploads that `workOrder` does not list as attachments yet. */
export const usePendingUploads = workOrder =>
  useSelector(selectUploadActions).filter(
    ({payload}) =>
      payload.workOrderId === workOrder.id &&
      !workOrder.attachments.some(({id}) => id === payload.id),
  );
