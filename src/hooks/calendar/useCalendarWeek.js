import {useMemo} from 'react';
import {isCancelled} from '~domain/assignments';
import {addDays, getWeekStart} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import {useGetCalendarQuery} from '~services/scheduleService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
import useQueuedAssignments from './useQueuedAssignments';

export const getWeekRange = (date, periodAnchor) => {
  const from = getWeekStart(date, periodAnchor);
  return {from, to: addDays(from, 6)};
};

/**
 * Returns the query of the workweek of `date`. Its `data.assignments` include
 * the queued changes; `data.serverAssignments` do not.
 */
const useCalendarWeek = (date, {skip = false} = {}) => {
  const {periodAnchor} = useCompany();
  const query = useGetCalendarQuery(getWeekRange(date, periodAnchor), {skip});
  const calendar = getQueryData(withCurrentData(query));
  const assignments = useQueuedAssignments(calendar?.assignments);

  const data = useMemo(
    () =>
      calendar && {
        ...calendar,
        assignments: assignments.filter(item => !isCancelled(item)),
        serverAssignments: calendar.assignments,
      },
    [calendar, assignments],
  );
  const {error, isFetching, startedTimeStamp, refetch} = query;
  return {data, error, isFetching, startedTimeStamp, refetch};
};

export default useCalendarWeek;
