import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import {useMemo} from 'react';
import {isCancelled} from '~domain/assignments';
import {useListAssignmentsQuery} from '~services/scheduleService';
import useQueuedAssignments from './useQueuedAssignments';

/**
 * Follows the assignment `opened` as it changes. `workOrderAssignments` are
 * its work order's active ones, or undefined until they have loaded.
 */
const useAssignment = opened => {
  const {workOrderId} = opened;
  const {data, error} = useListAssignmentsQuery({
    workOrderId,
    includeCancelled: true,
  });
  // A stored response may be older than `opened`, or lack it.
  const newest = useMemo(() => {
    const loaded = data?.items ?? [];
    const candidates = error ? [opened, ...loaded] : [...loaded, opened];
    return sortBy(
      uniqBy(orderBy(candidates, 'version', 'desc'), 'id'),
      'start',
    );
  }, [data, error, opened]);
  const assignments = useQueuedAssignments(newest);

  return {
    assignment: assignments.find(({id}) => id === opened.id),
    workOrderAssignments:
      data &&
      assignments.filter(
        item => item.workOrderId === workOrderId && !isCancelled(item),
      ),
  };
};

export default useAssignment;
