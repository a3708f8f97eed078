import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {applyUpdateActions} from '~domain/updates';
import {createActionsSelector} from '~redux/slices/pendingActionsSlice';
import {POST_UPDATE} from '~services/updateService';

const selectUpdateActions = createActionsSelector(POST_UPDATE);

/** Returns the `updates` of a project's or a work order's feed, with the queued ones. */
const useUpdateOverlay = (updates, {projectId, workOrderId}) => {
  const actions = useSelector(selectUpdateActions);

  return useMemo(
    () => applyUpdateActions(updates, actions, {projectId, workOrderId}),
    [actions, projectId, updates, workOrderId],
  );
};

export default useUpdateOverlay;
