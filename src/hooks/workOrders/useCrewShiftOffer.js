import ShiftSheet from '~components/calendar/ShiftSheet';
import {getLocalDate} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useOverlay from '~hooks/useOverlay';
import useToday from '~hooks/useToday';
import useUpcomingAssignments from './useUpcomingAssignments';

/**
 * Returns `offerCrewShift(previousStart, plannedStart)`, which offers to move
 * the crew along when the work order's planned start has moved to another day.
 */
const useCrewShiftOffer = workOrderId => {
  const {timeZone} = useCompany();
  const today = useToday();
  const openOverlay = useOverlay();
  const assignments = useUpcomingAssignments(workOrderId);
  const getDate = instant => getLocalDate(instant, timeZone);

  return async (previousStart, plannedStart) => {
    const plannedDate = getDate(plannedStart);
    if (
      assignments.length > 0 &&
      plannedDate >= today &&
      plannedDate !== getDate(previousStart) &&
      plannedDate !== getDate(assignments[0].start)
    ) {
      await openOverlay(ShiftSheet, {assignments, plannedDate});
    }
  };
};

export default useCrewShiftOffer;
