import {skipToken} from '@reduxjs/toolkit/query';
import sumBy from 'lodash-es/sumBy';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  listWeekDates,
} from '~domain/localDate';
import {applyEntryChanges, summarizeDay} from '~domain/timesheet';
import useCompany from '~hooks/useCompany';
import {selectEntryChanges} from '~redux/slices/timesheetSlice';
import {useGetEarlierTimesheetQuery} from '~services/timeEntryService';
import useTimesheet from './useTimesheet';

const summarizeWeek = (dates, entries, assignedDays, clock) => {
  const days = dates.map(date => ({
    ...summarizeDay(date, entries, clock),
    assignedSeconds:
      assignedDays.find(day => day.date === date)?.assignedSeconds ?? 0,
  }));
  return {
    days,
    workedSeconds: sumBy(days, 'workedSeconds'),
    assignedSeconds: sumBy(days, 'assignedSeconds'),
  };
};

/** Steps through the employee's workweeks. `query.data` is the week's days and totals. */
const useTimesheetWeek = () => {
  const {timeZone, periodAnchor} = useCompany();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const recent = useTimesheet();
  const changes = useSelector(selectEntryChanges);

  const today = getLocalDate(recent.now, timeZone);
  const dates = listWeekDates(
    addDays(today, -weeksAgo * DAYS_PER_WEEK),
    periodAnchor,
  );
  const isEarlier = dates[0] < recent.query.data?.from;
  const earlierQuery = useGetEarlierTimesheetQuery(
    isEarlier ? dates[0] : skipToken,
  );

  const {error, refetch} = isEarlier ? earlierQuery : recent.query;
  const timesheet = isEarlier ? earlierQuery.currentData : recent.query.data;
  const entries = isEarlier
    ? applyEntryChanges(timesheet?.entries ?? [], changes)
    : recent.entries;
  // What was recorded on this phone shows even if the timesheet has never loaded.
  const hasData = timesheet || (!isEarlier && entries.length > 0);
  const data = hasData
    ? summarizeWeek(dates, entries, timesheet?.assignedDays ?? [], {
        timeZone,
        now: recent.now,
      })
    : undefined;

  return {
    query: {data, error, refetch},
    dates,
    today,
    weeksAgo,
    setWeeksAgo,
  };
};

export default useTimesheetWeek;
