import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {applyAssignmentActions} from '~domain/assignments';
import {createActionsSelector} from '~redux/slices/pendingActionsSlice';
import {CHANGE_ASSIGNMENTS} from '~services/scheduleService';

const selectAssignmentActions = createActionsSelector(CHANGE_ASSIGNMENTS);

/**
 * Returns `assignments` with every queued change, or undefined while they load.
 * It may add cancelled ones and ones that their query would not match.
 */
const useQueuedAssignments = assignments => {
  const actions = useSelector(selectAssignmentActions);
  return useMemo(
    () => assignments && applyAssignmentActions(assignments, actions),
    [assignments, actions],
  );
};

export default useQueuedAssignments;
