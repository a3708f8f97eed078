import {useListWorkOrdersToAssignInfiniteQuery} from '~services/scheduleService';
import usePagedQuery from './usePagedQuery';

/** Returns the paged query of the unfinished work orders of running projects. */
const useWorkOrdersToAssign = search =>
  usePagedQuery(useListWorkOrdersToAssignInfiniteQuery, {
    search,
    status: 'open,scheduled,in_progress',
    projectStatus: 'planned,active',
  });

export default useWorkOrdersToAssign;
