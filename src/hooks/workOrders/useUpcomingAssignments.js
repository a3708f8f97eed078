import {skipToken} from '@reduxjs/toolkit/query';
import sortBy from 'lodash-es/sortBy';
import {isCancelled} from '~domain/assignments';
import {hasEnded} from '~domain/jobs';
import useQueuedAssignments from '~hooks/calendar/useQueuedAssignments';
import useNow from '~hooks/useNow';
import {useListAssignmentsQuery} from '~services/scheduleService';

/** Returns the work order's assignments that have not ended, in order; none without `workOrderId`. */
const useUpcomingAssignments = workOrderId => {
  const now = useNow();
  const {currentData} = useListAssignmentsQuery(
    workOrderId ? {workOrderId} : skipToken,
  );
  const assignments = useQueuedAssignments(currentData?.items);

  return sortBy(assignments, 'start', 'employeeName').filter(
    item =>
      item.workOrderId === workOrderId &&
      !isCancelled(item) &&
      !hasEnded(item, now),
  );
};

export default useUpcomingAssignments;
