import {useCallback} from 'react';
import AssignSheet from '~components/calendar/AssignSheet';
import useOverlay from '~hooks/useOverlay';

/**
 * Returns `openAssignSheet({workOrderId, employeeId, date, start})`. All are
 * optional; `start` is an instant, and a loaded `workOrder` can replace its id.
 */
const useAssignSheet = () => {
  const openOverlay = useOverlay();
  return useCallback(props => openOverlay(AssignSheet, props), [openOverlay]);
};

export default useAssignSheet;
