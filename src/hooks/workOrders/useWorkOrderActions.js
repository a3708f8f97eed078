import useAction from '~hooks/useAction';
import useDeleteOrArchive from '~hooks/useDeleteOrArchive';
import {
  useDeleteWorkOrderMutation,
  useRestoreWorkOrderMutation,
  useUpdateWorkOrderMutation,
} from '~services/workOrderService';
import {showToast} from '~utils/toast';

/** Returns the functions that finish, reopen, delete and restore a work order. */
const useWorkOrderActions = () => {
  const [updateWorkOrder] = useUpdateWorkOrderMutation();
  const [requestDeletion] = useDeleteWorkOrderMutation();
  const [requestRestore] = useRestoreWorkOrderMutation();

  const [setDone, isSettingDone] = useAction(
    async ({id, title, version}, isDone) => {
      await updateWorkOrder({
        id,
        version,
        status: isDone ? 'done' : 'open',
      }).unwrap();
      showToast(isDone ? `${title} marked done` : `${title} reopened`);
    },
  );

  const deleteRecord = useDeleteOrArchive(
    requestDeletion,
    'Its checklist and files go with it. If it has jobs or hours, it is archived instead.',
  );

  const [restoreWorkOrder] = useAction(async ({id, title}) => {
    await requestRestore(id).unwrap();
    showToast(`${title} restored`);
  });

  return {
    setDone,
    isSettingDone,
    deleteWorkOrder: workOrder =>
      deleteRecord({...workOrder, name: workOrder.title}),
    restoreWorkOrder,
  };
};

export default useWorkOrderActions;
