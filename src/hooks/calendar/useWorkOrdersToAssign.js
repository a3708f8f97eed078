import {UNFINISHED_STATUSES} from '~domain/projects';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListWorkOrdersInfiniteQuery} from '~services/workOrderService';

/** Returns the paged query of the unfinished work orders of running projects. */
const useWorkOrdersToAssign = search =>
  usePagedQuery(useListWorkOrdersInfiniteQuery, {
    search,
    status: UNFINISHED_STATUSES,
    projectStatus: 'planned,active',
  });

export default useWorkOrdersToAssign;
