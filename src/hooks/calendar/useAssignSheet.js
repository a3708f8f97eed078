import {useCallback} from 'react';
import AssignSheet from '~components/calendar/AssignSheet';
import useOverlay from '~hooks/useOverlay';

/**
 * Returns `openAssignSheet({workOrder, employeeId, date, start})`. All are
 * optional; `start` is an instant.
 */
const useAssignSheet = () => {
  const openOverlay = useOverlay();
  return useCallback(props => openOverlay(AssignSheet, props), [openOverlay]);
};

export default useAssignSheet;
