import usePagedQuery from '~hooks/usePagedQuery';
import {useListUpdatesInfiniteQuery} from '~services/updateService';
import useUpdateOverlay from './useUpdateOverlay';

/** Returns the paged query of a project's or a work order's feed, with the queued updates. */
const useUpdates = ({projectId, workOrderId}) => {
  const feed = {projectId, workOrderId};
  const query = usePagedQuery(useListUpdatesInfiniteQuery, feed);
  const items = useUpdateOverlay(query.items, feed);

  // A queued update shows even if the feed has never loaded.
  return !query.data && items.length > 0
    ? {data: items, items, refetch: query.refetch}
    : {...query, items};
};

export default useUpdates;
