import {useMemo, useState} from 'react';
import {isCancelled} from '~domain/assignments';
import {addDays, getWeekStart} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import {useGetCalendarQuery} from '~services/scheduleService';
import {getQueryData} from '~utils/queryResult';
import useQueuedAssignments from './useQueuedAssignments';

// A notice turns undelivered by time passing, which no live event announces.
const DELIVERY_POLLING_INTERVAL_MS = 15_000;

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
  const [isPolling, setIsPolling] = useState(false);
  const {currentData, error, refetch} = useGetCalendarQuery(
    getWeekRange(date, periodAnchor),
    {
      skip,
      pollingInterval: isPolling ? DELIVERY_POLLING_INTERVAL_MS : 0,
    },
  );
  const calendar = getQueryData({data: currentData, error});
  const assignments = useQueuedAssignments(calendar?.assignments);

  const hasPendingNotice = Boolean(
    calendar?.assignments.some(({delivery}) => delivery === 'pending'),
  );
  if (hasPendingNotice !== isPolling) {
    setIsPolling(hasPendingNotice);
  }

  const data = useMemo(
    () =>
      calendar && {
        ...calendar,
        assignments: assignments.filter(item => !isCancelled(item)),
        serverAssignments: calendar.assignments,
      },
    [calendar, assignments],
  );
  return {data, error, refetch};
};

export default useCalendarWeek;
