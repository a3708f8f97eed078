import uniqBy from 'lodash-es/uniqBy';
import {useMemo} from 'react';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListEarlierJobsInfiniteQuery} from '~services/jobService';
import useJobs from './useJobs';

/**
 * Returns the paged query of the jobs before today, latest first. It starts
 * with the stored week, which is there offline too.
 */
const useEarlierJobs = () => {
  const query = usePagedQuery(useListEarlierJobsInfiniteQuery);
  const {pastDays} = useJobs();

  const jobs = useMemo(() => {
    const storedJobs = pastDays.flatMap(day => day.jobs).reverse();
    return uniqBy([...storedJobs, ...query.items], 'id');
  }, [pastDays, query.items]);

  return jobs.length > 0
    ? {...query, items: jobs, data: jobs, currentData: jobs}
    : query;
};

export default useEarlierJobs;
