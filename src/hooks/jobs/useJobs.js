import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {groupJobsByDay} from '~domain/jobs';
import useCompany from '~hooks/useCompany';
import useSyncedQuery from '~hooks/useSyncedQuery';
import useToday from '~hooks/useToday';
import {jobsSlice, selectJobs} from '~redux/slices/jobsSlice';

const NO_JOBS = [];

/** Splits the stored jobs at the company's current date, which needs no network. */
const useJobs = () => {
  const query = useSyncedQuery(jobsSlice);
  const jobs = useSelector(selectJobs);
  const {timeZone} = useCompany();
  const today = useToday();

  const days = useMemo(() => {
    const allDays = groupJobsByDay(jobs, timeZone);
    return {
      pastDays: allDays.filter(({date}) => date < today),
      upcomingDays: allDays.filter(({date}) => date >= today),
      todayJobs: allDays.find(({date}) => date === today)?.jobs ?? NO_JOBS,
    };
  }, [jobs, timeZone, today]);

  return {query, today, ...days};
};

export default useJobs;
