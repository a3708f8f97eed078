import usePagedQuery from '~hooks/usePagedQuery';
import {useListAlertsInfiniteQuery} from '~services/alertService';

// Some alerts arise from time passing, which no live event announces.
const POLLING_INTERVAL_MS = 60_000;

/** Returns the paged query of alerts, of one `type` or all, with their `totalCount` and `countsByType`. */
const useAlerts = type => {
  const query = usePagedQuery(useListAlertsInfiniteQuery, type, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const {totalCount, countsByType = {}} = query.data?.pages[0] ?? {};
  return {...query, totalCount, countsByType};
};

export default useAlerts;
