import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {toInstant} from '~domain/localDate';
import {applyEntryChanges, applyTimers} from '~domain/timesheet';
import useNow from '~hooks/useNow';
import useSyncedQuery from '~hooks/useSyncedQuery';
import {
  selectEntryChanges,
  selectTimers,
  timesheetSlice,
} from '~redux/slices/timesheetSlice';

/** Returns the employee's recent `entries`, queued actions included, as of the instant `now`, with their `query`. */
const useTimesheet = () => {
  const query = useSyncedQuery(timesheetSlice);
  const timers = useSelector(selectTimers);
  const changes = useSelector(selectEntryChanges);
  const now = toInstant(useNow());
  const storedEntries = query.data?.entries;

  const entries = useMemo(
    () =>
      applyEntryChanges(applyTimers(storedEntries ?? [], timers, now), changes),
    [storedEntries, timers, changes, now],
  );
  return {entries, now, query};
};

export default useTimesheet;
