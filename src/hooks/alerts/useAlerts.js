import usePagedQuery from '~hooks/usePagedQuery';
import {useListAlertsInfiniteQuery} from '~services/alertService';

// Some alerts arise from time passing, which no live event announces.
const POLLING_INTERVAL_MS = 60_000;

/** Returns the paged query of alerts, with their `totalCount`. */
const useAlerts = () => {
  const query = usePagedQuery(useListAlertsInfiniteQuery, undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  return {...query, totalCount: query.data?.pages[0].totalCount};
};

export default useAlerts;
