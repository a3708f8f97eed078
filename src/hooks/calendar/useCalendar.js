import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {buildCalendarRows} from '~domain/calendarRows';
import {addDays, getToday, listWeekDates} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useIsTablet from '~hooks/useIsTablet';
import useNow from '~hooks/useNow';
import useRefetchInView from '~hooks/useRefetchInView';
import {
  scheduleApi,
  useListWorkOrdersToScheduleQuery,
} from '~services/scheduleService';
import useCalendarWeek, {getWeekRange} from './useCalendarWeek';

// A notice turns undelivered by time passing, which no live event announces.
const DELIVERY_POLLING_INTERVAL_MS = 15_000;

const useDeliveryPolling = ({data, refetch}) => {
  const isPolling =
    useIsFocused() &&
    data?.serverAssignments.some(({delivery}) => delivery === 'pending');
  useEffect(() => {
    const interval =
      isPolling && setInterval(refetch, DELIVERY_POLLING_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPolling, refetch]);
};

/**
 * The Calendar's position, filter and rows. A new `params` object, {date?,
 * employeeId?}, opens that day with that employee in view.
 */
const useCalendar = params => {
  const {timeZone, periodAnchor} = useCompany();
  const now = useNow();
  const today = getToday(timeZone, now);
  const isTablet = useIsTablet();

  // Without a date, the position follows today past midnight.
  const [position, setPosition] = useState({view: isTablet ? 'week' : 'day'});
  // `employee` and `project` are picker options: {value, label}.
  const [filter, setFilter] = useState({});
  const [handledParams, setHandledParams] = useState();
  if (params !== handledParams) {
    setHandledParams(params);
    if (params?.date || params?.employeeId) {
      setPosition({
        view: 'day',
        date: params.date,
        employeeId: params.employeeId,
      });
      setFilter({});
    }
  }

  const date = position.date ?? today;
  const query = useCalendarWeek(date);
  useRefetchInView(query, 'timeEntries');
  useDeliveryPolling(query);
  const {from: weekStart} = getWeekRange(date, periodAnchor);
  const dates = useMemo(
    () => listWeekDates(weekStart, periodAnchor),
    [weekStart, periodAnchor],
  );
  const rows = useMemo(() => {
    const ids = {
      employeeId: filter.employee?.value,
      projectId: filter.project?.value,
    };
    return query.data
      ? buildCalendarRows(query.data, {dates, filter: ids, now, timeZone})
      : [];
  }, [query.data, dates, filter, now, timeZone]);

  // The following week then opens at once, also offline.
  const prefetchCalendar = scheduleApi.usePrefetch('getCalendar');
  useEffect(() => {
    prefetchCalendar(getWeekRange(addDays(weekStart, 7), periodAnchor));
  }, [prefetchCalendar, weekStart, periodAnchor]);

  const toScheduleQuery = useListWorkOrdersToScheduleQuery();

  return {
    query,
    rows,
    dates,
    date,
    today,
    now,
    view: position.view,
    focusedEmployeeId: position.employeeId,
    filter,
    toScheduleQuery,
    setFilter,
    setView: view => setPosition({date: position.date, view}),
    setDate: newDate => setPosition({date: newDate, view: position.view}),
    openDay: (newDate, employeeId) =>
      setPosition({view: 'day', date: newDate, employeeId}),
  };
};

export default useCalendar;
