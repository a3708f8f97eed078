import {useCallback} from 'react';
import AssignSheet from '~screens/calendar/sheets/AssignSheet';
import useOverlay from './useOverlay';

/**
 * Returns `openAssignSheet({workOrderId, employeeId, date, start})`. All are
 * optional; `start` is an instant, and a loaded `workOrder` can replace its id.
 */
const useAssignSheet = () => {
  const openOverlay = useOverlay();
  return useCallback(props => openOverlay(AssignSheet, props), [openOverlay]);
};

export default useAssignSheet;
