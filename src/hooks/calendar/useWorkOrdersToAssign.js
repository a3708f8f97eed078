import usePagedQuery from '~hooks/usePagedQuery';
import {useListWorkOrdersInfiniteQuery} from '~services/workOrderService';

/** Returns the paged query of the unfinished work orders of running projects. */
const useWorkOrdersToAssign = search =>
  usePagedQuery(useListWorkOrdersInfiniteQuery, {
    search,
    status: 'open,scheduled,in_progress',
    projectStatus: 'planned,active',
  });

export default useWorkOrdersToAssign;
