import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import useSyncedQuery from '~hooks/useSyncedQuery';
import {jobsSlice, selectJobOverlay} from '~redux/slices/jobsSlice';
import {jobApi, useGetJobQuery} from '~services/jobService';

const findJob = (pages, id) =>
  pages.flatMap(page => page?.items ?? []).find(job => job.id === id);

/**
 * Returns the query result of one job. A job from either list needs no
 * request to open, so it opens offline.
 */
const useJob = assignmentId => {
  const jobsQuery = useSyncedQuery(jobsSlice);
  const earlierQuery = jobApi.endpoints.listEarlierJobs.useInfiniteQueryState();
  const storedJob = findJob([jobsQuery.data], assignmentId);
  const jobQuery = useGetJobQuery(storedJob ? skipToken : assignmentId);
  const applyOverlay = useSelector(selectJobOverlay);

  const job =
    storedJob ??
    jobQuery.currentData ??
    findJob(earlierQuery.data?.pages ?? [], assignmentId);
  const data = useMemo(() => job && applyOverlay(job), [applyOverlay, job]);

  return storedJob
    ? {data, refetch: jobsQuery.refetch}
    : {data, error: jobQuery.error, refetch: jobQuery.refetch};
};

export default useJob;
