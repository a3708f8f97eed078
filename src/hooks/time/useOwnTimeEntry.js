import {skipToken} from '@reduxjs/toolkit/query';
import {useSelector} from 'react-redux';
import {applyEntryChanges} from '~domain/timesheet';
import {selectEntryChanges, timesheetSlice} from '~redux/slices/timesheetSlice';
import {useGetTimeEntryHistoryQuery} from '~services/timeEntryService';
import {getQueryData} from '~utils/queryResult';
import useTimesheet from './useTimesheet';

/**
 * Returns the `query` of one entry, which is offline for a recent one, and its
 * `historyQuery`, which is undefined until the server has the entry.
 */
const useOwnTimeEntry = entryId => {
  const {entries, now, query: timesheetQuery} = useTimesheet();
  const storedEntries = useSelector(timesheetSlice.selectData)?.entries ?? [];
  const changes = useSelector(selectEntryChanges);
  const recentEntry = entries.find(({id}) => id === entryId);
  const hasHistory =
    Boolean(entryId) &&
    (!recentEntry || storedEntries.some(({id}) => id === entryId));
  const historyQuery = useGetTimeEntryHistoryQuery(
    hasHistory ? entryId : skipToken,
  );

  const loadedEntry = getQueryData(historyQuery)?.entry;
  const earlierEntry =
    loadedEntry &&
    (applyEntryChanges([loadedEntry], changes).find(
      ({id}) => id === entryId,
    ) ?? {...loadedEntry, deletedAt: now});
  const {error, refetch} = historyQuery;

  return {
    query: recentEntry
      ? {data: recentEntry, refetch: timesheetQuery.refetch}
      : {data: earlierEntry, error, refetch},
    historyQuery: hasHistory ? historyQuery : undefined,
    entries,
    now,
  };
};

export default useOwnTimeEntry;
