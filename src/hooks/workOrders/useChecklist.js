import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {applyTicks} from '~domain/checklist';
import useMe from '~hooks/useMe';
import {
  createActionsSelector,
  listPayloads,
} from '~redux/slices/pendingActionsSlice';
import {enqueueAction} from '~redux/thunks/queue';
import {buildTickAction, TICK_STEP} from '~services/workOrderService';
import {showErrorToast} from '~utils/toast';

const selectTickActions = createActionsSelector(TICK_STEP);

/** A work order's checklist with the ticks that are still queued, and the function that queues one. */
const useChecklist = (workOrderId, storedItems) => {
  const dispatch = useDispatch();
  const me = useMe();
  const actions = useSelector(selectTickActions);
  const items = useMemo(
    () => applyTicks(storedItems, listPayloads(actions), me),
    [storedItems, actions, me],
  );

  return {
    items,
    openCount: items.filter(item => !item.done).length,
    setItemDone: (item, done) =>
      dispatch(enqueueAction(buildTickAction(workOrderId, item, done))).catch(
        showErrorToast,
      ),
  };
};

export default useChecklist;
